import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { inPackage } from '../server/cli/options.js';
import { eventually, startCommand, startProgram } from '../server/test/feedProcess.js';
import { groupFolderWith, matchFile, writeFiles } from '../server/test/folders.js';
import { clientOf, goal, IN_PLAY, KICKOFF, MINUTE, published } from './test/desk.js';

const DESK = inPackage('server/bin/desk.js');
const COMMENT = '# Lo anota Deportes';
// A save is five steps: before and amid its bytes, and after its flush, its rename and its folder's flush.
const STEPS_IN_A_SAVE = 5;

const goalNumber = (number) => ({
  ...goal('mar', { minute: `${number + 1}` }),
  request: `goal${1000 + number}`,
});
const idsUpTo = (count) => Array.from({ length: count }, (_, number) => `m50-${goalNumber(number).request}`);
const idsIn = ({ events }) => events.map(({ id }) => id);

const startDoomedDesk = (folder, step) =>
  startProgram(
    process.execPath,
    [
      '--import',
      new URL('test/dieAtStep.js', import.meta.url).href,
      DESK,
      '--content',
      folder,
      '--port',
      '0',
    ],
    { env: { ...process.env, DIE_AT_STEP: String(step) } },
  );

test('killing the desk or the feed at any point leaves every file whole and every confirmed entry there', async (t) => {
  const folder = groupFolderWith({ 'matches/m50.yaml': matchFile(`${COMMENT}\n${IN_PLAY}`) });
  const startFeed = () => startCommand('feed', '--content', folder);
  let feed = await startFeed();
  t.after(() => feed.stop());
  let confirmed = 0;

  // Each run takes over what the last one left, as a restart does: its lock, and its unconfirmed entry.
  async function crash({ saves, step, feedDiesAfterMs }) {
    const desk = await startDoomedDesk(folder, saves * STEPS_IN_A_SAVE + step);
    const feedIsDead = sleep(feedDiesAfterMs).then(() => process.kill(feed.pid, 'SIGKILL'));
    await assert.rejects(async () => {
      for (; ; confirmed += 1) await clientOf(desk.url).save(goalNumber(confirmed));
    }, TypeError);
    await Promise.all([desk.stop(), feedIsDead]);

    const { edition, faults } = await published(folder, KICKOFF + 10 * MINUTE);
    const ids = idsIn(edition.match('m50'));
    assert.deepEqual(faults, []);
    assert.deepEqual(ids, idsUpTo(ids.length));
    assert.ok([confirmed, confirmed + 1].includes(ids.length));
    assert.ok(readFileSync(path.join(folder, 'matches/m50.yaml'), 'utf8').startsWith(COMMENT));

    feed = await startFeed();
    assert.deepEqual(idsIn(await feed.get('/matches/m50')), ids);
  }

  const crashes = fc.record({
    saves: fc.nat(4),
    step: fc.integer({ min: 1, max: STEPS_IN_A_SAVE }),
    feedDiesAfterMs: fc.nat(400),
  });
  const everyStep = [1, 2, 3, 4, 5].map((step) => [{ saves: 1, step, feedDiesAfterMs: step * 50 }]);
  await fc.assert(fc.asyncProperty(crashes, crash), {
    seed: 2026,
    numRuns: 9,
    examples: everyStep,
    endOnFailure: true,
  });

  const desk = await startCommand('desk', '--content', folder);
  t.after(desk.stop);
  await clientOf(desk.url).save(goalNumber(confirmed));
  await eventually(async () =>
    assert.deepEqual(idsIn(await feed.get('/matches/m50')), idsUpTo(confirmed + 1)),
  );
  assert.deepEqual(readdirSync(path.join(folder, 'matches')), ['m50.yaml']);
});

test('a write that the disk cuts short says so, and leaves the file as it was', async (t) => {
  const text = matchFile(`${COMMENT.repeat(200)}\n${IN_PLAY}`);
  const folder = groupFolderWith({ 'matches/m50.yaml': text });
  const command = [process.execPath, DESK, '--content', folder, '--port', '0'];
  const desk = await startProgram('sh', ['-c', 'ulimit -f 2 && exec "$@"', 'sh', ...command]);
  t.after(desk.stop);

  assert.deepEqual(await clientOf(desk.url).enter(goalNumber(0)), {
    status: 507,
    reason: 'unwritable',
    detail: 'EFBIG',
  });
  assert.equal(readFileSync(path.join(folder, 'matches/m50.yaml'), 'utf8'), text);
  assert.deepEqual(readdirSync(path.join(folder, 'matches')), ['m50.yaml']);

  // The same request goes through once there is room.
  writeFiles(folder, { 'matches/m50.yaml': matchFile(IN_PLAY) });
  await clientOf(desk.url).save(goalNumber(0));
  assert.deepEqual(idsIn(await clientOf(desk.url).match()), idsUpTo(1));
});
