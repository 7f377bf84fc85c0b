import { html } from 'htm/preact';
import { useWords } from '../words/context.js';

/** The entries that are not in the match's file: never confirmed, refused, or removed by someone else. */
export function Problems({ match, parcels, board, outbox, send }) {
  const { words, say } = useWords();
  const { receipt } = words;

  function putBack(entry) {
    board.forgetVanished(entry);
    send({ do: 'add', list: entry.list, value: entry.value });
  }

  const unsent = parcels
    .filter(({ status }) => status !== 'sending')
    .map(
      (parcel) => html`
        <div key=${parcel.entry.request} class="notice failed" role="alert">
          <p>
            <strong>${say.sent(match, parcel.entry, parcel.subject)}</strong>
            <small>${receipt[parcel.status]} ${parcel.refusal && say.refusal(parcel.refusal)}</small>
          </p>
          <button class="quiet" onClick=${() => outbox.deliver(parcel)}>${receipt.again}</button>
          <button class="quiet" onClick=${() => outbox.discard(parcel)}>${receipt.discard}</button>
        </div>
      `,
    );
  const vanished = board.state.vanished
    .filter(({ matchId }) => matchId === match.id)
    .map(
      (entry) => html`
        <div key=${entry.id} class="notice" role="alert">
          <p><strong>${say.listed(match, entry.value)}</strong><small>${receipt.vanished}</small></p>
          <button class="quiet" onClick=${() => putBack(entry)}>${receipt.putBack}</button>
          <button class="quiet" onClick=${() => board.forgetVanished(entry)}>${receipt.dismiss}</button>
        </div>
      `,
    );
  return [...unsent, ...vanished];
}
