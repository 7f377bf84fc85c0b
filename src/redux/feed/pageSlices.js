// The last good answer to each path, as { pages: { [path]: { etag, data, size } } }.
// Each shelf has its own storage key and cap, so that news can never crowd out scores or predictions.
import { createSlice } from '@reduxjs/toolkit';
import { paths, TABLE_PATHS } from '../../feed';
import { shelve, storedShelf } from '../storage';
import { answerReceived } from './events';

const CAPS = { tournament: 200_000, details: 250_000, news: 500_000 };

const TOURNAMENT_PATHS = [paths.matches, paths.teams, paths.jackpot, ...TABLE_PATHS];

function shelfOf(path) {
  if (path === paths.articles) return 'news';
  return TOURNAMENT_PATHS.includes(path) ? 'tournament' : 'details';
}

const pageSlice = (name) =>
  createSlice({
    name,
    initialState: { pages: {} },
    reducers: {},
    extraReducers: (builder) =>
      builder.addCase(answerReceived, (state, { payload: { path, page } }) => {
        if (page && shelfOf(path) === name) shelve(state, path, page);
      }),
  });

export const storedPages = Object.entries(CAPS).map(([name, cap]) => storedShelf(pageSlice(name), cap));

export const selectPage = (state, path) => state[shelfOf(path)].pages[path];
export const selectAnswer = (state, path) => selectPage(state, path)?.data;
