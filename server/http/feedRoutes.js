import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { errorAnswer, jsonAnswer } from '../feed/answer.js';
import { send } from './send.js';

export const NOT_FOUND = errorAnswer(404, 'The feed has nothing at this address.');
const BAD_DATE = errorAnswer(400, 'date must be one real day, written YYYY-MM-DD.');
const NO_MATCHES = jsonAnswer([]);

const LISTS = ['standings', 'scorers', 'teams', 'availability', 'transfers', 'articles', 'jackpot'];
const DETAILS = { matches: 'match', teams: 'team', articles: 'article' };
const day = z.iso.date();

/** Gives a function that lists the headers of every feed answer for an instant. */
export function feedHeadersFor(clock) {
  let stampedAt, stamp;
  return (now = clock.now()) => {
    if (now !== stampedAt) [stampedAt, stamp] = [now, new Date(now).toISOString()];
    const headers = ['Cache-Control', 'max-age=0,s-maxage=2,must-revalidate', 'Feed-Time', stamp];
    if (clock.isReplay()) headers.push('Feed-Mode', 'replay');
    return headers;
  };
}

export function addFeedRoutes(app, { feed, clock, feedHeaders, standIn }) {
  // The answer and its time are fixed on arrival, so one that the stand-in delays comes out of date.
  async function sendLater(reply, pending, headers, { delayMs, status } = {}) {
    const answer = status ? errorAnswer(status, 'The stand-in was told to fail.') : await pending;
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    send(reply, answer, headers);
  }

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
  for (const list of LISTS) route(`/${list}`, (request, now) => feed.answer(now, list));
  for (const [list, part] of Object.entries(DETAILS)) {
    route(`/${list}/:id`, ({ params }, now) => feed.answer(now, part, params.id));
  }
  route('/crests/:file', ({ params }) => feed.crest(`/crests/${params.file}`));
  route('/pictures/:file', ({ params }) => feed.picture(`/pictures/${params.file}`));
}
