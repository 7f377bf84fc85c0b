// Five shelves of { pages: { [path]: { etag, data, size } } }, least recently received first.
// Each has its own storage key and cap, so that news can never crowd out scores or predictions.
import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { paths, TABLE_PATHS } from '../feed';
import { answerReceived } from './events';

// In characters. Android allows about 2 MB a key and 6 MB in all.
export const SHELF_CAPS = {
  tournament: 200_000,
  details: 250_000,
  news: 500_000,
  crests: 300_000,
  pictures: 900_000,
};

const TOURNAMENT_PATHS = [paths.matches, paths.teams, paths.jackpot, ...TABLE_PATHS];

function shelfOf(path) {
  if (path === paths.articles) return 'news';
  return TOURNAMENT_PATHS.includes(path) ? 'tournament' : 'details';
}

/** `{shelf, images: { [address]: dataUri }}` */
export const imagesReceived = createAction('feed/imagesReceived');

const sizeOf = (data) => JSON.stringify(data).length;

function shelve(state, path, page) {
  delete state.pages[path];
  state.pages[path] = { ...page, size: sizeOf(page.data) };
}

export const shelfSlices = Object.keys(SHELF_CAPS).map((name) =>
  createSlice({
    name,
    initialState: { pages: {} },
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addCase(answerReceived, (state, { payload: { path, page } }) => {
          if (page && shelfOf(path) === name) shelve(state, path, page);
        })
        .addCase(imagesReceived, (state, { payload: { shelf, images } }) => {
          if (shelf === name) Object.entries(images).forEach(([key, data]) => shelve(state, key, { data }));
        }),
  }),
);

/** The records of a list that fit, from its top. With no ETag, the whole list is asked for again. */
function topOf(records, room) {
  let size = 0;
  const data = records.filter((record) => {
    const grown = size + sizeOf(record) + 1;
    if (grown <= room) size = grown;
    return grown <= room;
  });
  return data.length > 0 ? { etag: null, data, size } : null;
}

/** The most recent pages that fit in `cap`. */
export function fitPages(pages, cap) {
  const kept = [];
  let room = cap;
  for (const [path, page] of Object.entries(pages).reverse()) {
    const isCuttable = page.size > cap && Array.isArray(page.data);
    const fitting = page.size <= room ? page : isCuttable && topOf(page.data, room);
    if (!fitting) continue;
    room -= fitting.size;
    kept.unshift([path, fitting]);
  }
  return Object.fromEntries(kept);
}

export const selectPage = (state, path) => state[shelfOf(path)].pages[path];
export const selectAnswer = (state, path) => selectPage(state, path)?.data;
export const selectImage = (state, shelf, address) => state[shelf].pages[address]?.data;

export const selectTeamsById = createSelector([(state) => selectAnswer(state, paths.teams)], (teams = []) =>
  Object.fromEntries(teams.map((team) => [team.id, team])),
);

export const selectTeam = (state, teamId) => selectTeamsById(state)[teamId];
