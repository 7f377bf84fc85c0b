// What the app asks for. It depends on the feed and the time alone, never on the fan.
import { isUnderWay, utcDayOf } from '../../contract';
import { HOUR, kickoffOf, SECOND } from '../time';
import { paths } from './paths';

const LONGEST_LATE_START = 3 * HOUR;

/** The longest that the app goes without word of a match under way, from the stream or from a poll. */
export const LONGEST_SILENCE = 30 * SECOND;

const SCORE_LISTS = [paths.matches, paths.teams];
const OTHER_LISTS = [
  paths.standings,
  paths.scorers,
  paths.articles,
  paths.availability,
  paths.jackpot,
  paths.publisher,
  paths.packs,
  paths.totals,
  paths.transfers,
];

/** Every phone keeps all of these up to date, whichever screen is open. */
export const LIST_PATHS = [...SCORE_LISTS, ...OTHER_LISTS];

/** The order in the background lane. Scores have no priority, and wait for nothing. */
export const PRIORITY = { lists: 0, pictures: 1, crests: 2, documents: 2 };

export const priorityOf = (path) => (OTHER_LISTS.includes(path) ? PRIORITY.lists : undefined);

/** Past its kickoff, but not yet reported as started. */
export function isDueToStart(match, now) {
  const sinceKickoff = now - kickoffOf(match);
  return match.status === 'SCHEDULED' && sinceKickoff >= 0 && sinceKickoff <= LONGEST_LATE_START;
}

/** The paths of the UTC days whose matches need the quick poll. */
export function daysInPlay(matches, now) {
  const days = matches.filter((match) => isUnderWay(match) || isDueToStart(match, now)).map(utcDayOf);
  return [...new Set(days)].map(paths.matchesOn);
}

export const detailsInPlay = (matches) => matches.filter(isUnderWay).map(({ id }) => paths.match(id));
