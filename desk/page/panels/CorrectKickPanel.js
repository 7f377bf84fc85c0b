import { html } from 'htm/preact';
import { sideOf, SIDES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { Panel } from '../components/Panel.js';
import { PlayerSelect } from '../components/Fields.js';
import { takersOf, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { presentValue, useEdits } from './hooks.js';

export function CorrectKickPanel({ match, entry, send, frame }) {
  const { words, say } = useWords();
  const [was, value, edit] = useEdits(presentValue(match.shootout, entry), frame.refusal);
  const squad = say.squadOf(value.team);
  const takers = takersOf(match, sideOf(match, value.team), squad, entry.id);
  const target = { list: 'shootout', id: entry.id, was };
  return html`
    <${Panel}
      ...${frame}
      title=${words.correct.title}
      onSubmit=${() => send({ do: 'correct', ...target, value })}
    >
      <p>${say.listed(match, was)}</p>
      <button type="button" class="danger" onClick=${() => send({ do: 'remove', ...target })}>
        ${words.correct.remove}
      </button>
      <${Choice}
        label=${words.fields.team}
        options=${SIDES.map((side) => [teamOf(match, side), say.sideName(match, side)])}
        value=${value.team}
        onChange=${(team) => edit({ team, player: undefined })}
      />
      <${Choice}
        label=${words.fields.outcome}
        options=${[true, false].map((scored) => [scored, words.kick[scored]])}
        value=${value.scored}
        onChange=${(scored) => edit({ scored })}
      />
      <${PlayerSelect}
        label=${words.fields.taker}
        players=${takers}
        squad=${squad}
        none=${words.unknown}
        value=${value.player}
        onChange=${(player) => edit({ player })}
      />
      <button class="primary">${words.save}</button>
    <//>
  `;
}
