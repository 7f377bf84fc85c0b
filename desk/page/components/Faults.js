import { html } from 'htm/preact';
import { useWords } from '../words/context.js';

export function Faults({ title, faults }) {
  const { translate } = useWords().words.faults;
  return html`
    <section class="notice faults" aria-label=${title}>
      <strong>${title}</strong>
      <ul>
        ${faults.map(({ file, field, cause }) => html`<li>${file}: ${translate(`${field}: ${cause}`)}</li>`)}
      </ul>
    </section>
  `;
}
