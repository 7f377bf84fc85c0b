// GET /live: the stream, as Server-Sent Events.
import { errorAnswer } from '../feed/answer.js';
import { faultyListener } from '../feed/faultyListener.js';
import { feedHeadersFor, sendLater } from './feedRoutes.js';
import { send } from './send.js';

const NO_ROOM = errorAnswer(503, 'The stream has no room for another listener: poll instead.');
const RETRY_AFTER_SECONDS = 60;
// Counted beyond what the system's own socket buffer holds.
const MOST_UNSENT_BYTES = 32_000;

// No cache keeps the stream, and no proxy holds it back to compress it.
const CACHE_CONTROL = 'no-store,no-transform';

function listenerOn(response, headers) {
  const open = () => response.headersSent || response.writeHead(200, headers);
  const { socket } = response;
  return {
    write(bytes) {
      if (!socket.writable) return;
      if (response.writableLength > MOST_UNSENT_BYTES) return void socket.resetAndDestroy();
      open();
      // Left to itself, Node would hold the bytes until the next tick, behind a control's answer.
      response.cork();
      response.write(bytes);
      response.uncork();
    },
    accept() {
      open();
      response.flushHeaders();
    },
    cut: () => socket.destroySoon(),
    end() {
      open();
      response.end();
    },
  };
}

export function addLiveRoute(app, { stream, clock, standIn }) {
  const feedHeaders = feedHeadersFor(clock, CACHE_CONTROL);
  const streamHeaders = () => [...feedHeaders(), 'Content-Type', 'text/event-stream', 'Connection', 'close'];

  function listen(response) {
    const direct = listenerOn(response, streamHeaders());
    const listener = standIn ? faultyListener(direct, standIn.fault) : direct;
    stream.join(listener);
    const stopFollowing = standIn?.followFault(listener.flush);
    response.once('close', () => {
      stream.leave(listener);
      stopFollowing?.();
    });
  }

  app.route({
    method: ['GET', 'HEAD'],
    url: '/live',
    handler(request, reply) {
      const refusal = standIn?.streamRefusal();
      if (refusal) return sendLater(reply, undefined, feedHeaders(), refusal);
      // A request that is pipelined behind another has no socket yet, and would never be seen to leave.
      if (!stream.hasRoom() || !reply.raw.socket)
        return send(reply, NO_ROOM, [...feedHeaders(), 'Retry-After', String(RETRY_AFTER_SECONDS)]);
      if (request.method === 'HEAD') reply.raw.writeHead(200, streamHeaders()).end();
      else listen(reply.raw);
      reply.hijack();
    },
  });
  app.addHook('preClose', async () => stream.stop());
}
