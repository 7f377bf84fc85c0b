import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { folderWith, groupFolderWith, matchFile } from '../../server/test/folders.js';
import { ask } from '../../server/test/program.js';
import { addEditor, removeEditor } from '../access/editors.js';
import { keyInPath } from '../access/links.js';
import { startDesk } from '../server.js';
import { goal, IN_PLAY, KICKOFF, MINUTE } from '../test/desk.js';
import { MOST_WRONG_KEYS_A_MINUTE } from './guards.js';

const ORIGIN = 'https://desk.example';
const THROUGH_NGINX = { host: 'desk.example', 'x-forwarded-for': '192.0.2.1' };
const WRONG_KEY = '0'.repeat(32);

const withCookie = (key, headers) => ({ ...THROUGH_NGINX, cookie: `__Host-key=${key}`, ...headers });

const post = (url, body, headers) =>
  ask(url, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers },
  });
const postGoal = (url, headers) => post(`${url}matches/m50`, { ...goal('mar'), request: 'guarded' }, headers);

async function deskFor(t, { origin = ORIGIN, stateFolder = folderWith() } = {}) {
  const contentFolder = groupFolderWith({ 'matches/m50.yaml': matchFile(IN_PLAY) });
  const now = () => KICKOFF + 10 * MINUTE;
  const { url, stop } = await startDesk({ contentFolder, stateFolder, port: 0, origin, now });
  t.after(stop);
  const root = new URL('/', url).href;
  return {
    url,
    root,
    stateFolder,
    printedKey: keyInPath(new URL(url).pathname),
    read: () => readFileSync(path.join(contentFolder, 'matches/m50.yaml'), 'utf8'),
    signIn: (key, headers) => post(`${root}enter`, { key }, { ...THROUGH_NGINX, ...headers }),
  };
}

async function assertRefused(url, headers) {
  const answers = [
    await postGoal(url, headers),
    await ask(url, { headers }),
    await ask(`${url}schedule`, { headers }),
  ];
  for (const { status, headers: answered, bytes } of answers) {
    assert.ok([403, 429].includes(status), `${status} for ${url} ${JSON.stringify(headers)}`);
    assert.equal(answered['access-control-allow-origin'], undefined);
    assert.doesNotMatch(String(bytes), /[0-9a-f]{31}|m50/);
  }
}

test('on loopback, nothing is read or written without a key, under another host, or from another origin', async (t) => {
  const desk = await deskFor(t, { origin: null });
  const before = desk.read();
  const { port } = new URL(desk.url);
  for (const [url, headers] of [
    [desk.root, {}],
    [`${desk.root}${WRONG_KEY}/`, {}],
    [`${desk.url.slice(0, -2)}/`, {}],
    [desk.url, { host: `desk.example:${port}` }],
    [desk.url, { host: `127.0.0.1.example:${port}`, origin: `http://127.0.0.1.example:${port}` }],
    [desk.url, { 'x-forwarded-for': '192.0.2.1' }],
    [desk.url, { origin: ORIGIN }],
    [desk.url, { origin: 'http://127.0.0.1:1' }],
    [desk.url, { origin: 'null' }],
  ])
    await assertRefused(url, headers);
  assert.equal((await postGoal(desk.url, { 'content-type': 'text/plain' })).status, 415);
  assert.equal(desk.read(), before);
});

test('the near end of an SSH tunnel may have another name and port, and the last slash may be left out', async (t) => {
  const desk = await deskFor(t);
  const headers = { host: 'localhost:9000', origin: 'http://localhost:9000' };
  assert.equal((await postGoal(desk.url, headers)).status, 200);
  assert.equal((await ask(desk.url.slice(0, -1))).headers.location, new URL(desk.url).pathname);
});

