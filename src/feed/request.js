// The app's only way onto the network: a plain GET.
import { MINUTE, SECOND } from '../time';
import { FeedError } from './FeedError';

const TIMEOUT = 10 * SECOND;
// Enough for the largest picture on a shared 50 kbit/s link.
const LONGEST_DOWNLOAD = 5 * MINUTE;
const LONGEST_RETRY_AFTER = 5 * MINUTE;

// Left alone, the system would add the phone's language and version.
const HEADERS = { 'Accept-Language': '*', 'User-Agent': 'WorldCupLiveScores' };

function refusalOf({ status, headers }) {
  const asked = headers.get('Retry-After');
  const wait = asked * SECOND || Date.parse(asked) - Date.parse(headers.get('Date'));
  const retryAfter = wait > 0 ? Math.min(wait, LONGEST_RETRY_AFTER) : undefined;
  const kind = status === 429 ? 'busy' : status >= 400 && status < 500 ? 'refused' : 'unreachable';
  return new FeedError(kind, { status, retryAfter });
}

/**
 * Resolves to what `read({status, headers}, eachChunk)` makes of a 200 or a 304, or throws a FeedError.
 * It fails after `longestPause` of silence, and once it has taken `longestTotal` however it keeps arriving.
 */
export async function request(url, options, read) {
  const { headers, signal, longestPause = TIMEOUT, longestTotal = LONGEST_DOWNLOAD } = options;
  const connection = new AbortController();
  const deadline = performance.now() + longestTotal;
  let abort;
  // If the connection breaks between the headers and the first read, expo/fetch never ends that read, aborted
  // or not. So the wait is rejected here.
  const aborted = new Promise((resolve, reject) => {
    abort = () => {
      reject(new FeedError('unreachable'));
      connection.abort();
    };
  });
  let timer = setTimeout(abort, TIMEOUT);
  signal?.addEventListener('abort', abort);

  async function eachChunk({ body }, take) {
    const reader = body.getReader();
    for (;;) {
      clearTimeout(timer);
      timer = setTimeout(abort, longestPause);
      const { done, value } = await reader.read();
      if (connection.signal.aborted || performance.now() > deadline) throw new FeedError('unreachable');
      if (done) return;
      take(value);
    }
  }

  async function exchange() {
    const response = await fetch(url, {
      method: 'GET',
      headers: { ...HEADERS, ...headers },
      credentials: 'omit',
      redirect: 'error',
      // The app keeps its own cache, where "Erase everything" can reach it.
      cache: 'no-store',
      signal: connection.signal,
    });
    if (response.status !== 200 && response.status !== 304) throw refusalOf(response);
    return read(response, (take) => eachChunk(response, take));
  }

  try {
    return await Promise.race([exchange(), aborted]);
  } catch (error) {
    // A body that is not wanted would go on costing data.
    connection.abort();
    throw error instanceof FeedError ? error : new FeedError('unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
