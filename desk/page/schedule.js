// Days, in the editor's own time zone, and the order of the matches on the page.
import { DateTime } from 'luxon';
import { byKickoff, hasBegun, isUnderWay } from '../../contract/football.js';

const STAYS_AFTER_ITS_END_MS = 10 * 60_000;
const STAYS_UNSTARTED_MS = 2 * 60 * 60_000;

export const dayOf = (instant) => DateTime.fromJSDate(new Date(instant)).toISODate();

export const daysOf = (schedule) => [...new Set(schedule.map(({ kickoffUtc }) => dayOf(kickoffUtc)))];

/** Today, or else the next day with a match, or else the last one. */
export const firstDayFrom = (schedule, now) =>
  daysOf(schedule).find((day) => day >= dayOf(now)) ?? daysOf(schedule).at(-1);

// A match that has just ended keeps its place for a while, since that is when it gets corrected.
function isPast(match, now) {
  if (!hasBegun(match)) return now - Date.parse(match.kickoffUtc) > STAYS_UNSTARTED_MS;
  return !isUnderWay(match) && now - (match.marks.at(-1)?.at ?? 0) > STAYS_AFTER_ITS_END_MS;
}

/** By kickoff, with the past ones last. */
export const inPageOrder = (matches, now) =>
  [...matches].sort((a, b) => isPast(a, now) - isPast(b, now) || byKickoff(a, b));
