import { isAnyOf } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { createClock } from '../../clock';
import { appLeft, appShown } from '../device';
import { shapedBy } from '../storage';
import { clockSlice, tickClock } from './clockSlice';

export const clockSubject = {
  stored: [
    {
      slice: clockSlice,
      key: 'clock',
      version: 1,
      ...shapedBy(z.object({ offset: z.number(), now: z.number() })),
    },
  ],
  createServices: () => ({ clock: createClock() }),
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
