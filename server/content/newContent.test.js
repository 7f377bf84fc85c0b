import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { editionOf } from '../feed/edition.js';
import { runToEnd } from '../test/feedProcess.js';
import { folderWith, loadFolder, loadTournament } from '../test/folders.js';

const EVE = Date.parse('2026-06-10T12:00Z');
const replayedEve = editionOf((await loadTournament()).content, { now: EVE, isReplay: true });

async function newContent(...options) {
  const folder = path.join(folderWith(), 'sala de redacción');
  const { stdout } = await runToEnd('new-content', folder, ...options);
  assert.match(stdout, /^Wrote 104 matches/);
  const { content, faults } = await loadFolder(folder);
  assert.deepEqual(faults, []);
  return editionOf(content, { now: EVE });
}

test('new-content writes the tournament as it stood on its eve, with no samples', async () => {
  const eve = await newContent();
  for (const part of ['matches', 'teams', 'standings']) assert.deepEqual(eve[part](), replayedEve[part]());
  assert.equal(eve.players().size, 1248);
  assert.deepEqual([eve.articles(), eve.availability(), eve.transfers(), eve.scorers()].flat(), []);
  assert.equal(eve.jackpot(), undefined);
});

test('--start moves every kickoff by the same amount', async () => {
  const kickoffs = (edition) => edition.matches().map(({ kickoffUtc }) => Date.parse(kickoffUtc));
  const moved = kickoffs(await newContent('--start', '2026-05-20T15:07-04:00'));
  assert.equal(moved[0], Date.parse('2026-05-20T19:07Z'));
  assert.equal(new Set(kickoffs(replayedEve).map((real, index) => real - moved[index])).size, 1);
});

test('new-content refuses a folder in use, a file and a time with no zone, and writes nothing', async () => {
  const folder = folderWith({ 'notas.txt': 'x' });
  for (const [given, message] of [
    [[folder], /is not empty/],
    [[path.join(folder, 'notas.txt')], /cannot be written as a folder/],
    [[path.join(folder, 'new'), '--start', '2026-05-20T15:00'], /--start: .* no time zone/],
    [[], /^Usage/],
  ]) {
    assert.match((await runToEnd('new-content', ...given)).stderr, message);
  }
  assert.deepEqual(readdirSync(folder), ['notas.txt']);
});
