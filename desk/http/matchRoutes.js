// What the page asks about matches, at addresses relative to wherever this plugin is mounted.
import * as z from 'zod';
import { flagFile } from '../../server/content/images.js';
import { entrySchema } from '../entries/schema.js';
import { Refusal } from '../refusal.js';
import { fileAnswer } from './pageFiles.js';

export async function matchRoutes(app, { newsroom }) {
  app.get('/flags/:team', async ({ params }, reply) => {
    const flag = await newsroom.flagOf(params.team);
    if (!flag) return reply.callNotFound();
    const { type, bytes } = fileAnswer(flagFile(flag));
    return reply.type(type).send(bytes);
  });

  app.get('/schedule', () => newsroom.schedule());

  app.get('/matches', async ({ query, editor }) => ({
    ...(await newsroom.board(String(query.ids ?? '').split(','))),
    editor,
  }));

  app.post('/matches/:id', async ({ params, body, editor }) => {
    const { data, error } = entrySchema.safeParse(body);
    if (error) throw new Refusal('invalid', z.prettifyError(error));
    return newsroom.enter(params.id, data, editor);
  });
}
