import {
  createArticleAlerts,
  createLocalPushGateway,
  createMatchAlerts,
  removeAllNotifications,
} from '../../alerts';
import { createQueue } from '../../createQueue';
import { selectNow } from '../clock';
import { appShown, selectPermission } from '../device';
import { selectMatch } from '../feed';
import { observe } from '../observe';
import { followToggled, selectSettings } from '../settings';
import { checkPermission, selectTopics } from './alertThunks';
import { announcements } from './announcements';
import { followReminders } from './followReminders';

// The first check sets off the reminders, which must not hold up the first scores. It is a timer, because a
// browser that is tapped as it starts may never call an idle callback.
const FIRST_CHECK_DELAY = 500;

function followAlertSettings(store, { push: { gateway }, notificationQueue }) {
  let subscribed = [];
  return observe(
    store,
    [selectTopics, selectPermission],
    (topics, permission) =>
      permission &&
      notificationQueue(async () => {
        await gateway.unsubscribe(subscribed.filter((topic) => !topics.includes(topic)));
        await gateway.subscribe(topics);
        subscribed = topics;
      }),
  );
}

const unfollowEndedMatches = (store, { matchAlerts }) =>
  observe(store, [selectNow], (now) => {
    for (const id of selectSettings(store.getState()).followedMatchIds) {
      const match = selectMatch(store.getState(), id);
      if (match && !matchAlerts.canStillAlert(match, now)) store.dispatch(followToggled(id));
    }
  });

async function checkPermissionOnShow(action, { dispatch, getState, delay }) {
  if (!selectPermission(getState())) await delay(FIRST_CHECK_DELAY);
  dispatch(checkPermission());
}

export const alertsFeature = {
  createServices: ({ ended }) => ({
    push: createLocalPushGateway(),
    matchAlerts: createMatchAlerts(),
    articleAlerts: createArticleAlerts(),
    notificationQueue: createQueue(ended),
  }),
  listeners: [{ actionCreator: appShown, effect: checkPermissionOnShow }, ...announcements],
  watchers: [followAlertSettings, followReminders, unfollowEndedMatches],
  close: ({ notificationQueue }) => notificationQueue(),
  erase: () => removeAllNotifications(),
};
