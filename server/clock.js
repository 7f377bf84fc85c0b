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

  reset();
  return { now, set, reset, isReplay: () => at !== undefined };
}

export const MAX_SPEED = 100_000;
