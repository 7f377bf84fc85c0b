import { createSelector } from '@reduxjs/toolkit';
import { isSettled, lockReason } from '../../pool';
import { kickoffOf } from '../../time';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectHeardMatch, selectMatch, selectMatches } from '../feed';
import { selectDrafts } from './draftsSlice';
import { selectPrediction, selectPredictions, selectPredictionsById } from './predictionsSlice';

/** The feed's match, or the prediction's copy of it when the cache is gone. */
export const selectPoolMatch = (state, matchId) =>
  selectMatch(state, matchId) ?? selectPrediction(state, matchId)?.match;

/** Why a match is locked, or null while it is open. */
export function selectLockReason(
  state,
  matchId,
  now = selectNow(state),
  prediction = selectPrediction(state, matchId),
) {
  const heard = selectHeardMatch(state, matchId);
  // Either stored copy may be the newer one, so until the feed speaks, a lock in either holds.
  const copies = heard ? [heard] : [selectMatch(state, matchId), prediction?.match].filter(Boolean);
  if (copies.length === 0) return 'unknown';
  return copies.map((match) => lockReason(match, now)).find(Boolean) ?? null;
}

// The few parts of the state that a lock depends on, so that drafts and other answers cause no recount.
const selectLockState = createSelector(
  [(state) => state.matches, (state) => state.predictions, (state) => state.clock],
  (matches, predictions, clock) => ({ matches, predictions, clock }),
);

export const selectOpenIds = createStableSelector([selectLockState], (state) =>
  selectMatches(state)
    .map(({ id }) => id)
    .filter((id) => !selectLockReason(state, id)),
);

/** Predictions that wait for their result and are not among the open matches. */
export const selectPendingIds = createStableSelector(
  [selectPredictions, selectOpenIds],
  (predictions, openIds) =>
    predictions
      .filter((prediction) => !isSettled(prediction) && !openIds.includes(prediction.matchId))
      .map(({ matchId }) => matchId),
);

export const selectUnpredictedCount = createSelector(
  [selectOpenIds, selectPredictionsById],
  (openIds, predictions) => openIds.filter((id) => !predictions[id]).length,
);

export const selectUnsavedIds = createStableSelector([selectOpenIds, selectDrafts], (openIds, drafts) =>
  openIds.filter((id) => drafts[id]),
);

/** When the next open match locks, or undefined if none has a time. */
export function selectNextLock(state) {
  const id = selectOpenIds(state).find((openId) => !selectMatch(state, openId).awaitingNewTime);
  return id && kickoffOf(selectMatch(state, id));
}
