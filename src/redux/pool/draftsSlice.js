// { scores: { [matchId]: { home, away, homeTeamId, awayTeamId } } }: scores entered and not yet saved.
import { createSlice } from '@reduxjs/toolkit';
import { isDraft } from '../../pool';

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

export const storedDrafts = {
  slice: draftsSlice,
  key: 'drafts',
  version: 1,
  fields: ['scores'],
  read: ({ scores }) => (scores && Object.values(scores).every(isDraft) ? { scores } : undefined),
};

export const { draftChanged, draftDropped, draftsCleared } = draftsSlice.actions;

export const selectDrafts = (state) => state.drafts.scores;
export const selectDraft = (state, matchId) => state.drafts.scores[matchId];
