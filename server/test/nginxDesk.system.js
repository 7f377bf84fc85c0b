// Who gets through the desk's nginx site, and what is written down about them.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { MOST_WRONG_KEYS_A_MINUTE } from '../../desk/http/guards.js';
import { goal } from '../../desk/test/desk.js';
import { inPackage } from '../cli/options.js';
import { ask, open, startCommand } from './feedProcess.js';
import { groupFolderWith, matchFile } from './folders.js';
import { DESK_NAME } from './nginx.js';
import { startDeskBehindNginx } from './nginxDesk.js';

const WRONG_KEY = '0'.repeat(32);

const folder = groupFolderWith({ 'matches/m50.yaml': matchFile('status: LIVE\nminute: 12') });
const feed = await startCommand('feed', '--content', folder);
const service = await startDeskBehindNginx(feed.url, folder);
after(() => Promise.all([service.stop(), feed.stop()]));

const { nginx, origin } = service;
const keyOf = (link) => /[0-9a-f]{32}/.exec(link)[0];
const [ana, beto] = [keyOf(await service.editor('add', 'Ana')), keyOf(await service.editor('add', 'Beto'))];
const printedKey = keyOf(service.printedUrl());
const readMatch = () => readFileSync(path.join(folder, 'matches/m50.yaml'), 'utf8');

const optionsFor = (route, { key, headers, ...options } = {}) => ({
  ca: nginx.ca,
  servername: DESK_NAME,
  path: route,
  headers: { host: new URL(origin).host, ...(key && { cookie: `__Host-key=${key}` }), ...headers },
  ...options,
});
const get = (route, options) => ask(nginx.url, optionsFor(route, options));
const post = (route, body, { headers, ...options } = {}) =>
  get(route, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', origin, ...headers },
    ...options,
  });
const postGoal = (options, prefix = '') =>
  post(`${prefix}/matches/m50`, { ...goal('mar', { minute: '12' }), request: 'guarded' }, options);

async function assertKeptOut(options, prefix = '') {
  const before = readMatch();
  const reads = ['/', '/schedule', '/matches?ids=m50', '/desk/page/main.js', '/flags/mar'];
  const answers = await Promise.all([
    ...reads.map((route) => get(prefix + route, options)),
    postGoal(options, prefix),
  ]);
  // Under another name it is the feed's site that answers, and only the desk sets this header.
  for (const { status, headers } of answers.filter((answer) => answer.headers['cross-origin-opener-policy']))
    assert.ok([403, 429].includes(status), `${status} ${headers['content-type']}`);
  assert.ok(answers.at(-1).status >= 403);
  assert.equal(readMatch(), before);
}

test('with no key, the printed key, another host name or another origin, nothing is read or changed', async () => {
  await assertKeptOut({});
  await assertKeptOut({ key: WRONG_KEY });
  await assertKeptOut({ key: printedKey });
  await assertKeptOut({}, `/${printedKey}`);
  await assertKeptOut({ key: ana, headers: { origin: nginx.url } });
  await assertKeptOut({ key: ana, headers: { origin: 'https://other.example' } });
  for (const host of ['other.example', '127.0.0.1', new URL(service.printedUrl()).host]) {
    await assertKeptOut({ key: ana, headers: { host } });
    await assertKeptOut({ headers: { host } }, `/${printedKey}`);
    // A request may name one host in its first line, and another in its header.
    await assertKeptOut({ headers: { host, origin: `http://${host}` } }, `${origin}/${printedKey}`);
  }
  assert.equal((await post('/enter', { key: printedKey })).headers['set-cookie'], undefined);
});

test('a link works through a restart of the desk, and until its editor is removed', async () => {
  assert.match((await post('/enter', { key: beto })).headers['set-cookie'][0], new RegExp(`=${beto};`));
  await service.stopDesk();
  const away = await get('/', { key: beto });
  assert.deepEqual([away.status, away.headers['content-type']], [502, 'text/html; charset=utf-8']);
  await service.startDesk();
  assert.equal((await get('/matches?ids=m50', { key: beto })).json().editor, 'Beto');

  await service.editor('remove', 'Beto');
  await assertKeptOut({ key: beto });
  assert.equal((await post('/enter', { key: beto })).headers['set-cookie'], undefined);
});

test('wrong keys are limited by their real address, and an editor at that address still works', async () => {
  const localAddress = '127.0.0.66';
  const statuses = [];
  for (let tries = 0; tries <= MOST_WRONG_KEYS_A_MINUTE; tries += 1) {
    const headers = { 'x-forwarded-for': `192.0.2.${tries}` };
    statuses.push((await post('/enter', { key: WRONG_KEY }, { localAddress, headers })).status);
  }
  assert.deepEqual(statuses, [...Array(MOST_WRONG_KEYS_A_MINUTE).fill(403), 429]);
  assert.equal((await post('/enter', { key: WRONG_KEY }, { localAddress: '127.0.0.67' })).status, 403);
  assert.equal((await post('/enter', { key: ana }, { localAddress })).status, 204);
  assert.equal((await postGoal({ key: ana, localAddress })).status, 200);
  assert.match(readMatch(), /GOAL/);
});

test('an upload with no key, or over the limit, is refused before its body is sent', async () => {
  const announce = (megabytes, key) =>
    open(
      nginx.url,
      optionsFor('/editorial/pictures', {
        method: 'POST',
        key,
        headers: { 'content-length': megabytes * 1e6 },
      }),
    );
  const [keyless, huge] = [await announce(20), await announce(30, ana)];
  assert.ok([403, 429].includes(keyless.statusCode));
  assert.deepEqual([huge.statusCode, huge.headers['content-type']], [413, 'application/json']);
  for (const response of [keyless, huge]) response.destroy();
});

test('no log or page holds a key, even from a mangled link while the desk is down', async () => {
  const mangled = [`/enter%23${ana}`, `/enter?${ana}`, `/${ana}/`];
  const pages = await Promise.all(['/', '/enter', ...mangled].map((route) => get(route, { key: ana })));
  await service.stopDesk();
  for (const route of mangled) assert.equal((await get(route, { key: ana })).status, 502);
  await nginx.stop();

  assert.match(nginx.errorLog(), /start worker process/);
  const written = [nginx.errorLog(), nginx.allFiles(), ...pages.map(({ bytes }) => bytes)].join();
  for (const key of [ana, beto]) assert.ok(!(written + service.output()).includes(key));
  assert.ok(!(nginx.errorLog() + nginx.accessLog()).includes(printedKey));
  // The desk prints that key, so its unit must not log what it prints.
  assert.match(readFileSync(inPackage('deploy/world-cup-desk.service'), 'utf8'), /^StandardOutput=null$/m);
});
