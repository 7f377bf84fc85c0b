// { updatedAt: { [path]: ms }, problems: { [path]: 'unreachable' | 'refused' }, isReplay }.
// A day's matches count as `/matches`. Problems are not stored.
import { createSlice } from '@reduxjs/toolkit';
import { withoutQuery } from '../../feed';
import { answerReceived, requestFailed } from './events';

export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: { updatedAt: {}, problems: {}, isReplay: false },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(answerReceived, (state, { payload: { path, at, isReplay } }) => {
        state.updatedAt[withoutQuery(path)] = at;
        state.isReplay = isReplay;
        delete state.problems[withoutQuery(path)];
      })
      .addCase(requestFailed, (state, { payload: { path, problem } }) => {
        state.problems[withoutQuery(path)] = problem;
      }),
});

export const selectIsReplay = (state) => state.freshness.isReplay;
export const selectUpdatedAt = (state, path) => state.freshness.updatedAt[path];

/** Why a path could not be refreshed, or undefined if all is well. */
export const selectProblem = (state, path) =>
  state.freshness.problems[path] ?? (state.device.isOnline ? undefined : 'unreachable');
