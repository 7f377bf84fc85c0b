// { ids, entities, listTag, confirmed }: the matches in kickoff order. `listTag` is the whole list's ETag while
// they are exactly that list. `confirmed[id]` is true once the feed has given that match since launch.
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { byKickoff } from '../../../contract';
import { DAY, kickoffOf } from '../../time';
import { selectNow } from '../clock';

const adapter = createEntityAdapter({ sortComparer: byKickoff });

export const matchesSlice = createSlice({
  name: 'matches',
  initialState: adapter.getInitialState({ listTag: null, confirmed: {} }),
  reducers: {
    /**
     * Each change is `{before, match, silence}`, with `silence` as in `answerReceived`. From the stream it
     * also has the match's `events`, and `match` is `before` itself if only they or its other details changed.
     */
    matchesReceived(state, { payload: { changes, removedIds, confirmedIds, listTag } }) {
      const changed = changes.filter(({ before, match }) => match !== before).map(({ match }) => match);
      if (changed.length > 0) adapter.setMany(state, changed);
      if (removedIds.length > 0) adapter.removeMany(state, removedIds);
      for (const id of confirmedIds) state.confirmed[id] = true;
      state.listTag = listTag;
    },
  },
});

export const storedMatches = {
  slice: matchesSlice,
  version: 1,
  fields: ['ids', 'entities', 'listTag'],
  // They were checked against the contract as they arrived; a launch checks only their outline.
  read: ({ ids, entities, listTag = null }) =>
    ids.every((id) => typeof entities[id].kickoffUtc === 'string') ? { ids, entities, listTag } : undefined,
};

export const { matchesReceived } = matchesSlice.actions;

// The adapter's own selectors are memoised and draft-safe, which costs too much for one that every row calls.
export const selectMatchesById = (state) => state.matches.entities;
export const selectMatch = (state, id) => state.matches.entities[id];
export const selectMatches = createSelector(
  [(state) => state.matches.ids, selectMatchesById],
  (ids, entities) => ids.map((id) => entities[id]),
);

export const selectHasMatches = (state) => state.matches.ids.length > 0;

/** The match if the feed has given it since launch, and so is known to be newer than anything stored. */
export const selectConfirmedMatch = (state, id) => state.matches.confirmed[id] && selectMatch(state, id);

/** By match id and by team id, how far from now the nearest kickoff is. */
export const selectDistances = createSelector([selectMatches, selectNow], (matches, now) => {
  const distances = { matches: {}, teams: {} };
  for (const match of matches) {
    const distance = Math.abs(kickoffOf(match) - now);
    distances.matches[match.id] = distance;
    for (const teamId of [match.homeTeamId, match.awayTeamId])
      distances.teams[teamId] = Math.min(distances.teams[teamId] ?? Infinity, distance + DAY / 2);
  }
  return distances;
});
