import {
  articleHappenings,
  createLocalPushGateway,
  isFollowingLive,
  matchHappenings,
  removeAllNotifications,
} from '../../alerts';
import { paths } from '../../feed';
import { MINUTE } from '../../time';
import { createQueue } from '../createQueue';
import { appShown, selectPermission } from '../device';
import { answerReceived, matchesReceived, selectAnswer } from '../feed';
import { observe } from '../observe';
import { selectWording } from '../settings';
import {
  announce,
  checkPermission,
  selectMatchesToRemind,
  selectTopics,
  updateReminders,
} from './alertThunks';

function followAlertSettings(store, { push: { gateway }, notificationChanges }) {
  let subscribed = [];
  return observe(store, [selectTopics, selectPermission], (topics) =>
    notificationChanges(async () => {
      await gateway.unsubscribe(subscribed.filter((topic) => !topics.includes(topic)));
      await gateway.subscribe(topics);
      subscribed = topics;
    }),
  );
}

function followReminders(store) {
  const selectClockErrorMinutes = (state) => Math.round(state.clock.offset / MINUTE);
  const selectors = [selectPermission, selectMatchesToRemind, selectWording, selectClockErrorMinutes];
  // Until the permission is known, pending reminders stay as they are.
  return observe(store, selectors, (permission) => permission && store.dispatch(updateReminders()));
}

function announceMatches({ payload: { changes } }, { dispatch }) {
  for (const { before, match, silence } of changes) {
    if (before && isFollowingLive(silence)) dispatch(announce(matchHappenings(before, match)));
  }
}

function announceArticles({ payload: { path, page, silence } }, { dispatch, getOriginalState }) {
  if (path !== paths.articles || !page || !isFollowingLive(silence)) return;
  dispatch(announce(articleHappenings(selectAnswer(getOriginalState(), path), page.data)));
}

export const alertsSubject = {
  createServices: ({ ended }) => ({
    push: createLocalPushGateway(),
    notificationChanges: createQueue(ended),
  }),
  listeners: [
    { actionCreator: appShown, effect: (action, { dispatch }) => dispatch(checkPermission()) },
    { actionCreator: matchesReceived, effect: announceMatches },
    { actionCreator: answerReceived, effect: announceArticles },
  ],
  watchers: [followAlertSettings, followReminders],
  close: ({ notificationChanges }) => notificationChanges(),
  erase: removeAllNotifications,
};
