import { html } from 'htm/preact';
import { describeFault } from '../../../contract/faults/index.js';
import { useWords } from '../words/context.js';

export function Faults({ title, faults }) {
  const { words } = useWords();
  if (faults.length === 0) return null;
  return html`
    <section class="notice faults" aria-label=${title}>
      <strong>${title}</strong>
      <ul>
        ${faults.map((fault) => html`<li>${describeFault(fault, words.code)}</li>`)}
      </ul>
    </section>
  `;
}
