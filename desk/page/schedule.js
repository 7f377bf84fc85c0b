// Days, in the editor's own time zone, and the order of the matches on the page.
import { DateTime } from 'luxon';
import { byKickoff } from '../../contract/football.js';

const STAYS_AFTER_FULL_TIME_MS = 10 * 60_000;

export const dayOf = (instant) => DateTime.fromJSDate(new Date(instant)).toISODate();

export const daysOf = (schedule) => [...new Set(schedule.map(({ kickoffUtc }) => dayOf(kickoffUtc)))];

/** Today, or else the next day with a match, or else the last one. */
export const firstDayFrom = (schedule, now) =>
  daysOf(schedule).find((day) => day >= dayOf(now)) ?? daysOf(schedule).at(-1);

/** A match that has just ended keeps its place for a while, since that is when it gets corrected. */
export function inPageOrder(matches, now) {
  const isOld = ({ state, marks }) =>
    state === 'FINISHED' && now - (marks.at(-1)?.at ?? 0) > STAYS_AFTER_FULL_TIME_MS;
  return [...matches].sort((a, b) => isOld(a) - isOld(b) || byKickoff(a, b));
}
