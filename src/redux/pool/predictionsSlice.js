// { ids, entities, problem }: the stored predictions by match id, each with its points and a copy of its match.
// `problem` is null, or why the stored ones could not be read.
import { createEntityAdapter, createSelector, createSlice, original } from '@reduxjs/toolkit';
import { byKickoff } from '../../../contract';
import { tally } from '../../pool';
import { sameJson } from '../../sameJson';

const adapter = createEntityAdapter({
  selectId: (prediction) => prediction.matchId,
  sortComparer: (a, b) => byKickoff(a.match, b.match),
});

export const predictionsSlice = createSlice({
  name: 'predictions',
  initialState: adapter.getInitialState({ problem: null }),
  reducers: {
    predictionsStored(state, { payload: predictions }) {
      const { entities } = original(state);
      const keepingUnchanged = (next) =>
        sameJson(entities[next.matchId], next) ? entities[next.matchId] : next;
      return adapter.setAll(adapter.getInitialState({ problem: null }), predictions.map(keepingUnchanged));
    },
    predictionsSettled: adapter.setMany,
    predictionsUnreadable(state, { payload: problem }) {
      state.problem = problem;
    },
  },
});

export const { predictionsStored, predictionsSettled, predictionsUnreadable } = predictionsSlice.actions;

export const {
  selectAll: selectPredictions,
  selectById: selectPrediction,
  selectEntities: selectPredictionsById,
  selectTotal: selectPredictionCount,
} = adapter.getSelectors((state) => state.predictions);

export const selectPredictionsProblem = (state) => state.predictions.problem;

export const selectTally = createSelector([selectPredictions], tally);
