// Keeps the stream open while the app is awake, and says for which paths it stands.
import { isInPlay, patched } from '../../contract';
import { MINUTE, SECOND } from '../time';
import { paths, withoutQuery } from './paths';
import { LONGEST_SILENCE } from './schedule';

const OPENING_PATIENCE = 5 * SECOND;
const FIRST_BACKOFF = 20 * SECOND;
const LONGEST_BACKOFF = 5 * MINUTE;
// A stream that is cut soon after each opening costs more data than polling.
const STEADY_AFTER = MINUTE;

/** The ETags by the paths that the app knows them under: it reads its articles from the headlines. */
function tagsOf({ [paths.headlines]: headlines, ...routes } = {}) {
  return headlines ? { ...routes, [paths.articles]: headlines } : routes;
}

/**
 * `onMessage({stamp, details, tables, tags, isOpening})` gets each changed match whole, or null if it is gone.
 * `onUnheard(heardAt)` is called when polling must take over, with the time of the last message, if any.
 */
export function createStream({ listen, nextTurn, onMessage, onUnheard }) {
  let connection = null;
  let failures = 0;
  let retryTimer;

  function take(current, message) {
    const isOpening = current.heardAt === undefined;
    if (!Number.isFinite(message.at) || isOpening !== Boolean(message.opening))
      throw new Error('Not the feed’s stream');
    // Each message was made after the connection was asked for; after a rewind, that is no longer old news.
    if (message.at < current.feedTime) current.askedTurn = nextTurn();
    if (isOpening) Object.assign(current, { openedAt: Date.now(), isReplay: Boolean(message.replay) });
    Object.assign(current, { heardAt: Date.now(), feedTime: message.at, isAwaited: false });

    const details = new Map(Object.entries(message.matches ?? {}));
    for (const [id, patch] of Object.entries(message.patches ?? {})) {
      details.set(id, patched(current.inPlay.get(id), patch));
    }
    for (const [id, detail] of details) {
      if (detail && isInPlay(detail.match)) current.inPlay.set(id, detail);
      else current.inPlay.delete(id);
      current.paths.add(paths.match(id));
    }
    const tags = tagsOf(message.routes);
    Object.keys(tags).forEach((path) => current.paths.add(path));

    const { askedTurn, feedTime, isReplay } = current;
    const stamp = { askedTurn, heardTurn: nextTurn(), feedTime, isReplay, isStreamed: true };
    onMessage({
      stamp,
      details,
      tables: { standings: message.standings, scorers: message.scorers },
      tags,
      isOpening,
    });
  }

  function backoffAfter({ kind, retryAfter }) {
    if (retryAfter) return retryAfter * (1 + Math.random());
    const longest =
      kind === 'refused' ? LONGEST_BACKOFF : Math.min(FIRST_BACKOFF * 2 ** failures, LONGEST_BACKOFF);
    // Spread out, so that a restart of the feed does not bring every phone back at once.
    return longest * (0.1 + 0.9 * Math.random());
  }

  async function connect({ isAwaited }) {
    const hangUp = new AbortController();
    const current = { hangUp, isAwaited, askedTurn: nextTurn(), inPlay: new Map(), paths: new Set() };
    connection = current;

    function stopAwaiting() {
      if (connection !== current || !current.isAwaited) return;
      current.isAwaited = false;
      onUnheard();
    }
    const patience = setTimeout(stopAwaiting, OPENING_PATIENCE);
    // Bytes that never make a whole message are silence too.
    let silence;
    function expectMessage() {
      clearTimeout(silence);
      silence = setTimeout(() => hangUp.abort(), LONGEST_SILENCE);
    }
    expectMessage();

    const failure = await listen((message) => {
      expectMessage();
      take(current, message);
    }, hangUp.signal).catch((error) => error);
    [patience, silence].forEach(clearTimeout);
    if (connection !== current) return;

    stopAwaiting();
    connection = null;
    if (current.heardAt !== undefined) onUnheard(current.heardAt);
    if (Date.now() - current.openedAt >= STEADY_AFTER) failures = 0;
    retryTimer = setTimeout(() => connect({ isAwaited: false }), backoffAfter(failure ?? {}));
    failures += 1;
  }

  function sleep() {
    clearTimeout(retryTimer);
    connection?.hangUp.abort();
    connection = null;
  }

  return {
    sleep,

    wake() {
      sleep();
      failures = 0;
      connect({ isAwaited: true });
    },

    /** Gives up a connection that the phone has lost, without waiting for its silence. */
    drop: () => connection?.hangUp.abort(),

    /** Whether the app has just woken, and the opening may yet come. */
    isAwaited: () => Boolean(connection?.isAwaited),

    /** Whether every change to this path will be heard. */
    covers: (path) => Boolean(connection?.paths.has(withoutQuery(path))),

    coveredPaths: () => [...(connection?.paths ?? [])],
  };
}
