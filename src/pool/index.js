// The backup and the family pool have doors of their own, since a launch needs neither.
export { isDraft } from './checks';
export { isTooLate, lockReason, withPostponement } from './lock';
export { byPickKey, facing, isSamePick, isSameScore, pickKey, teamsOf } from './pairing';
export { PoolError } from './PoolError';
export { entryOf, isPending, isSetAside, isUpToDate, MAX_GOALS, settle, step } from './prediction';
export { isSettled, POINTS, roundOrder, settledPoints, tally, verdictOn } from './scoring';
export { decodeStored, encodeStored } from './storedFormat';
