// Events that several slices and subjects answer.
import { createAction } from '@reduxjs/toolkit';

/**
 * `{path, at, isReplay, page, silence}`, from a poll or the stream. `page` is `{etag, data}`, or null if the
 * kept one still stands. `silence` is the ms since the path was last known to be up to date, or Infinity.
 */
export const answerReceived = createAction('feed/answerReceived');

/** The path whose kept page no longer stands, as when its article is withdrawn. */
export const pageDropped = createAction('feed/pageDropped');

/** `{path, problem}`, where the problem is 'unreachable' or 'refused'. */
export const requestFailed = createAction('feed/requestFailed');

/** `{paths, at}`: the stream has spoken, so what the phone holds of these paths is up to date. */
export const streamHeard = createAction('feed/streamHeard');
