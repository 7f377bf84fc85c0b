import {
  createAnswerOrder,
  createFeedClient,
  createPoller,
  createSilences,
  createStream,
  daysInPlay,
  detailsInPlay,
  feedOrigin,
} from '../../feed';
import { appLeft, appShown, deviceChanged, isInForeground } from '../device';
import { selectNeedsOwnRequest } from './ageSelectors';
import { isBehind, loadPath } from './answerThunks';
import { followUps } from './followUps';
import { storedFreshness } from './freshnessSlice';
import { keepTime } from './keepTime';
import { selectMatches, storedMatches } from './matchesSlice';
import { selectPage, storedPages } from './pageSlices';
import { fallBackToPolling, receiveMessage } from './streamThunks';

function createServices({ dispatch, getState, clock }) {
  const feed = createFeedClient({ origin: feedOrigin(), now: clock.now });
  const stream = createStream({
    listen: feed.listen,
    onMessage: (message) => dispatch(receiveMessage(message)),
    onLost: (lastMessageAt) => dispatch(fallBackToPolling(lastMessageAt)),
  });
  const answerOrder = createAnswerOrder(stream.namedVersion);
  const poller = createPoller({
    load: (path) => dispatch(loadPath(path)),
    getDaysInPlay: () => daysInPlay(selectMatches(getState()), clock.now()),
    getDetailsInPlay: () => (stream.isExpected() ? [] : detailsInPlay(selectMatches(getState()))),
    isStreamed: answerOrder.isStreamed,
    isBehind: (path) => dispatch(isBehind(path)),
    isLacking: (path) => !selectPage(getState(), path),
    needsOwnRequest: (path) => selectNeedsOwnRequest(getState(), path),
    dropStream: stream.drop,
  });
  return { feed, stream, answerOrder, poller, silences: createSilences() };
}

function start({ stream, poller }) {
  stream.start();
  poller.start();
}

function stop({ stream, poller }) {
  stream.stop();
  poller.stop();
}

function followConnection({ payload: { isOnline } }, { extra }) {
  if (isOnline === false) extra.stream.drop();
  if (isOnline && isInForeground()) start(extra);
}

export const feedFeature = {
  stored: [storedMatches, storedFreshness, ...storedPages],
  createServices,
  listeners: [
    { actionCreator: appShown, effect: (action, { extra }) => start(extra) },
    { actionCreator: appLeft, effect: (action, { extra }) => stop(extra) },
    { actionCreator: deviceChanged, effect: followConnection },
    ...followUps,
  ],
  watchers: [keepTime],
  close: stop,
};
