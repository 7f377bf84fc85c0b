import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import * as z from 'zod';
import * as contract from '../../contract/index.js';
import { REPLAY_START, startCommand } from '../test/feedProcess.js';

const feed = await startCommand('feed', '--at', REPLAY_START, '--speed', '0');
after(feed.stop);

const some = (schema) => z.array(schema).min(1);
const ROUTES = {
  '/matches': some(contract.matchSchema).length(104),
  '/matches?date=2026-06-24': some(contract.matchSchema),
  '/matches/m50': z.object({
    match: contract.matchSchema,
    events: some(contract.eventSchema),
    stats: some(contract.matchStatsSchema),
    lineups: some(contract.lineupSchema),
  }),
  '/standings': some(contract.standingSchema).length(48),
  '/scorers': some(contract.scorerSchema),
  '/teams': some(contract.teamSchema).length(48),
  '/teams/mex': z.object({
    team: contract.teamSchema,
    squad: some(contract.playerSchema).length(26),
    stats: contract.teamStatsSchema,
  }),
  '/availability': some(contract.availabilitySchema),
  '/transfers': some(contract.transferSchema),
  '/articles': some(contract.articleSchema),
  '/headlines': some(contract.headlineSchema),
  '/articles/inauguracion': contract.articleSchema,
  '/jackpot': contract.jackpotSchema,
  '/publisher': contract.publisherSchema,
};

function assertFeedHeaders({ headers }) {
  assert.equal(headers['feed-time'], '2026-06-24T22:38:30.000Z');
  assert.equal(headers['feed-mode'], 'replay');
  assert.equal(headers['cache-control'], 'max-age=0,s-maxage=2,must-revalidate');
}

for (const [path, schema] of Object.entries(ROUTES)) {
  test(`${path} answers the contract’s records and no more, compressed, and revalidates`, async () => {
    const plain = await feed.ask(path);
    assert.equal(plain.status, 200);
    assert.deepEqual(schema.parse(plain.json()), plain.json());
    assertFeedHeaders(plain);

    for (const [offer, encoding, decompress] of [
      ['gzip, deflate, br', 'br', brotliDecompressSync],
      ['br;q=0, GZIP', 'gzip', gunzipSync],
    ]) {
      const { headers, bytes } = await feed.ask(path, { headers: { 'accept-encoding': offer } });
      assert.deepEqual([headers['content-encoding'], headers.vary], [encoding, 'Accept-Encoding']);
      assert.deepEqual(decompress(bytes), plain.bytes);
    }

    const again = await feed.ask(path, {
      headers: { 'if-none-match': plain.headers.etag, 'cache-control': 'no-cache', pragma: 'no-cache' },
    });
    assert.deepEqual([again.status, again.bytes.length, again.headers.etag], [304, 0, plain.headers.etag]);
    assertFeedHeaders(again);
  });
}

test('If-None-Match may list several tags, and an old one gets the whole answer', async () => {
  const { etag } = (await feed.ask('/teams')).headers;
  const statusFor = async (tags) => (await feed.ask('/teams', { headers: { 'if-none-match': tags } })).status;
  assert.equal(await statusFor(`"old", ${etag.slice(2)}`), 304);
  assert.equal(await statusFor('W/"old"'), 200);
});

test('HEAD has the headers of GET and no body', async () => {
  const [head, get] = [await feed.ask('/matches', { method: 'HEAD' }), await feed.ask('/matches')];
  assert.deepEqual([head.bytes.length, Number(head.headers['content-length'])], [0, get.bytes.length]);
});

test('a date is a UTC day', async () => {
  const idsOn = async (day) => (await feed.get(`/matches?date=${day}`)).map(({ id }) => id);
  assert.deepEqual(await idsOn('2026-06-11'), ['m1']);
  assert.deepEqual(await idsOn('2026-06-12'), ['m2', 'm3']);
  assert.deepEqual(await idsOn('2031-01-01'), []);
});

test('a bad date gets a 400 that names the cause', async () => {
  for (const query of ['2026-02-30', '24/06/2026', '', '2026-06-24&date=2026-06-25']) {
    const answer = await feed.ask(`/matches?date=${query}`);
    assert.equal(answer.status, 400);
    assert.match(answer.json().error, /date .*YYYY-MM-DD/);
  }
});

test('an unknown id, a future article and the absent controls get a JSON 404', async () => {
  const unknown = [
    '/matches/m105',
    '/matches/',
    '/teams/ven',
    '/teams/__proto__',
    '/crests/ve.png',
    '/pictures/x',
  ];
  for (const path of [...unknown, '/articles/espana-campeona', '/_control/clock', '/']) {
    const answer = await feed.ask(path);
    assert.equal(answer.status, 404, path);
    assert.equal(typeof answer.json().error, 'string');
    assertFeedHeaders(answer);
  }
});

test('any method but GET and HEAD gets a 405, whatever its body', async () => {
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS']) {
    for (const [path, type] of [
      ['/matches/m1', 'application/json'],
      ['/_control/reset', 'nonsense'],
    ]) {
      const headers = { 'content-type': type, 'content-length': 1 };
      const answer = await feed.ask(path, { method, headers, body: '{' });
      assert.deepEqual([answer.status, answer.headers.allow], [405, 'GET, HEAD'], `${method} ${path}`);
    }
  }
});

test('every crest is a small PNG, and every picture a small WebP, on the feed’s origin', async () => {
  for (const { crestUrl } of await feed.get('/teams')) {
    const { bytes } = await feed.ask(crestUrl);
    const { format, width, hasAlpha } = await sharp(bytes).metadata();
    assert.deepEqual([format, width, hasAlpha], ['png', 96, true]);
    assert.ok(bytes.length < 6000);
  }
  const { imageUrl, bodyMarkdown } = await feed.get('/articles/como-se-clasifica');
  for (const url of [imageUrl, /!\[.*\]\((.*)\)/.exec(bodyMarkdown)[1]]) {
    const { bytes, headers } = await feed.ask(url);
    assert.deepEqual([headers['content-type'], (await sharp(bytes).metadata()).width], ['image/webp', 720]);
    assert.ok(bytes.length < 40_000);
  }
});

test('the health route is never cached', async () => {
  const answer = await feed.ask('/health');
  assert.deepEqual(answer.json(), { status: 'ok', contentFaults: 0 });
  assert.equal(answer.headers['cache-control'], 'no-store');
});
