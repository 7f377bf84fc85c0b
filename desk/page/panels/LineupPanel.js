import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { SIDES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { Field } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { useEdits } from './hooks.js';

const ELEVEN = 11;

/** Both teams' starters. What is ticked for one team stays while the other is on show. */
export function LineupPanel({ match, send, frame }) {
  const { words, say } = useWords();
  const [side, setSide] = useState(
    match.lineups.home.starters && !match.lineups.away.starters ? 'away' : 'home',
  );
  const [was, lineups, edit] = useEdits(match.lineups, frame.refusal);
  const { formation = '', starters = [] } = lineups[side];
  const change = (fields) => edit({ [side]: { ...lineups[side], ...fields } });
  const toggle = (number) =>
    change({
      starters: starters.includes(number)
        ? starters.filter((other) => other !== number)
        : [...starters, number],
    });

  const edited = SIDES.filter((one) => lineups[one] !== was[one]);
  const countOf = (one) => lineups[one].starters?.length ?? 0;
  const isReady = edited.length > 0 && edited.every((one) => [0, ELEVEN].includes(countOf(one)));

  async function save() {
    for (const one of edited) {
      const entry = { do: 'lineup', side: one, was: was[one], value: countOf(one) > 0 ? lineups[one] : {} };
      if (!(await send(entry, { staysOpen: one !== edited.at(-1) }))) return;
    }
  }

  const squad = say.squadOf(teamOf(match, side));
  const line = ([position, title]) => html`
    <fieldset key=${side + position} class="players">
      <legend>${title}</legend>
      ${squad
        .filter((player) => player.position === position)
        .map(
          ({ number, name }) => html`
            <label class="player chip">
              <input type="checkbox" checked=${starters.includes(number)} onChange=${() => toggle(number)} />
              <b>${number}</b> <span>${name}</span>
            </label>
          `,
        )}
    </fieldset>
  `;

  return html`
    <${Panel} ...${frame} title=${words.lineups.title} onSubmit=${save}>
      <${Choice}
        label=${words.fields.team}
        options=${SIDES.map((one) => [one, `${say.sideName(match, one)} (${countOf(one)})`])}
        value=${side}
        onChange=${setSide}
      />
      <${Field}
        name="formation"
        label=${words.fields.formation}
        isInline
        placeholder="4-3-3"
        value=${formation}
        onInput=${({ target }) => change({ formation: target.value })}
      />
      ${Object.entries(words.lineups.positions).map(line)}
      <div class="foot">
        <strong aria-live="polite">${words.lineups.count(starters.length)}</strong>
        <button type="button" class="quiet" onClick=${() => change({ starters: [] })}>
          ${words.lineups.clear}
        </button>
        <button class="primary" disabled=${!isReady}>${words.save}</button>
      </div>
    <//>
  `;
}
