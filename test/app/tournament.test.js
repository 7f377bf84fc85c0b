import * as fc from 'fast-check';
import { selectOpenIds, selectPrediction, selectPredictionCount, selectTally } from '../../src/redux/pool';
import { HOUR } from '../../src/time';
import { feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';
import { openPhone } from './support/store';

withStandIn();

const winner = (home, away) => (home > away ? 'home' : home < away ? 'away' : 'nobody');

test('predicting all 104 matches as they open, with restarts, gives the total worked out by itself', async () => {
  travelTo(TOURNAMENT_OVER);
  const results = await feed.get('/matches');
  const goals = fc.integer({ min: 0, max: 20 }).map((number) => number % 4);
  const scores = fc.sample(fc.tuple(goals, goals), { seed: 2026, numRuns: results.length });
  const picks = Object.fromEntries(results.map(({ id }, index) => [id, scores[index]]));

  // During each match, and after it.
  const kickoffs = new Set(results.map(({ kickoffUtc }) => Date.parse(kickoffUtc)));
  const stops = [...kickoffs].flatMap((kickoff) => [kickoff + HOUR, kickoff + 4 * HOUR]).sort();
  const predictedAtStop = [];
  travelTo('2026-06-10T12:00:00Z');
  let phone = await openPhone();
  for (const [index, stop] of ['2026-06-10T12:00:00Z', ...stops, TOURNAMENT_OVER].entries()) {
    travelTo(stop);
    if (index % 5 === 4) phone = await phone.close().then(openPhone);
    await phone.poll();
    const unpredicted = selectOpenIds(phone.getState()).filter(
      (id) => !selectPrediction(phone.getState(), id),
    );
    for (const id of unpredicted) expect(await phone.save(id, ...picks[id])).toBe(true);
    predictedAtStop.push(unpredicted.length);
  }
  phone = await phone.close().then(openPhone);

  const exact = results.filter(
    ({ id, homeScore, awayScore }) => `${picks[id]}` === `${homeScore},${awayScore}`,
  ).length;
  const rightWinner = results.filter(
    ({ id, homeScore, awayScore }) => winner(...picks[id]) === winner(homeScore, awayScore),
  ).length;
  const { total, counts, rounds } = selectTally(phone.getState());
  expect(predictedAtStop[0]).toBe(72);
  expect(selectPredictionCount(phone.getState())).toBe(104);
  expect(exact).toBeGreaterThan(0);
  expect(counts).toEqual({ exact, outcome: rightWinner - exact, missed: 104 - rightWinner });
  expect(total).toBe(rightWinner + 2 * exact);
  expect(rounds).toHaveLength(9);
  expect(rounds.reduce((sum, { points }) => sum + points, 0)).toBe(total);
  await phone.close();
});
