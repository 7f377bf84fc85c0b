import { createSelector } from '@reduxjs/toolkit';
import { facing, isSettled, isTooLate, lockReason } from '../../pool';
import { HOUR, kickoffOf } from '../../time';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectHeardMatch, selectMatch, selectMatches, selectMatchesById } from '../feed';
import { selectCalendar, selectToday } from '../settings';
import { selectDrafts } from './draftsSlice';
import { selectPredictions } from './predictionsSlice';

/** The predictions' own copies of their matches, by id. */
export const keptMatchesOf = (predictions) =>
  Object.fromEntries(predictions.map(({ matchId, match }) => [matchId, match]));

export const selectKeptMatches = createSelector([selectPredictions], keptMatchesOf);

/** The feed's match, or the prediction's copy of it when the cache is gone. */
export const selectPoolMatch = (state, matchId) =>
  selectMatch(state, matchId) ?? selectKeptMatches(state)[matchId];

// Against the match that the screens show, which after a restart may be a step from the prediction's copy.
const selectSorted = createSelector([selectPredictions, selectMatchesById], (predictions, matches) => {
  const standing = {};
  const setAside = {};
  for (const prediction of predictions) {
    const { matchId, match } = prediction;
    const faced = facing(prediction, matches[matchId] ?? match);
    if (faced) standing[matchId] = faced;
    else if (!(setAside[matchId]?.updatedAt > prediction.updatedAt)) setAside[matchId] = prediction;
  }
  return { standing, setAside };
});

/** By match id, the predictions that are for their match's two teams, with the sides as it has them. */
export const selectPredictionsById = (state) => selectSorted(state).standing;
export const selectPrediction = (state, matchId) => selectPredictionsById(state)[matchId];

/** The latest prediction for a match that was for other teams than it now has. */
export const selectSetAside = (state, matchId) => selectSorted(state).setAside[matchId];

/** Why a match is locked, or null while it is open. */
export function selectLockReason(state, matchId, now = selectNow(state), kept = selectKeptMatches(state)) {
  const heard = selectHeardMatch(state, matchId);
  // Either stored copy may be the newer one, so until the feed speaks, a lock in either holds.
  const copies = heard ? [heard] : [selectMatch(state, matchId), kept[matchId]].filter(Boolean);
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

// Live asks at every tick, so the slow work of days and locks is kept to the few matches that are near.
const selectTodaysMatches = createSelector(
  [selectMatches, selectCalendar, selectToday],
  (matches, calendar, today) => {
    const noon = Date.parse(`${today}T12:00:00Z`);
    return matches.filter(
      (match) =>
        (match.status === 'SCHEDULED' || match.status === 'POSTPONED') &&
        !match.awaitingNewTime &&
        Math.abs(kickoffOf(match) - noon) <= 26 * HOUR &&
        calendar.day(match.kickoffUtc) === today,
    );
  },
);

export const selectUnpredictedTodayCount = createSelector(
  [selectTodaysMatches, selectLockState],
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
