// The routes behind the forms for articles, absences, transfers, the jackpot, the publisher and squads.
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { createContentStore } from '../../server/content/store.js';
import { FORMS } from '../editorial/forms.js';
import { MAX_PHOTO_BYTES, savePhoto, servedPicture } from '../editorial/photos.js';
import { listRecords, openRecord, saveRecord, withdrawRecord } from '../editorial/records.js';
import { replacePlayer } from '../editorial/squads.js';
import { Refusal } from '../refusal.js';

// What a multipart body holds beside its file.
const ENVELOPE_BYTES = 10_000;

const id = z.string().regex(/^[a-z0-9-]{1,120}$/);
const values = z.record(z.string(), z.string()).default({});
const saveSchema = z.object({
  request: z.string().regex(/^[a-z0-9]{6,20}$/),
  id: id.optional(),
  was: values,
  values,
});
const withdrawalSchema = saveSchema.extend({ id });

function parsed(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw new Refusal('invalid');
  return data;
}

async function photoRoutes(app, { newsroom }) {
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } });

  app.post('/editorial/pictures', async (request) => {
    if (request.headers['content-length'] > MAX_PHOTO_BYTES + ENVELOPE_BYTES) throw new Refusal('tooLarge');
    const part = await request.file().catch(() => undefined);
    if (!part) throw new Refusal('notPhoto');
    return savePhoto(newsroom, part.file);
  });

  app.get('/editorial/pictures', async ({ query }, reply) => {
    const bytes = await servedPicture(newsroom, String(query.name));
    return bytes ? reply.type('image/webp').send(bytes) : reply.callNotFound();
  });
}

export async function editorialRoutes(app, { newsroom: { folder, journal, now } }) {
  // A store without the pictures, so that after a restart no form waits for a thousand to be rendered.
  const store = createContentStore(folder, { kinds: ['teams', 'matches', ...Object.keys(FORMS)], now });
  const newsroom = { folder, journal, now, store };

  app.register(photoRoutes, { newsroom });

  app.get('/editorial', () => listRecords(newsroom));

  for (const kind of Object.keys(FORMS)) {
    app.get(`/editorial/${kind}`, ({ query }) => openRecord(newsroom, kind, parsed(id, query.id)));
    app.post(`/editorial/${kind}`, ({ body, editor }) =>
      saveRecord(newsroom, kind, parsed(saveSchema, body), editor),
    );
    app.post(`/editorial/${kind}/withdraw`, ({ body, editor }) =>
      withdrawRecord(newsroom, kind, parsed(withdrawalSchema, body), editor),
    );
  }

  app.post('/editorial/teams', ({ body, editor }) =>
    replacePlayer(newsroom, parsed(saveSchema, body), editor),
  );
}
