// The fan's choices; `FIELDS` gives the shape.
import { createSlice } from '@reduxjs/toolkit';

export const THEMES = ['SYSTEM', 'LIGHT', 'DARK'];
export const LANGUAGES = ['SYSTEM', 'es', 'en'];

const choice = (values) => ({ initial: values[0], accepts: (value) => values.includes(value) });
const off = choice([false, true]);
const noIds = {
  initial: [],
  accepts: (ids) => Array.isArray(ids) && ids.every((id) => typeof id === 'string'),
};

// Checked without zod, which the launch does not otherwise need.
const FIELDS = {
  theme: choice(THEMES),
  language: choice(LANGUAGES),
  alertGoals: off,
  alertResults: off,
  alertNews: off,
  remindPredictions: off,
  favouriteTeamIds: noIds,
  followedMatchIds: noIds,
};

const fields = Object.keys(FIELDS);

/** A setting that was never stored has its initial value; one that makes no sense spoils the whole. */
function read(stored) {
  const entries = fields.map((name) => [
    name,
    stored[name] === undefined ? FIELDS[name].initial : stored[name],
  ]);
  return entries.every(([name, value]) => FIELDS[name].accepts(value))
    ? Object.fromEntries(entries)
    : undefined;
}

const toggled = (ids, id) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: read({}),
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

export const storedSettings = {
  slice: settingsSlice,
  key: 'settings',
  version: 1,
  fields,
  read,
  unsavedNotice: 'settings.unsaved',
};
