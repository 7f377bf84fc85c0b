import { getPermissionState, onOpened, requestPermission, show } from './notifications';

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionState
 * @property {(topics: string[]) => Promise<void>} subscribe Does nothing without permission.
 * @property {(topics: string[]) => Promise<void>} unsubscribe
 * @property {(handler: (target: {screen: string, id: string}) => void) => () => void} onNotificationOpened
 */

/**
 * The PushGateway that needs no vendor: subscriptions stay in memory, and `announce` plays the part of
 * the push server for whatever the feed shows.
 */
export function createLocalPushGateway() {
  const subscribed = new Set();
  const announced = new Set();

  // Wrapped, so that the notifications library is not loaded before the first screen is drawn.
  const gateway = {
    requestPermission: () => requestPermission(),
    getPermissionState: () => getPermissionState(),
    async subscribe(topics) {
      if (topics.length === 0 || (await getPermissionState()) !== 'granted') return;
      topics.forEach((topic) => subscribed.add(topic));
    },
    async unsubscribe(topics) {
      topics.forEach((topic) => subscribed.delete(topic));
    },
    onNotificationOpened: (handler) => onOpened(handler),
  };

  /** Shows an alert once, however many of its topics are subscribed. Resolves to whether it did. */
  async function announce({ topics, target, onceKey }, { title, body }) {
    if (announced.has(onceKey)) return false;
    if (onceKey) announced.add(onceKey);
    if (!topics.some((topic) => subscribed.has(topic))) return false;
    await show({ title, body, target });
    return true;
  }

  return { gateway, announce };
}
