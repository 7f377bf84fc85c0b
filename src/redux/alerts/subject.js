import { createLocalPushGateway, createMatchWatcher, removeAllNotifications } from '../../alerts';
import { createQueue } from '../createQueue';
import { appShown, selectPermission } from '../device';
import { observe } from '../observe';
import { checkPermission, selectTopics } from './alertThunks';
import { announcements } from './announcements';
import { followReminders } from './followReminders';

function followAlertSettings(store, { push: { gateway }, notificationChanges }) {
  let subscribed = [];
  return observe(
    store,
    [selectTopics, selectPermission],
    (topics, permission) =>
      permission &&
      notificationChanges(async () => {
        await gateway.unsubscribe(subscribed.filter((topic) => !topics.includes(topic)));
        await gateway.subscribe(topics);
        subscribed = topics;
      }),
  );
}

// It loads the notifications library and sets off the reminders, and neither may hold up the first scores.
function checkPermissionWhenIdle(action, { dispatch }) {
  (globalThis.requestIdleCallback ?? setTimeout)(() => dispatch(checkPermission()));
}

export const alertsSubject = {
  createServices: ({ ended }) => ({
    push: createLocalPushGateway(),
    watchMatch: createMatchWatcher(),
    notificationChanges: createQueue(ended),
  }),
  listeners: [{ actionCreator: appShown, effect: checkPermissionWhenIdle }, ...announcements],
  watchers: [followAlertSettings, followReminders],
  close: ({ notificationChanges }) => notificationChanges(),
  erase: () => removeAllNotifications(),
};
