import { isAnyOf } from '@reduxjs/toolkit';
import { createClock } from '../../clock';
import { appLeft, appShown } from '../device';
import { clockSlice, tickClock } from './clockSlice';

export const clockFeature = {
  stored: [
    {
      slice: clockSlice,
      key: 'clock',
      version: 2,
      // Version 1's reading may have come from a phone whose date was wrong, so it makes no floor.
      migrations: { 2: (stored) => ({ ...stored, floor: 0 }) },
      fields: ['offset', 'floor'],
      read: ({ offset, floor }) => ([offset, floor].every(Number.isFinite) ? { offset, floor } : undefined),
    },
  ],
  createServices: () => ({ clock: createClock(), lastFeedTime: { value: 0 } }),
  listeners: [
    { matcher: isAnyOf(appShown, appLeft), effect: (action, { dispatch }) => dispatch(tickClock()) },
  ],
  open:
    () =>
    (dispatch, getState, { clock }) => {
      clock.restore(getState().clock);
      dispatch(tickClock());
    },
  close: (services, dispatch) => dispatch(tickClock()),
};
