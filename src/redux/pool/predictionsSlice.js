// { ids, entities, problem }: the stored predictions by `pickKey`, in kickoff order, each with its points and a copy
// of its match. `problem` is null, or why the stored ones could not be read.
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { byKickoff } from '../../../contract';
import { pickKey, tally } from '../../pool';
import { sameJson } from '../../sameJson';

/** Those that have not changed stay the same objects, so that their rows are not drawn again. */
function withPredictions(state, predictions, problem) {
  const before = original(state);
  const ids = [];
  const entities = {};
  for (const prediction of [...predictions].sort((a, b) => byKickoff(a.match, b.match))) {
    const key = pickKey(prediction);
    ids.push(key);
    const held = before.entities[key];
    entities[key] = held === prediction || (held && sameJson(held, prediction)) ? held : prediction;
  }
  return problem === before.problem && shallowEqual(entities, before.entities)
    ? before
    : { ids, entities, problem };
}

export const predictionsSlice = createSlice({
  name: 'predictions',
  initialState: { ids: [], entities: {}, problem: null },
  reducers: {
    predictionsStored: (state, { payload }) => withPredictions(state, payload, null),
    predictionsSettled: (state, { payload }) => withPredictions(state, payload, state.problem),
    predictionsUnreadable(state, { payload: problem }) {
      state.problem = problem;
    },
  },
});

export const { predictionsStored, predictionsSettled, predictionsUnreadable } = predictionsSlice.actions;

// These include the predictions that are set aside.
export const selectPredictions = createSelector([(state) => state.predictions], ({ ids, entities }) =>
  ids.map((key) => entities[key]),
);
export const selectPredictionByKey = (state, key) => state.predictions.entities[key];
export const selectPredictionCount = (state) => state.predictions.ids.length;

export const selectPredictionsProblem = (state) => state.predictions.problem;

export const selectTally = createSelector([selectPredictions], tally);
