import Fastify from 'fastify';
import * as z from 'zod';
import { flagFile } from '../../server/content/images.js';
import { entrySchema } from '../entries/schema.js';
import { Refusal } from '../refusal.js';
import { refusalOf, safetyHeaders } from './guards.js';
import { fileAnswer, importMapOf, readPageFiles } from './pageFiles.js';

// Every other refusal is a conflict with what the file holds.
const STATUS_CODES = { invalid: 422, unwritable: 507 };

const send = (reply, { type, bytes }) => reply.type(type).send(bytes);

export function createApp({ newsroom, key, onDefect }) {
  const pageFiles = readPageFiles();
  const headers = safetyHeaders(importMapOf(pageFiles));
  const app = Fastify({ logger: false, bodyLimit: 200_000, forceCloseConnections: true });

  // A form on another site can post plain text, but not JSON.
  app.removeContentTypeParser('text/plain');

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(headers);
    const refusal = refusalOf(request, key);
    if (refusal) return reply.code(403).send(refusal);
    return undefined;
  });

  app.setErrorHandler((error, request, reply) => {
    if (error instanceof Refusal)
      return reply
        .code(STATUS_CODES[error.reason] ?? 409)
        .send({ reason: error.reason, detail: error.detail });
    if (error.statusCode < 500)
      return reply.code(error.statusCode).send({ reason: 'invalid', detail: error.message });
    onDefect(error);
    return reply.code(500).send({ reason: 'defect' });
  });

  app.get(`/${key}`, (request, reply) => reply.redirect(`/${key}/`));
  for (const [address, file] of pageFiles)
    app.get(`/${key}/${address}`, (request, reply) => send(reply, file));

  app.get(`/${key}/flags/:team`, async ({ params }, reply) => {
    const flag = await newsroom.flagOf(params.team);
    return flag ? send(reply, fileAnswer(flagFile(flag))) : reply.callNotFound();
  });

  app.get(`/${key}/schedule`, () => newsroom.schedule());

  app.get(`/${key}/matches`, ({ query }) => newsroom.board(String(query.ids ?? '').split(',')));

  app.post(`/${key}/matches/:id`, async ({ params, body }) => {
    const { data, error } = entrySchema.safeParse(body);
    if (error) throw new Refusal('invalid', z.prettifyError(error));
    return newsroom.enter(params.id, data);
  });

  return app;
}
