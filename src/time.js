export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const kickoffOf = (match) => Date.parse(match.kickoffUtc);

function once(make) {
  let made;
  return () => (made ??= make());
}

function memoized(find) {
  const found = new Map();
  return (key) => found.get(key) ?? found.set(key, find(key)).get(key);
}

// Hermes keeps Date's offset for the life of the process, and its `formatToParts` is only approximate on iOS.
// So every reading comes from `format`, with the zone given by name.
function createFormat(locale, timeZone, fields) {
  const options = { ...fields, numberingSystem: 'latn' };
  try {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone });
  } catch {
    // Android can name its zone `GMT+05:30`, which Intl refuses.
    return new Intl.DateTimeFormat(locale, options);
  }
}

const DATE_ONLY = /^\d{4}-\d\d-\d\d$/;
const DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };

/**
 * Formats instants, given as ISO text or milliseconds, for one time zone and locale.
 * `halfDays` are the words for morning and afternoon on a 12-hour clock; a 24-hour clock has none.
 */
export function createCalendar(timeZone, locale, halfDays) {
  const digits = once(() => createFormat('en-US', timeZone, { ...DIGITS, hour12: false }));

  // Intl is slow on a phone, and the same kickoffs are formatted again and again.
  const readMinute = memoized((minutes) => {
    const [month, date, year, hour, minute] = digits()
      .format(minutes * MINUTE)
      .match(/\d+/g);
    // Some engines call midnight's hour 24.
    return { day: `${year}-${month}-${date}`, hour: hour % 24, minute };
  });
  const read = (instant) => readMinute(Math.floor(new Date(instant) / MINUTE));

  // A date with no time is the same day in every zone.
  const day = (instant) => (DATE_ONLY.test(instant) ? instant : read(instant).day);

  function dayIn(fields) {
    const format = once(() => createFormat(locale, 'UTC', fields));
    const formatDay = memoized((date) => format().format(Date.parse(date)));
    return (instant) => formatDay(day(instant));
  }

  function time(instant) {
    const { hour, minute } = read(instant);
    if (!halfDays) return `${String(hour).padStart(2, '0')}:${minute}`;
    return `${hour % 12 || 12}:${minute}\u00a0${halfDays[hour < 12 ? 0 : 1]}`;
  }

  return {
    locale,
    day,
    time,
    longDay: dayIn({ weekday: 'long', day: 'numeric', month: 'long' }),
    shortDay: dayIn({ day: 'numeric', month: 'short' }),
    date: dayIn({ day: 'numeric', month: 'long', year: 'numeric' }),
  };
}

/** A span in whole days, hours and minutes. */
export const splitSpan = (span) => ({
  days: Math.floor(span / DAY),
  hours: Math.floor((span % DAY) / HOUR),
  minutes: Math.floor((span % HOUR) / MINUTE),
});
