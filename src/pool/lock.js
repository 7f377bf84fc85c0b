import { kickoffOf } from '../time';

/** Marks a match that the feed still calls POSTPONED once its kickoff has passed: no new time is set. */
export const withPostponement = (match, feedTime) =>
  match.status === 'POSTPONED' && feedTime >= kickoffOf(match) ? { ...match, awaitingNewTime: true } : match;

export const isBeforeKickoff = (match, instant) =>
  Boolean(match.awaitingNewTime) || instant < kickoffOf(match);

export const isUpcoming = (match, now) =>
  (match.status === 'SCHEDULED' || match.status === 'POSTPONED') && isBeforeKickoff(match, now);

/** Why a match takes no prediction at `now`, or null while it is open. */
export function lockReason(match, now) {
  if (match.status === 'FINISHED') return 'finished';
  if (!isUpcoming(match, now)) return 'started';
  return match.homeTeamId && match.awayTeamId ? null : 'undecided';
}
