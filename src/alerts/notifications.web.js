// notifications.js for a browser. The service worker shows them, since `new Notification` throws in Chrome on
// Android. A page can schedule one only for as long as it stays open.
const LONGEST_TIMEOUT = 2 ** 31 - 1;

const pending = new Map();

const stateOf = (permission = 'denied') => (permission === 'default' ? 'undetermined' : permission);

export const getPermissionState = async () => stateOf(window.Notification?.permission);

export const requestPermission = async () => stateOf(await window.Notification?.requestPermission());

/** A page may not open the browser's settings. */
export const openSystemSettings = async () => false;

/** Rejects while the page has no active service worker. */
export async function show({ title, body, target }) {
  const registration = await navigator.serviceWorker.getRegistration();
  await registration.showNotification(title, { body, data: target });
}

export async function cancel(id) {
  clearTimeout(pending.get(id)?.timer);
  pending.delete(id);
}

export async function schedule(reminder, onUndelivered) {
  function fire() {
    if (Date.now() < reminder.at) return schedule(reminder, onUndelivered);
    pending.delete(reminder.id);
    return show(reminder).catch(() => onUndelivered(reminder));
  }
  cancel(reminder.id);
  const timer = setTimeout(fire, Math.min(reminder.at - Date.now(), LONGEST_TIMEOUT));
  pending.set(reminder.id, { ...reminder, timer });
}

export const listScheduled = async () => [...pending.values()];

export async function removeAll() {
  [...pending.keys()].forEach(cancel);
  const registration = await navigator.serviceWorker?.getRegistration();
  for (const notification of (await registration?.getNotifications?.()) ?? []) notification.close();
}

export function onOpened(handler) {
  const workers = navigator.serviceWorker;
  const open = ({ data }) => handler(data);
  workers?.addEventListener('message', open);
  // The tap that opened this page came before any listener.
  workers?.controller?.postMessage('listening');
  return () => workers?.removeEventListener('message', open);
}
