// Sends every listener each new edition's changes, in the same bytes. With no listener it does nothing.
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
  // What the listeners have been sent, and the opening message for it, which is made when first needed.
  let snapshot, opening;
  let heartbeat, nextEdition;
  let messageCount = 0;

  function takeSnapshot(now) {
    snapshot = snapshotOf(feed, now, snapshot);
    opening = undefined;
  }

  function broadcast(now, changes) {
    const bytes = messageBytes(now, changes);
    messageCount += 1;
    restartHeartbeat();
    for (const listener of listeners) listener.write(bytes);
  }

  function restartHeartbeat() {
    clearTimeout(heartbeat);
    heartbeat = setTimeout(tellTime, HEARTBEAT_MS);
  }

  function scheduleNextEdition() {
    const wait = Math.max(clock.msUntil(snapshot.edition.validUntil), SHORTEST_WAIT_MS);
    clearTimeout(nextEdition);
    if (wait <= HEARTBEAT_MS) nextEdition = setTimeout(catchUp, wait);
  }

  // Listeners who missed a change would stay wrong, so they are sent back to polling.
  const endingAllOnError =
    (work) =>
    (...args) => {
      try {
        work(...args);
      } catch (error) {
        endAll();
        onDefect(error);
      }
    };

  const sendChanges = endingAllOnError((now) => {
    const before = snapshot;
    takeSnapshot(now);
    const changes = changesBetween(before, snapshot);
    scheduleNextEdition();
    if (changes) broadcast(now, changes);
  });

  /** Moves the feed to the edition that the clock has reached. The feed then calls `sendChanges`. */
  const catchUp = endingAllOnError((now = clock.now()) => {
    feed.currentEdition(now);
    if (listeners.size > 0) scheduleNextEdition();
  });

  /** Sends one message now: what the clock has changed, or else the time alone. */
  function tellTime() {
    const [now, countBefore] = [clock.now(), messageCount];
    if (listeners.size > 0) catchUp(now);
    if (listeners.size > 0 && messageCount === countBefore) broadcast(now);
  }

  function join(listener) {
    const now = clock.now();
    // If this makes a new edition, its changes go to the present listeners only.
    const edition = feed.currentEdition(now);
    if (snapshot?.edition !== edition) takeSnapshot(now);
    opening ??= openingOf(snapshot, { isReplay: clock.isReplay() });
    if (listeners.size === 0) {
      feed.follow(sendChanges);
      restartHeartbeat();
      scheduleNextEdition();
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
