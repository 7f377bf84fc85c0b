// { offset, floor, now }: the clock's last reading, in milliseconds. Screens read it; rules ask the clock itself.
import { createSlice } from '@reduxjs/toolkit';
import { MINUTE, SECOND } from '../../time';

// Each answer spends a different time on its way, which is no reason to redraw or store anything.
const JITTER = SECOND;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offset: 0, floor: 0, now: 0 },
  reducers: { clockTicked: (state, { payload }) => payload },
});

export const { clockTicked } = clockSlice.actions;

export const selectNow = (state) => state.clock.now;

/** The time that has passed by the feed's word, whatever the phone's clock says. */
export const selectSureTime = (state) => state.clock.floor;

export const tickClock =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(clockTicked(clock.read())).payload.now;

const minuteOf = (instant) => Math.floor(instant / MINUTE);

const hasMoved = (shown, reading) =>
  Math.abs(reading.offset - shown.offset) > JITTER ||
  minuteOf(reading.now) !== minuteOf(shown.now) ||
  Math.abs(reading.floor - shown.floor) > MINUTE;

// A shared cache may hold an answer this long. A longer step back is the feed's clock being set back.
const longestLag = (isReplay) => (isReplay ? 15 * SECOND : 5 * MINUTE);

/** The feed has just answered. `feedTime` is its time, or null if it gives none. */
export const feedTimeReceived =
  ({ feedTime, isReplay, isStreamed }) =>
  (dispatch, getState, { clock, lastFeedTime }) => {
    const lag = lastFeedTime.value - feedTime;
    if (feedTime && (isStreamed || !(lag > 0 && lag <= longestLag(isReplay)))) {
      lastFeedTime.value = feedTime;
      clock.correct(feedTime);
    }
    if (hasMoved(getState().clock, clock.read())) dispatch(tickClock());
  };
