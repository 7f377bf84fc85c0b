// { locale, timeZone, uses24HourClock, isOnline, permission }: what the phone says of itself. Never stored.
import { createAction, createSlice } from '@reduxjs/toolkit';
import { readRegion } from '../../device';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ ...readRegion(), isOnline: true, permission: null }),
  reducers: { deviceChanged: (state, { payload }) => void Object.assign(state, payload) },
});

export const { deviceChanged } = deviceSlice.actions;

/** The app came to the foreground, at launch too. */
export const appShown = createAction('device/appShown');
export const appLeft = createAction('device/appLeft');

export const selectIsOnline = (state) => state.device.isOnline;
export const selectPermission = (state) => state.device.permission;
