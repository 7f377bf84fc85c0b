// What the page asks about matches, at addresses relative to wherever this plugin is mounted.
import { flagFile } from '../../server/content/images.js';
import { RULES } from '../editorial/rules.js';
import { parseEntry } from '../entries/schema.js';
import { fileAnswer } from './pageFiles.js';

export async function matchRoutes(app, { newsroom }) {
  app.get('/flags/:team', async ({ params }, reply) => {
    const flag = await newsroom.flagOf(params.team);
    if (!flag) return reply.callNotFound();
    const { type, bytes } = fileAnswer(flagFile(flag));
    return reply.type(type).send(bytes);
  });

  app.get('/schedule', async () => ({ ...(await newsroom.schedule()), rules: RULES }));

  app.get('/matches', async ({ query, editor }) => ({
    ...(await newsroom.board(String(query.ids ?? '').split(','))),
    editor,
  }));

  app.get('/matches/:id/journal', async ({ params }) => ({ entries: await newsroom.entriesOf(params.id) }));

  app.post('/matches/:id', async ({ params, body, editor }) =>
    newsroom.enter(params.id, parseEntry(body), editor),
  );
}
