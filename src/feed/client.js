import { fromByteArray } from 'base64-js';
import { SECOND } from '../time';
import { readAnswer } from './answers';
import { createRequestLog } from './requestLog';

const TIMEOUT = 10 * SECOND;
const MAX_IMAGE_BYTES = 500_000;
const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

// Left alone, the system would add the phone's language and version.
const HEADERS = { 'Accept-Language': '*', 'User-Agent': 'WorldCupLiveScores' };

/** `kind` is 'refused' when asking again would not help, as with a 4xx, and otherwise 'unreachable'. */
export class FeedError extends Error {
  constructor(kind) {
    super(`The feed request failed: ${kind}`);
    this.kind = kind;
  }
}

/** The app's only way onto the network: plain GETs to one origin. */
export function createFeedClient({ origin, now }) {
  const log = createRequestLog();

  async function get(path, headers, read) {
    log.add({ path, at: now() });
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT);
    try {
      const response = await fetch(origin + path, {
        method: 'GET',
        headers: { ...HEADERS, ...headers },
        credentials: 'omit',
        redirect: 'error',
        // The app keeps its own cache, where "Erase everything" can reach it.
        cache: 'no-store',
        signal: abort.signal,
      });
      if (response.status >= 400 && response.status < 500) throw new FeedError('refused');
      if (response.status !== 200 && response.status !== 304) throw new FeedError('unreachable');
      return await read(response);
    } catch (error) {
      throw error instanceof FeedError ? error : new FeedError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  /** Asks for a route. `kept` is the last answer to the same path, which a 304 stands for. */
  const getAnswer = (path, kept) =>
    get(path, kept?.etag ? { 'If-None-Match': kept.etag } : {}, async (response) => {
      const { data, isPartial } =
        response.status === 304 ? { data: kept.data } : readAnswer(path, await response.json());
      return {
        data,
        isPartial,
        // A partial answer is not the one that its ETag names.
        etag: isPartial ? null : (response.headers.get('ETag') ?? (data === kept?.data ? kept.etag : null)),
        feedTime: Date.parse(response.headers.get('Feed-Time')) || null,
        isReplay: response.headers.get('Feed-Mode') === 'replay',
      };
    });

  /** An image as a data URI, so that no image view ever touches the network. */
  const getImage = (path) =>
    get(path, {}, async (response) => {
      const type = response.headers.get('Content-Type')?.split(';')[0];
      // A captive portal answers everything with a page.
      if (type === 'text/html') throw new FeedError('unreachable');
      if (!IMAGE_TYPES.includes(type)) throw new FeedError('refused');
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (bytes.length > MAX_IMAGE_BYTES) throw new FeedError('refused');
      return `data:${type};base64,${fromByteArray(bytes)}`;
    });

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

  return { origin, log, getAnswer, getImage, imagePath };
}
