import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byKickoff } from '../contract/index.js';
import { inPackage } from '../server/cli/options.js';
import { writeNewContent } from '../server/content/newContent.js';
import { folderWith, loadTournament } from '../server/test/folders.js';
import { startDesk } from './server.js';
import { clientOf, published } from './test/desk.js';
import { itemsOf } from './view/fields.js';

const AFTER_THE_FINAL = Date.parse('2026-07-20T12:00:00Z');

/** What the editor taps during a match, with the time of each tap. Changes decide nothing, so only the final has them. */
function* tapsOf(match) {
  for (const { name: period, from, to, start, end } of match.periods) {
    yield [start, { do: 'start', period }];
    const list = to ? 'events' : 'shootout';
    for (const { value } of itemsOf(match, list)) {
      if (value.type === 'SUB' && match.stage !== 'FINAL') continue;
      const minute = parseInt(value.minute);
      if (!to || (minute > from && minute <= to)) yield [end, { do: 'add', list, value }];
    }
    yield [end, period === match.periods.at(-1).name ? { do: 'finish' } : { do: 'end', period }];
  }
}

const pick = (rows, names) => rows.map((row) => Object.fromEntries(names.map((name) => [name, row[name]])));

const resultsOf = (edition) =>
  pick(edition.matches(), [
    ...['id', 'status', 'nextMatchId', 'afterExtraTime'],
    ...['TeamId', 'Score', 'Pens', 'RedCards'].flatMap((field) => [`home${field}`, `away${field}`]),
  ]);

const goalsOf = (edition) =>
  Object.fromEntries(edition.scorers().map(({ playerId, goals, assists }) => [playerId, { goals, assists }]));

test('periods, events and kicks, entered at the desk from new-content, give the real tournament', async (t) => {
  const folder = folderWith();
  await writeNewContent(folder, {});
  let now = 0;
  const { url, stop } = await startDesk({
    contentFolder: folder,
    stateFolder: folderWith(),
    port: 0,
    now: () => now,
  });
  t.after(stop);
  const desk = clientOf(url);

  const questions = [];
  const { matches } = (await loadTournament()).content;
  for (const match of matches.toSorted(byKickoff)) {
    for (const [instant, entry] of tapsOf(match)) {
      now = instant;
      const { status, asked } = await desk.insist(entry, match.id);
      assert.equal(status, 200, JSON.stringify(entry));
      questions.push(...asked);
    }
  }

  const { edition: real } = await published(inPackage('content'), AFTER_THE_FINAL);
  const { edition: entered, faults } = await published(folder, AFTER_THE_FINAL);
  assert.deepEqual(faults, []);
  // Questions must stay rare, or editors would stop reading them.
  assert.ok(questions.length < 5, String(questions));
  assert.equal(entered.matches().filter(({ status }) => status === 'FINISHED').length, 104);
  assert.deepEqual(entered.standings(), real.standings());
  assert.equal(entered.standings().filter(({ thirdRank }) => thirdRank).length, 12);
  assert.deepEqual(resultsOf(entered), resultsOf(real));
  assert.deepEqual(goalsOf(entered), goalsOf(real));
  assert.deepEqual(entered.match('m74').shootout, real.match('m74').shootout);
});
