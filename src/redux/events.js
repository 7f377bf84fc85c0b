// Events that several slices answer.
import { createAction } from '@reduxjs/toolkit';

/** `{path, at, isReplay, clock, page}`; `page` is `{etag, data}`, or null if the kept one still stands. */
export const answerReceived = createAction('feed/answerReceived');

/** `{path, problem}`, where the problem is 'unreachable' or 'refused'. */
export const requestFailed = createAction('feed/requestFailed');
