import { MINUTE, SECOND } from '../time';
import { routeOf } from './paths';
import { REGULAR_PATHS, WAKING_PATHS } from './schedule';

const QUICK_INTERVAL = 30 * SECOND;
const BEATS_PER_FULL_POLL = (5 * MINUTE) / QUICK_INTERVAL;
const RETRY_DELAYS = [2 * SECOND, 4 * SECOND, 8 * SECOND];

/**
 * Decides when to ask the feed for what.
 * `load(path)` resolves to 'ok', 'refused' or 'unreachable'; `getPathsInPlay()` gives the quick poll's paths.
 */
export function createPoller({ load, getPathsInPlay }) {
  const watchers = new Set();
  // By path: the request under way or waiting to be retried, and the failures since the last success.
  const attempts = new Map();
  const failures = new Map();
  const dueNextBeat = new Set();
  let beatTimer = null;
  let beats = 0;

  async function ask(path) {
    clearTimeout(attempts.get(path)?.retryTimer);
    const attempt = {};
    attempts.set(path, attempt);
    const outcome = await load(path);
    if (attempts.get(path) !== attempt) return outcome;

    const failed = failures.get(path) ?? 0;
    if (outcome === 'unreachable') failures.set(path, failed + 1);
    else failures.delete(path);

    if (outcome === 'unreachable' && failed < RETRY_DELAYS.length && beatTimer !== null) {
      attempt.retryTimer = setTimeout(() => ask(path), RETRY_DELAYS[failed]);
    } else attempts.delete(path);
    return outcome;
  }

  const askIfIdle = (wanted) => new Set(wanted).forEach((path) => attempts.has(path) || ask(path));
  const watchedPaths = () => [...watchers].map(({ path }) => path);

  const owedPaths = () => [...WAKING_PATHS, ...watchedPaths()].filter((path) => failures.has(path));

  function beat() {
    beats += 1;
    const inPlay = getPathsInPlay();
    const owed = owedPaths();
    const openMatches = watchedPaths().filter((path) => routeOf(path) === '/matches/{id}');
    if (beats % BEATS_PER_FULL_POLL === 0) askIfIdle([...REGULAR_PATHS, ...watchedPaths(), ...owed]);
    else if (inPlay.length > 0) askIfIdle([...inPlay, ...openMatches, ...owed]);
    askIfIdle(dueNextBeat);
    dueNextBeat.clear();
  }

  /** Asks now, even if a request is under way, with a full set of retries. Resolves to the outcomes. */
  function refresh(wanted) {
    wanted.forEach((path) => failures.delete(path));
    return Promise.all([...new Set(wanted)].map(ask));
  }

  function sleep() {
    clearInterval(beatTimer);
    beatTimer = null;
    attempts.forEach(({ retryTimer }) => clearTimeout(retryTimer));
    attempts.clear();
  }

  return {
    owedPaths,
    refresh,
    sleep,

    /** Starts polling, or starts over, with everything asked for at once. */
    wake() {
      sleep();
      failures.clear();
      beats = 0;
      beatTimer = setInterval(beat, QUICK_INTERVAL);
      refresh([...WAKING_PATHS, ...watchedPaths()]);
    },

    /** Asks now and once more at the next beat, since a shared cache may lag behind a change. */
    chase(wanted) {
      if (beatTimer === null) return;
      askIfIdle(wanted);
      wanted.forEach((path) => dueNextBeat.add(path));
    },

    /** Keeps a path fresh while a screen shows it. Returns the function that ends this. */
    watch(path) {
      const watcher = { path };
      watchers.add(watcher);
      if (beatTimer !== null && !REGULAR_PATHS.includes(path)) askIfIdle([path]);
      return () => watchers.delete(watcher);
    },
  };
}
