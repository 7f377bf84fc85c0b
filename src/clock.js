/**
 * The app's one clock: the phone's, corrected by the feed's, and never earlier than its `floor`. That is the
 * feed's last time plus what has really passed since with the app running, or 0 if the feed never gave one.
 * So setting the phone's clock back gains nothing, and a jump ahead lasts only until it is put right.
 */
export function createClock() {
  let offset = 0;
  let floor = 0;
  let floorSetAt = performance.now();

  function restore(reading) {
    ({ offset, floor } = reading);
    floorSetAt = performance.now();
  }

  function read() {
    const carriedOn = floor && Math.floor(floor + (performance.now() - floorSetAt));
    return { offset, floor: carriedOn, now: Math.max(Date.now() + offset, carriedOn) };
  }

  return {
    now: () => read().now,
    read,
    restore,
    correct: (feedTime) => restore({ offset: feedTime - Date.now(), floor: feedTime }),
  };
}
