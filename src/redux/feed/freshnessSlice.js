// { updatedAt: { [path]: ms }, problems: { [path]: 'unreachable' | 'refused' }, isReplay }.
// A day's matches count as `/matches`. Problems are not stored.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { paths, pathsInPlay, withoutQuery } from '../../feed';
import { kickoffOf, MINUTE } from '../../time';
import { selectNow } from '../clock';
import { answerReceived, pageDropped, requestFailed, streamHeard } from './events';
import { selectMatches } from './matchesSlice';

// Well past the quick poll, so that it never shows while polls are answered.
const SCORES_AGE_AFTER = 2 * MINUTE;

function markUpdated(state, path, at) {
  state.updatedAt[path] = at;
  delete state.problems[path];
}

export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: { updatedAt: {}, problems: {}, isReplay: false },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(answerReceived, (state, { payload: { path, at, isReplay } }) => {
        markUpdated(state, withoutQuery(path), at);
        state.isReplay = isReplay;
      })
      .addCase(streamHeard, (state, { payload }) =>
        payload.paths.forEach((path) => markUpdated(state, path, payload.at)),
      )
      .addCase(requestFailed, (state, { payload: { path, problem } }) => {
        state.problems[withoutQuery(path)] = problem;
      })
      .addCase(pageDropped, (state, { payload: path }) => void delete state.updatedAt[path]),
});

export const storedFreshness = {
  slice: freshnessSlice,
  version: 1,
  fields: ['updatedAt', 'isReplay'],
  read: ({ updatedAt, isReplay }) =>
    Object.values(updatedAt).every(Number.isFinite) ? { updatedAt, isReplay: Boolean(isReplay) } : undefined,
};

export const selectIsReplay = (state) => state.freshness.isReplay;
export const selectUpdatedAt = (state, path) => state.freshness.updatedAt[path];

/** Why a path could not be refreshed, or undefined if all is well. */
export const selectProblem = (state, path) =>
  state.freshness.problems[path] ?? (state.device.isOnline ? undefined : 'unreachable');

const selectHasPlayMovedOn = createSelector(
  [selectMatches, (state) => selectUpdatedAt(state, paths.matches), selectNow],
  (matches, updatedAt, now) =>
    pathsInPlay(matches, updatedAt).length > 0 ||
    matches.map(kickoffOf).some((kickoff) => kickoff > updatedAt && kickoff < now - SCORES_AGE_AFTER),
);

/** Whether there has been play since the scores were last updated, as when the app is reopened next morning. */
export const selectAreScoresOld = (state) =>
  selectNow(state) - selectUpdatedAt(state, paths.matches) > SCORES_AGE_AFTER && selectHasPlayMovedOn(state);
