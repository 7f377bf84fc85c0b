// The stand-in's controls. Each has taken effect, on the stream too, by the time it answers.
import * as z from 'zod';
import { eventSchema, hasTeam, instant, matchSchema } from '../../contract/index.js';
import { MAX_SPEED } from '../clock.js';

const matchChange = z.strictObject(matchSchema.shape).omit({ id: true }).partial();
const newEvent = z.strictObject(eventSchema.shape).partial({ id: true, matchId: true });
const fault = z.strictObject({
  delayMs: z.int().min(0).max(600_000).optional(),
  status: z.int().min(400).max(599).optional(),
  retryAfter: z.int().min(0).optional(),
  stream: z.enum(['absent', 'refused', 'cut', 'buffered']).optional(),
});
const clockChange = z.strictObject({
  at: z.optional(instant),
  speed: z.number().min(0).max(MAX_SPEED).optional(),
});

const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode });

function bodyOf(request, schema) {
  const { data, error } = schema.safeParse(request.body ?? {});
  if (error) throw refusal(400, z.prettifyError(error));
  return data;
}

export async function controlRoutes(app, { feed, stream, clock, standIn }) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );

  function detailOf({ params }) {
    const detail = feed.currentEdition().match(params.id);
    if (!detail) throw refusal(404, 'There is no such match.');
    return detail;
  }

  function changed(request) {
    feed.invalidate();
    return detailOf(request);
  }

  function clockMoved() {
    stream.tellTime();
    return { at: new Date(clock.now()).toISOString() };
  }

  app.patch('/matches/:id', async (request) => {
    standIn.patch(detailOf(request).match.id, bodyOf(request, matchChange));
    return changed(request).match;
  });

  app.post('/matches/:id/events', async (request, reply) => {
    const { match, events } = detailOf(request);
    const event = { id: standIn.nextEventId(match.id), ...bodyOf(request, newEvent) };
    if (!hasTeam(match, event.teamId)) throw refusal(400, 'teamId is not playing in this match.');
    if (events.some(({ id }) => id === event.id)) throw refusal(409, 'The match has an event with this id.');
    standIn.addEvent(match, event);
    reply.code(201);
    return changed(request).events.find(({ id }) => id === event.id);
  });

  app.delete('/matches/:id/events/:eventId', async (request) => {
    const { match, events } = detailOf(request);
    if (!events.some(({ id }) => id === request.params.eventId))
      throw refusal(404, 'There is no such event.');
    standIn.removeEvent(match, request.params.eventId);
    return changed(request).match;
  });

  app.put('/fault', async (request) => {
    standIn.setFault(bodyOf(request, fault));
    if (standIn.streamRefusal()) stream.endAll();
    return standIn.fault() ?? {};
  });

  app.put('/clock', async (request) => {
    const { at, speed } = bodyOf(request, clockChange);
    const wasReplay = clock.isReplay();
    clock.set({ at: at && Date.parse(at), speed });
    if (!wasReplay) feed.invalidate();
    return clockMoved();
  });

  app.post('/reset', async () => {
    standIn.reset();
    clock.reset();
    feed.invalidate();
    return clockMoved();
  });
}
