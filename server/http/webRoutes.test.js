import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { startCommand } from '../test/feedProcess.js';
import { FONT_PATH, PAGE, SCRIPT_PATH, smallWebBuild } from '../test/webBuild.js';

const server = await startCommand('start', '--web', smallWebBuild(), '--stand-in', '--speed', '0');
after(server.stop);

test('start replays from its default instant, and says how to reach it from a phone', async () => {
  assert.equal((await server.ask('/matches')).headers['feed-time'], '2026-06-24T22:38:30.000Z');
  assert.match(server.output(), /phone.*--host 0\.0\.0\.0/);
});

test('the page is at the root and under /app/, in its prepared encodings', async () => {
  for (const path of ['/', '/?from=home', '/app', '/app/match/m50']) {
    const { headers, bytes } = await server.ask(path, { headers: { 'accept-encoding': 'gzip' } });
    assert.deepEqual(
      [String(gunzipSync(bytes)), headers['content-type']],
      [PAGE, 'text/html; charset=utf-8'],
    );
  }
});

test('hashed files are immutable, and the page and the worker are revalidated', async () => {
  const cacheRule = async (path) => (await server.ask(path)).headers['cache-control'];
  for (const path of [SCRIPT_PATH, FONT_PATH, FONT_PATH.replace('@', '%40')]) {
    assert.match(await cacheRule(path), /immutable/);
  }
  for (const path of ['/', '/service-worker.js']) assert.equal(await cacheRule(path), 'no-cache');
  const { etag } = (await server.ask('/')).headers;
  assert.equal((await server.ask('/', { headers: { 'if-none-match': etag } })).status, 304);
});

test('only the build’s files are served, and only by GET', async () => {
  for (const path of ['/assets/none.png', '/assets/..%2f..%2fpackage.json', '/application', '/matches/m0']) {
    assert.equal((await server.ask(path)).status, 404, path);
  }
  assert.equal((await server.ask('/', { method: 'POST' })).status, 405);
});

test('the stand-in’s fault leaves the web build alone', async () => {
  await server.control('PUT', '/fault', { status: 503 });
  assert.deepEqual([(await server.ask('/')).status, (await server.ask('/teams')).status], [200, 503]);
});
