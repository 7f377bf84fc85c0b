import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { errorAnswer, jsonAnswer } from '../feed/answer.js';
import { LISTS } from '../feed/feed.js';
import { send } from './send.js';

export const NOT_FOUND = errorAnswer(404, 'The feed has nothing at this address.');
const BAD_DATE = errorAnswer(400, 'date must be one real day, written YYYY-MM-DD.');
const NO_MATCHES = jsonAnswer([]);

const DETAILS = { matches: 'match', teams: 'team', articles: 'article', packs: 'pack' };
const day = z.iso.date();

/** Gives a function that lists the headers of every feed answer for an instant. */
export function feedHeadersFor(clock, cacheControl = 'max-age=0,s-maxage=2,must-revalidate') {
  let stampedAt, stamp;
  return (now = clock.now()) => {
    if (now !== stampedAt) [stampedAt, stamp] = [now, new Date(now).toISOString()];
    const headers = ['Cache-Control', cacheControl, 'Feed-Time', stamp];
    if (clock.isReplay()) headers.push('Feed-Mode', 'replay');
    return headers;
  };
}

// The answer and its time are fixed on arrival, so one that the stand-in delays comes out of date.
export async function sendLater(reply, pending, headers, { delayMs, status, retryAfter } = {}) {
  const answer = status ? errorAnswer(status, 'The stand-in was told to fail.') : await pending;
  if (status && retryAfter !== undefined) headers.push('Retry-After', String(retryAfter));
  if (delayMs) await sleep(delayMs, undefined, { ref: false });
  send(reply, answer, headers);
}

export function addFeedRoutes(app, { feed, clock, feedHeaders, standIn }) {
  function route(path, find) {
    app.route({
      method: ['GET', 'HEAD'],
      url: path,
      handler(request, reply) {
        const now = clock.now();
        const answer = find(request, now) ?? NOT_FOUND;
        const headers = feedHeaders(now);
        const fault = standIn?.fault();
        return fault || answer instanceof Promise
          ? sendLater(reply, answer, headers, fault)
          : send(reply, answer, headers);
      },
    });
  }

  route('/matches', ({ query: { date } }, now) => {
    if (date === undefined) return feed.answer(now, 'matches');
    if (feed.currentEdition(now).hasMatchesOn(date)) return feed.answer(now, 'matchesOn', date);
    return day.safeParse(date).success ? NO_MATCHES : BAD_DATE;
  });
  for (const list of LISTS.filter((name) => name !== 'matches'))
    route(`/${list}`, (request, now) => feed.answer(now, list));
  for (const [list, part] of Object.entries(DETAILS)) {
    route(`/${list}/:id`, ({ params }, now) => feed.answer(now, part, params.id));
  }
  route('/crests/:file', ({ params }) => feed.crest(`/crests/${params.file}`));
  route('/pictures/:file', ({ params }) => feed.picture(`/pictures/${params.file}`));
}
