// Tells every listener of each new edition, in the same bytes. With no listener it does nothing.
import { changesBetween, messageBytes, openingOf, snapshotOf } from './messages.js';

export const DEFAULT_MAX_LISTENERS = 10_000;

// The app gives up on a stream after 30 s of silence.
const HEARTBEAT_MS = 20_000;
// However fast a replay runs, its clock alone brings no more than ten messages a second.
const SHORTEST_WAIT_MS = 100;

/** A listener has `write(bytes)` and `end()`. */
export function createStream({ feed, clock, maxListeners = DEFAULT_MAX_LISTENERS, onDefect }) {
  const listeners = new Set();
  let isStopped = false;
  // The snapshot that the listeners hold and, once a newcomer has needed it, the opening that leads to it.
  let told, opening;
  let heartbeat, nextEdition;
  let messageCount = 0;

  function takeSnapshot(now) {
    told = snapshotOf(feed, now, told);
    opening = undefined;
  }

  function broadcast(now, changes) {
    const bytes = messageBytes(now, changes);
    messageCount += 1;
    awaitSilence();
    for (const listener of listeners) listener.write(bytes);
  }

  function awaitSilence() {
    clearTimeout(heartbeat);
    heartbeat = setTimeout(tellTime, HEARTBEAT_MS);
  }

  function awaitNextEdition() {
    const wait = Math.max(clock.msUntil(told.edition.validUntil), SHORTEST_WAIT_MS);
    clearTimeout(nextEdition);
    if (wait <= HEARTBEAT_MS) nextEdition = setTimeout(catchUp, wait);
  }

  // Listeners who missed a change would stay wrong, so they are sent back to polling.
  const orEndAll =
    (work) =>
    (...args) => {
      try {
        work(...args);
      } catch (error) {
        endAll();
        onDefect(error);
      }
    };

  const tellOf = orEndAll((now) => {
    const before = told;
    takeSnapshot(now);
    const changes = changesBetween(before, told);
    awaitNextEdition();
    if (changes) broadcast(now, changes);
  });

  /** Brings in the edition that the clock has reached, of which the feed then tells. */
  const catchUp = orEndAll((now = clock.now()) => {
    feed.currentEdition(now);
    if (listeners.size > 0) awaitNextEdition();
  });

  /** Sends one message now: what the clock has changed, or else the time alone. */
  function tellTime() {
    const [now, countBefore] = [clock.now(), messageCount];
    if (listeners.size > 0) catchUp(now);
    if (listeners.size > 0 && messageCount === countBefore) broadcast(now);
  }

  function join(listener) {
    const now = clock.now();
    // Those already listening hear of a new edition here, before the newcomer is among them.
    const edition = feed.currentEdition(now);
    if (told?.edition !== edition) takeSnapshot(now);
    opening ??= openingOf(told, { isReplay: clock.isReplay() });
    if (listeners.size === 0) {
      feed.follow(tellOf);
      awaitSilence();
      awaitNextEdition();
    }
    listeners.add(listener);
    listener.write(messageBytes(now, opening));
  }

  function leave(listener) {
    if (!listeners.delete(listener) || listeners.size > 0) return;
    feed.follow(undefined);
    clearTimeout(heartbeat);
    clearTimeout(nextEdition);
  }

  function endAll() {
    for (const listener of listeners) {
      leave(listener);
      listener.end();
    }
  }

  function stop() {
    isStopped = true;
    endAll();
  }

  return { hasRoom: () => !isStopped && listeners.size < maxListeners, join, leave, tellTime, endAll, stop };
}
