export { createAnswerOrder } from './answerOrder';
export { readAnswer } from './answers';
export { createFeedClient } from './client';
export { watchConnection } from './connectivity';
export { FeedError } from './FeedError';
export { keepAppForOffline } from './offlineShell';
export { feedOrigin } from './origin';
export { dayAskedBy, paths, routeOf, withoutQuery } from './paths';
export { createPoller } from './poller';
export {
  isDueToStart,
  LONGEST_SILENCE,
  pathsInPlay,
  priorityOf,
  TABLE_PATHS,
  WAKING_PATHS,
} from './schedule';
export { createStream } from './stream';
export { patchedTable } from './tablePatches';
