// A knockout match, while the result that led to it is being corrected.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile, writeFiles } from '../../server/test/folders.js';
import { deskWith, goal, undoOf } from '../test/desk.js';

const knockout = (stage, lines, teams) =>
  matchFile(lines)
    .replace(/homeTeamId[^]*group: C/, teams)
    .replace('GROUP', stage);
const result = (home, away, score) =>
  knockout('R32', 'status: FINISHED', `homeTeamId: ${home}\nawayTeamId: ${away}\n${score}`);
const [HOME_WIN, AWAY_WIN] = ['homeScore: 1\nawayScore: 0', 'homeScore: 0\nawayScore: 1'];
const FIXTURE = knockout('R16', 'status: SCHEDULED', 'homeSlot: W1\nawaySlot: W2');

async function deskAfterTwoResults(t) {
  const desk = await deskWith(t, FIXTURE);
  const setFirst = (text) => writeFiles(desk.folder, { 'matches/m1.yaml': text });
  setFirst(result('mar', 'sco', HOME_WIN));
  writeFiles(desk.folder, { 'matches/m2.yaml': result('hai', 'bra', HOME_WIN) });
  return { ...desk, setFirst };
}

test('a match that has begun keeps its teams and its score, and a result that disagrees is reported', async (t) => {
  const desk = await deskAfterTwoResults(t);
  await desk.save({ do: 'start', period: 'FIRST_HALF' });
  await desk.save(goal('mar'));
  await desk.save({ do: 'reopen' }, 'm1');
  assert.equal((await desk.feed()).score, '1–0');

  desk.setFirst('status: [');
  await (await desk.another()).insist(goal('mar'));

  desk.setFirst(result('mar', 'sco', AWAY_WIN));
  const { match, score, faults } = await desk.feed();
  assert.deepEqual([match.homeTeamId, score], ['mar', '2–0']);
  assert.equal(faults[0].code, 'slotGoesToAnother');
});

test('a lineup stays with the team that it was entered for', async (t) => {
  const desk = await deskAfterTwoResults(t);
  const starters = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
  await desk.save({ do: 'lineup', side: 'home', was: {}, value: { starters } });
  desk.setFirst(result('mar', 'sco', AWAY_WIN));
  assert.equal((await desk.feed()).lineups[0].teamId, 'mar');
});

test('a match that has not begun follows a corrected result, after an undone start and a note too', async (t) => {
  const desk = await deskAfterTwoResults(t);
  await desk.save(undoOf(await desk.save({ do: 'start', period: 'FIRST_HALF' })));
  assert.equal(desk.read(), FIXTURE);
  await desk.save({ do: 'note', value: 'Entradas agotadas' });
  desk.setFirst(result('mar', 'sco', AWAY_WIN));
  const { match, faults } = await desk.feed();
  assert.deepEqual([match.homeTeamId, faults], ['sco', []]);
});
