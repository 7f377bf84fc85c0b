import { kickoffOf } from '../time';
import { hasTeams } from './pairing';

// An abandoned match is served as POSTPONED, but it was played in part: only a new kickoff opens it.
const isAbandoned = (match) => match.interruption === 'ABANDONED';

/** Marks a match that the feed still calls POSTPONED once its kickoff has passed: no new time is set. */
export const withPostponement = (match, feedTime) =>
  match.status === 'POSTPONED' && !isAbandoned(match) && feedTime >= kickoffOf(match)
    ? { ...match, awaitingNewTime: true }
    : match;

const isUpcoming = (match, now) =>
  (match.status === 'SCHEDULED' || match.status === 'POSTPONED') &&
  (Boolean(match.awaitingNewTime) || now < kickoffOf(match));

/** Why a match takes no prediction at `now`, or null while it is open. */
export function lockReason(match, now) {
  if (isUpcoming(match, now)) return hasTeams(match) ? null : 'undecided';
  if (match.status === 'FINISHED') return 'finished';
  if (isAbandoned(match)) return 'abandoned';
  return match.status === 'POSTPONED' || match.status === 'UNKNOWN' ? 'unconfirmed' : 'started';
}

/** Whether a `lockReason` means that the time to predict has passed, and not that it is yet to come. */
export const isTooLate = (reason) => Boolean(reason) && reason !== 'undecided' && reason !== 'unknown';
