// The fan's choices; `settingsSchema` gives the shape.
import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

export const THEMES = ['SYSTEM', 'LIGHT', 'DARK'];
export const LANGUAGES = ['SYSTEM', 'es', 'en'];

const off = z._default(z.boolean(), false);
const noIds = z._default(z.array(z.string()), () => []);

export const settingsSchema = z.object({
  theme: z._default(z.enum(THEMES), 'SYSTEM'),
  language: z._default(z.enum(LANGUAGES), 'SYSTEM'),
  alertGoals: off,
  alertResults: off,
  alertNews: off,
  remindPredictions: off,
  favouriteTeamIds: noIds,
  followedMatchIds: noIds,
});

const toggled = (ids, id) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, { payload }) => void Object.assign(state, payload),
    favouriteToggled(state, { payload: teamId }) {
      state.favouriteTeamIds = toggled(state.favouriteTeamIds, teamId);
    },
    followToggled(state, { payload: matchId }) {
      state.followedMatchIds = toggled(state.followedMatchIds, matchId);
    },
  },
});

export const { settingsChanged, favouriteToggled, followToggled } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
