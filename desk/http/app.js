import Fastify from 'fastify';
import * as z from 'zod';
import { flagFile } from '../../server/content/images.js';
import { withoutKey } from '../access/links.js';
import { entrySchema } from '../entries/schema.js';
import { Refusal } from '../refusal.js';
import { addGuards } from './guards.js';
import { fileAnswer, importMapOf, readPageFiles } from './pageFiles.js';

// Every other refusal is a conflict with what the file holds.
const STATUS_CODES = { tooLarge: 413, invalid: 422, unwritable: 507 };

const send = (reply, { type, bytes }) => reply.type(type).send(bytes);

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
    if (error instanceof Refusal)
      return reply.code(error.statusCode ?? STATUS_CODES[error.reason] ?? 409).send({ ...error });
    if (error.statusCode === STATUS_CODES.tooLarge) return reply.code(413).send({ reason: 'tooLarge' });
    if (error.statusCode < 500)
      return reply.code(error.statusCode).send({ reason: 'invalid', detail: error.message });
    onDefect(error);
    return reply.code(500).send({ reason: 'defect' });
  });

  await addGuards(app, { stateFolder, printedKey, origin, importMap: importMapOf(pageFiles) });

  for (const [address, file] of pageFiles) app.get(`/${address}`, (request, reply) => send(reply, file));

  app.get('/flags/:team', async ({ params }, reply) => {
    const flag = await newsroom.flagOf(params.team);
    return flag ? send(reply, fileAnswer(flagFile(flag))) : reply.callNotFound();
  });

  app.get('/schedule', () => newsroom.schedule());

  app.get('/matches', ({ query }) => newsroom.board(String(query.ids ?? '').split(',')));

  app.post('/matches/:id', async ({ params, body, editor }) => {
    const { data, error } = entrySchema.safeParse(body);
    if (error) throw new Refusal('invalid', z.prettifyError(error));
    return newsroom.enter(params.id, data, editor);
  });

  return app;
}
