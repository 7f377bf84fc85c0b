// The fixture is release 1.0.0's content folder, with the answers that 1.0.0 gave for it after the final.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import { rankScorers } from '../../contract/index.js';
import { inPackage } from '../cli/options.js';
import { editionOf } from '../feed/edition.js';
import { folderWith, loadFolder, matchFile } from '../test/folders.js';
import { listOf, publish } from '../test/matchFiles.js';

const ADDED_FIELDS = ['afterExtraTime', 'fate'];

const asOf100 = (answer) =>
  JSON.parse(JSON.stringify(answer, (name, value) => (ADDED_FIELDS.includes(name) ? undefined : value)));

test('release 1.0.0’s content folder has no faults and gives the same results', async () => {
  const packed = readFileSync(inPackage('server/test/fixtures/content-1.0.0.json.br'));
  const { files, answers } = JSON.parse(brotliDecompressSync(packed));
  const { content, faults } = await loadFolder(folderWith(files));
  const edition = editionOf(content, { now: Date.parse('2026-08-01T00:00Z') });

  assert.deepEqual(faults, []);
  assert.deepEqual(asOf100(edition.matches()), answers.matches);
  assert.deepEqual(asOf100(edition.standings()), answers.standings);
  // 1.0.0 left players with equal figures in the order of the draw.
  assert.deepEqual(edition.scorers(), rankScorers(answers.scorers));
  for (const detail of answers.details) assert.deepEqual(asOf100(edition.match(detail.match.id)), detail);
  assert.equal(edition.matches().filter(({ afterExtraTime }) => afterExtraTime).length, 9);
});

test('whatever a file’s status, the one served is known to the 1.0.0 app', () => {
  const served = (status) => publish({ m1: matchFile(`status: ${status}`) }).edition.match('m1').match.status;
  const known = ['SCHEDULED', 'LIVE', 'HALFTIME', 'FINISHED', 'POSTPONED'];
  assert.deepEqual([...known, 'SUSPENDED', 'ABANDONED'].map(served), [...known, 'HALFTIME', 'POSTPONED']);
});

test('a goal keeps its id when its scorer is corrected, an earlier event is added or its id is given', () => {
  const goalId = (...events) =>
    publish({ m1: matchFile(`status: LIVE\n${listOf('events', ...events)}`) })
      .edition.match('m1')
      .events.at(-1).id;
  assert.deepEqual(
    [
      goalId('{ minute: 39, type: GOAL, team: mar, player: 2 }'),
      goalId('{ minute: 5, type: YELLOW, team: mar }', '{ minute: 39, type: PENALTY_GOAL, team: mar }'),
      goalId('{ id: m1-mar-goal-39, minute: 41, type: GOAL, team: mar }'),
    ],
    Array(3).fill('m1-mar-goal-39'),
  );
});
