// What a feed serves after it is killed and started again on a folder with broken files.
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { inPackage } from '../cli/options.js';
import { eventually, startCommand, startProgram } from '../test/feedProcess.js';
import { articleFile, folderWith, groupFolderWith, winBy, writeFiles } from '../test/folders.js';
import { createLastGood } from './lastGood.js';
import { createContentStore } from './store.js';

const MATCH = 'matches/m1.yaml';
const BROKEN = 'status: [';
const shipped = (file) => readFileSync(inPackage(`content/${file}`), 'utf8');
const jackpotOf = (amount) => `amount: ${amount}\ncurrency: USD\nupdatedAt: 2020-01-01T00:00Z\n`;

const storeOf = (folder, state) =>
  createContentStore(folder, { lastGood: createLastGood(state, folder, assert.fail), now: () => undefined });

/** Gives a function that makes some changes, and then reads the folder as a new process would. */
function restarter(folder, state = folderWith()) {
  return (files = {}) => {
    writeFiles(folder, files);
    return storeOf(folder, state).load();
  };
}

const goalsIn = ({ content }) => content.matches.map(({ events }) => events.length);
const filesOf = ({ faults }) => [...new Set(faults.map(({ file }) => file))];

test('a broken file of any kind has its last good version, and is still reported', async () => {
  const files = {
    [MATCH]: winBy(2),
    'teams/mar.yaml': shipped('teams/mar.yaml'),
    'articles/a.md': articleFile({ image: 'a.svg' }),
    'pictures/a.svg': shipped('pictures/balon.svg'),
    'availability/a.yaml':
      'team: bra\nplayer: 7\nstatus: OUT\nreason: Sanción\nupdatedAt: 2020-01-01T00:00Z\n',
    'transfers/a.yaml': shipped('transfers/ejemplo-b.yaml'),
    'jackpot.yaml': jackpotOf(5),
    'publisher.yaml': shipped('publisher.yaml'),
  };
  const restart = restarter(groupFolderWith(files));
  const before = await restart();
  await restart(Object.fromEntries(Object.keys(files).map((file) => [file, BROKEN])));
  const after = await restart();
  assert.deepEqual([before.faults, after.content], [[], before.content]);
  assert.deepEqual(filesOf(after).sort(), Object.keys(files).sort());
});

test('an absence that names no real player has its last good version', async () => {
  const note = (player) =>
    `team: bra\nplayer: ${player}\nstatus: OUT\nreason: Sanción\nupdatedAt: 2020-01-01T00:00Z\n`;
  const restart = restarter(groupFolderWith({ 'availability/a.yaml': note(7) }));
  await restart();
  const { content, faults } = await restart({ 'availability/a.yaml': note(77) });
  assert.deepEqual([content.availability[0].playerId, faults[0].field], ['bra-7', 'player']);
});

test('a deleted file does not come back, even when a broken one takes its name', async () => {
  const [folder, state] = [
    groupFolderWith({ [MATCH]: winBy(1), 'jackpot.yaml': jackpotOf(5) }),
    folderWith(),
  ];
  const running = storeOf(folder, state);
  await running.load();
  rmSync(path.join(folder, MATCH));
  await running.load();
  writeFiles(folder, { [MATCH]: BROKEN });
  rmSync(path.join(folder, 'jackpot.yaml'));

  const restart = restarter(folder, state);
  assert.deepEqual((await restart()).content.jackpot, []);
  const { content } = await restart({ 'jackpot.yaml': BROKEN });
  assert.deepEqual([content.matches, content.jackpot], [[], []]);
});

test('two folders with one state folder keep their copies apart', async () => {
  const state = folderWith();
  const restarts = [1, 2].map((goals) => restarter(groupFolderWith({ [MATCH]: winBy(goals) }), state));
  for (const restart of restarts) await restart();
  assert.deepEqual(goalsIn(await restarts[0]({ [MATCH]: BROKEN })), [1]);
  assert.deepEqual(goalsIn(await restarts[1]({ [MATCH]: BROKEN })), [2]);
});

test('a spoiled copy is passed over, and made again', async () => {
  const state = folderWith();
  const restart = restarter(groupFolderWith({ [MATCH]: winBy(1) }), state);
  await restart();
  const copy = path.join(state, readdirSync(state)[0], 'matches/m1');
  writeFileSync(copy, readFileSync(copy).subarray(0, 100));
  assert.deepEqual(goalsIn(await restart({ [MATCH]: BROKEN })), []);
  await restart({ [MATCH]: winBy(1) });
  assert.deepEqual(goalsIn(await restart({ [MATCH]: BROKEN })), [1]);
});

