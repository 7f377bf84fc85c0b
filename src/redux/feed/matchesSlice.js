// { ids, entities, heard }: the matches in kickoff order. `heard[id]` is `{request, feedTime, at}` of the
// answer that last gave that match since launch; it is kept apart so that an unchanged match stays the same object.
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { byKickoff } from '../../../contract';

const adapter = createEntityAdapter({ sortComparer: byKickoff });

export const matchesSlice = createSlice({
  name: 'matches',
  initialState: adapter.getInitialState({ heard: {} }),
  reducers: {
    /** Each change is `{before, match, silence}`, as `answerReceived` has `silence`. */
    matchesReceived(state, { payload: { changes, removedIds, heardIds, stamp } }) {
      if (changes.length > 0)
        adapter.setMany(
          state,
          changes.map(({ match }) => match),
        );
      if (removedIds.length > 0) adapter.removeMany(state, removedIds);
      for (const id of heardIds) state.heard[id] = stamp;
    },
  },
});

export const { matchesReceived } = matchesSlice.actions;

export const {
  selectAll: selectMatches,
  selectById: selectMatch,
  selectEntities: selectMatchesById,
} = adapter.getSelectors((state) => state.matches);

export const selectHasMatches = (state) => state.matches.ids.length > 0;

/** The match if the feed has given it since launch, and so is known to be newer than anything stored. */
export const selectHeardMatch = (state, id) => state.matches.heard[id] && selectMatch(state, id);
