// What the app asks for unprompted. It depends on the feed and the time alone, never on the fan.
import { isInPlay, utcDayOf } from '../../contract';
import { HOUR, kickoffOf, SECOND } from '../time';
import { paths } from './paths';

const LONGEST_LATE_START = 3 * HOUR;

/** The longest that the app goes without word of a match in play, from the stream or from a poll. */
export const LONGEST_SILENCE = 30 * SECOND;

export const TABLE_PATHS = [paths.standings, paths.scorers];
const EDITORIAL_PATHS = [paths.articles, paths.availability, paths.jackpot];
export const REGULAR_PATHS = [paths.matches, ...EDITORIAL_PATHS];
export const WAKING_PATHS = [paths.matches, paths.teams, ...TABLE_PATHS, ...EDITORIAL_PATHS, paths.publisher];

/** The newspaper's own pages wait behind the scores, and ahead of pictures. */
export const priorityOf = (path) =>
  EDITORIAL_PATHS.includes(path) || path === paths.publisher ? 0 : undefined;

/** Past its kickoff, but not yet reported as started. */
export function isDueToStart(match, now) {
  const sinceKickoff = now - kickoffOf(match);
  return match.status === 'SCHEDULED' && sinceKickoff >= 0 && sinceKickoff <= LONGEST_LATE_START;
}

/** The UTC days whose matches need the quick poll. */
export function pathsInPlay(matches, now) {
  const days = matches.filter((match) => isInPlay(match) || isDueToStart(match, now)).map(utcDayOf);
  return [...new Set(days)].map(paths.matchesOn);
}
