// Local servers that write down what reaches them.
import { once } from 'node:events';
import http from 'node:http';
import { pipeline } from 'node:stream/promises';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** Serves `answer(request)`, which gives `{status, headers}` with `bytes` or a `stream`, and lists the requests. */
export async function startRecorder(answer) {
  const requests = [];
  const server = http.createServer(async (incoming, response) => {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: '' };
    requests.push(request);
    try {
      request.body = String(await buffer(incoming));
      const answered = await answer(request, incoming);
      response.writeHead(answered.status, answered.headers);
      if (!answered.stream) return response.end(answered.bytes);
      response.flushHeaders();
      await pipeline(answered.stream, response);
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** The feed's answer to a recorded request, passed on as it arrives: /live never ends. */
export async function passOn(feed, { path, method, headers, body }, options) {
  const stream = await feed.open(path, { method, headers, body, ...options });
  return { status: stream.statusCode, headers: stream.headers, stream };
}

/**
 * Passes requests on to the feed. Unlike the browser's own events, it sees what really went on the wire.
 * Each piece of /live is held back for `streamLag` ms.
 */
export const startProxy = (feed, { streamLag } = {}) =>
  startRecorder(async (request) => {
    const answer = await passOn(feed, request);
    if (!streamLag || request.path !== '/live') return answer;
    return { ...answer, stream: answer.stream.map((piece) => sleep(streamLag, piece)) };
  });
