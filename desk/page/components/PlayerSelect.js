import { html } from 'htm/preact';
import { useWords } from '../words/context.js';

/** `players` can be meant; the rest of the `squad` follows them. `none` is the choice of no player. */
export function PlayerSelect({ label, players, squad, none, value, onChange }) {
  const { words } = useWords();
  const options = (list) =>
    list.map(
      ({ number, name }) => html`<option key=${number} value=${String(number)}>${name} (${number})</option>`,
    );
  const others = squad.filter((player) => !players.includes(player));
  return html`
    <label class="field">
      ${label}
      <select
        value=${String(value ?? '')}
        onChange=${({ target }) => onChange(Number(target.value) || undefined)}
      >
        <option value="">${none}</option>
        ${options(players)}
        ${others.length > 0 && html`<optgroup label=${words.fields.others}>${options(others)}</optgroup>`}
      </select>
    </label>
  `;
}
