import { html } from 'htm/preact';
import { Icon } from '../components/Icon.js';
import { useEditorialWords } from './words/index.js';

export function Heading({ title, onBack }) {
  const words = useEditorialWords();
  return html`
    <header>
      <button type="button" class="quiet" aria-label=${words.back} onClick=${onBack}>
        <${Icon} name="left" />
      </button>
      <h2>${title}</h2>
    </header>
  `;
}
