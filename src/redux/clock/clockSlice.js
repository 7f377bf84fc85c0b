// { offset, now }: the clock's last reading, in milliseconds. Screens read it; rules ask the clock itself.
import { createSlice } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offset: 0, now: 0 },
  reducers: { clockTicked: (state, { payload }) => payload },
});

export const selectNow = (state) => state.clock.now;

export const tickClock =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(clockSlice.actions.clockTicked(clock.read())).payload.now;

/** The feed has just answered. `feedTime` is its time, or null if it gives none. */
export const hearFeedTime =
  (feedTime) =>
  (dispatch, getState, { clock }) => {
    if (feedTime) clock.correct(feedTime);
    dispatch(tickClock());
  };
