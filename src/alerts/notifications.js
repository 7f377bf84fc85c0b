// The one module that talks to the phone's notifications. All of them are local.
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';

const channelId = 'alerts';

// Without a handler, alerts that arrive while the app is open are hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('settings.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function getPermissionState() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 says "denied" before it has ever asked.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export async function requestPermission() {
  // Android 13 prompts only once a channel exists.
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).status;
}

/** Resolves to whether the settings could be opened. */
export const openSystemSettings = () => openSettings().then(() => true);

export async function show({ title, body, target }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { target } },
    trigger: { channelId },
  });
}

export async function schedule({ id, at, title, body, target }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target, at } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
  });
}

/** The pending reminders. An alert on its way to the screen has no time, and is not one. */
export const listScheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync())
    .map(({ identifier, content }) => ({
      id: identifier,
      at: content.data?.at,
      title: content.title,
      body: content.body,
    }))
    .filter(({ at }) => at !== undefined);

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

export async function removeAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function onOpened(handler) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data?.target);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  // The tap that launched the app came before any listener.
  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) open(launchingTap);
  return () => subscription.remove();
}
