// Entries on their way to the desk. Each is kept, across a reload too, until the desk has answered for it.
import { ask } from './ask.js';
import { forget, keep, keptUnder } from './storage.js';

const PREFIX = 'unsent.';

export const newRequestId = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(8)), (byte) => (byte % 36).toString(36)).join('');

/** The entry again, with a yes to the question that the desk asked about it. */
export const confirmedEntry = (entry, { question }) => ({
  ...entry,
  confirmed: [...(entry.confirmed ?? []), question],
});

export function createOutbox({ board, onChange }) {
  /**
   * `{ matchId, entry, status, refusal }`. The status is 'sending'; 'waiting' for the desk to be back;
   * 'refused'; or 'left' by an earlier page, perhaps long ago, so that only the editor may send it again.
   */
  let messages = keptUnder(PREFIX)
    .map((message) => ({ ...message, status: 'left' }))
    .sort((a, b) => a.entry.at - b.entry.at);
  /** By match, the last entry saved from this page: `{ entry, at, isChanged }`. */
  const receipts = new Map();
  let queue = Promise.resolve();

  const messagesOf = (matchId) => messages.filter((message) => message.matchId === matchId);

  function discard(message) {
    messages = messages.filter((other) => other !== message);
    forget(PREFIX + message.entry.request);
    onChange();
  }

  // A full time that waited behind a goal must not go ahead while the desk is asking about that goal.
  const isHeldUp = (message) =>
    messages
      .slice(0, messages.indexOf(message))
      .filter(({ matchId }) => matchId === message.matchId)
      .some(({ status }) => status === 'waiting' || (status === 'refused' && message.hasWaited));

  async function post(message) {
    const { matchId, entry } = message;
    const { answer, refusal } =
      board.state.silence || isHeldUp(message) ? {} : await ask(`matches/${matchId}`, entry);
    if (answer || refusal)
      await board.refresh({ withSchedule: 'kickoff' in entry || Boolean(answer?.about) });
    Object.assign(message, { status: refusal ? 'refused' : 'waiting', refusal, hasWaited: !refusal });
    if (answer) {
      const { about, isChanged } = answer;
      receipts.set(matchId, { entry: { ...entry, about }, at: board.now(), isChanged });
      discard(message);
    }
    onChange();
    return message;
  }

  /** One at a time, so that they are saved in the order in which they were made. */
  function deliver(message, entry = message.entry) {
    Object.assign(message, { entry, status: 'sending', refusal: undefined });
    keep(PREFIX + entry.request, { matchId: message.matchId, entry });
    onChange();
    queue = queue.then(() => post(message));
    return queue;
  }

  return {
    receiptOf: (matchId) => receipts.get(matchId),
    messagesOf,
    matchIds: () => messages.map(({ matchId }) => matchId),
    deliver,
    discard,

    /** Resolves to the message, once it has been tried. */
    send(matchId, fields) {
      const message = { matchId, entry: { request: newRequestId(), at: board.now(), ...fields } };
      messages.push(message);
      return deliver(message);
    },

    flush() {
      for (const message of messages)
        if (message.status === 'waiting' && !isHeldUp(message)) deliver(message);
    },
  };
}
