// What the app asks for unprompted. It depends on the feed and the time alone, never on the fan.
import { isInPlay, utcDayOf } from '../../contract';
import { HOUR, kickoffOf } from '../time';
import { paths } from './paths';

const LONGEST_LATE_START = 3 * HOUR;

export const REGULAR_PATHS = [paths.matches, paths.articles, paths.jackpot];
export const TABLE_PATHS = [paths.standings, paths.scorers];
export const WAKING_PATHS = [paths.matches, paths.teams, ...TABLE_PATHS, paths.articles, paths.jackpot];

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
