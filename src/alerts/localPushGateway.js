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

  // Wrapped, so that the notifications library is loaded at its first use and not at launch.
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

  /** Shows one alert for a happening, however many of its topics are subscribed. */
  async function announce({ topics, target, onceKey }, { title, body }) {
    if (announced.has(onceKey)) return;
    if (onceKey) announced.add(onceKey);
    if (topics.some((topic) => subscribed.has(topic))) await show({ title, body, target });
  }

  return { gateway, announce };
}
