import { MINUTE, SECOND } from '../time';
import { listPathOf, routeOf } from './paths';
import { LIST_PATHS, LONGEST_SILENCE } from './schedule';

const QUICK_INTERVAL = LONGEST_SILENCE;
const TICKS_PER_FULL_POLL = (5 * MINUTE) / QUICK_INTERVAL;
const RETRY_DELAYS = [2 * SECOND, 4 * SECOND, 8 * SECOND];
// About a minute of asking. No copy of the feed lags so long, so the stream's copy may be the one that is wrong.
const MOST_WRONG_VERSIONS = 6;

/**
 * Decides when to ask the feed for what. It does not poll what the stream covers.
 * - `load(path)` resolves to a FeedError, or to nothing if all went well.
 * - `getDaysInPlay()` and `getDetailsInPlay()` give the quick poll's paths.
 * - `isStreamed(path)`, and `isBehind(path)`: the stream has named a version that the phone lacks.
 * - `isLacking(path)`: the phone has no version of it at all.
 * - `needsOwnRequest(path)`: no request that all phones make will bring it, so a screen that shows it must ask.
 */
export function createPoller(context) {
  const { load, getDaysInPlay, getDetailsInPlay, isStreamed, isBehind, isLacking, needsOwnRequest } = context;
  const watchers = new Set();
  // By path: the request under way or waiting to be retried, and the failures since the last success.
  const attempts = new Map();
  const failures = new Map();
  // By path: the tick after which it must be answered once more.
  const rechecks = new Map();
  let followed = new Set();
  let tickTimer = null;
  let catchUpTimer = null;
  let ticks = 0;

  const isRunning = () => tickTimer !== null;
  const watchedPaths = () => [...watchers].map(({ path }) => path).filter(needsOwnRequest);
  const neededPaths = () => [...LIST_PATHS, ...getDetailsInPlay(), ...watchedPaths()];

  function retryDelay(path, failure) {
    const failed = failures.get(path) ?? 0;
    // A version that the stream has not named came from a shared cache or a lagging copy, which soon catch up.
    const isWorthRetrying = failure ? failure.kind === 'unreachable' : isBehind(path);
    if (!isWorthRetrying && failure?.kind !== 'busy') return void failures.delete(path);
    failures.set(path, failed + 1);
    return failure?.retryAfter ?? (isWorthRetrying ? RETRY_DELAYS[failed] : undefined);
  }

  async function ask(path) {
    clearTimeout(attempts.get(path)?.retryTimer);
    const attempt = { tick: ticks };
    attempts.set(path, attempt);
    const failure = await load(path);
    if (attempts.get(path) !== attempt) return failure;

    const delay = retryDelay(path, failure);
    if (!failure && failures.get(path) >= MOST_WRONG_VERSIONS) {
      context.dropStream();
      failures.delete(path);
      return ask(path);
    }
    if (!failures.has(path) && attempt.tick > rechecks.get(path)) rechecks.delete(path);
    if (delay && isRunning()) attempt.retryTimer = setTimeout(() => ask(path), delay);
    else attempts.delete(path);
    followNewPaths();
    return failure;
  }

  const askIfIdle = (wanted) => new Set(wanted).forEach((path) => attempts.has(path) || ask(path));
  const poll = (wanted) => isRunning() && askIfIdle(wanted.filter((path) => !isStreamed(path)));
  const askForBehind = () => askIfIdle(LIST_PATHS.filter(isBehind));

  /** Asks at once for what has just become needed, such as the detail of a match that has kicked off. */
  function followNewPaths() {
    if (!isRunning()) return;
    // The list that is on its way may yet make a screen's own request needless.
    const isAwaitingList = (path) => !followed.has(path) && attempts.has(listPathOf(path));
    const needed = [...getDetailsInPlay(), ...watchedPaths().filter((path) => !isAwaitingList(path))];
    const fresh = needed.filter((path) => !followed.has(path));
    followed = new Set(needed);
    poll(fresh);
  }

  function tick() {
    tickTimer = setTimeout(tick, QUICK_INTERVAL);
    ticks += 1;
    const days = getDaysInPlay();
    const isFullPoll = ticks % TICKS_PER_FULL_POLL === 0;
    const needed = neededPaths();
    if (isFullPoll) poll(needed);
    else if (days.length > 0) poll([...days, ...needed.filter((path) => routeOf(path) === '/matches/{id}')]);
    poll(needed.filter((path) => failures.has(path) && (days.length > 0 || isLacking(path))));
    poll([...rechecks.keys()]);
    askForBehind();
  }

  function stop() {
    [tickTimer, catchUpTimer].forEach(clearTimeout);
    tickTimer = catchUpTimer = null;
    attempts.forEach(({ retryTimer }) => clearTimeout(retryTimer));
    [attempts, failures, rechecks, followed].forEach((state) => state.clear());
  }

  /** Starts polling, or starts over, with everything asked for at once. */
  function start() {
    stop();
    ticks = 0;
    tickTimer = setTimeout(tick, QUICK_INTERVAL);
    poll(LIST_PATHS);
    askForBehind();
    followNewPaths();
  }

  /** Polls at the next tick, and at each after it until answered. */
  const recheck = (wanted) => wanted.forEach((path) => rechecks.set(path, ticks));

  return {
    start,
    stop,
    poll,
    recheck,
    followNewPaths,
    watchedPaths,

    /** Polls now and at the next tick, since a shared cache or a copy of the feed may lag behind a change. */
    pollTwice(wanted) {
      poll(wanted);
      recheck(wanted);
    },

    /** Starts over after `delay`, in place of the next tick. */
    restartAfter(delay) {
      if (!isRunning()) return;
      clearTimeout(tickTimer);
      tickTimer = setTimeout(start, delay);
    },

    /** Asks after `delay` for whatever is behind the stream by then. */
    catchUp(delay) {
      if (!isRunning() || catchUpTimer !== null) return;
      catchUpTimer = setTimeout(() => {
        catchUpTimer = null;
        askForBehind();
      }, delay);
    },

    /**
     * Asks now for the matches and for all that the stream does not vouch for, even if a request is under
     * way, with a full set of retries. Gives the promise of each path's failure.
     */
    refresh() {
      const [matches, ...others] = neededPaths();
      const wanted = new Set([matches, ...others.filter((path) => !isStreamed(path) || isBehind(path))]);
      wanted.forEach((path) => failures.delete(path));
      return new Map([...wanted].map((path) => [path, ask(path)]));
    },

    /** Notes that a screen shows a path. Returns the function that ends this. */
    watch(path) {
      const watcher = { path };
      watchers.add(watcher);
      followNewPaths();
      return () => {
        watchers.delete(watcher);
        if (needsOwnRequest(path)) followed.delete(path);
      };
    },
  };
}
