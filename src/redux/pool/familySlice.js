// { isLoaded, me, players, problem }: the family pool as stored (see src/pool/family), read on first use.
// `problem` is null, or why it could not be read.
import { createSlice } from '@reduxjs/toolkit';

export const familySlice = createSlice({
  name: 'family',
  initialState: { isLoaded: false, me: null, players: [], problem: null },
  reducers: {
    familyStored: (state, { payload: { me, players } }) => ({ isLoaded: true, me, players, problem: null }),
    familyUnreadable(state, { payload: problem }) {
      Object.assign(state, { isLoaded: true, problem });
    },
  },
});

export const { familyStored, familyUnreadable } = familySlice.actions;
