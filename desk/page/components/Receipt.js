import { html } from 'htm/preact';
import { useWords } from '../words/context.js';

/** What this page last saved for the match. Its place is always there, so that nothing moves when it fills. */
export function Receipt({ match, receipt, isBusy, send }) {
  const { words, say } = useWords();
  if (isBusy || !receipt)
    return html`<div class="receipt" role="status">
      <p>${isBusy ? words.receipt.sending : words.receipt.idle}</p>
    </div>`;

  const { entry, subject, at, changes } = receipt;
  const hasChanged = changes.length > 0;
  return html`
    <div class="receipt saved" role="status">
      <p>
        <strong>${say.sent(match, entry, subject)}</strong>
        <small>✓ ${hasChanged ? words.receipt.saved(say.time(at)) : words.receipt.unchanged}</small>
      </p>
      ${
        hasChanged &&
        entry.do !== 'undo' &&
        html`
          <button class="quiet" onClick=${() => send({ do: 'undo', changes }, entry)}>
            ${words.receipt.undo}
          </button>
        `
      }
    </div>
  `;
}
