// Entries on their way to the desk. Each is kept, across a reload too, until the desk has answered for it.
import { ask } from './ask.js';
import { forget, keep, keptUnder } from './storage.js';

const PREFIX = 'unsent.';

export const newRequestId = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(8)), (byte) => (byte % 36).toString(36)).join('');

function idsRemovedBy(entry, match) {
  if (entry.do === 'replay') return [...match.events, ...match.shootout].map(({ id }) => id);
  if (entry.do === 'undo')
    return entry.changes.filter(({ path, was }) => path.length === 2 && !was).map(({ id }) => id);
  return entry.do === 'remove' ? [entry.id] : [];
}

export function createOutbox({ board, onChange }) {
  /**
   * `{ matchId, entry, subject, status, refusal }`. The status is 'sending'; 'waiting' for the desk to be back;
   * 'refused'; or 'left' by an earlier page, perhaps long ago, so that only the editor may send it again.
   */
  let parcels = keptUnder(PREFIX)
    .map((parcel) => ({ ...parcel, status: 'left' }))
    .sort((a, b) => a.entry.at - b.entry.at);
  /** By match, the last entry saved from this page: `{ entry, subject, at, changes }`. */
  const receipts = new Map();
  let queue = Promise.resolve();

  function discard(parcel) {
    parcels = parcels.filter((other) => other !== parcel);
    forget(PREFIX + parcel.entry.request);
    onChange();
  }

  async function post(parcel) {
    const { matchId, entry, subject } = parcel;
    const earlier = parcels.slice(0, parcels.indexOf(parcel));
    const isHeldUp =
      board.state.silence || earlier.some((other) => other.matchId === matchId && other.status === 'waiting');
    board.expectRemoval(idsRemovedBy(entry, board.state.matches.get(matchId)));
    const { answer, refusal } = isHeldUp ? {} : await ask(`matches/${matchId}`, entry);
    if (answer || refusal) await board.refresh({ withSchedule: 'kickoff' in entry || entry.do === 'undo' });
    Object.assign(parcel, { status: refusal ? 'refused' : 'waiting', refusal });
    if (answer) {
      receipts.set(matchId, { entry, subject, at: board.now(), changes: answer.changes });
      discard(parcel);
    }
    onChange();
    return parcel;
  }

  /** One at a time, so that they are saved in the order in which they were made. */
  function deliver(parcel) {
    Object.assign(parcel, { status: 'sending', refusal: undefined });
    onChange();
    queue = queue.then(() => post(parcel));
    return queue;
  }

  return {
    receiptOf: (matchId) => receipts.get(matchId),
    parcelsOf: (matchId) => parcels.filter((parcel) => parcel.matchId === matchId),
    matchIds: () => parcels.map(({ matchId }) => matchId),
    deliver,
    discard,

    /** `subject` is the entry to name, where that is not the one sent. Resolves to the parcel, once it is tried. */
    send(matchId, fields, subject) {
      const parcel = { matchId, entry: { request: newRequestId(), at: board.now(), ...fields }, subject };
      keep(PREFIX + parcel.entry.request, parcel);
      parcels.push(parcel);
      return deliver(parcel);
    },

    flush() {
      for (const parcel of parcels.filter(({ status }) => status === 'waiting')) deliver(parcel);
    },
  };
}
