import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { NoteField } from '../components/NoteField.js';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';

/** `action` is 'suspend', 'abandon' or 'postpone'. */
export function StoppagePanel({ match, action, send, frame }) {
  const { words } = useWords();
  const [note, setNote] = useState();
  return html`
    <${Panel} ...${frame} title=${words.more[action]} onSubmit=${() => send({ do: action, note })}>
      <p>${words.effects[action]}</p>
      <${NoteField} value=${note ?? match.note} onChange=${setNote} />
      <button class="big primary">${words.more[action]}</button>
    <//>
  `;
}
