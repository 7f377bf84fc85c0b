import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { describe, test } from 'node:test';
import { runToEnd, startCommand } from '../test/feedProcess.js';
import { articleFile, folderWith, groupFolderWith, matchFile } from '../test/folders.js';
import { smallWebBuild } from '../test/webBuild.js';

const small = groupFolderWith({
  'matches/m1.yaml': matchFile('status: LIVE\nminute: 12'),
  'articles/embargoed.md': articleFile({ publishedAt: '2999-01-01T00:00Z' }),
});

describe('the commands', { concurrency: 3 }, () => {
  for (const [args, cause] of [
    [['feed', '--stand-in', '--host', '0.0.0.0'], /loopback only/],
    [['feed', '--at', '2026-06-24T22:00'], /--at: .*no time zone/],
    [['feed', '--speed', '2'], /add --at/],
    [['feed', '--port', 'eighty'], /--port: .*whole number/],
    [['feed', '--colour'], /--colour/],
    [['feed', '--max-listeners', 'many'], /--max-listeners: .*whole number/],
    [['start', 'serve'], /“serve” is not a subcommand. They are feed, /],
    [['start', 'check-content', 'no-such-folder'], /not a folder/],
    [['start', '--web', folderWith()], /no web build/],
    [['start', '--live', '--speed', '2'], /--live/],
    [['check-content', 'no-such-folder'], /not a folder/],
    [['check-content', folderWith()], /holds no content/],
  ]) {
    test(`${args[0]} refuses a wrong call: ${cause.source}`, async () => {
      const { exitCode, stderr } = await runToEnd(...args);
      assert.equal(exitCode, 2);
      assert.match(stderr, cause);
      assert.doesNotMatch(stderr, /^ +at /m);
    });
  }

  test('check-content passes a good folder, and names the file, field and cause in a bad one', async () => {
    assert.equal(
      (await runToEnd('check-content', groupFolderWith({ 'matches/m1.yaml': matchFile() }))).exitCode,
      0,
    );
    const bad = await runToEnd(
      'check-content',
      groupFolderWith({ 'matches/m1.yaml': matchFile('status: OVER') }),
    );
    assert.equal(bad.exitCode, 1);
    assert.match(bad.stderr, /^matches\/m1\.yaml: line 1: status: “OVER” must be one of SCHEDULED, /);
  });

  test('start --live serves the content as it stands on the real clock, and keeps an embargo', async (t) => {
    const server = await startCommand('start', '--live', '--content', small, '--web', smallWebBuild());
    t.after(server.stop);
    const askedAt = Date.now();
    const { headers, json } = await server.ask('/matches');
    assert.deepEqual([json()[0].status, json()[0].minute, headers['feed-mode']], ['LIVE', 12, undefined]);
    assert.ok(askedAt <= Date.parse(headers['feed-time']) && Date.parse(headers['feed-time']) <= Date.now());
    assert.deepEqual(await server.get('/articles'), []);
    assert.equal((await server.ask('/')).status, 200);

    const second = await runToEnd('feed', '--content', small, '--port', new URL(server.url).port);
    assert.match(second.stderr, /port is in use/);
  });

  test('a feed with no matches is not healthy', async (t) => {
    const server = await startCommand('feed', '--content', folderWith());
    t.after(server.stop);
    assert.equal((await server.ask('/health')).status, 503);
  });

  test('SIGTERM finishes the answer under way, and then exits with 0', async () => {
    const server = await startCommand('feed', '--content', small, '--stand-in');
    await server.control('PUT', '/fault', { delayMs: 500 });
    const socket = net.connect(new URL(server.url).port, '127.0.0.1').setEncoding('utf8');
    // Both requests travel together, so the first one's answer shows that the second has arrived.
    socket.write(
      ['/health', '/matches'].map((path) => `GET ${path} HTTP/1.1\r\nHost: feed\r\n\r\n`).join(''),
    );
    let received = '';
    socket.on('data', (text) => (received += text));
    await once(socket, 'data');

    const [exitCode] = await Promise.all([server.stop(), once(socket, 'close')]);
    assert.equal(exitCode, 0);
    assert.match(received, /"id":"m1".*\]$/);
  });
});
