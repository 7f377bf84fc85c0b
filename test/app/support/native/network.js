// The phone's radio: `fetch`, and the native half of netinfo, whose JavaScript half is the real one.
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const FEED_URL = 'https://feed.example.com';
process.env.EXPO_PUBLIC_FEED_URL = FEED_URL;

/**
 * `transport(path, headers)` resolves to `{status, headers, body}`. `meddle(path, answer)` may change an
 * answer on its way, or hold it back by returning a promise.
 */
export const network = {};
const travelling = new Set();

// Like iOS, it does not say whether the internet is reachable, which is what sends netinfo to Google.
const connection = () => ({
  type: network.isOnline ? 'cellular' : 'none',
  isConnected: network.isOnline,
  details: {},
});

NativeModules.RNCNetInfo.getCurrentState = async () => connection();

export function setOnline(isOnline) {
  network.isOnline = isOnline;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
}

async function answerTo(url, options) {
  if (!network.isOnline || !url.startsWith(`${FEED_URL}/`)) throw new TypeError('Network request failed');
  const path = url.slice(FEED_URL.length);
  const trip = network.transport(path, options.headers);
  travelling.add(trip);
  const answer = await trip.finally(() => travelling.delete(trip));
  const { status, headers, body } = (await network.meddle(path, answer)) ?? answer;
  return {
    status,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    json: async () => JSON.parse(body),
    arrayBuffer: async () => body,
  };
}

function fetch(url, options = {}) {
  const { signal, ...sent } = options;
  network.requests.push({ url, path: url.replace(FEED_URL, ''), at: performance.now(), ...sent });
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    answerTo(url, options).then(resolve, reject);
  });
}

export function reset() {
  Object.assign(network, { requests: [], meddle: () => {} });
  Object.assign(globalThis, { fetch, XMLHttpRequest: undefined, WebSocket: undefined });
  setOnline(true);
}

/** Resolves once no request is travelling, and what the answers set off has run. */
export async function networkIdle() {
  do {
    await Promise.allSettled(travelling);
    await new Promise(setImmediate);
  } while (travelling.size > 0);
}
