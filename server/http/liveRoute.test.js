import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, beforeEach, test } from 'node:test';
import { REPLAY_START, eventually, startCommand, startStandIn } from '../test/feedProcess.js';
import { articleFile, groupFolderWith, matchFile, writeFiles } from '../test/folders.js';
import { listen } from '../test/listener.js';

const feed = await startStandIn('feed');
after(feed.stop);
beforeEach(feed.reset);

const START = Date.parse(REPLAY_START);
const goal = { minute: 38, teamId: 'mar', playerId: 'mar-2' };
const scoreIn = ({ patches }) => patches?.m50?.match?.homeScore;

/** A listener that has had its opening, and leaves after the test. */
async function listening(t, server = feed) {
  const listener = await listen(server.url);
  t.after(listener.stop);
  return { ...listener, opening: await listener.next() };
}

async function during(t, starting) {
  const server = await starting;
  t.after(server.stop);
  return server;
}

async function rawRequest(t, server, text) {
  const socket = net.connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  t.after(() => socket.destroy());
  socket.write(text);
  await once(socket, 'readable');
  return socket;
}

const LIVE_REQUEST = 'GET /live HTTP/1.1\r\nHost: feed\r\n\r\n';
const hasRoom = async (server) => (await server.ask('/live', { method: 'HEAD' })).status === 200;

test('it opens with the time, the matches in play as a poll gives them, and the routes’ tags', async (t) => {
  const { headers, opening } = await listening(t);
  assert.deepEqual(
    [headers['content-type'], headers['cache-control'], headers['feed-mode'], headers['set-cookie']],
    ['text/event-stream', 'no-store,no-transform', 'replay', undefined],
  );
  const { routes, versions, ...rest } = opening;
  const matches = { m49: await feed.get('/matches/m49'), m50: await feed.get('/matches/m50') };
  assert.deepEqual(rest, { at: START, opening: true, replay: true, matches });
  assert.match(versions, /^\S+( \S+)+$/);
  assert.equal(Object.keys(routes).length, 12);
  for (const [route, tag] of Object.entries(routes)) {
    const answer = await feed.ask(route);
    assert.equal(tag, answer.status === 404 ? null : answer.headers.etag, route);
  }
});

test('HEAD gets the headers and an end, and any other method a 405', async () => {
  const { status, headers, bytes } = await feed.ask('/live', { method: 'HEAD' });
  assert.deepEqual([status, headers['content-type'], bytes.length], [200, 'text/event-stream', 0]);
  assert.equal((await feed.ask('/live', { method: 'POST' })).status, 405);
});

test('each control is one message, even a move of the clock that changes nothing', async (t) => {
  const { next } = await listening(t);
  await feed.moveTo(START + 1);
  assert.deepEqual(await next(), { at: START + 1 });

  const event = await feed.addGoal('m50', goal);
  const scored = await next();
  assert.deepEqual([scoreIn(scored), scored.patches.m50.events[1].id], [1, event.id]);
  assert.equal(scored.scorers['mar-2'].goals, 1);
  await feed.removeEvent(event);
  const disallowed = await next();
  assert.deepEqual([scoreIn(disallowed), disallowed.patches.m50.events], [0, { 1: null }]);

  await feed.changeMatch('m53', { status: 'LIVE' });
  assert.deepEqual((await next()).matches, { m53: await feed.get('/matches/m53') });
  await feed.moveTo(START + 60_000);
  assert.equal(scoreIn(await next()), 1);
  await feed.changeMatch('m50', { homeScore: 7 });
  assert.equal(scoreIn(await next()), 7);
});

test('a running clock brings the next goal with no poll', async (t) => {
  const { next } = await listening(t);
  await feed.setSpeed(600);
  assert.ok((await next(scoreIn)).at > START);
});

test('on the real clock, saved files and an embargo’s end are streamed', async (t) => {
  const live = (homeScore) => matchFile(`status: LIVE\nminute: 9\nhomeScore: ${homeScore}\nawayScore: 0`);
  const folder = groupFolderWith({ 'matches/m50.yaml': live(0) });
  const server = await during(t, startCommand('feed', '--content', folder));
  const { opening, next } = await listening(t, server);
  assert.equal(opening.replay, undefined);

  writeFiles(folder, { 'matches/m50.yaml': live(1) });
  assert.equal(scoreIn(await next(scoreIn)), 1);

  const publishedAt = new Date(Date.now() + 1500).toISOString();
  writeFiles(folder, { 'articles/embargoed.md': articleFile({ publishedAt }) });
  const { at, routes } = await next((message) => message.routes?.['/headlines']);
  assert.ok(at >= Date.parse(publishedAt));
  assert.equal(routes['/headlines'], (await server.ask('/headlines')).headers.etag);
});

