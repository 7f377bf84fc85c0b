import { DateTime, IANAZone, SystemZone } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const kickoffOf = (match) => Date.parse(match.kickoffUtc);

/** Words instants, given as ISO text or milliseconds, for one time zone and locale. */
export function createCalendar(timeZone, locale) {
  // Date knows the system's zone without Intl, which is many times quicker.
  const isOtherZone = timeZone !== SystemZone.instance.name && IANAZone.isValidZone(timeZone);
  const options = { zone: isOtherZone ? timeZone : 'system', locale, numberingSystem: 'latn' };

  // Intl is slow on Hermes, and the same kickoffs are worded again and again.
  function remembering(word) {
    const worded = new Map();
    return (instant) => {
      if (typeof instant === 'number') return word(DateTime.fromMillis(instant, options));
      if (!worded.has(instant)) worded.set(instant, word(DateTime.fromISO(instant, options)));
      return worded.get(instant);
    };
  }

  return {
    locale,
    day: remembering((at) => at.toISODate()),
    time: remembering((at) => at.toISOTime().slice(0, 5)),
    longDay: remembering((at) => at.toLocaleString({ weekday: 'long', day: 'numeric', month: 'long' })),
    shortDay: remembering((at) => at.toLocaleString({ day: 'numeric', month: 'short' })),
    date: remembering((at) => at.toLocaleString(DateTime.DATE_FULL)),
  };
}

/** A span in whole days, hours and minutes. */
export const splitSpan = (span) => ({
  days: Math.floor(span / DAY),
  hours: Math.floor((span % DAY) / HOUR),
  minutes: Math.floor((span % HOUR) / MINUTE),
});
