// The last good answer to each path, as { pages: { [path]: { etag, data, size } } }.
// Each shelf has its own storage key and cap, so that news can never crowd out scores or predictions.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { paths, WAKING_PATHS } from '../../feed';
import { fitPages, shelve, storedShelf } from '../storage';
import { answerReceived, pageDropped } from './events';
import { selectHasMatches, selectMatches } from './matchesSlice';

const CAPS = { tournament: 400_000, details: 250_000, news: 500_000 };

function shelfOf(path) {
  if (path === paths.articles) return 'news';
  return WAKING_PATHS.includes(path) ? 'tournament' : 'details';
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
          if (page && path !== paths.matches && shelfOf(path) === name) shelve(state, path, page);
        })
        .addCase(pageDropped, (state, { payload: path }) => void delete state.pages[path]),
  });

const shelf = (name) => storedShelf(pageSlice(name), CAPS[name]);
const withoutMatchList = ({ pages: { [paths.matches]: list, ...pages } }) => ({ pages });

export const storedPages = [
  { ...shelf('tournament'), version: 2, migrations: { 2: withoutMatchList } },
  shelf('details'),
  shelf('news'),
];

/** `{etag, data}`, or undefined if the phone has nothing of this path. */
export function selectPage(state, path) {
  if (path !== paths.matches) return state[shelfOf(path)].pages[path];
  return selectHasMatches(state) ? { etag: state.matches.listTag, data: selectMatches(state) } : undefined;
}

export const selectAnswer = (state, path) => selectPage(state, path)?.data;

/** The pages that storage holds, by path, which may be fewer than memory does. */
export const selectStoredPages = createSelector(
  Object.keys(CAPS).map((name) => (state) => state[name].pages),
  (...shelves) =>
    Object.assign({}, ...Object.values(CAPS).map((cap, index) => fitPages(shelves[index], cap))),
);
