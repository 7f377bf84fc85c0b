import { SECOND } from '../time';

const AT_ONCE = 3;
const PAUSES = [2, 4, 8, 20].map((seconds) => seconds * SECOND);

/**
 * Fetches what the phone lacks, a few at a time, while the app is in front. `lacking()` lists the keys in
 * order, and `load(key, signal)` fetches one or throws a FeedError. What is refused waits for `restart`;
 * any other failure pauses them all, and goes to the back so that it cannot hold up the rest.
 */
export function createBackfill({ lacking, load, isInForeground, ended }) {
  const underWay = new Map();
  const refused = new Set();
  const failed = new Set();
  let pause = null;
  let pausesInARow = 0;

  function resume() {
    clearTimeout(pause?.timer);
    pause = null;
    update();
  }

  function pauseFor({ kind, retryAfter = 0 }) {
    if (pause && !retryAfter) return;
    clearTimeout(pause?.timer);
    const span = Math.max(retryAfter, PAUSES[Math.min(pausesInARow++, PAUSES.length - 1)]);
    pause = { timer: setTimeout(resume, span), isDemanded: kind === 'busy' || retryAfter > 0 };
  }

  async function start(key) {
    const attempt = new AbortController();
    underWay.set(key, attempt);
    failed.delete(key);
    try {
      await load(key, attempt.signal);
      pausesInARow = 0;
    } catch (error) {
      if (error.kind === 'refused') refused.add(key);
      else if (!attempt.signal.aborted) {
        failed.add(key);
        pauseFor(error);
      }
    }
    underWay.delete(key);
    update();
  }

  function update() {
    const keys = new Set(ended.aborted ? [] : lacking());
    underWay.forEach((attempt, key) => keys.has(key) || attempt.abort());
    if (pause || !isInForeground()) return;
    const untried = [...keys].filter((key) => !failed.has(key) && !refused.has(key) && !underWay.has(key));
    const next = [...untried, ...[...failed].filter((key) => keys.has(key))];
    next.slice(0, AT_ONCE - underWay.size).forEach(start);
  }

  /** Goes on without waiting out a pause, unless the feed asked for it. */
  const hurry = () => (pause?.isDemanded ? update() : resume());

  ended.addEventListener('abort', resume);

  return {
    /** Call when what is lacking may have changed. */
    update,
    hurry,
    /** Also asks again for what was refused. */
    restart() {
      refused.clear();
      hurry();
    },
  };
}
