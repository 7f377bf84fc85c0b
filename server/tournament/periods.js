// How a match's minutes lie on the real clock.
import { isPastNormalTime, PERIOD_ENDS, PERIODS } from '../../contract/index.js';

export const MINUTE_MS = 60_000;

export const isoOf = (instant) => new Date(instant).toISOString().replace(/\.\d+/, '');

/** A period that nobody ended stops counting here. */
export const MOST_ADDED_MINUTES = 30;

// The usual pause before each of the PERIODS.
const PAUSE_MINUTES = [0, 15, 5, 2, 5];
const TIMETABLE = PERIODS.map((name, index) => ({
  name,
  pauseBefore: PAUSE_MINUTES[index],
  ...(PERIOD_ENDS[index] && { from: PERIOD_ENDS[index - 1] ?? 0, to: PERIOD_ENDS[index] }),
}));
const SHOOT_OUT_MINUTES = 10;

export const mostMinutesOf = ({ from, to }) => to - from + MOST_ADDED_MINUTES;

const minutesInto = (period, { minute, addedMinute }) => minute + (addedMinute ?? 0) - period.from;

const periodOf = (periods, { minute }) =>
  periods.find(({ to }) => minute <= to) ?? periods.findLast(({ to }) => to !== undefined);

function periodCount({ stage, stamps, period, homePens, shootout }, minutes) {
  if (stage === 'GROUP') return 2;
  if (stamps.PENALTIES || period === 'PENALTIES' || homePens !== undefined || shootout.length > 0) return 5;
  const hasExtraTime = stamps.EXTRA_FIRST || stamps.EXTRA_SECOND || isPastNormalTime(period);
  return hasExtraTime || minutes.some(({ minute }) => minute > 90) ? 4 : 2;
}

/** The parts of the suspensions that fall between two instants, in order and with no overlap. */
function stoppagesBetween(suspensions, from, until = Infinity) {
  const stoppages = [];
  for (const suspension of suspensions) {
    const start = Math.max(suspension.start, stoppages.at(-1)?.end ?? from);
    const end = Math.min(suspension.end, until);
    if (start < end) stoppages.push({ start, end });
  }
  return stoppages;
}

/** The instant by which so many minutes of a period have been played. */
export const instantAfter = ({ start, stoppages }, minutes) =>
  stoppages.reduce(
    (instant, stoppage) => (stoppage.start < instant ? instant + stoppage.end - stoppage.start : instant),
    start + minutes * MINUTE_MS,
  );

const minutesPlayedIn = ({ start, end, stoppages }) =>
  stoppages.reduce((played, stoppage) => played - (stoppage.end - stoppage.start), end - start) / MINUTE_MS;

function lengthOf(period, { end, lastMinute }, minutes) {
  if (!period.to) return SHOOT_OUT_MINUTES;
  const inAddedTime = [...minutes, lastMinute].filter((when) => when?.minute === period.to);
  const byStamps = end === undefined || lastMinute ? 0 : Math.ceil(minutesPlayedIn({ ...period, end }));
  return Math.max(
    period.to - period.from,
    Math.min(byStamps, mostMinutesOf(period)),
    ...inAddedTime.map((when) => minutesInto(period, when)),
  );
}

/**
 * The periods played, each with `start`, `end`, `length` and the `stoppages` that have ended.
 * What the match's stamps lack follows the usual timetable.
 */
export function completePeriods(match) {
  // Each of these has a `minute` that was played.
  const minutes = match.minute === undefined ? match.events : [...match.events, match];
  const suspensions = match.suspensions.filter((suspension) => suspension.end !== undefined);
  let end = Date.parse(match.kickoffUtc);

  return TIMETABLE.slice(0, periodCount(match, minutes)).map(({ pauseBefore, ...usual }) => {
    const stamp = match.stamps[usual.name] ?? {};
    const start = stamp.start ?? end + pauseBefore * MINUTE_MS;
    const period = { ...usual, start, stoppages: stoppagesBetween(suspensions, start, stamp.end) };
    const length = lengthOf(period, stamp, minutes);
    end = stamp.end ?? instantAfter(period, length);
    return { ...period, end, length };
  });
}

/** The instant by which a minute of play is over. */
export function endOfMinute(periods, when) {
  const period = periodOf(periods, when);
  return Math.min(period.end, instantAfter(period, minutesInto(period, when)));
}

/** A period's nth minute as the scoreboard shows it. */
export function scoreboardMinute(period, nth) {
  const minute = period.from + nth;
  return {
    minute: Math.min(minute, period.to),
    addedMinute: minute > period.to ? minute - period.to : undefined,
  };
}

// A period's last minute is rarely played out, and its stamps say by how much.
function duration(period) {
  if (!period.to) return 0;
  const stoppages = stoppagesBetween(period.stoppages, period.start, period.end);
  return Math.max(0, Math.min(period.length, minutesPlayedIn({ ...period, stoppages })));
}

export const fullLength = (periods) => periods.reduce((sum, period) => sum + duration(period), 0);

/** Minutes of play from the kickoff to the end of the given minute, added time included. */
export function minutesPlayedBy(periods, when) {
  const period = periodOf(periods, when);
  return fullLength(periods.slice(0, periods.indexOf(period))) + minutesInto(period, when);
}
