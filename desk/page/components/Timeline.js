import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { isGoal } from '../../../contract/football.js';
import { CorrectEventPanel } from '../panels/CorrectEventPanel.js';
import { CorrectKickPanel } from '../panels/CorrectKickPanel.js';
import { ScorerPanel } from '../panels/ScorerPanel.js';
import { useWords } from '../words/context.js';
import { Icon } from './Icon.js';

const LATEST = 4;

const lacksScorer = ({ value }) => isGoal(value) && !value.player;

function iconOf(value) {
  if ('scored' in value) return { name: value.scored ? 'tick' : 'cross' };
  if (isGoal(value)) return { name: 'ball' };
  return value.type === 'SUB'
    ? { name: 'change' }
    : { name: 'card', tone: value.type === 'YELLOW' ? 'yellow' : 'red' };
}

/** The newest entries first. A goal that lacks its scorer is never folded away. */
export function Timeline({ match, open }) {
  const { words, say } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const entries = [...match.events, ...match.shootout].reverse();
  if (entries.length === 0) return null;

  const row = (entry) => html`
    <li key=${entry.id}>
      <button
        class="row"
        aria-label=${words.timeline.correct(say.listed(match, entry.value))}
        onClick=${() => open('scored' in entry.value ? CorrectKickPanel : CorrectEventPanel, { entry })}
      >
        <b>${entry.value.minute && `${entry.value.minute}′`}</b>
        <${Icon} ...${iconOf(entry.value)} />
        <span>
          <strong>${say.headOf(match, entry.value)}</strong>
          <small>${say.peopleIn(entry.value)}</small>
          <small class="signature">${say.authors(entry)}</small>
        </span>
        <${Icon} name="right" tone="muted" />
      </button>
      ${lacksScorer(entry) && html`<button class="go" onClick=${() => open(ScorerPanel, { entry })}>${words.timeline.addScorer}</button>`}
    </li>
  `;
  return html`
    <ul class="rows timeline" aria-label=${words.timeline.title}>
      ${entries.filter((entry, index) => showsAll || index < LATEST || lacksScorer(entry)).map(row)}
    </ul>
    ${
      entries.length > LATEST &&
      html`
        <button class="quiet fold" onClick=${() => setShowsAll(!showsAll)}>
          ${showsAll ? words.timeline.fewer : words.timeline.all(entries.length)}
        </button>
      `
    }
  `;
}
