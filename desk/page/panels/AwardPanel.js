import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { SIDES } from '../../../contract/football.js';
import { Field, NoteField } from '../components/Fields.js';
import { Panel, RefusalAt } from '../components/Panel.js';
import { useWords } from '../words/context.js';

/** The score that the organiser gives, whatever was played. */
export function AwardPanel({ match, send, frame }) {
  const { words, say } = useWords();
  const [score, setScore] = useState(match.awarded ? { home: match.homeScore, away: match.awayScore } : {});
  const [note, setNote] = useState(match.note);
  const save = () =>
    send({ do: 'award', homeScore: Number(score.home), awayScore: Number(score.away), note });

  const goalsOf = (side) => html`
    <${Field}
      name=${side}
      label=${say.sideName(match, side)}
      isInline
      type="number"
      inputmode="numeric"
      required
      min="0"
      max="99"
      value=${String(score[side] ?? '')}
      onInput=${({ target }) => setScore({ ...score, [side]: target.value })}
    />
  `;
  return html`
    <${Panel} ...${frame} title=${words.more.award} onSubmit=${save}>
      <p>${words.effects.award}</p>
      ${SIDES.map(goalsOf)}
      <${RefusalAt} names=${['score']} />
      <${NoteField} value=${note} onChange=${setNote} />
      <button class="primary">${words.award.confirm}</button>
      ${match.awarded && html`<button type="button" class="danger" onClick=${() => send({ do: 'withdrawAward' })}>${words.award.withdraw}</button>`}
    <//>
  `;
}
