import { html } from 'htm/preact';
import { useWords } from '../words/context.js';

export function NoteField({ value = '', onChange }) {
  const { words } = useWords();
  return html`
    <label class="field">
      ${words.fields.note}
      <input autocomplete="off" value=${value} onInput=${({ target }) => onChange(target.value)} />
    </label>
  `;
}
