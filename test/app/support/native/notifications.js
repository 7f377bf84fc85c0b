// expo-notifications, with the habits of both systems that the app must allow for.
const IOS_PENDING_LIMIT = 64;

export const notifications = {};
const listeners = new Set();
let handler = null;

export function reset() {
  listeners.clear();
  Object.assign(notifications, {
    permission: { status: 'undetermined', canAskAgain: true },
    answerToPrompt: 'granted',
    channels: new Set(),
    shown: [],
    pending: new Map(),
    lastResponse: null,
  });
}

/** Taps a notification, whether or not the app is running. */
export function tapNotification(content) {
  notifications.lastResponse = { notification: { request: { content } } };
  listeners.forEach((listener) => listener(notifications.lastResponse));
}

export const module = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (given) => (handler = given),
  setNotificationChannelAsync: async (id) => notifications.channels.add(id),
  getPermissionsAsync: async () => notifications.permission,
  async requestPermissionsAsync() {
    if (notifications.permission.canAskAgain && notifications.channels.size > 0) {
      notifications.permission = { status: notifications.answerToPrompt, canAskAgain: false };
    }
    return notifications.permission;
  },
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger.type === 'date') {
      if (notifications.pending.size < IOS_PENDING_LIMIT)
        notifications.pending.set(identifier, { identifier, content, trigger });
    } else if ((await handler?.handleNotification())?.shouldShowBanner) notifications.shown.push(content);
  },
  getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => notifications.pending.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notifications.pending.clear(),
  dismissAllNotificationsAsync: async () => (notifications.shown = []),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => (notifications.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
