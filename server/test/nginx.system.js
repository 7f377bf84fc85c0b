// What the shipped nginx site does for the feed and for its readers.
import assert from 'node:assert/strict';
import https from 'node:https';
import { after, afterEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';
import { gunzipSync } from 'node:zlib';
import { startProxy } from '../../e2e/support/proxy.js';
import { ask, eventually, startStandIn } from './feedProcess.js';
import { listen } from './listener.js';
import { startNginx } from './nginx.js';
import { TRACE, visit } from './visits.js';
import { smallWebBuild } from './webBuild.js';

const READER_ADDRESS = '127.0.0.77';
// Each needs two of nginx's connections, so that these are more than Debian's settings allow on two cores.
const MANY_LISTENERS = 800;

const feed = await startStandIn('start', '--web', smallWebBuild(), '--speed', '1');
// Stands between nginx and the feed, to see what nginx passes on.
const relay = await startProxy(feed);
const passedOn = relay.requests;
const nginx = await startNginx(relay.url);
after(() => Promise.all([nginx.stop(), feed.stop(), relay.stop()]));

const { url } = nginx;
const reader = { ca: nginx.ca, localAddress: READER_ADDRESS };
const agent = new https.Agent({ keepAlive: true });
const get = (route, headers) => ask(url, { ...reader, agent, path: route, headers });
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const timesPassedOn = (route) => passedOn.filter((request) => request.path.startsWith(route)).length;
const timeOf = ({ headers }) => Date.parse(headers['feed-time']);

// The last test stops the feed.
afterEach(() => feed.setFault({}).catch(() => {}));

test('it serves the app and the feed over HTTPS, in the encoding asked for', async () => {
  assert.match((await get('/')).headers['content-security-policy'], /default-src 'self'/);

  const plain = await get('/matches');
  assert.equal(plain.json().length, 104);
  assert.equal((await get('/matches', { 'accept-encoding': 'gzip, br' })).headers['content-encoding'], 'br');
  const gzipped = await get('/matches', { 'accept-encoding': 'gzip, br;q=0' });
  assert.equal(JSON.parse(gunzipSync(gzipped.bytes)).length, 104);
  assert.equal(gzipped.headers.vary, 'Accept-Encoding');
  assert.equal((await ask(`${url}/matches`, { ...reader, method: 'DELETE' })).status, 405);
});

test('the privacy policy passes with its own content security policy', async () => {
  const [{ status, headers }, direct] = [await get('/privacy'), await feed.ask('/privacy')];
  assert.deepEqual([status, headers['content-type']], [200, 'text/html; charset=utf-8']);
  assert.match(headers['content-security-policy'], /default-src 'none'/);
  assert.equal(headers.etag, direct.headers.etag);
});

test('the packs and the totals are the feed’s own, and a crowd shares one request for each', async () => {
  for (const route of ['/packs/matches-1', '/packs/teams-A', '/packs', '/totals']) {
    const headers = { 'accept-encoding': 'br' };
    const [direct, before] = [await feed.ask(route, { headers }), timesPassedOn(route)];
    for (const answer of await times(20, () => get(route, headers)))
      assert.deepEqual(
        [answer.status, answer.headers.etag, answer.bytes],
        [200, direct.headers.etag, direct.bytes],
      );
    // The cache's key may change once meanwhile.
    assert.ok(timesPassedOn(route) - before <= 3, route);
    assert.equal((await get(route, { ...headers, 'if-none-match': direct.headers.etag })).status, 304);
  }
});

test('revalidations are answered from its cache, whatever the browser says about caching', async () => {
  const { etag } = (await get('/teams')).headers;
  const headers = { 'if-none-match': etag, 'cache-control': 'no-cache', pragma: 'no-cache' };
  await eventually(async () => {
    const before = passedOn.length;
    const answers = await Promise.all(Array.from({ length: 10 }, () => get('/teams', headers)));
    for (const answer of answers) {
      assert.deepEqual([answer.status, answer.headers['feed-mode']], [304, 'replay']);
      assert.match(answer.headers['feed-time'], /^2026-06-24T/);
    }
    assert.equal(passedOn.length, before);
  });
});

test('its cache is short: a change comes through, and Feed-Time moves on when nothing changes', async () => {
  const stamp = async () => (await get('/teams')).headers['feed-time'];
  const [first] = await Promise.all([stamp(), get('/matches/m1')]);
  await feed.changeMatch('m1', { homeScore: 7 });
  await eventually(async () => assert.equal((await get('/matches/m1')).json().match.homeScore, 7));
  await eventually(async () => assert.ok((await stamp()) > first));
});

test('a day is the only query that counts, and a bad one is still refused', async () => {
  const day = await get('/matches?a=1&date=2026-06-24&b=2');
  assert.deepEqual(
    day.json().map(({ id }) => id),
    (await feed.get('/matches?date=2026-06-24')).map(({ id }) => id),
  );
  assert.equal((await get('/matches?update=2026-06-24')).json().length, 104);
  for (const query of ['date', 'date=', 'date=today', 'date=2026-02-30', 'date=2026-06-24&date=2026-06-25'])
    assert.equal((await get(`/matches?${query}`)).status, 400, query);
});

test('an oddly written address cannot put its answer in the place of another', async () => {
  for (const odd of ['//standings', '/teams/../standings', '/st%61ndings'])
    assert.equal((await get(odd)).json().length, 48, odd);
  assert.equal((await get('/scorers%3F')).status, 404);
  assert.equal((await get('/scorers%20HTTP/1.1%0D%0AA:%20b')).status, 404);
  assert.equal((await get('/scorers')).status, 200);
});

test('a crowd that asks a slow feed for one address, new or expired, sends it one request at a time', async () => {
  await feed.setFault({ delayMs: 1000 });
  const started = performance.now();
  const versions = new Set();
  await times(100, async (client) => {
    for (let turn = 0; versions.size < 2; turn += 1) {
      const answer = await get(`/transfers?client=${client}&turn=${turn}`);
      assert.equal(answer.status, 200);
      versions.add(timeOf(answer));
    }
  });
  // An answer lasts 2 s or more, and the key changes every 10 s, however long a busy machine takes over this.
  const seconds = (performance.now() - started) / 1000;
  assert.ok(timesPassedOn('/transfers') <= 2 + seconds / 2 + seconds / 10, `${timesPassedOn('/transfers')}`);
});

test('a crowd that opens the web app shares one request too', async () => {
  const answers = await times(100, () => get('/app/crowd'));
  assert.ok(
    answers.every(({ status, headers }) => status === 200 && headers['cache-control'] === 'no-cache'),
  );
  assert.ok(timesPassedOn('/app/crowd') < 20);
});

test('a failing feed is not hidden behind an old answer, and nor is its recovery', async () => {
  assert.equal((await get('/jackpot')).status, 200);
  await feed.setFault({ status: 503, retryAfter: 7 });
  await eventually(async () => {
    const answers = await times(10, () => get('/jackpot'));
    for (const { status, headers } of answers) assert.deepEqual([status, headers['retry-after']], [503, '7']);
  });
  await feed.setFault({});
  await eventually(async () => assert.equal((await get('/jackpot')).status, 200));
});

test('while the feed hangs, no one who asks over 10 s after its last answer is given that answer', async () => {
  assert.equal((await get('/availability')).status, 200);
  await feed.setFault({ delayMs: 60_000 });
  const hungAt = Date.now();
  const outcomes = await times(22, async (index) => {
    await sleep(index * 500);
    return { askedAfter: Date.now() - hungAt, ...(await get('/availability')) };
  });
  const late = outcomes.filter(({ askedAfter }) => askedAfter > 10_000);
  assert.notEqual(late.length, 0);
  // It is 502 once nginx has left the copy out, and 504 before that.
  for (const { status } of late) assert.match(String(status), /^50[24]$/);
  assert.ok(timesPassedOn('/availability') < 10);
});

test('the stream passes through as it is written, and each listener has an opening of its own', async () => {
  const first = await listen(url, reader);
  assert.deepEqual([first.status, first.headers['content-type']], [200, 'text/event-stream']);
  assert.equal((await first.next()).opening, true);
  await feed.changeMatch('m50', { homeScore: 9 });
  await first.next(({ patches }) => patches?.m50?.match?.homeScore === 9);

  const second = await listen(url, { ...reader, headers: { 'accept-encoding': 'gzip, br' } });
  assert.equal((await second.next()).matches.m50.match.homeScore, 9);
  await feed.setFault({ stream: 'refused', retryAfter: 60 });
  await Promise.all([first.ended, second.ended]);
  const { status, headers } = await get('/live');
  assert.deepEqual([status, headers['retry-after']], [503, '60']);
});

test('it holds many listeners, and answers polls meanwhile', async () => {
  const listeners = [];
  while (listeners.length < MANY_LISTENERS) listeners.push(...(await times(50, () => listen(url, reader))));
  await feed.changeMatch('m50', { homeScore: 10 });
  await Promise.all(
    listeners.map(({ next }) => next(({ patches }) => patches?.m50?.match?.homeScore === 10)),
  );
  assert.equal((await get('/matches')).status, 200);
  for (const listener of listeners) listener.stop();
});

test('nothing about a reader reaches the feed or any file, with the feed up or down', async () => {
  const answers = await visit(url, reader, tls.connect);
  // Plain HTTP on the HTTPS port, and a handshake that the reader abandons.
  await visit(url.replace('https', 'http'), { localAddress: READER_ADDRESS });
  await assert.rejects(ask(url, { localAddress: READER_ADDRESS }), /self-signed/);
  const listener = await listen(url, { ...reader, path: `/live?${TRACE}`, headers: { cookie: TRACE } });
  await feed.stop();
  await listener.ended;
  assert.equal((await get('/live')).status, 502);
  answers.push(...(await visit(url, reader, tls.connect)));
  await eventually(async () => assert.equal((await get('/teams')).status, 502));
  await nginx.stop();

  for (const { headers } of answers) assert.equal(headers['set-cookie'], undefined);
  const headerNames = new Set(passedOn.flatMap(({ headers }) => Object.keys(headers)));
  assert.deepEqual([...headerNames].sort(), ['accept-encoding', 'host']);
  assert.deepEqual(
    passedOn.filter((request) => request.path.includes(`?${TRACE}`)),
    [],
  );

  assert.match(nginx.errorLog(), /start worker process/);
  assert.doesNotMatch(nginx.errorLog(), new RegExp(`client|${TRACE}`));
  assert.equal(nginx.accessLog(), '');
  assert.equal(new RegExp(`${READER_ADDRESS}|${TRACE}-`).exec(nginx.allFiles())?.[0], undefined);
});
