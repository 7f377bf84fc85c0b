import * as fc from 'fast-check';
import { goalChanges, tallyOf } from './goalChanges';

const TEAMS = { homeTeamId: 'sco', awayTeamId: 'bra' };

function tally(goals, { isListed = true } = {}) {
  const count = (teamId) => goals.filter((goal) => goal.teamId === teamId).length;
  return tallyOf(
    { ...TEAMS, homeScore: count('sco'), awayScore: count('bra') },
    isListed ? goals : undefined,
  );
}

const possibleGoals = Array.from({ length: 8 }, (_, index) => ({
  id: `goal-${index}`,
  type: 'GOAL',
  minute: 10 * (index + 1),
  teamId: index % 2 ? 'sco' : 'bra',
  playerId: `player-${index}`,
}));

test('the steps lead from one score to the other, and with events they name exactly the new goals', () => {
  const goals = fc.subarray(possibleGoals);
  const holds = (before, after, isListed) => {
    const steps = goalChanges(tally(before, { isListed }), tally(after, { isListed }));
    expect(steps.at(-1)?.score ?? tally(before).score).toEqual(tally(after).score);
    expect(steps.flatMap(({ score }) => Object.values(score)).filter((count) => count < 0)).toEqual([]);
    if (!isListed) return;
    const named = steps.filter(({ kind }) => kind === 'goal').map(({ event }) => event.id);
    expect(named).toEqual(after.filter((goal) => !before.includes(goal)).map(({ id }) => id));
  };
  fc.assert(fc.property(goals, goals, fc.boolean(), holds), { seed: 2026, numRuns: 500 });
});

test.each([
  ['its scorer is named', { playerId: null }, { playerId: 'bra-9' }],
  ['its scorer is corrected', { playerId: 'bra-7' }, { id: 'other', playerId: 'bra-9' }],
  ['its minute is mended', { minute: 31 }, { id: 'other', minute: 32 }],
])('a goal is not announced again when %s', (_, before, after) => {
  const [goal] = possibleGoals;
  expect(goalChanges(tally([{ ...goal, ...before }]), tally([{ ...goal, ...after }]))).toEqual([]);
});