test('past the cap a listener is refused at once and can poll, and one who leaves makes room', async (t) => {
  const server = await during(t, startStandIn('feed', '--max-listeners', '2'));
  const [first] = [await listening(t, server), await listening(t, server)];
  const { status, headers } = await server.ask('/live');
  assert.deepEqual([status, headers['retry-after']], [503, '60']);
  assert.equal((await server.ask('/matches')).status, 200);
  first.stop();
  await eventually(async () => assert.ok(await hasRoom(server)));
});

test('pipelined requests hold no place once their connection has gone', async (t) => {
  const server = await during(t, startStandIn('feed', '--max-listeners', '2'));
  (await rawRequest(t, server, LIVE_REQUEST.repeat(3))).destroy();
  await listening(t, server);
  await eventually(async () => assert.ok(await hasRoom(server)));
});

test('a reader who takes nothing is dropped, and the others miss nothing', async (t) => {
  const server = await during(t, startStandIn('feed', '--max-listeners', '2'));
  const { next } = await listening(t, server);
  await rawRequest(t, server, LIVE_REQUEST);
  // Each leap sends the whole tournament, so the system's buffers soon fill.
  for (let leap = 0; !(await hasRoom(server)); leap += 1) {
    assert.ok(leap < 200, 'It is still being written to.');
    await server.moveTo(leap % 2 ? '2026-06-01T00:00:00Z' : '2026-07-21T00:00:00Z');
    assert.equal((await next(({ matches }) => matches)).at, server.now());
  }
});

test('a stop ends the listeners in good order, and nothing has been written about them', async (t) => {
  const server = await startStandIn('feed');
  const listeners = [await listening(t, server), await listening(t, server)];
  listeners[0].stop();
  assert.equal(await server.stop(), 0);
  assert.equal(await listeners[1].ended, true);
  assert.match(server.output(), /^World Cup feed: \S+\nReplaying from .*\n$/);
});

for (const [fault, status, pollStatus] of [
  [{ status: 429 }, 429, 429],
  [{ stream: 'absent' }, 404, 200],
  [{ stream: 'refused' }, 503, 200],
]) {
  test(`the fault ${JSON.stringify(fault)} ends the listeners and refuses new ones`, async (t) => {
    const { ended } = await listening(t);
    await feed.setFault({ ...fault, retryAfter: 5 });
    await ended;
    const [refusal, poll] = [await feed.ask('/live'), await feed.ask('/teams')];
    assert.deepEqual([refusal.status, refusal.headers['retry-after']], [status, '5']);
    assert.deepEqual([poll.status, poll.headers['retry-after']], [pollStatus, fault.status && '5']);
  });
}

test('a cut breaks off in the middle of the next message, or of the opening', async (t) => {
  const present = await listening(t);
  await feed.setFault({ stream: 'cut' });
  await feed.addGoal('m50', goal);
  const late = await listen(feed.url);
  assert.deepEqual([await present.ended, await late.ended], [false, false]);
  assert.deepEqual([present.messages.length, late.messages.length], [1, 0]);
  for (const { text } of [present, late]) assert.match(text(), /data:\{"at":[^\n]+$/);
});

test('a buffered stream is accepted and silent, and lets everything through when the fault ends', async (t) => {
  await feed.setFault({ stream: 'buffered' });
  const { status, text, next, stop } = await listen(feed.url);
  t.after(stop);
  await feed.addGoal('m50', goal);
  assert.equal((await feed.get('/matches/m50')).match.homeScore, 1);
  assert.deepEqual([status, text()], [200, '']);
  await feed.setFault({});
  assert.equal((await next()).matches.m50.match.homeScore, 0);
  assert.equal(scoreIn(await next()), 1);
});

test('a delayed message comes late, and none overtakes it', async (t) => {
  const { next } = await listening(t);
  await feed.setFault({ delayMs: 400 });
  const sentAt = performance.now();
  await feed.changeMatch('m50', { homeScore: 1 });
  await feed.setFault({});
  await feed.changeMatch('m50', { homeScore: 2 });
  assert.deepEqual([scoreIn(await next()), scoreIn(await next())], [1, 2]);
  assert.ok(performance.now() - sentAt >= 400);
});
