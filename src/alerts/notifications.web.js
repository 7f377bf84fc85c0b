// The browser's twin of notifications.js. A page can only schedule for as long as it stays open.
const LONGEST_TIMEOUT = 2 ** 31 - 1;

const handlers = new Set();
const pending = new Map();
const shown = new Set();

const stateOf = (permission = 'denied') => (permission === 'default' ? 'undetermined' : permission);

export const getPermissionState = async () => stateOf(window.Notification?.permission);

export const requestPermission = async () => stateOf(await window.Notification?.requestPermission());

/** A page may not open the browser's settings. */
export const openSystemSettings = async () => false;

export async function show({ title, body, target }) {
  const notification = new Notification(title, { body });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    handlers.forEach((handler) => handler(target));
  };
}

export async function cancel(id) {
  clearTimeout(pending.get(id)?.timer);
  pending.delete(id);
}

export async function schedule(reminder) {
  const { id, at, title, body } = reminder;
  const fire = () => {
    if (Date.now() < at) return schedule(reminder);
    pending.delete(id);
    return show(reminder);
  };
  cancel(id);
  pending.set(id, {
    id,
    at,
    title,
    body,
    timer: setTimeout(fire, Math.min(at - Date.now(), LONGEST_TIMEOUT)),
  });
}

export const listScheduled = async () => [...pending.values()];

export async function removeAll() {
  [...pending.keys()].forEach(cancel);
  shown.forEach((notification) => notification.close());
}

export function onOpened(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
