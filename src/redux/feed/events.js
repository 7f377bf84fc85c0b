// Events that several slices and features answer.
import { createAction } from '@reduxjs/toolkit';

/**
 * `{path, at, isReplay, page, silence}`, from a poll or the stream. `page` is `{etag, data}`, or null if the
 * kept one still stands. `silence` is the ms since the path was last known to be up to date, or Infinity.
 */
export const answerReceived = createAction('feed/answerReceived');

/** The paths whose kept pages no longer stand: an article is withdrawn, or a pack now holds a match. */
export const pagesDropped = createAction('feed/pagesDropped');

/** `{path, problem}`, with the problem of a FeedError. */
export const requestFailed = createAction('feed/requestFailed');

/** `{paths, at, isOpening}`: a message has come, so what the phone holds of these paths is up to date. */
export const messageReceived = createAction('feed/messageReceived');

export const refreshRequested = createAction('feed/refreshRequested');

/** Picks the events after which to fetch what a list names: each answer, opening of the stream and refresh. */
export const confirmsList = (listPath) => (action) =>
  (answerReceived.match(action) && action.payload.path === listPath) ||
  (messageReceived.match(action) && action.payload.isOpening && action.payload.paths.includes(listPath)) ||
  refreshRequested.match(action);
