// null, or { id, key, values, undo }: the snackbar's message as a catalogue key. `undo` is a deleted prediction.
import { createSlice, nanoid } from '@reduxjs/toolkit';

const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeRaised: {
      prepare: (key, extras) => ({ payload: { id: nanoid(), key, ...extras } }),
      reducer: (state, { payload }) => payload,
    },
    noticeDismissed: (state, { payload: id }) => (state?.id === id ? null : state),
  },
});

export const { noticeRaised, noticeDismissed } = noticeSlice.actions;

export const noticeFeature = { slices: [noticeSlice] };

export const selectNotice = (state) => state.notice;
