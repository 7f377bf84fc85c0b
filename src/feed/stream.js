// Keeps the stream open while the app is in front, and remembers the versions that it has named.
import { CARRIED_LISTS, isUnderWay, patched, versionOf } from '../../contract';
import { MINUTE, SECOND } from '../time';
import { SENT_WHOLE } from './answerOrder';
import { paths } from './paths';
import { LONGEST_SILENCE } from './schedule';

const OPENING_PATIENCE = 5 * SECOND;
const FIRST_BACKOFF = 20 * SECOND;
const LONGEST_BACKOFF = 5 * MINUTE;
// A stream that is cut soon after each opening costs more data than polling.
const STEADY_AFTER = MINUTE;

/** The app keeps the headlines under `/articles`. */
function withAppPaths({ [paths.headlines]: headlines, ...routes } = {}) {
  return headlines ? { ...routes, [paths.articles]: headlines } : routes;
}

/** Each changed match's detail, whole, or null if the match is gone. */
function readDetails({ underWay, versions }, { matches = {}, patches = {} }) {
  const details = new Map(Object.entries(matches));
  for (const [id, patch] of Object.entries(patches)) details.set(id, patched(underWay.get(id), patch));
  for (const [id, detail] of details) {
    if (detail && isUnderWay(detail.match)) underWay.set(id, detail);
    else underWay.delete(id);
    versions.set(paths.match(id), SENT_WHOLE);
  }
  return details;
}

/** Notes the versions that a message names. Gives `{from, to, patch}` for each carried list that it changes. */
function readVersions({ versions }, message) {
  for (const [path, etag] of Object.entries(withAppPaths(message.routes)))
    versions.set(path, versionOf(etag));
  const changes = {};
  message.versions?.split(' ').forEach((to, index) => {
    const list = CARRIED_LISTS[index];
    const from = versions.get(paths[list]);
    if (!list || from === to) return;
    changes[list] = { from, to, patch: message[list] };
    versions.set(paths[list], to);
  });
  return changes;
}

/**
 * `onMessage({feedTime, isReplay, isOpening, details, prospects, lists})` gets each message.
 * `onLost(lastMessageAt)` is called when polling must take over, with no time if no message ever came.
 */
export function createStream({ listen, onMessage, onLost }) {
  let connection = null;
  let lastMessageAt = -Infinity;
  let failures = 0;
  let retryTimer;

  function take(current, message) {
    const isOpening = !current.openedAt;
    if (!Number.isFinite(message.at) || isOpening !== Boolean(message.opening && message.versions))
      throw new Error('Not the feed’s stream');
    if (isOpening && current.isLate && current.isOvertaken) throw new Error('The opening is out of date');
    if (isOpening) Object.assign(current, { openedAt: Date.now(), isReplay: Boolean(message.replay) });
    lastMessageAt = Date.now();
    current.stopAwaiting();
    onMessage({
      feedTime: message.at,
      isReplay: current.isReplay,
      isOpening,
      details: readDetails(current, message),
      prospects: message.prospects,
      lists: readVersions(current, message),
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
    const current = { hangUp: new AbortController(), isAwaited, underWay: new Map(), versions: new Map() };
    current.opening = new Promise((resolve) => {
      current.stopAwaiting = () => resolve((current.isAwaited = false));
    });
    connection = current;

    const patience = setTimeout(() => {
      current.isLate = true;
      current.stopAwaiting();
      if (connection === current && !current.openedAt) onLost();
    }, OPENING_PATIENCE);
    // Bytes that never make a whole message are silence too.
    let silence;
    function expectMessage() {
      clearTimeout(silence);
      silence = setTimeout(() => current.hangUp.abort(), LONGEST_SILENCE);
    }
    expectMessage();

    const failure = await listen((message) => {
      expectMessage();
      take(current, message);
    }, current.hangUp.signal).catch((error) => error);
    [patience, silence].forEach(clearTimeout);
    current.stopAwaiting();
    if (connection !== current) return;

    connection = null;
    onLost(current.openedAt && lastMessageAt);
    if (Date.now() - current.openedAt >= STEADY_AFTER) failures = 0;
    retryTimer = setTimeout(() => connect({ isAwaited: false }), backoffAfter(failure ?? {}));
    failures += 1;
  }

  function stop() {
    clearTimeout(retryTimer);
    connection?.hangUp.abort();
    connection = null;
  }

  return {
    stop,

    start() {
      stop();
      failures = 0;
      connect({ isAwaited: true });
    },

    /** Gives up the connection without waiting for its silence. Another is tried as after any loss. */
    drop: () => connection?.hangUp.abort(),

    /** A poll has moved a score, which an opening that a proxy has held back would undo. */
    distrustLateOpening() {
      if (connection) connection.isOvertaken = true;
    },

    /** Whether it is connected, or has just been started and may yet be. */
    isExpected: () => Boolean(connection?.openedAt || connection?.isAwaited),

    /**
     * After a short break, the phone still holds the stream's word, which a lagging poll must not undo.
     * Gives a promise to wait for then: it resolves once the new opening has come, or is given up on.
     */
    resumption: () =>
      connection?.isAwaited && Date.now() - lastMessageAt < LONGEST_SILENCE ? connection.opening : undefined,

    namedVersion: (path) => connection?.versions.get(path),
    namedPaths: () => [...(connection?.versions.keys() ?? [])],
  };
}
