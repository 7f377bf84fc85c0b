// The fan's choices; `settingsSchema` gives the shape.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { topicsFor } from '../alerts';
import { createCalendar } from '../time';
import { selectNow } from './clockSlice';
import { createStableSelector } from './sameJson';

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
export const selectTopics = createStableSelector([selectSettings], topicsFor);

const languageOf = (locale) => locale.split('-')[0];

export function selectLanguage({ settings, device }) {
  if (settings.language !== 'SYSTEM') return settings.language;
  return languageOf(device.locale) === 'es' ? 'es' : 'en';
}

// Dates follow the phone's locale, unless the fan has chosen another language for the app.
function selectDateLocale({ settings: { language }, device: { locale } }) {
  return language === 'SYSTEM' || language === languageOf(locale) ? locale : language;
}

export const selectCalendar = createSelector(
  [(state) => state.device.timeZone, selectDateLocale],
  createCalendar,
);

export const selectToday = createStableSelector([selectCalendar, selectNow], (calendar, now) =>
  calendar.day(now),
);
