// The backup and the family pool are imported by their own paths, since a launch needs neither.
export { isDraft } from './checks';
export { NO_PREDICTIONS, withEdits, withPicksSaved, withPredictionDeleted } from './edits';
export { guardedKey } from './guardedKey';
export { isTooLate, lockReason, withPostponement } from './lock';
export { alignedTo, byPickKey, hasTeams, isSamePick, isSameScore, pickKey, teamsOf } from './pick';
export { PoolError, refusingAs } from './PoolError';
export { entryOf, isSetAside, isUpToDate, MAX_GOALS, settle, step } from './prediction';
export { isSettled, POINTS, roundOrder, settledPoints, tally, verdictOn } from './scoring';
export { decodePredictions, encodePredictions } from './storedFormat';
