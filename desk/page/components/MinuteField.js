import { html } from 'htm/preact';
import { MINUTE_PATTERN } from '../players.js';
import { useWords } from '../words/context.js';

/** A telephone's keypad has the digits and the plus sign. */
export function MinuteField({ label, value, onChange }) {
  const { words } = useWords();
  return html`
    <label class="field inline">
      ${label ?? words.fields.minute}
      <input
        inputmode="tel"
        autocomplete="off"
        required
        pattern=${MINUTE_PATTERN}
        title=${words.fields.minuteHint}
        value=${value}
        onFocus=${({ target }) => target.select()}
        onInput=${({ target }) => onChange(target.value)}
      />
    </label>
  `;
}
