// { scores: { [matchId]: { home, away } } }: scores entered and not yet saved.
import { createSlice } from '@reduxjs/toolkit';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { scores: {} },
  reducers: {
    draftChanged(state, { payload: { matchId, score } }) {
      state.scores[matchId] = score;
    },
    draftDropped(state, { payload: matchId }) {
      delete state.scores[matchId];
    },
    draftsCleared(state) {
      state.scores = {};
    },
  },
});

export const { draftChanged, draftDropped, draftsCleared } = draftsSlice.actions;

export const selectDrafts = (state) => state.drafts.scores;
export const selectDraft = (state, matchId) => state.drafts.scores[matchId];
