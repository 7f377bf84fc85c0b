/**
 * The present time, which notes the earliest future instant that it was compared with. Whatever was
 * derived from it stays valid until that `nextChange`.
 */
export function trackedTime(now) {
  const time = {
    nextChange: Infinity,
    hasReached(instant) {
      if (instant > now) time.nextChange = Math.min(time.nextChange, instant);
      return instant <= now;
    },
  };
  return time;
}
