// { isLoaded, me, players, problem }: the family pool as stored (see src/pool/family), read on first use.
// `problem` is null, or why it could not be read.
import { createSlice, original } from '@reduxjs/toolkit';
import { sameJson } from '../../sameJson';

export const familySlice = createSlice({
  name: 'family',
  initialState: { isLoaded: false, me: null, players: [], problem: null },
  reducers: {
    familyStored(state, { payload: { me, players } }) {
      // The same players stay the same list, so that their points are not counted again.
      const before = original(state).players;
      return { isLoaded: true, me, players: sameJson(before, players) ? before : players, problem: null };
    },
    familyUnreadable(state, { payload: problem }) {
      Object.assign(state, { isLoaded: true, problem });
    },
  },
});

export const { familyStored, familyUnreadable } = familySlice.actions;
