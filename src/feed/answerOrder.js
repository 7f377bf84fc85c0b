// Polls and the stream overtake each other, and a shared cache serves old answers. This tells which of two
// answers is the newer, so that a score never goes back, and which paths are known to be out of date.
import { MINUTE, SECOND } from '../time';

// A shared cache may hold an answer this long. A longer step back is the feed's clock being set back,
// which is usual only in a replay.
const longestLag = ({ isReplay }) => (isReplay ? 15 * SECOND : 5 * MINUTE);

/**
 * A stamp is `{askedTurn, heardTurn, feedTime, isReplay, isStreamed, etag}`. Turns count what happens on
 * this phone, and the answer was made between its two.
 */
function isOlder(stamp, other) {
  if (stamp.isStreamed && other.isStreamed) return false;
  const turnOf = ({ isStreamed, askedTurn, heardTurn }) => (isStreamed ? heardTurn : askedTurn);
  const wasAskedEarlier = turnOf(stamp) < turnOf(other);
  const lag = stamp.feedTime && other.feedTime ? other.feedTime - stamp.feedTime : 0;
  if (lag > 0) return lag <= longestLag(stamp) || stamp.askedTurn < other.heardTurn;
  return wasAskedEarlier && (lag === 0 || !other.isStreamed);
}

/** A key is a path, or anything else that answers compete for, such as one match. */
export function createAnswerOrder() {
  let turn = 0;
  const taken = new Map();
  const announced = new Map();
  const currentAt = new Map();

  const isOutdated = (key, stamp) => taken.has(key) && isOlder(stamp, taken.get(key));

  /** Notes that these keys are up to date as of now. */
  const confirm = (keys) => keys.forEach((key) => currentAt.set(key, Date.now()));

  return {
    nextTurn: () => (turn += 1),
    isOutdated,
    confirm,

    /** The ms since any of these keys was last known to be up to date, or Infinity. */
    silenceOf: (...keys) => Date.now() - Math.max(...keys.map((key) => currentAt.get(key) ?? -Infinity)),

    /** Takes the answer as the newest for its key, unless it is not. */
    admit(key, stamp) {
      if (isOutdated(key, stamp)) return false;
      taken.set(key, stamp);
      return true;
    },

    /** The stream says that a path has changed. The stamp's `etag`, if it has one, is the path's new one. */
    announce: (path, stamp) => announced.set(path, stamp),

    /** Whether the phone has yet to get what was announced. `keptTag` is the ETag of what it holds. */
    isBehind(path, keptTag) {
      const [wanted, held] = [announced.get(path), taken.get(path)];
      if (!wanted) return false;
      const hasWantedTag =
        wanted.etag !== undefined && wanted.etag === (held ? held.etag : keptTag || undefined);
      if (
        !hasWantedTag &&
        (!held || (held.isStreamed ? held.heardTurn < wanted.heardTurn : isOlder(held, wanted)))
      )
        return true;
      // From here on, nothing older than the announcement may be taken.
      if (hasWantedTag && !isOutdated(path, wanted)) taken.set(path, wanted);
      announced.delete(path);
      return false;
    },
  };
}
