// { updatedAt: { [path]: ms }, outdatedAt: { [path]: ms }, problems: { [path]: problem }, isReplay }.
// `updatedAt` is when a page was last known to be up to date; a day's matches count as `/matches`.
// `outdatedAt` is the same for a document whose list now names a newer revision. Problems are not stored.
import { createSlice } from '@reduxjs/toolkit';
import { routeOf, withoutQuery } from '../../feed';
import { documentArrived } from './documents/documentsSlice';
import { answerReceived, messageReceived, pagesDropped, requestFailed } from './events';

function markUpdated(state, path, at) {
  state.updatedAt[path] = at;
  delete state.problems[path];
}

export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: { updatedAt: {}, outdatedAt: {}, problems: {}, isReplay: false },
  reducers: {
    documentsOutdated(state, { payload: { paths, at = 0, listedPaths } }) {
      for (const path of paths) state.outdatedAt[path] ??= at;
      for (const path of Object.keys(state.outdatedAt))
        if (!listedPaths.includes(path)) delete state.outdatedAt[path];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(answerReceived, (state, { payload: { path, at, isReplay } }) => {
        markUpdated(state, withoutQuery(path), at);
        state.isReplay = isReplay;
      })
      .addCase(messageReceived, (state, { payload: { paths, at } }) =>
        paths.forEach((path) => markUpdated(state, path, at)),
      )
      .addCase(documentArrived, (state, { payload: { path } }) => {
        delete state.outdatedAt[path];
        delete state.problems[path];
        delete state.problems[routeOf(path)];
      })
      .addCase(requestFailed, (state, { payload: { path, problem } }) => {
        state.problems[withoutQuery(path)] = problem;
      })
      .addCase(pagesDropped, (state, { payload: paths }) =>
        paths.forEach((path) => delete state.updatedAt[path]),
      ),
});

export const { documentsOutdated } = freshnessSlice.actions;

export const storedFreshness = {
  slice: freshnessSlice,
  version: 1,
  fields: ['updatedAt', 'outdatedAt', 'isReplay'],
  read: ({ updatedAt, outdatedAt = {}, isReplay }) =>
    [updatedAt, outdatedAt].flatMap(Object.values).every(Number.isFinite)
      ? { updatedAt, outdatedAt, isReplay: Boolean(isReplay) }
      : undefined,
};

export const selectIsReplay = (state) => state.freshness.isReplay;
export const selectUpdatedAt = (state, path) => state.freshness.updatedAt[path];
