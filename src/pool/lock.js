import { hasScore, isAbandoned, isUnderWay, stateOf } from '../../contract';
import { kickoffOf, SECOND } from '../time';
import { hasTeams } from './pick';

// The stream speaks more often than this, so a listening phone marks a postponed match before its kickoff passes.
const POSTPONEMENT_MARGIN = 30 * SECOND;

/** Marks a match that the feed still calls postponed when its kickoff comes: no new time is set. */
export const withPostponement = (match, feedTime) =>
  stateOf(match) === 'POSTPONED' && feedTime >= kickoffOf(match) - POSTPONEMENT_MARGIN
    ? { ...match, awaitingNewTime: true }
    : match;

/** Why a match takes no prediction at `now`, or null while it is open. */
export function lockReason(match, now) {
  if (match.status === 'FINISHED') return 'finished';
  if (isUnderWay(match)) return 'started';
  if (match.status !== 'SCHEDULED' && match.status !== 'POSTPONED') return 'unconfirmed';
  const isDue = !match.awaitingNewTime && now >= kickoffOf(match);
  // An abandoned match keeps its score if it is to be resumed, and loses it if it is replayed from 0–0.
  if (isAbandoned(match) && (hasScore(match) || isDue)) return 'abandoned';
  if (isDue) return 'kickoffPassed';
  return hasTeams(match) ? null : 'undecided';
}

/** Whether a `lockReason` means that the time to predict has passed, and not that it is yet to come. */
export const isTooLate = (reason) => Boolean(reason) && reason !== 'undecided' && reason !== 'unknown';
