import { html } from 'htm/preact';

/** In the feed's own words, which are English. */
export const Faults = ({ title, faults }) => html`
  <section class="notice faults" aria-label=${title}>
    <strong>${title}</strong>
    <ul lang="en">
      ${faults.map(({ file, field, cause }) => html`<li>${file}: ${field}: ${cause}</li>`)}
    </ul>
  </section>
`;
