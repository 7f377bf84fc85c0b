import { MINUTE, SECOND } from '../time';
import { routeOf } from './paths';
import { LONGEST_SILENCE, REGULAR_PATHS, WAKING_PATHS } from './schedule';

const QUICK_INTERVAL = LONGEST_SILENCE;
const BEATS_PER_FULL_POLL = (5 * MINUTE) / QUICK_INTERVAL;
const RETRY_DELAYS = [2 * SECOND, 4 * SECOND, 8 * SECOND];

/**
 * Decides when to ask the feed for what.
 * - `load(path)` resolves to a FeedError, or to nothing if all went well.
 * - `getPathsInPlay()` gives the quick poll's paths.
 * - `isStreamed(path)`: the stream stands for its polls.
 * - `isBehind(path)`: the stream has announced a version that the phone does not have.
 * - `isLacking(path)`: the phone has no version of it at all.
 */
export function createPoller({ load, getPathsInPlay, isStreamed, isBehind, isLacking }) {
  const watchers = new Set();
  // By path: the request under way or waiting to be retried, and the failures since the last success.
  const attempts = new Map();
  const failures = new Map();
  const dueNextBeat = new Set();
  let beatTimer = null;
  let catchUpTimer = null;
  let beats = 0;

  const isAwake = () => beatTimer !== null;

  async function ask(path) {
    clearTimeout(attempts.get(path)?.retryTimer);
    const attempt = {};
    attempts.set(path, attempt);
    const failure = await load(path);
    if (attempts.get(path) !== attempt) return failure;

    const failed = failures.get(path) ?? 0;
    // An answer from before what was announced came out of a shared cache, which soon has the new one.
    const isWorthRetrying = failure ? failure.kind === 'unreachable' : isBehind(path);
    if (isWorthRetrying || failure?.kind === 'busy') failures.set(path, failed + 1);
    else failures.delete(path);

    const delay = failures.has(path) && (failure?.retryAfter ?? (isWorthRetrying && RETRY_DELAYS[failed]));
    if (delay && isAwake()) attempt.retryTimer = setTimeout(() => ask(path), delay);
    else attempts.delete(path);
    return failure;
  }

  const askIfIdle = (wanted) => new Set(wanted).forEach((path) => attempts.has(path) || ask(path));
  const poll = (wanted) => askIfIdle(wanted.filter((path) => !isStreamed(path)));
  const watchedPaths = () => [...watchers].map(({ path }) => path);
  const openMatches = () => watchedPaths().filter((path) => routeOf(path) === '/matches/{id}');
  const neededPaths = () => [...WAKING_PATHS, ...watchedPaths()];
  const owedPaths = () => neededPaths().filter((path) => failures.has(path));

  function beat() {
    beatTimer = setTimeout(beat, QUICK_INTERVAL);
    beats += 1;
    const inPlay = getPathsInPlay();
    const isFullPoll = beats % BEATS_PER_FULL_POLL === 0;
    if (isFullPoll) poll([...REGULAR_PATHS, ...watchedPaths()]);
    else if (inPlay.length > 0) poll([...inPlay, ...openMatches()]);
    askIfIdle(owedPaths().filter((path) => isFullPoll || inPlay.length > 0 || isLacking(path)));
    askIfIdle(neededPaths().filter(isBehind));
    poll([...dueNextBeat]);
    dueNextBeat.clear();
  }

  /** Asks now, even if a request is under way, with a full set of retries. Resolves to the failures. */
  function refresh(wanted) {
    wanted.forEach((path) => failures.delete(path));
    return Promise.all([...new Set(wanted)].map(ask));
  }

  function sleep() {
    [beatTimer, catchUpTimer].forEach(clearTimeout);
    beatTimer = catchUpTimer = null;
    attempts.forEach(({ retryTimer }) => clearTimeout(retryTimer));
    attempts.clear();
  }

  /** Starts polling, or starts over, with everything asked for at once. */
  function wake() {
    sleep();
    failures.clear();
    beats = 0;
    beatTimer = setTimeout(beat, QUICK_INTERVAL);
    askIfIdle(neededPaths().filter((path) => !isStreamed(path) || isBehind(path)));
  }

  return {
    openMatches,
    owedPaths,
    refresh,
    sleep,
    wake,
    watchedPaths,

    /** Asks now for those that the stream does not stand for. */
    poll: (wanted) => isAwake() && poll(wanted),

    /** Starts over after `delay`, in place of the next beat. */
    wakeAfter(delay) {
      if (!isAwake()) return;
      clearTimeout(beatTimer);
      beatTimer = setTimeout(wake, delay);
    },

    /** Asks now and once more at the next beat, since a shared cache may lag behind a change. */
    chase(wanted) {
      if (!isAwake()) return;
      poll(wanted);
      wanted.forEach((path) => isStreamed(path) || dueNextBeat.add(path));
    },

    /** Asks after `delay` for whatever is needed and behind by then. */
    catchUp(delay) {
      if (!isAwake() || catchUpTimer !== null) return;
      catchUpTimer = setTimeout(() => {
        catchUpTimer = null;
        askIfIdle(neededPaths().filter(isBehind));
      }, delay);
    },

    /** Keeps a path fresh while a screen shows it. Returns the function that ends this. */
    watch(path) {
      const watcher = { path };
      watchers.add(watcher);
      if (isAwake() && !REGULAR_PATHS.includes(path) && (!isStreamed(path) || isBehind(path)))
        askIfIdle([path]);
      return () => watchers.delete(watcher);
    },
  };
}
