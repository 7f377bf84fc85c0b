// Which answer stands. While the stream is connected it is the authority: a fetched answer stands only if it
// is the version that the stream has named. Otherwise each poll mends the last, in the order of asking.
import { versionOf } from '../../contract';
import { withoutQuery } from './paths';

/** What the stream names for a path that it sends whole: no fetched answer is that version. */
export const SENT_WHOLE = Symbol('sent whole');

/** The version of a page in hand, or null for none. */
export const versionHeld = (page) => (page ? (versionOf(page.etag) ?? 'unknown') : null);

/**
 * `namedVersion(path)` is the stream's word, or undefined if it has none. A turn numbers each request and
 * message on this phone. A key is a path, or anything else that answers compete for, such as one match.
 */
export function createAnswerOrder(namedVersion) {
  let lastTurn = 0;
  const takenTurns = new Map();

  const isStreamed = (path) => namedVersion(withoutQuery(path)) !== undefined;
  const isOvertaken = (key, turn) => turn < takenTurns.get(key);

  return {
    isStreamed,
    isOvertaken,
    nextTurn: () => (lastTurn += 1),
    markTaken: (key, turn) => void takenTurns.set(key, turn),

    /** `page` is the fetched `{etag}`, or undefined for a 404. */
    stands: (path, page, turn) =>
      isStreamed(path) ? versionHeld(page) === namedVersion(path) : !isOvertaken(path, turn),

    /** Whether the stream has named another version than the page in hand. */
    isBehind: (path, page) => ![undefined, SENT_WHOLE, versionHeld(page)].includes(namedVersion(path)),
  };
}