test('a public link is traded for a cookie that no script, other host or other site can use', async (t) => {
  const desk = await deskFor(t);
  const key = addEditor(desk.stateFolder, 'Ana');
  const { status, headers } = await desk.signIn(key, { origin: ORIGIN });
  assert.equal(status, 204);
  assert.deepEqual(headers['set-cookie'], [
    `__Host-key=${key}; Max-Age=31536000; Path=/; HttpOnly; Secure; SameSite=Lax`,
  ]);
  assert.equal((await postGoal(desk.root, withCookie(key, { origin: ORIGIN }))).status, 200);

  for (const more of [
    { host: 'feed.example' },
    { host: 'desk.example.other.example' },
    { host: '127.0.0.1' },
    { origin: 'https://feed.example' },
    { origin: 'http://desk.example' },
    { origin: 'https://desk.example:8443' },
    { origin: 'null' },
  ]) {
    await assertRefused(desk.root, withCookie(key, more));
    assert.equal((await desk.signIn(key, more)).status, 403, JSON.stringify(more));
  }
  for (const wrong of [WRONG_KEY, '', undefined, [key]])
    assert.equal((await desk.signIn(wrong)).headers['set-cookie'], undefined);
});

test('the printed key is never accepted under the public name, even where that is a loopback name', async (t) => {
  for (const host of ['desk.example', 'localhost:8443']) {
    const desk = await deskFor(t, { origin: `https://${host}` });
    await assertRefused(desk.url, { host });
    await assertRefused(desk.root, withCookie(desk.printedKey, { host }));
    assert.equal((await desk.signIn(desk.printedKey, { host })).status, 403);
    assert.equal((await desk.signIn(addEditor(desk.stateFolder, 'Ana'), { host })).status, 204);
    assert.equal((await ask(desk.url)).status, 200);
  }
});

test('a link outlives a restart, and stops working as soon as its editor is removed', async (t) => {
  const { stateFolder } = await deskFor(t);
  const [ana, beto] = ['Ana', 'Beto'].map((name) => addEditor(stateFolder, name));
  const desk = await deskFor(t, { stateFolder });
  const ways = (key) => [
    [`${desk.root}${key}/`, {}],
    [desk.root, withCookie(key)],
  ];
  for (const [url, headers] of ways(ana)) assert.equal((await ask(url, { headers })).status, 200);

  removeEditor(stateFolder, 'Ana');
  addEditor(stateFolder, 'Ana');
  for (const [url, headers] of ways(ana)) await assertRefused(url, headers);
  for (const [url, headers] of ways(beto)) assert.equal((await ask(url, { headers })).status, 200);
});

test('wrong keys are limited for their address, from which a right key still gets in', async (t) => {
  const desk = await deskFor(t);
  const key = addEditor(desk.stateFolder, 'Ana');
  for (let tries = 0; tries < MOST_WRONG_KEYS_A_MINUTE; tries += 1)
    assert.equal((await desk.signIn(WRONG_KEY)).status, 403);

  for (const limited of [
    await desk.signIn(WRONG_KEY),
    await ask(desk.root, { headers: withCookie(WRONG_KEY) }),
  ]) {
    assert.equal(limited.status, 429);
    assert.ok(limited.headers['retry-after'] <= 60);
  }
  assert.equal((await desk.signIn(WRONG_KEY, { 'x-forwarded-for': '192.0.2.2' })).status, 403);
  assert.equal((await desk.signIn(key)).status, 204);
  assert.equal((await postGoal(desk.root, withCookie(key))).status, 200);
});

test('it serves its own page under a strict policy, and no other file', async (t) => {
  const desk = await deskFor(t);
  const { headers } = await ask(desk.url);
  const policy = headers['content-security-policy'];
  assert.match(policy, /^default-src 'none'; script-src 'self'( 'sha256-[^ ]+')+; .*frame-ancestors 'none'/);
  assert.doesNotMatch(policy, /unsafe/);
  assert.equal(headers['referrer-policy'], 'strict-origin');
  for (const file of ['desk/page/main.js', 'lib/preact.js', 'lib/regular.ttf', 'flags/mar'])
    assert.equal((await ask(desk.url + file)).status, 200, file);
  for (const file of [
    'desk/server.js',
    'desk/page/players.test.js',
    'desk/page/..%2Fserver.js',
    'flags/..%2Fpackage',
    '%E0%A4',
  ]) {
    const { status, bytes } = await ask(desk.url + file);
    assert.ok([400, 404].includes(status), file);
    assert.ok(!bytes.includes(desk.printedKey), file);
  }
});
