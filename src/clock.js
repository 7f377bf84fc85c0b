/**
 * The app's one clock: the phone's, corrected by the feed's. Between corrections it never runs backwards.
 * If the phone's clock is set back, it carries on from its last reading by the time that really passes.
 */
export function createClock() {
  let offset = 0;
  let floor = 0;
  let floorSetAt = performance.now();

  function set(reading) {
    ({ offset, now: floor } = reading);
    floorSetAt = performance.now();
  }

  function now() {
    const carriedOn = floor + (performance.now() - floorSetAt);
    set({ offset, now: Math.max(Date.now() + offset, carriedOn) });
    return Math.floor(floor);
  }

  return {
    now,
    read: () => ({ offset, now: now() }),
    restore: set,
    correct: (feedTime) => set({ offset: feedTime - Date.now(), now: feedTime }),
  };
}
