/** The real clock, or with `at` a replay that runs from that instant at `speed`. */
export function createClock(initial) {
  let at, speed, setAt;

  const now = () => (at === undefined ? Date.now() : at + Math.floor((performance.now() - setAt) * speed));

  function reset() {
    ({ at, speed = 1 } = initial);
    setAt = performance.now();
  }

  function set(change) {
    at = change.at ?? now();
    speed = change.speed ?? speed;
    setAt = performance.now();
  }

  /** The real time that must pass before this clock reaches an instant. */
  const msUntil = (instant) => Math.ceil((instant - now()) / (at === undefined ? 1 : speed));

  reset();
  return { now, msUntil, set, reset, isReplay: () => at !== undefined };
}

export const MAX_SPEED = 100_000;
