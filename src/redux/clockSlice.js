// { offset, now }: the clock's last reading, in milliseconds. Screens read it; rules ask the clock itself.
import { createSlice } from '@reduxjs/toolkit';
import { answerReceived } from './events';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offset: 0, now: 0 },
  reducers: { clockTicked: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(answerReceived, (state, { payload }) => payload.clock),
});

export const selectNow = (state) => state.clock.now;

export const tickClock =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(clockSlice.actions.clockTicked(clock.read())).payload.now;
