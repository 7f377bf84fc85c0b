// The phone's radio: expo/fetch, and the native half of netinfo, whose JavaScript half is the real one.
import { Readable } from 'node:stream';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const FEED_URL = 'https://feed.example.com';
process.env.EXPO_PUBLIC_FEED_URL = FEED_URL;

/**
 * `transport(path, headers)` resolves to `{status, headers, body}`, where the body is text, bytes or a Node
 * stream. `meddle(path, answer)` may change an answer on its way, or hold it back by returning a promise.
 * An answer with `cutAfter` loses its connection after that many bytes, and one with `isCutUnread` before the
 * app has begun to read it.
 */
export const network = {};
const travelling = new Set();
const openBodies = new Set();
let chunksArrived = 0;
let openTurnstile;
let turnstile;

const closeTurnstile = () => (turnstile = new Promise((resolve) => (openTurnstile = resolve)));
closeTurnstile();

// Like iOS, it does not say whether the internet is reachable, which is what sends netinfo to Google.
const connection = () => ({
  type: network.isOnline ? 'cellular' : 'none',
  isConnected: network.isOnline,
  details: {},
});

NativeModules.RNCNetInfo.getCurrentState = async () => connection();

export const isListening = () => openBodies.size > 0;

export const cutOpenBodies = () => openBodies.forEach((body) => body.destroy());

export function setOnline(isOnline) {
  network.isOnline = isOnline;
  if (!isOnline) cutOpenBodies();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
}

async function* chunksOf({ body, cutAfter }) {
  if (body instanceof Readable) return yield* body;
  yield Buffer.from(body).subarray(0, cutAfter);
  if (cutAfter !== undefined) throw new Error('Connection lost');
}

function readerOf(answer, aborted) {
  // As in FetchResponse.ts: the abort listener is gone by then, and no event follows.
  if (answer.isCutUnread) return { read: () => new Promise(() => {}) };
  const chunks = chunksOf(answer);
  // As in NativeResponse.kt: on Android a body that fails before it is read ends as if it were whole.
  const failed = (error) => (Platform.OS === 'android' ? { done: true } : Promise.reject(error));
  async function next() {
    const chunk = await chunks.next().catch((error) => ({ error }));
    // What the feed sends unasked arrives while the test lets time pass, as React's `act` needs.
    if (answer.body instanceof Readable) await turnstile;
    chunksArrived += 1;
    return chunk.error ? failed(chunk.error) : chunk;
  }
  return { read: () => Promise.race([aborted, next()]) };
}

function keepWhileWanted(body, signal) {
  if (!(body instanceof Readable)) return;
  openBodies.add(body.on('error', () => {}).on('close', () => openBodies.delete(body)));
  if (signal.aborted) body.destroy();
  signal.addEventListener('abort', () => body.destroy());
}

async function answerTo(url, { headers: sentHeaders, signal }, aborted) {
  if (!network.isOnline || !url.startsWith(`${FEED_URL}/`)) throw new TypeError('Network request failed');
  const path = url.slice(FEED_URL.length);
  const trip = network.transport(path, sentHeaders);
  travelling.add(trip);
  const original = await trip.finally(() => travelling.delete(trip));
  keepWhileWanted(original.body, signal);
  const answer = (await network.meddle(path, original)) ?? original;
  return {
    status: answer.status,
    headers: { get: (name) => answer.headers[name.toLowerCase()] ?? null },
    body: { getReader: () => readerOf(answer, aborted) },
  };
}

function fetch(url, options = {}) {
  const { signal, ...sent } = options;
  network.requests.push({ url, path: url.replace(FEED_URL, ''), at: performance.now(), ...sent });
  const aborted = new Promise((_, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
  return Promise.race([aborted, answerTo(url, options, aborted)]);
}

export function reset() {
  cutOpenBodies();
  Object.assign(network, { requests: [], meddle: () => {}, keepUp: () => {} });
  Object.assign(globalThis, { fetch, XMLHttpRequest: undefined, WebSocket: undefined });
  setOnline(true);
}

/** Resolves once nothing is travelling or arriving, and what the answers set off has run. */
export async function networkIdle() {
  openTurnstile();
  await network.keepUp();
  for (let quietTurns = 0; quietTurns < (isListening() ? 3 : 1);) {
    const chunksBefore = chunksArrived;
    await Promise.allSettled(travelling);
    await new Promise(setImmediate);
    quietTurns = travelling.size > 0 || chunksArrived > chunksBefore ? 0 : quietTurns + 1;
  }
  closeTurnstile();
}
