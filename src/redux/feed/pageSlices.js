// The last good answer to each path, as { pages: { [path]: { etag, data, size } } }.
// Each slice has its own storage key and cap, so that news can never crowd out scores or predictions.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { paths } from '../../feed';
import { fitPages, putPage, storedPageCache } from '../storage';
import { answerReceived, pagesDropped } from './events';
import { selectHasMatches, selectMatches } from './matchesSlice';

const CAPS = { tournament: 400_000, details: 250_000, news: 500_000 };

const TOURNAMENT_PATHS = [
  paths.teams,
  paths.standings,
  paths.scorers,
  paths.availability,
  paths.jackpot,
  paths.publisher,
  paths.packs,
];

function sliceNameOf(path) {
  if (path === paths.articles) return 'news';
  return TOURNAMENT_PATHS.includes(path) ? 'tournament' : 'details';
}

const pageSlice = (name) =>
  createSlice({
    name,
    initialState: { pages: {} },
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addCase(answerReceived, (state, { payload: { path, page } }) => {
          // The whole list is kept once, as the matches themselves.
          if (page && path !== paths.matches && sliceNameOf(path) === name) putPage(state, path, page);
        })
        .addCase(pagesDropped, (state, { payload }) => payload.forEach((path) => delete state.pages[path])),
  });

const stored = (name) => storedPageCache(pageSlice(name), CAPS[name]);
const withoutMatchList = ({ pages: { [paths.matches]: list, ...pages } }) => ({ pages });

export const storedPages = [
  { ...stored('tournament'), version: 2, migrations: { 2: withoutMatchList } },
  stored('details'),
  stored('news'),
];

/** `{etag, data}`, or undefined if the phone has nothing of this path. */
export function selectPage(state, path) {
  if (path !== paths.matches) return state[sliceNameOf(path)].pages[path];
  return selectHasMatches(state) ? { etag: state.matches.listTag, data: selectMatches(state) } : undefined;
}

/** The pages that storage holds, by path, which may be fewer than memory does. */
export const selectStoredPages = createSelector(
  Object.keys(CAPS).map((name) => (state) => state[name].pages),
  (...slices) => Object.assign({}, ...Object.values(CAPS).map((cap, index) => fitPages(slices[index], cap))),
);
