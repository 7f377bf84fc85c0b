import { isInPlay } from '../../../contract';
import {
  createAnswerOrder,
  createFeedClient,
  createPoller,
  createStream,
  feedOrigin,
  paths,
  pathsInPlay,
} from '../../feed';
import { appLeft, appShown, deviceChanged, isInForeground } from '../device';
import { loadPath } from './answerThunks';
import { followUps } from './followUps';
import { storedFreshness } from './freshnessSlice';
import { keepTime } from './keepTime';
import { selectMatches, storedMatches } from './matchesSlice';
import { selectPage, storedPages } from './pageSlices';
import { checkIsBehind, fallBackToPolling, receiveMessage } from './streamThunks';

const readClock = (dispatch, getState, { clock }) => clock.now();

function createServices({ dispatch, getState }) {
  const now = () => dispatch(readClock);
  const feed = createFeedClient({ origin: feedOrigin(), now });
  const answerOrder = createAnswerOrder();
  const stream = createStream({
    listen: feed.listen,
    nextTurn: answerOrder.nextTurn,
    onMessage: (message) => dispatch(receiveMessage(message)),
    onUnheard: (heardAt) => dispatch(fallBackToPolling(heardAt)),
  });
  // The opening will bring it, and a request would tell the server which match the fan watches.
  const isInAwaitedOpening = (path) =>
    stream.isAwaited() &&
    selectMatches(getState()).some((match) => isInPlay(match) && paths.match(match.id) === path);
  const poller = createPoller({
    load: (path) => dispatch(loadPath(path)),
    getPathsInPlay: () => pathsInPlay(selectMatches(getState()), now()),
    isStreamed: (path) => stream.covers(path) || isInAwaitedOpening(path),
    isBehind: (path) => dispatch(checkIsBehind(path)),
    isLacking: (path) => !selectPage(getState(), path),
  });
  return { feed, answerOrder, stream, poller };
}

function wake({ stream, poller }) {
  stream.wake();
  poller.wake();
}

function sleep({ stream, poller }) {
  stream.sleep();
  poller.sleep();
}

function followConnection({ payload: { isOnline } }, { extra }) {
  if (isOnline === false) extra.stream.drop();
  if (isOnline && isInForeground()) wake(extra);
}

export const feedSubject = {
  stored: [storedMatches, storedFreshness, ...storedPages],
  createServices,
  listeners: [
    { actionCreator: appShown, effect: (action, { extra }) => wake(extra) },
    { actionCreator: appLeft, effect: (action, { extra }) => sleep(extra) },
    { actionCreator: deviceChanged, effect: followConnection },
    ...followUps,
  ],
  watchers: [keepTime],
  close: sleep,
};
