import { html } from 'htm/preact';
import { useId } from 'preact/hooks';

/** One of a few `options`, each `[value, label]`. */
export function Choice({ label, options, value, onChange }) {
  const name = useId();
  return html`
    <div class="choice" role="radiogroup" aria-label=${label}>
      ${options.map(
        ([option, text]) => html`
          <label class="chip">
            <input type="radio" name=${name} checked=${option === value} onChange=${() => onChange(option)} />
            ${text}
          </label>
        `,
      )}
    </div>
  `;
}
