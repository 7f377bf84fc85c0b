// One narrow link that every answer of the feed shares, a packet at a time.
import { setTimeout as sleep } from 'node:timers/promises';
import { passOn, startRecorder } from './proxy.js';

export const SLOW_LINK = { bitsPerSecond: 50_000, roundTrip: 800 };

const PACKET = 1400;
// The app is installed, so its own files do not cross the link.
const APP_FILE = /^\/($|app\/|_expo\/|assets\/|favicon|service-worker)/;

/** `carried` lists `{path, bytes}` of each answer's headers and body. `unthrottle()` widens the link. */
export async function startSlowLink(feed, { bitsPerSecond, roundTrip }) {
  const carried = [];
  let isSlow = true;
  let freeAt = 0;

  function carry(answer, bytes) {
    answer.bytes += bytes;
    if (!isSlow) return undefined;
    freeAt = Math.max(freeAt, performance.now()) + (bytes * 8000) / bitsPerSecond;
    return sleep(freeAt - performance.now());
  }

  async function* packetsOf(stream, answer) {
    for await (const chunk of stream) {
      for (let start = 0; start < chunk.length; start += PACKET) {
        const packet = chunk.subarray(start, start + PACKET);
        await carry(answer, packet.length);
        yield packet;
      }
    }
  }

  const recorder = await startRecorder(async (request) => {
    if (APP_FILE.test(request.path)) return passOn(feed, request);
    if (isSlow) await sleep(roundTrip);
    const { stream, ...head } = await passOn(feed, request);
    const answer = { path: request.path, bytes: 0 };
    carried.push(answer);
    await carry(answer, stream.rawHeaders.join(': ').length);
    return { ...head, stream: packetsOf(stream, answer) };
  });
  return { ...recorder, carried, unthrottle: () => (isSlow = false) };
}
