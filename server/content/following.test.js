// A folder that is moved, replaced, littered or touched while it is followed.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, renameSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { describeFault } from '../../contract/faults/index.js';
import { inPackage } from '../cli/options.js';
import { startServer } from '../server.js';
import { ask, eventually } from '../test/feedProcess.js';
import {
  articleFile,
  folderWith,
  groupFolderWith,
  loadFolder,
  matchFile,
  winBy,
  writeFiles,
} from '../test/folders.js';
import { createRemovals } from './removals.js';
import { createContentStore } from './store.js';
import { followContent } from './watch.js';

const MATCH = 'matches/m1.yaml';
const folderAt = (goals, files) =>
  groupFolderWith({ [MATCH]: winBy(goals), 'articles/a.md': articleFile(), ...files });

async function feedOn(t, contentFolder) {
  const lines = [];
  const say = (line) => lines.push(line);
  const { port, stop } = await startServer({
    port: 0,
    host: '127.0.0.1',
    contentFolder,
    report: say,
    confirm: say,
  });
  t.after(stop);
  const get = async (route) => (await ask(`http://127.0.0.1:${port}${route}`)).json();
  const state = async () => ({
    goals: (await get('/matches'))[0]?.homeScore,
    articles: (await get('/articles')).length,
    faults: (await get('/health')).contentFaults,
  });
  return { lines, shows: (wanted) => eventually(async () => assert.deepEqual(await state(), wanted)) };
}

describe('a followed folder', { concurrency: true }, () => {
  for (const [how, takeAway, putBack] of [
    [
      'moved away and back',
      (folder, spare) => renameSync(folder, spare),
      (folder, spare) => renameSync(spare, folder),
    ],
    [
      'deleted and copied back',
      (folder, spare) => {
        cpSync(folder, spare, { recursive: true });
        rmSync(folder, { recursive: true });
      },
      (folder, spare) => cpSync(spare, folder, { recursive: true }),
    ],
    [
      'emptied and filled again',
      (folder, spare) => {
        cpSync(folder, spare, { recursive: true });
        for (const kind of ['articles', 'matches', 'teams'])
          rmSync(path.join(folder, kind), { recursive: true });
      },
      (folder, spare) => cpSync(spare, folder, { recursive: true }),
    ],
  ]) {
    test(`${how}: its content stays in service with a fault, and it is followed again`, async (t) => {
      const [folder, spare] = [folderAt(1), path.join(folderWith(), 'spare')];
      const feed = await feedOn(t, folder);
      takeAway(folder, spare);
      await feed.shows({ goals: 1, articles: 1, faults: 1 });
      writeFiles(spare, { [MATCH]: winBy(2) });
      putBack(folder, spare);
      await feed.shows({ goals: 2, articles: 1, faults: 0 });
      assert.match(feed.lines[0], /: folder: is missing; what was last read stays in service$/);
      assert.doesNotMatch(feed.lines.join(), /withdrawn/);

      writeFiles(folder, { [MATCH]: winBy(3) });
      rmSync(path.join(folder, 'articles'), { recursive: true });
      await feed.shows({ goals: 3, articles: 0, faults: 0 });
    });
  }

  test('swapped by a link: the new one is followed', async (t) => {
    const [link, next] = [path.join(folderWith(), 'current'), groupFolderWith({ [MATCH]: winBy(2) })];
    symlinkSync(folderAt(1), link);
    const feed = await feedOn(t, link);
    symlinkSync(next, `${link}.new`);
    renameSync(`${link}.new`, link);
    await feed.shows({ goals: 2, articles: 0, faults: 0 });
    writeFiles(next, { [MATCH]: winBy(3) });
    await feed.shows({ goals: 3, articles: 0, faults: 0 });
  });

  test('each good save gets one line, and a save that changes nothing gets none', async (t) => {
    const folder = folderAt(1);
    const feed = await feedOn(t, folder);
    const linesAfter = async (change, ...lines) => {
      change();
      await eventually(() => assert.deepEqual(feed.lines, lines));
      feed.lines.length = 0;
    };
    const saving = (files) => () => writeFiles(folder, files);
    await linesAfter(saving({ 'articles/a.md': articleFile(), [MATCH]: winBy(2) }), `${MATCH}: published`);
    await linesAfter(saving({ [MATCH]: '' }), `${MATCH}: file: is empty`);
    await linesAfter(saving({ [MATCH]: winBy(3) }), `${MATCH}: no faults now`);
    await linesAfter(
      saving({ 'articles/a.md': articleFile({ image: 'no.jpg' }) }),
      'articles/a.md: image: pictures/ has no “no.jpg”, so it is left out',
      'articles/a.md: published, with 1 fault',
    );
    await linesAfter(() => rmSync(path.join(folder, 'articles/a.md')), 'articles/a.md: withdrawn');
  });

  test('a match that stays in play is reported with no save', async (t) => {
    const folder = groupFolderWith({ [MATCH]: matchFile('status: LIVE\nminute: 20') });
    let now = Date.parse('2026-06-24T22:20Z');
    let faults;
    const store = createContentStore(folder, { now: () => now });
    t.after(
      await followContent(store, {
        onLoad: (loaded) => ({ faults } = loaded),
        onError: assert.fail,
        pollMs: 20,
      }),
    );
    assert.deepEqual(faults, []);
    now = Date.parse('2026-06-26T22:20Z');
    await eventually(() => assert.equal(faults[0]?.file, MATCH));
  });
});

