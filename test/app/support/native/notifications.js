// expo-notifications, with the habits of both systems that the app must allow for.
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;
// Where exact alarms are withheld, as Android 14 does by default.
const LONGEST_INEXACT_DELAY = 60 * 60 * 1000;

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
    // As in ExpoSchedulingDelegate.kt: the list is only a record, and the alarms are kept apart from it.
    pending: new Map(),
    alarms: new Set(),
    lastResponse: null,
  });
}

/** Android then deletes the app's alarms. iOS keeps its notifications. */
export const forceStop = () => Platform.OS === 'android' && notifications.alarms.clear();

/** The latest that a pending notification may show, or undefined if it never will. */
export function latestDeliveryOf(identifier) {
  if (!notifications.alarms.has(identifier)) return undefined;
  const { date } = notifications.pending.get(identifier).trigger;
  return date + (Platform.OS === 'android' ? LONGEST_INEXACT_DELAY : 0);
}

function unschedule(identifier) {
  notifications.pending.delete(identifier);
  notifications.alarms.delete(identifier);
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
      unschedule(identifier);
      if (trigger.date < Date.now() || notifications.pending.size >= IOS_PENDING_LIMIT) return;
      notifications.pending.set(identifier, { identifier, content, trigger });
      notifications.alarms.add(identifier);
    } else if ((await handler?.handleNotification())?.shouldShowBanner) notifications.shown.push(content);
  },
  getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => unschedule(identifier),
  cancelAllScheduledNotificationsAsync: async () => [...notifications.pending.keys()].forEach(unschedule),
  dismissAllNotificationsAsync: async () => (notifications.shown = []),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => (notifications.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
