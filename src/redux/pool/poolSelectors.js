import { createSelector } from '@reduxjs/toolkit';
import { alignedTo, isSettled, isTooLate, lockReason } from '../../pool';
import { kickoffOf } from '../../time';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectConfirmedMatch, selectMatch, selectMatches, selectMatchesById } from '../feed';
import { selectUpcomingMatches } from '../tournament';
import { selectDrafts } from './draftsSlice';
import { selectPredictions } from './predictionsSlice';

/** The predictions' own copies of their matches, by id. */
export const matchCopiesOf = (predictions) =>
  Object.fromEntries(predictions.map(({ matchId, match }) => [matchId, match]));

export const selectMatchCopies = createSelector([selectPredictions], matchCopiesOf);

/** The feed's match, or the prediction's copy of it when the cache is gone. */
export const selectPoolMatch = (state, matchId) =>
  selectMatch(state, matchId) ?? selectMatchCopies(state)[matchId];

// This goes by the match that the screens show. After a restart, the prediction's own copy may differ from it.
const selectGroupedPredictions = createSelector(
  [selectPredictions, selectMatchesById],
  (predictions, matches) => {
    const standing = {};
    const setAside = {};
    for (const prediction of predictions) {
      const { matchId, match } = prediction;
      const aligned = alignedTo(prediction, matches[matchId] ?? match);
      if (aligned) standing[matchId] = aligned;
      else if (!(setAside[matchId]?.updatedAt > prediction.updatedAt)) setAside[matchId] = prediction;
    }
    return { standing, setAside };
  },
);

/** By match id, the predictions that are for their match's two teams, with the sides as it has them. */
export const selectPredictionsById = (state) => selectGroupedPredictions(state).standing;
export const selectPrediction = (state, matchId) => selectPredictionsById(state)[matchId];

/** The latest prediction for a match that was for other teams than it now has. */
export const selectSetAside = (state, matchId) => selectGroupedPredictions(state).setAside[matchId];

/** Why a match is locked, or null while it is open. */
export function selectLockReason(state, matchId, now = selectNow(state)) {
  const current = selectConfirmedMatch(state, matchId);
  if (current) return lockReason(current, now);
  // Either stored copy may be the newer one, so until the feed answers, a lock in either holds.
  const copies = [selectMatch(state, matchId), selectMatchCopies(state)[matchId]].filter(Boolean);
  if (copies.length === 0) return 'unknown';
  const reasons = copies.map((match) => lockReason(match, now));
  return reasons.find(isTooLate) ?? reasons.find(Boolean) ?? null;
}

/** The few parts of the state that a lock depends on, so that drafts and other answers cause no recount. */
export const selectLockState = createSelector(
  [(state) => state.matches, (state) => state.predictions, (state) => state.clock],
  (matches, predictions, clock) => ({ matches, predictions, clock }),
);

export const selectOpenIds = createStableSelector([selectLockState], (state) =>
  selectMatches(state)
    .map(({ id }) => id)
    .filter((id) => !selectLockReason(state, id)),
);

export const selectUnpredictedCount = createSelector(
  [selectOpenIds, selectPredictionsById],
  (openIds, predictions) => openIds.filter((id) => !predictions[id]).length,
);

/** How many of the matches that Live lists as coming up are open and have no prediction. */
export const selectUnpredictedSoonCount = createSelector(
  [selectUpcomingMatches, selectLockState],
  (matches, state) =>
    matches.filter(({ id }) => !selectPrediction(state, id) && !selectLockReason(state, id)).length,
);

/** The predictions whose match is not open, in kickoff order. */
export const selectClosedPredictions = createSelector(
  [selectPredictions, selectOpenIds],
  (predictions, openIds) =>
    predictions.filter((prediction) => isSettled(prediction) || !openIds.includes(prediction.matchId)),
);

export const selectUnsavedIds = createStableSelector([selectOpenIds, selectDrafts], (openIds, drafts) =>
  openIds.filter((id) => drafts[id]),
);

/** When the next open match locks, or undefined if none has a time. */
export function selectNextLock(state) {
  const id = selectOpenIds(state).find((openId) => !selectMatch(state, openId).awaitingNewTime);
  return id && kickoffOf(selectMatch(state, id));
}

export const selectIsPoolOver = (state) =>
  selectOpenIds(state).length === 0 &&
  selectMatches(state).some(({ stage, status }) => stage === 'FINAL' && status === 'FINISHED');
