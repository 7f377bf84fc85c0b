// A running feed whose folder is edited under it.
import assert from 'node:assert/strict';
import { readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'yaml';
import { inPackage } from '../cli/options.js';
import { eventually, runToEnd, startCommand } from '../test/feedProcess.js';
import { articleFile, groupFolderWith, winBy, writeFiles } from '../test/folders.js';

const MATCH = 'matches/m1.yaml';
const READERS = 8;
const MOST_READS_EACH = 20_000;

async function newsroom(t) {
  const folder = groupFolderWith({ [MATCH]: winBy(1) });
  const feed = await startCommand('feed', '--content', folder);
  t.after(feed.stop);
  const score = async () => (await feed.get('/matches/m1')).match.homeScore;
  return {
    folder,
    feed,
    score,
    scoreBecomes: (goals) => eventually(async () => assert.equal(await score(), goals)),
  };
}

// Each route's account of Morocco's goals, once it has been checked against itself.
const GOALS_IN = {
  '/matches': ([match]) => match.homeScore,
  '/scorers': ([scorer]) => scorer.goals,
  '/matches/m1': ({ match, events }) => {
    assert.equal(events.length, match.homeScore);
    return match.homeScore;
  },
  '/standings': (rows) => {
    assert.equal(rows[0].goalsFor, rows.at(-1).goalsAgainst);
    return rows[0].goalsFor;
  },
};

test('content is edited, broken and mended under load, and no request fails or sees half an update', async (t) => {
  const { folder, feed, score, scoreBecomes } = await newsroom(t);
  let isEditing = true;
  const seen = new Set();

  async function read() {
    let latest = 0;
    for (let reads = 0; isEditing && reads < MOST_READS_EACH; reads += 1) {
      const [route, goalsIn] = Object.entries(GOALS_IN)[reads % 4];
      const response = await fetch(feed.url + route);
      assert.equal(response.status, 200);
      const goals = goalsIn(await response.json());
      assert.ok(goals >= latest, `${route} went back from ${latest} to ${goals}`);
      seen.add((latest = goals));
    }
  }

  async function edit() {
    const breakages = [
      [winBy(9).slice(0, 100), /m1\.yaml: .+: /],
      ['', /m1\.yaml: file: is empty/],
      [`<<<<<<< HEAD\n${winBy(9)}`, /m1\.yaml: line 1: two versions/],
      [winBy(9).replace('FINISHED', 'OVER'), /m1\.yaml: .*“OVER”/],
    ];
    for (const [round, [broken, report]] of breakages.entries()) {
      writeFiles(folder, { [MATCH]: broken, [`articles/a${round}.md`]: articleFile() });
      await eventually(async () => {
        assert.match(feed.output().split('no faults now')[round], report);
        assert.equal((await feed.get('/articles')).length, round + 1);
      });
      assert.equal(await score(), round + 1);
      assert.ok((await feed.get('/health')).contentFaults > 0);
      writeFiles(folder, { [MATCH]: winBy(round + 2) });
      await scoreBecomes(round + 2);
    }
    await eventually(() => assert.ok(seen.has(5)));
  }

  await Promise.all([edit().finally(() => (isEditing = false)), ...Array.from({ length: READERS }, read)]);
  assert.deepEqual([...seen].sort(), [1, 2, 3, 4, 5]);
  await eventually(() => assert.equal(feed.output().match(/m1\.yaml: no faults now\n/g).length, 4));
});

test('the server and check-content report a fault in the same words', async (t) => {
  const { folder, feed } = await newsroom(t);
  writeFiles(folder, { 'jackpot.yaml': 'amount: 1.500\ncurrency: USD\nupdatedAt: 2026-06-24 18:00\n' });
  const { stderr } = await runToEnd('check-content', folder);
  assert.match(stderr, /two ways.*\n.*no time zone/);
  await eventually(() => assert.ok(feed.output().endsWith(stderr)));
});

test('a typo in one line is reported while the goal after it is published, from JSON too', async (t) => {
  const { folder, feed, scoreBecomes } = await newsroom(t);
  const card = 'events:\n  - { minute: 1, type: YELLOW, team: hai, player: 77 }';
  writeFiles(folder, { [MATCH]: winBy(2).replace('events:', card) });
  await scoreBecomes(2);
  await eventually(() => {
    assert.match(feed.output(), /^matches\/m1\.yaml: events #1 player: .*77/m);
    assert.match(feed.output(), /^matches\/m1\.yaml: published, with 1 fault$/m);
  });

  writeFiles(folder, { 'matches/m1.json': JSON.stringify(parse(winBy(3))) });
  rmSync(path.join(folder, MATCH));
  await scoreBecomes(3);
  assert.equal((await feed.get('/health')).contentFaults, 0);
});

test('saves by rename, new folders, late pictures and deletions all reach the feed', async (t) => {
  const { folder, feed, scoreBecomes } = await newsroom(t);
  for (const goals of [2, 3]) {
    writeFiles(folder, { [`${MATCH}.tmp`]: winBy(goals) });
    renameSync(path.join(folder, `${MATCH}.tmp`), path.join(folder, MATCH));
    await scoreBecomes(goals);
  }

  writeFiles(folder, { 'articles/a.md': articleFile({ image: 'balon.svg' }) });
  await eventually(async () => assert.equal((await feed.ask('/articles/a')).status, 200));
  writeFiles(folder, { 'pictures/balon.svg': readFileSync(inPackage('content/pictures/balon.svg')) });
  const imageUrl = await eventually(async () => (await feed.get('/articles/a')).imageUrl ?? assert.fail());
  assert.equal((await feed.ask(imageUrl)).status, 200);

  rmSync(path.join(folder, 'articles/a.md'));
  await eventually(async () => assert.equal((await feed.ask('/articles/a')).status, 404));
});
