// The nginx site when a copy of the feed restarts or hangs, and when a listener stops reading.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ask, open, startCommand, startStandIn } from './feedProcess.js';
import { groupFolderWith, matchFile } from './folders.js';
import { listen } from './listener.js';
import { freePort, startNginx } from './nginx.js';

const APP_TIMEOUT_MS = 10_000;
const SEND_TIMEOUT_MS = 30_000;

const folder = groupFolderWith({ 'matches/m50.yaml': matchFile() });

async function startCopy(t, port) {
  const copy = await startCommand('feed', '--content', folder, '--port', String(port));
  t.after(copy.stop);
  return copy;
}

async function twoCopies(t) {
  const copies = [await startCopy(t, await freePort()), await startCopy(t, await freePort())];
  const nginx = await startNginx(copies.map(({ url }) => url));
  t.after(nginx.stop);
  let day = 0;
  /** Each poll is for another day, so that the cache cannot answer it. Resolves to its status, or to its error. */
  const poll = () =>
    ask(`${nginx.url}/matches?date=${new Date((day += 1) * 86_400_000).toISOString().slice(0, 10)}`, {
      ca: nginx.ca,
      signal: AbortSignal.timeout(APP_TIMEOUT_MS),
    }).then(
      ({ status }) => status,
      (error) => error.code,
    );
  return { copies, nginx, poll };
}

/** The different outcomes of polls that start every 50 ms while `work` runs. */
async function outcomesDuring(poll, work) {
  const polls = [];
  const timer = setInterval(() => polls.push(poll()), 50);
  await work().finally(() => clearInterval(timer));
  return [...new Set(await Promise.all(polls))];
}

describe('nginx', { concurrency: true }, () => {
  test('restarting two copies in turn, each as soon as the other is healthy, fails no poll', async (t) => {
    const { copies, poll } = await twoCopies(t);
    const outcomes = await outcomesDuring(poll, async () => {
      for (const index of [0, 1, 0, 1]) {
        await copies[index].stop();
        // Enough for nginx to find that this copy is away.
        assert.deepEqual(await Promise.all([poll(), poll(), poll()]), [200, 200, 200]);
        copies[index] = await startCopy(t, new URL(copies[index].url).port);
        assert.equal((await copies[index].ask('/health')).status, 200);
      }
    });
    assert.deepEqual(outcomes, [200]);
  });

  test('while one copy hangs, the other answers every poll in time and takes new listeners', async (t) => {
    const { copies, nginx, poll } = await twoCopies(t);
    process.kill(copies[0].pid, 'SIGSTOP');
    try {
      assert.deepEqual(await Promise.all([poll(), poll(), poll(), poll()]), [200, 200, 200, 200]);
      for (let count = 0; count < 3; count += 1) {
        const listener = await listen(nginx.url, { ca: nginx.ca });
        assert.equal((await listener.next()).opening, true);
        listener.stop();
      }
      // Long enough for nginx to try the hanging copy again.
      assert.deepEqual(await outcomesDuring(poll, () => sleep(12_000)), [200]);
    } finally {
      process.kill(copies[0].pid, 'SIGCONT');
    }
  });

  test('a listener that never reads holds up no one, and keeps its place until its buffers are full', async (t) => {
    const feed = await startStandIn('feed', '--max-listeners', '2');
    t.after(feed.stop);
    const nginx = await startNginx(feed.url);
    t.after(nginx.stop);
    const hasRoom = async () => (await feed.ask('/live', { method: 'HEAD' })).status === 200;
    const reading = await listen(nginx.url, { ca: nginx.ca });
    const stalled = await open(`${nginx.url}/live`, { ca: nginx.ca });
    stalled.on('error', () => {}).socket.pause();

    // An hour of two matches, spread over more than nginx's send_timeout.
    for (let minute = 0; minute < 60; minute += 1) {
      await feed.moveTo(feed.now() + 60_000);
      await reading.next(({ at }) => at === feed.now());
      await sleep(SEND_TIMEOUT_MS / 55);
    }
    assert.equal(await hasRoom(), false);

    // Each leap sends the whole tournament.
    for (let leap = 0; !(await hasRoom()); leap += 1) {
      assert.ok(leap < 400, 'It is still being written to.');
      await feed.moveTo(leap % 2 ? '2026-06-01T00:00:00Z' : '2026-07-21T00:00:00Z');
      await reading.next(({ at }) => at === feed.now());
    }
  });
});
