import { createLocalPushGateway, createMatchWatcher, removeAllNotifications } from '../../alerts';
import { createQueue } from '../createQueue';
import { appShown, selectPermission } from '../device';
import { observe } from '../observe';
import { checkPermission, selectTopics } from './alertThunks';
import { announcements } from './announcements';
import { followReminders } from './followReminders';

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

export const alertsSubject = {
  createServices: ({ ended }) => ({
    push: createLocalPushGateway(),
    watchMatch: createMatchWatcher(),
    notificationChanges: createQueue(ended),
  }),
  listeners: [
    { actionCreator: appShown, effect: (action, { dispatch }) => dispatch(checkPermission()) },
    ...announcements,
  ],
  watchers: [followAlertSettings, followReminders],
  close: ({ notificationChanges }) => notificationChanges(),
  erase: () => removeAllNotifications(),
};
