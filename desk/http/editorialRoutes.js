// The routes behind the forms for articles, absences, transfers, the jackpot, the publisher and squads.
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { FORMS } from '../editorial/forms.js';
import { answerLoss, listLosses } from '../editorial/losses.js';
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
  isConfirmed: z.boolean().optional(),
});
const withdrawalSchema = saveSchema.extend({ id });
const answerSchema = z.object({
  request: saveSchema.shape.request,
  do: z.enum(['restore', 'dismiss']),
  kind: z.enum([...Object.keys(FORMS), 'teams']),
  recordId: id,
  loss: z.string(),
});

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

export async function editorialRoutes(app, { newsroom }) {
  app.register(photoRoutes, { newsroom });

  app.get('/editorial', () => listRecords(newsroom));

  app.get('/faults', async () => ({ faults: await newsroom.otherFaults(), losses: listLosses(newsroom) }));

  app.post('/editorial/losses', ({ body, editor }) =>
    answerLoss(newsroom, parsed(answerSchema, body), editor),
  );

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