test('a second file with the same id is reported, and loses before a restart and after it', async () => {
  const [folder, state] = [
    groupFolderWith({ [MATCH]: winBy(1), 'jackpot.yaml': jackpotOf(5) }),
    folderWith(),
  ];
  const running = storeOf(folder, state);
  await running.load();
  const strays = {
    'Jackpot.txt': jackpotOf(9),
    'Jackpot.yml': jackpotOf(9),
    'matches/M1.yaml': winBy(9),
    'matches/m1.json': winBy(9),
  };
  writeFiles(folder, strays);
  for (const loaded of [await running.load(), await restarter(folder, state)()]) {
    assert.deepEqual([goalsIn(loaded), loaded.content.jackpot[0].amount], [[1], 5]);
    assert.deepEqual(filesOf(loaded).sort(), Object.keys(strays));
  }
  assert.equal(running.fileOf('matches', 'm1'), MATCH);
});

test('pictures that were made before are in service before any is read', async () => {
  const files = {
    'pictures/a.svg': shipped('pictures/balon.svg'),
    'articles/a.md': articleFile({ image: 'a.svg' }),
  };
  const [folder, state] = [folderWith(files), folderWith()];
  const before = await storeOf(folder, state).load();
  const store = storeOf(folder, state);
  await store.collections.articles.refresh();
  await store.collections.pictures.refresh({ mayRead: () => false });
  assert.equal(before.content.pictures.length, 2);
  assert.deepEqual(store.snapshot({ strays: [] }).content, before.content);
});

describe('a real feed', { concurrency: 2 }, () => {
  async function killed(feed) {
    process.kill(feed.pid, 'SIGKILL');
    await feed.stop();
  }

  test('keeps the tournament through a broken match, a lost squad line and an unknown flag', async (t) => {
    const folder = folderWith();
    cpSync(inPackage('content'), folder, { recursive: true });
    const first = await startCommand('feed', '--content', folder);
    const before = await first.get('/matches');
    await killed(first);

    writeFiles(folder, {
      'matches/m50.yaml': BROKEN,
      'teams/mar.yaml': shipped('teams/mar.yaml').replace('flag: ma', 'flag: marruecos'),
      'teams/bra.yaml': shipped('teams/bra.yaml').replace(/^ +7: .*\n/m, ''),
    });
    const feed = await startCommand('feed', '--content', folder);
    t.after(feed.stop);
    assert.deepEqual(await feed.get('/matches'), before);
    assert.equal(before.find(({ id }) => id === 'm75').awayTeamId, 'mar');
    for (const report of [
      /^matches\/m50\.yaml: /m,
      /^teams\/mar\.yaml: flag: “marruecos”/m,
      /bra-7|bra.* 7\b|\b7\b.*bra/i,
    ]) {
      await eventually(() => assert.match(feed.output(), report));
    }
  });

  test('killed at any point of a save, has every score that it had shown', async () => {
    const folder = groupFolderWith({ [MATCH]: winBy(1) });
    let [saved, shown] = [1, 1];
    for (const waitMs of [...fc.sample(fc.noBias(fc.nat(120)), { seed: 2026, numRuns: 4 }), 0]) {
      const feed = await startCommand('feed', '--content', folder);
      try {
        const score = async () => (await feed.get('/matches/m1')).match.homeScore;
        const restored = await score();
        assert.ok(shown <= restored && restored <= saved, `${restored} after ${shown} was shown`);
        writeFiles(folder, { [MATCH]: winBy((saved += 1)) });
        await eventually(async () => assert.equal(await score(), saved));
        writeFiles(folder, { [MATCH]: winBy((saved += 1)) });
        await sleep(waitMs);
        shown = await score();
      } finally {
        await killed(feed);
      }
      writeFiles(folder, { [MATCH]: BROKEN });
    }
  });

  test('writes only to the state folder that systemd gives it', async () => {
    assert.match(
      readFileSync(inPackage('deploy/world-cup-live-scores.service'), 'utf8'),
      /^StateDirectory=\S+$/m,
    );
    const [folder, home, state] = [groupFolderWith({ [MATCH]: winBy(1) }), folderWith(), folderWith()];
    const listing = () => readdirSync(folder, { recursive: true });
    const before = listing();
    const feed = await startProgram(
      process.execPath,
      [inPackage('server/bin/start.js'), 'feed', '--port', '0', '--content', folder],
      { env: { HOME: home, STATE_DIRECTORY: state } },
    );
    await feed.stop();
    assert.deepEqual([listing(), readdirSync(home)], [before, []]);
    assert.deepEqual(goalsIn(await restarter(folder, state)({ [MATCH]: BROKEN })), [1]);
  });

  test('says once that it cannot keep copies, and serves', async (t) => {
    const folder = groupFolderWith({ [MATCH]: winBy(1) });
    const state = path.join(folderWith({ taken: 'a file' }), 'taken');
    const feed = await startCommand('feed', '--content', folder, '--state', state);
    t.after(feed.stop);
    writeFiles(folder, { [MATCH]: winBy(2) });
    await eventually(async () => assert.equal((await feed.get('/matches/m1')).match.homeScore, 2));
    assert.equal(feed.output().match(/Last good versions cannot be kept in .*taken.*--state/g).length, 1);
    assert.deepEqual(await feed.get('/health'), { status: 'ok', contentFaults: 0, lastGoodKept: false });
  });
});
