import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { REPLAY_START, eventually, startStandIn } from '../test/feedProcess.js';

const feed = await startStandIn('feed');
after(feed.stop);
beforeEach(feed.reset);

const matchOf = async (id) => (await feed.get(`/matches/${id}`)).match;
const scoreOf = async (id) => matchOf(id).then(({ homeScore, awayScore }) => `${homeScore}–${awayScore}`);
const finished = (homeScore, awayScore) => ({ status: 'FINISHED', homeScore, awayScore });
const goal = { minute: 38, type: 'GOAL', teamId: 'mar', playerId: 'mar-2' };

test('a patch moves the tables and the bracket, outlasts a move of the clock, and goes at a reset', async () => {
  await feed.changeMatch('m49', finished(5, 0));
  await feed.changeMatch('m50', finished(0, 1));
  const winner = (await feed.get('/standings')).find(({ group, rank }) => group === 'C' && rank === 1);
  assert.deepEqual([winner.teamId, winner.points], ['sco', 6]);
  assert.equal((await matchOf('m76')).homeTeamId, 'sco');
  assert.equal((await matchOf('m49')).minute, undefined);

  await feed.moveTo('2026-06-26T00:00:00Z');
  assert.equal(await scoreOf('m49'), '5–0');

  await feed.reset();
  assert.equal(await scoreOf('m49'), '0–1');
});

test('a goal moves the score, and its removal moves it back', async () => {
  const before = await feed.ask('/matches/m50');
  const created = await feed.control('POST', '/matches/m50/events', goal);
  assert.deepEqual([created.status, created.json().playerName], [201, 'Achraf Hakimi']);
  assert.deepEqual((await feed.get('/matches/m50')).events.at(-1), created.json());
  assert.equal(await scoreOf('m50'), '1–1');

  await feed.control('DELETE', `/matches/m50/events/${created.json().id}`);
  assert.equal((await feed.ask('/matches/m50')).headers.etag, before.headers.etag);

  const second = await feed.control('POST', '/matches/m50/events', goal);
  assert.notEqual(second.json().id, created.json().id);
});

test('the replay’s own own goal can be removed, and a red card earns a badge', async () => {
  const ownGoal = (await feed.get('/matches/m50')).events.find(({ type }) => type === 'OWN_GOAL');
  await feed.control('DELETE', `/matches/m50/events/${ownGoal.id}`);
  await feed.addEvent('m50', { ...goal, type: 'RED' });
  assert.deepEqual([await scoreOf('m50'), (await matchOf('m50')).homeRedCards], ['0–0', 1]);
});

test('a goal counts for the right side in a knockout match whose teams come from its slots', async () => {
  await feed.moveTo('2026-06-28T12:00:00Z');
  await feed.changeMatch('m73', { status: 'LIVE' });
  await feed.addEvent('m73', { minute: 3, type: 'GOAL', teamId: 'rsa' });
  assert.equal(await scoreOf('m73'), '1–0');
});

test('a fault fails the feed and its images, but not the controls', async () => {
  await feed.setFault({ status: 500 });
  for (const path of ['/matches', '/crests/mx.png']) assert.equal((await feed.ask(path)).status, 500);
  assert.equal((await feed.control('PUT', '/fault', {})).status, 200);
  assert.equal((await feed.ask('/matches')).status, 200);
});

test('a delayed answer carries the data and the time of its arrival', async () => {
  await feed.setFault({ delayMs: 300 });
  // Tried again if the clock's request overtakes the slow one on the way in.
  await eventually(async () => {
    await feed.moveTo(REPLAY_START);
    let hasArrived = false;
    const slow = feed.ask('/matches/m50').finally(() => (hasArrived = true));
    await feed.ask('/health');
    await feed.moveTo('2026-06-24T22:40:00Z');
    assert.equal(hasArrived, false);
    const answer = await slow;
    assert.deepEqual(
      [answer.json().match.homeScore, answer.headers['feed-time']],
      [0, '2026-06-24T22:38:30.000Z'],
    );
  });
});

test('a running clock brings the next goal by itself, and can be set back', async () => {
  await feed.setSpeed(600);
  await eventually(async () => assert.ok((await matchOf('m50')).homeScore > 0));
  await feed.control('PUT', '/clock', { at: '2026-06-24T12:00:00Z', speed: 0 });
  assert.equal((await matchOf('m50')).status, 'SCHEDULED');
});

test('a wrong control is refused with its cause, and changes nothing', async () => {
  const before = await feed.get('/matches');
  for (const [method, path, body, status, cause] of [
    ['PATCH', '/matches/m50', { status: 'OVER' }, 400, /status/],
    ['PATCH', '/matches/m50', { score: 1 }, 400, /score/],
    ['PATCH', '/matches/m999', {}, 404, /no such match/],
    ['POST', '/matches/m50/events', { ...goal, teamId: 'bra' }, 400, /not playing/],
    ['DELETE', '/matches/m50/events/none', undefined, 404, /no such event/],
    ['PUT', '/clock', { at: 'noon' }, 400, /at/],
    ['PUT', '/fault', { stream: 'slow' }, 400, /buffered/],
  ]) {
    const answer = await feed.control(method, path, body);
    assert.equal(answer.status, status);
    assert.match(answer.json().error, cause);
  }
  assert.deepEqual(await feed.get('/matches'), before);
});
