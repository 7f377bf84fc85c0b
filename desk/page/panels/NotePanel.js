import { html } from 'htm/preact';
import { NoteField } from '../components/NoteField.js';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';
import { useEdits } from './hooks.js';

export function NotePanel({ match, send, frame }) {
  const { words } = useWords();
  const [was, { note }, edit] = useEdits({ note: match.note }, frame.refusal);
  return html`
    <${Panel}
      ...${frame}
      title=${words.more.note}
      onSubmit=${() => send({ do: 'note', was: was.note, value: note })}
    >
      <${NoteField} value=${note} onChange=${(typed) => edit({ note: typed })} />
      <button class="primary">${words.save}</button>
    <//>
  `;
}
