export { createAnswerOrder, versionHeld } from './answerOrder';
export { patchedTable, readAnswer } from './answers';
export { createBackfill } from './backfill';
export { createFeedClient } from './client';
export { watchConnection } from './connectivity';
export { FeedError } from './FeedError';
export { createImageSupply } from './images/imageSupply';
export { createOrderOfUse } from './images/orderOfUse';
export { keepAppForOffline } from './offlineShell';
export { feedOrigin } from './origin';
export { dayAskedBy, idIn, listPathOf, paths, routeOf, withoutQuery } from './paths';
export { createPoller } from './poller';
export {
  daysInPlay,
  detailsInPlay,
  isDueToStart,
  LIST_PATHS,
  LONGEST_SILENCE,
  PRIORITY,
  priorityOf,
} from './schedule';
export { createSilences } from './silences';
export { createStream } from './stream';
