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

test('the steps lead from one score to the other, by as many steps as the score moved', () => {
  const goals = fc.subarray(possibleGoals);
  const holds = (before, after, isListed) => {
    const steps = goalChanges(tally(before, { isListed }), tally(after, { isListed }));
    expect(steps.at(-1)?.score ?? tally(before).score).toEqual(tally(after).score);
    expect(steps.flatMap(({ score }) => Object.values(score)).filter((count) => count < 0)).toEqual([]);
    const moved = (teamId) => Math.abs(tally(after).score[teamId] - tally(before).score[teamId]);
    if (steps[0]?.kind !== 'goals') expect(steps).toHaveLength(moved('sco') + moved('bra'));
  };
  fc.assert(fc.property(goals, goals, fc.boolean(), holds), { seed: 2026, numRuns: 200 });
});

test('with events, the steps name exactly the added goals, in order', () => {
  const goals = fc.subarray(possibleGoals);
  const holds = (after, others) => {
    const before = after.filter((goal) => others.includes(goal));
    const named = goalChanges(tally(before), tally(after)).map(({ event }) => event.id);
    expect(named).toEqual(after.filter((goal) => !before.includes(goal)).map(({ id }) => id));
  };
  fc.assert(fc.property(goals, goals, holds), { seed: 2026, numRuns: 200 });
});

test.each([
  ['its scorer is named', { playerId: null }, { playerId: 'bra-9' }],
  ['its scorer is corrected', { playerId: 'bra-7' }, { id: 'other', playerId: 'bra-9' }],
  ['its minute goes from 9 to 19', { minute: 9 }, { id: 'other', minute: 19 }],
  ['its minute and scorer change together', { minute: 9 }, { id: 'other', minute: 19, playerId: 'bra-9' }],
])('a goal is not announced again when %s', (_, before, after) => {
  const [goal] = possibleGoals;
  expect(goalChanges(tally([{ ...goal, ...before }]), tally([{ ...goal, ...after }]))).toEqual([]);
});