test('a goal that is saved while an archive is being read is published before it is through', async (t) => {
  const archiveOf = (body) =>
    Object.fromEntries(
      Array.from({ length: 40 }, (_, n) => [`articles/a${n}.md`, articleFile({ title: body })]),
    );
  const folder = groupFolderWith({ [MATCH]: winBy(1), ...archiveOf('Antes') });
  let latest;
  const isGoalOut = () => latest.matches[0].events.length === 2;
  let articlesRead = 0;

  // Each article holds the thread until the goal is out, as 10,000 quick ones would.
  function onChange({ file }) {
    if (file === MATCH || isGoalOut()) return;
    articlesRead += 1;
    if (articlesRead === 1) writeFiles(folder, { [MATCH]: winBy(2) });
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10 * articlesRead);
  }
  const store = createContentStore(folder, { onChange });
  t.after(
    await followContent(store, {
      onLoad: ({ content }) => (latest = content),
      onError: assert.fail,
    }),
  );
  writeFiles(folder, archiveOf('Después'));
  await eventually(() => assert.ok(isGoalOut() && latest.articles.every(({ title }) => title === 'Después')));
  assert.ok(articlesRead < 40, `${articlesRead} articles came first`);
});

test('a goal leaves the archive and the pictures as the same objects, so nothing is prepared again', async () => {
  const folder = folderAt(1, { 'pictures/a.svg': readFileSync(inPackage('content/pictures/balon.svg')) });
  const store = createContentStore(folder);
  const before = (await store.load()).content;
  writeFiles(folder, { [MATCH]: winBy(2), 'articles/a.md': articleFile() });
  const after = (await store.load()).content;
  assert.deepEqual(
    Object.keys(after).filter((kind) => after[kind] !== before[kind]),
    ['matches'],
  );
});

test('a file that is missing for the moment of its save does not yield to a second file with the same id', async () => {
  const folder = folderAt(1, { 'matches/M1.yaml': winBy(9) });
  const store = createContentStore(folder);
  await store.load();
  rmSync(path.join(folder, MATCH));
  await store.collections.matches.refresh({ settle: () => writeFiles(folder, { [MATCH]: winBy(2) }) });
  assert.equal(store.collections.matches.view().records[0].events.length, 1);
  assert.equal((await store.load()).content.matches[0].events.length, 2);
});

test('files go only once the folder is still, and later after it has been away', () => {
  let [now, isAbsent] = [0, false];
  const { allows } = createRemovals(
    () => isAbsent,
    () => now,
  );
  const goesAt = (time, count) => {
    now = time;
    return allows('articles', count);
  };
  assert.deepEqual(
    [goesAt(0, 1), goesAt(300, 2), goesAt(600, 2), goesAt(700, 2)],
    [false, false, false, true],
  );
  isAbsent = true;
  assert.deepEqual([goesAt(1000, 9), goesAt(60_000, 9)], [false, false]);
  isAbsent = false;
  assert.deepEqual(
    [goesAt(62_000, 5), goesAt(64_000, 1), goesAt(66_000, 1), goesAt(67_000, 1)],
    [false, false, false, true],
  );
});

test('what lies where it is not read is reported', async () => {
  const { faults } = await loadFolder(
    groupFolderWith({
      'm50.yaml': winBy(1),
      'articulos/a.md': articleFile(),
      'articles/2026/a.md': articleFile(),
      'jackpot (1).yaml': 'amount: 5',
      'README.md': 'Notes',
      '_drafts/a.md': 'Notes',
      '.git/HEAD': 'ref',
      'teams/mar.yaml.1234567': 'an atomic write under way',
    }),
  );
  assert.deepEqual(
    faults.map(({ file }) => file),
    ['articles/2026', 'articulos', 'jackpot (1).yaml', 'm50.yaml'],
  );
  assert.match(describeFault(faults[1]), /is not read here; .*matches\/.*articles\/.*jackpot\.yaml/);
});

test('a store that is asked for some kinds reads no others', async () => {
  const folder = folderAt(1, { 'pictures/a.jpg': 'not a picture' });
  const { content, faults } = await createContentStore(folder, { kinds: ['teams', 'matches'] }).load();
  assert.deepEqual([content.matches.length, content.articles, faults], [1, [], []]);
});
