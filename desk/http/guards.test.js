import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ask, runToEnd, startCommand } from '../../server/test/feedProcess.js';
import { folderWith, groupFolderWith, matchFile } from '../../server/test/folders.js';
import { deskWith, goal } from '../test/desk.js';

const body = JSON.stringify({ ...goal('mar'), request: 'guarded' });
const post = (url, headers) =>
  ask(`${url}matches/m50`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });

test('the first line printed is a loopback address with a new key', async (t) => {
  const folder = groupFolderWith({ 'matches/m50.yaml': matchFile() });
  const desks = await Promise.all([1, 2].map(() => startCommand('desk', '--content', folder)));
  for (const desk of desks) t.after(desk.stop);
  const [first, second] = desks.map(
    (desk) => /^http:\/\/127\.0\.0\.1:\d+\/([0-9a-f]{32})\/\n/.exec(desk.output())[1],
  );
  assert.notEqual(first, second);

  const taken = await runToEnd('desk', '--content', folder, '--port', new URL(desks[0].url).port);
  assert.deepEqual([taken.exitCode, taken.stdout], [2, '']);
  assert.match(taken.stderr, /in use/);
});

test('the desk does not start without a folder of matches', async () => {
  const [none, empty] = await Promise.all([
    runToEnd('desk'),
    runToEnd('desk', '--port', '0', '--content', folderWith()),
  ]);
  assert.deepEqual([none.exitCode, empty.exitCode], [2, 2]);
  assert.match(none.stderr, /--content DIR/);
  assert.match(empty.stderr, /new-content/);
});

test('nothing is read or written without the key, under another host, or from another origin', async (t) => {
  const desk = await deskWith(t);
  const before = desk.read();
  const { origin, port } = new URL(desk.url);
  const refused = [
    [`${origin}/`, {}],
    [`${origin}/${'0'.repeat(32)}/`, {}],
    [`${desk.url.slice(0, -2)}/`, {}],
    [desk.url, { host: `desk.example:${port}` }],
    [desk.url, { host: `127.0.0.1.example:${port}`, origin: `http://127.0.0.1.example:${port}` }],
    [desk.url, { origin: 'https://desk.example' }],
    [desk.url, { origin: 'http://127.0.0.1:1' }],
    [desk.url, { origin: 'null' }],
  ];
  for (const [url, headers] of refused) {
    for (const answer of [
      await post(url, headers),
      await ask(url, { headers }),
      await ask(`${url}schedule`, { headers }),
    ]) {
      assert.equal(answer.status, 403, `${url} ${JSON.stringify(headers)}`);
      assert.equal(answer.headers['access-control-allow-origin'], undefined);
    }
  }
  assert.equal((await post(desk.url, { 'content-type': 'text/plain' })).status, 415);
  assert.equal(desk.read(), before);
});

test('the near end of an SSH tunnel may have another name and port', async (t) => {
  const desk = await deskWith(t);
  assert.equal(
    (await post(desk.url, { host: 'localhost:9000', origin: 'http://localhost:9000' })).status,
    200,
  );
});

test('it serves its own page under a strict policy, and no other file', async (t) => {
  const desk = await deskWith(t);
  const policy = (await ask(desk.url)).headers['content-security-policy'];
  assert.match(policy, /^default-src 'none'; script-src 'self'( 'sha256-[^ ]+')+; .*frame-ancestors 'none'/);
  assert.doesNotMatch(policy, /unsafe/);
  for (const file of ['desk/page/main.js', 'lib/preact.js', 'lib/regular.ttf', 'flags/mar'])
    assert.equal((await ask(desk.url + file)).status, 200, file);
  for (const file of [
    'desk/server.js',
    'desk/page/players.test.js',
    'desk/page/..%2Fserver.js',
    'flags/..%2Fpackage',
  ])
    assert.equal((await ask(desk.url + file)).status, 404, file);
  assert.equal((await desk.enter(goal('mar'), '..%2Fteams%2Fmar')).reason, 'unreadable');
});
