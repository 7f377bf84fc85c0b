import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { ask, runToEnd, startCommand } from '../test/feedProcess.js';
import { folderWith, groupFolderWith, matchFile } from '../test/folders.js';

const content = groupFolderWith({ 'matches/m50.yaml': matchFile() });
const aFile = path.join(content, 'matches/m50.yaml');

describe('the desk and editor commands', { concurrency: 3 }, () => {
  for (const [args, cause] of [
    [['desk'], /--content DIR/],
    [['desk', '--port', '0', '--content', folderWith()], /new-content/],
    [['desk', '--content', content, '--state', path.join(aFile, 'state')], /state folder .*--state/],
    [['editor', 'add'], /^Usage/],
    [['editor', 'add', 'Ana', '--origin', 'http://desk.example'], /--origin: give https/],
    [['editor', 'add', 'Ana', '--origin', 'https://desk.example/mesa'], /no path/],
    [['editor', 'add', 'A'.repeat(41)], /at most 40/],
    [['editor', 'add', 'Ana', '--state', aFile], /Cannot use .*ENOTDIR/],
    [['editor', 'remove', 'Nadie'], /no editor named Nadie/],
  ]) {
    test(`${args[0]} refuses a wrong call: ${cause.source}`, async () => {
      const { exitCode, stdout, stderr } = await runToEnd(...args);
      assert.deepEqual([exitCode, stdout], [2, '']);
      assert.match(stderr, cause);
    });
  }

  test('the first line that a desk prints is a loopback address with a new key', async (t) => {
    const desks = await Promise.all([1, 2].map(() => startCommand('desk', '--content', content)));
    for (const desk of desks) t.after(desk.stop);
    const [first, second] = desks.map(
      (desk) => /^http:\/\/127\.0\.0\.1:\d+\/([0-9a-f]{32})\/\n/.exec(desk.output())[1],
    );
    assert.notEqual(first, second);

    const taken = await runToEnd('desk', '--content', content, '--port', new URL(desks[0].url).port);
    assert.deepEqual([taken.exitCode, taken.stdout], [2, '']);
    assert.match(taken.stderr, /in use/);
  });

  test('a running desk follows add and remove, and no file holds a key', async (t) => {
    const state = folderWith();
    const desk = await startCommand('desk', '--content', content, '--state', state);
    t.after(desk.stop);
    const editor = (...args) =>
      runToEnd('editor', ...args, '--state', state, '--port', new URL(desk.url).port);

    const link = (await editor('add', 'José', 'Pérez')).stdout.trim();
    assert.equal((await ask(link)).status, 200);
    assert.match((await editor('add', 'jose perez')).stderr, /has a link already/);
    const { stdout } = await editor('add', '../Ana', '--origin', 'https://Desk.example:443/');
    assert.match(stdout, /^https:\/\/desk\.example\/enter#[0-9a-f]{32}\n$/);
    assert.equal((await editor('list')).stdout, '../Ana\nJosé Pérez\n');

    const stored = readdirSync(state, { recursive: true })
      .map((file) => path.join(state, file))
      .map((file) => file + (statSync(file).isFile() ? readFileSync(file) : ''));
    for (const key of `${link} ${stdout} ${desk.url}`.match(/[0-9a-f]{32}/g))
      assert.ok(!stored.join().includes(key));

    assert.equal((await editor('remove', 'JOSE PEREZ')).exitCode, 0);
    assert.equal((await ask(link)).status, 403);
  });
});
