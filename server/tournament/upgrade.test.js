// What earlier releases need of this one. The fixtures were made with their own code: each one's content
// folder with the answers that it gave after the final, and its app's record schemas as JSON Schema.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import * as z from 'zod';
import { rankScorers } from '../../contract/index.js';
import { inPackage } from '../cli/options.js';
import { editionOf } from '../feed/edition.js';
import { folderWith, loadFolder, loadTournament, matchFile } from '../test/folders.js';
import { listOf, publish } from '../test/matchFiles.js';

const FIELDS_ADDED_SINCE = { '1.0.0': ['afterExtraTime', 'fate'], '1.1.0': [] };

const fixture = (name) =>
  JSON.parse(brotliDecompressSync(readFileSync(inPackage(`server/test/fixtures/${name}.json.br`))));
const asSent = (answer, without = []) =>
  JSON.parse(JSON.stringify(answer, (name, value) => (without.includes(name) ? undefined : value)));

for (const [release, added] of Object.entries(FIELDS_ADDED_SINCE)) {
  test(`release ${release}’s content folder gives the same results`, async () => {
    const { files, answers } = fixture(`content-${release}`);
    const { content, faults } = await loadFolder(folderWith(files));
    const edition = editionOf(content, { now: Date.parse('2026-08-01T00:00Z') });

    // Its files do not say that the ban of usa-20 was lifted.
    assert.deepEqual(
      faults.map(({ file, code }) => [file, code]),
      [['matches/m94.yaml', 'bannedPlayer']],
    );
    assert.deepEqual(asSent(edition.matches(), added), answers.matches);
    assert.deepEqual(asSent(edition.standings(), added), answers.standings);
    // 1.0.0 left players with equal figures in the order of the draw.
    assert.deepEqual(edition.scorers(), rankScorers(answers.scorers));
    for (const detail of answers.details)
      assert.deepEqual(asSent(edition.match(detail.match.id), added), detail);
    assert.equal(edition.matches().filter(({ afterExtraTime }) => afterExtraTime).length, 9);
  });
}

/** An edition's records, by the name of their schema. */
function recordsOf(edition) {
  const details = edition.matches().map(({ id }) => edition.match(id));
  const teams = edition.teams().map(({ id }) => edition.team(id));
  return asSent({
    match: edition.matches(),
    event: details.flatMap(({ events }) => events),
    kick: details.flatMap(({ shootout = [] }) => shootout),
    matchStats: details.flatMap(({ stats }) => stats),
    lineup: details.flatMap(({ lineups }) => lineups),
    standing: edition.standings(),
    scorer: edition.scorers(),
    team: edition.teams(),
    teamStats: teams.map(({ stats }) => stats),
    player: teams.flatMap(({ squad }) => squad),
    availability: edition.availability(),
    transfer: edition.transfers(),
    article: edition.articles(),
    headline: edition.headlines(),
    jackpot: [edition.jackpot() ?? []].flat(),
    publisher: [edition.publisher() ?? []].flat(),
  });
}

test('the apps of 1.0.0 and 1.1.0 accept every record, with each of the new fields', async () => {
  const { content } = await loadTournament();
  const PLAY =
    'periods:\n  FIRST_HALF: { start: 2026-06-24T22:00Z }\nsuspensions:\n  - { start: 2026-06-24T22:30Z';
  const unusual = publish({
    m1: matchFile(`status: SUSPENDED\n${PLAY} }`),
    m2: matchFile(`status: ABANDONED\n${PLAY} }`),
    m3: matchFile(`status: LIVE\n${PLAY}, end: 2026-06-25T12:00Z }`),
    m4: matchFile('status: FINISHED\nawarded: yes\nhomeScore: 0\nawayScore: 3'),
  }).edition;
  const replays = ['2026-06-24T22:38:30Z', '2026-07-19T21:00Z'].map((now) =>
    editionOf(content, { now: Date.parse(now), isReplay: true }),
  );
  const editions = [unusual, ...replays].map(recordsOf);
  for (const field of ['awarded', 'inDoubt', 'resumedUtc', 'homeAsItStands', 'ban', 'rules']) {
    assert.ok(JSON.stringify(editions).includes(`"${field}":`), field);
  }

  for (const [release, schemas] of Object.entries(fixture('app-schemas'))) {
    for (const [name, schema] of Object.entries(schemas)) {
      const records = editions.flatMap((edition) => edition[name]);
      const { error } = z.array(z.fromJSONSchema(schema)).min(1).safeParse(records);
      assert.equal(error, undefined, `${name} in ${release}`);
    }
  }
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
