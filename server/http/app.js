import Fastify from 'fastify';
import { errorAnswer } from '../feed/answer.js';
import { createStream } from '../feed/stream.js';
import { controlRoutes } from './controlRoutes.js';
import { NOT_FOUND, addFeedRoutes, feedHeadersFor } from './feedRoutes.js';
import { addLiveRoute } from './liveRoute.js';
import { addPolicyRoute } from './policyRoute.js';
import { send } from './send.js';
import { addWebRoutes } from './webRoutes.js';

const READ_ONLY = errorAnswer(405, 'The feed is read-only: use GET or HEAD.');
const BAD_ADDRESS = errorAnswer(400, 'The address is malformed.');
const FAILED = errorAnswer(500, 'The feed failed to answer.');

// Requests are checked with zod, so Fastify need not load its own schema compilers.
const noCompiler = () => () => {
  throw new Error('Routes take no JSON schemas.');
};

/** No logger, and no hook that sees a request: nothing about a reader can reach a log. */
export function createApp({ feed, clock, standIn, webFolder, health, maxListeners, onDefect }) {
  const stream = createStream({ feed, clock, maxListeners, onDefect });
  const feedHeaders = feedHeadersFor(clock);

  function refuse(request, reply, answer) {
    if (request.method === 'GET' || request.method === 'HEAD') send(reply, answer, feedHeaders());
    else send(reply, READ_ONLY, [...feedHeaders(), 'Allow', 'GET, HEAD']);
  }

  const app = Fastify({
    logger: false,
    bodyLimit: 16_000,
    requestTimeout: 30_000,
    // A request that arrives during a stop still gets its answer.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 2000 },
    schemaController: { compilersFactory: { buildValidator: noCompiler, buildSerializer: noCompiler } },
    frameworkErrors: (error, request, reply) => refuse(request, reply, BAD_ADDRESS),
  });

  app.removeAllContentTypeParsers();
  app.setNotFoundHandler((request, reply) => refuse(request, reply, NOT_FOUND));
  app.setErrorHandler((error, request, reply) => {
    if (request.is404) return refuse(request, reply, NOT_FOUND);
    if (error.statusCode < 500)
      return send(reply, errorAnswer(error.statusCode, error.message), feedHeaders());
    onDefect(error);
    return send(reply, FAILED, feedHeaders());
  });

  addFeedRoutes(app, { feed, clock, feedHeaders, standIn });
  addLiveRoute(app, { stream, clock, standIn });
  app.get('/health', (request, reply) => send(reply, health(), ['Cache-Control', 'no-store']));
  addPolicyRoute(app, { feed });
  if (standIn) app.register(controlRoutes, { prefix: '/_control', feed, stream, clock, standIn });
  if (webFolder) addWebRoutes(app, webFolder);
  return app;
}
