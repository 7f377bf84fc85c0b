import { createParser } from 'eventsource-parser';
import { readAnswer } from './answers';
import { FeedError } from './FeedError';
import { createLanes } from './lanes';
import { paths } from './paths';
import { request } from './request';
import { createRequestLog } from './requestLog';
import { LONGEST_SILENCE } from './schedule';

const MAX_IMAGE_BYTES = 500_000;
const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

const typeOf = ({ headers }) => headers.get('Content-Type')?.split(';')[0];

function eachText(eachChunk, take) {
  const decoder = new TextDecoder();
  return eachChunk((bytes) => take(decoder.decode(bytes, { stream: true })));
}

async function readText(eachChunk) {
  let text = '';
  await eachText(eachChunk, (piece) => (text += piece));
  return text;
}

async function readImage(response, eachChunk) {
  const type = typeOf(response);
  // A captive portal answers everything with a page.
  if (type === 'text/html') throw new FeedError('unreachable');
  if (!IMAGE_TYPES.includes(type)) throw new FeedError('refused');

  const chunks = [];
  let length = 0;
  await eachChunk((chunk) => {
    chunks.push({ chunk, from: length });
    length += chunk.length;
    if (length > MAX_IMAGE_BYTES) throw new FeedError('refused');
  });
  // Android can end a body that was cut off as if it were whole.
  if (length === 0 || length < Number(response.headers.get('Content-Length')))
    throw new FeedError('unreachable');
  const bytes = new Uint8Array(length);
  chunks.forEach(({ chunk, from }) => bytes.set(chunk, from));
  return { bytes, type };
}

/** What the app can ask of the feed's one origin. `options` are `{priority, signal}`, as the lanes take them. */
export function createFeedClient({ origin, now }) {
  const log = createRequestLog();
  const inLane = createLanes();
  let hasHeadlines = true;

  function get(path, options, read) {
    log.add({ path, at: now() });
    return request(origin + path, options, read);
  }

  const getRoute = (path, kept, { signal }) =>
    get(
      path,
      { signal, headers: kept?.etag && { 'If-None-Match': kept.etag } },
      async ({ status, headers }, eachChunk) => {
        const text = status === 304 ? undefined : await readText(eachChunk);
        return {
          ...(status === 304 ? { data: kept.data } : readAnswer(path, JSON.parse(text))),
          text,
          etag: headers.get('ETag') ?? (status === 304 ? kept.etag : null),
          feedTime: Date.parse(headers.get('Feed-Time')) || null,
          isReplay: headers.get('Feed-Mode') === 'replay',
        };
      },
    );

  /** The list without its bodies, where the feed offers that. */
  async function getArticles(kept, options) {
    if (!hasHeadlines) return getRoute(paths.articles, kept, options);
    try {
      return await getRoute(paths.headlines, kept, options);
    } catch (error) {
      if (error.status !== 404) throw error;
      const answer = await getRoute(paths.articles, kept, options);
      hasHeadlines = false;
      return answer;
    }
  }

  /** Asks for a route. `kept` is the last answer to the same path, which a 304 stands for. */
  const getAnswer = (path, kept, options = {}) =>
    inLane(
      () => (path === paths.articles ? getArticles(kept, options) : getRoute(path, kept, options)),
      options,
    );

  /** Resolves to `{bytes, type}`, whole or not at all. */
  const getImageBytes = (path, options = {}) => inLane(() => get(path, options, readImage), options);

  /** Calls `onMessage` with each whole message of the stream, until it ends. */
  const listen = (onMessage, signal) =>
    get(
      paths.live,
      { signal, longestPause: LONGEST_SILENCE, longestTotal: Infinity },
      (response, eachChunk) => {
        if (typeOf(response) !== 'text/event-stream') throw new FeedError('refused');
        const parser = createParser({ onEvent: ({ data }) => onMessage(JSON.parse(data)) });
        return eachText(eachChunk, parser.feed);
      },
    );

  /** The path of an image's address, or null if it is not on the feed's origin. */
  function imagePath(address) {
    try {
      const url = new URL(address, origin);
      return address && url.origin === origin && url.pathname.startsWith('/')
        ? url.pathname + url.search
        : null;
    } catch {
      return null;
    }
  }

  return { origin, log, getAnswer, getImageBytes, listen, imagePath };
}
