import Fastify from 'fastify';
import { withoutKey } from '../access/links.js';
import { Refusal } from '../refusal.js';
import { editorialRoutes } from './editorialRoutes.js';
import { addGuards } from './guards.js';
import { matchRoutes } from './matchRoutes.js';
import { importMapOf, readPageFiles } from './pageFiles.js';

export async function createApp({ newsroom, stateFolder, printedKey, origin, onDefect }) {
  const pageFiles = readPageFiles();
  const app = Fastify({
    logger: false,
    bodyLimit: 200_000,
    forceCloseConnections: true,
    // nginx says whose request it is, which the limit on wrong keys goes by.
    trustProxy: 'loopback',
    rewriteUrl: ({ url }) => withoutKey(url),
  });

  // A form on another site can post plain text, but not JSON.
  app.removeContentTypeParser('text/plain');

  app.setErrorHandler((error, request, reply) => {
    if (error instanceof Refusal) return reply.code(error.statusCode).send(error.answer);
    if (error.statusCode < 500)
      return reply.code(error.statusCode).send({ reason: error.statusCode === 413 ? 'tooLarge' : 'invalid' });
    onDefect(error);
    return reply.code(500).send({ reason: 'defect' });
  });

  await addGuards(app, { stateFolder, printedKey, origin, importMap: importMapOf(pageFiles) });

  for (const [address, { type, bytes }] of pageFiles)
    app.get(`/${address}`, (request, reply) => reply.type(type).send(bytes));
  app.register(matchRoutes, { newsroom });
  app.register(editorialRoutes, { newsroom });

  return app;
}
