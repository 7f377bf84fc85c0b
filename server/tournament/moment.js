/** An instant that remembers the nearest later one it was compared with: nothing changes before that. */
export function momentAt(now) {
  const moment = {
    nextChange: Infinity,
    hasReached(instant) {
      if (instant > now) moment.nextChange = Math.min(moment.nextChange, instant);
      return instant <= now;
    },
  };
  return moment;
}
