// How a match's minutes lie on the real clock.
export const MINUTE_MS = 60_000;

const REGULATION = [
  { name: 'FIRST_HALF', from: 0, to: 45, pauseBefore: 0 },
  { name: 'SECOND_HALF', from: 45, to: 90, pauseBefore: 15 },
  { name: 'EXTRA_FIRST', from: 90, to: 105, pauseBefore: 5 },
  { name: 'EXTRA_SECOND', from: 105, to: 120, pauseBefore: 2 },
  { name: 'PENALTIES', pauseBefore: 5 },
];
const SHOOT_OUT_MINUTES = 10;

const minutesInto = (period, { minute, addedMinute }) => minute + (addedMinute ?? 0) - period.from;

const periodAt = (periods, { minute }) =>
  periods.find(({ to }) => minute <= to) ?? periods.findLast(({ to }) => to !== undefined);

function periodCount(match, stamps, moments) {
  if (stamps.PENALTIES || match.homePens !== undefined || match.period === 'PENALTIES') return 5;
  return stamps.EXTRA_FIRST || stamps.EXTRA_SECOND || moments.some(({ minute }) => minute > 90) ? 4 : 2;
}

/** The periods played, each with `start`, `end` and `length`. What `stamps` lack follows the usual timetable. */
export function completePeriods(match, stamps) {
  const moments = match.minute === undefined ? match.events : [...match.events, match];
  let end = Date.parse(match.kickoffUtc);

  return REGULATION.slice(0, periodCount(match, stamps, moments)).map(({ pauseBefore, ...period }) => {
    const stamp = stamps[period.name] ?? {};
    const inAddedTime = [...moments, stamp.lastMinute].filter(
      (moment) => period.to && moment?.minute === period.to,
    );
    const length = period.to
      ? Math.max(period.to - period.from, ...inAddedTime.map((moment) => minutesInto(period, moment)))
      : SHOOT_OUT_MINUTES;
    const start = stamp.start ? Date.parse(stamp.start) : end + pauseBefore * MINUTE_MS;
    end = stamp.end ? Date.parse(stamp.end) : start + length * MINUTE_MS;
    return { ...period, start, end, length };
  });
}

/** The instant by which a minute of play is over. */
export function endOfMinute(periods, moment) {
  const period = periodAt(periods, moment);
  return Math.min(period.end, period.start + minutesInto(period, moment) * MINUTE_MS);
}

/** A period's nth minute as the scoreboard shows it. */
export function scoreboardMinute(period, nth) {
  const minute = period.from + Math.min(nth, period.length);
  return {
    minute: Math.min(minute, period.to),
    addedMinute: minute > period.to ? minute - period.to : undefined,
  };
}

// A period's last minute is rarely played out, and its stamps say by how much.
const duration = ({ start, end, length, to }) => (to ? Math.min(length, (end - start) / MINUTE_MS) : 0);

export const fullLength = (periods) => periods.reduce((sum, period) => sum + duration(period), 0);

/** Minutes of play from the kickoff to the end of the given minute, added time included. */
export function minutesPlayedBy(periods, moment) {
  const period = periodAt(periods, moment);
  return fullLength(periods.slice(0, periods.indexOf(period))) + minutesInto(period, moment);
}
