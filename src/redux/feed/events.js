// Events that several slices answer.
import { createAction } from '@reduxjs/toolkit';

/**
 * `{path, at, isReplay, page, silence}`. `page` is `{etag, data}`, or null if the kept one still stands.
 * `silence` is the ms since the path was last known to be current, or Infinity.
 */
export const answerReceived = createAction('feed/answerReceived');

/** `{path, problem}`, where the problem is 'unreachable' or 'refused'. */
export const requestFailed = createAction('feed/requestFailed');
