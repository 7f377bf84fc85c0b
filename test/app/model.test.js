// Runs random lives of a phone against a plain model of what the fan was promised.
import * as fc from 'fast-check';
import { deletePrediction, selectPredictions, selectPredictionsProblem } from '../../src/redux/pool';
import { HOUR } from '../../src/time';
import { network } from './support/native/network';
import { storage } from './support/native/storage';
import { openPhone } from './support/store';

const START = Date.parse('2026-06-11T12:00:00Z');
const IDS = ['m1', 'm2', 'm3'];

const id = fc.constantFrom(...IDS);
const goals = fc.integer({ min: 0, max: 2 });
const hours = (min, max) => fc.integer({ min, max }).map((count) => count * HOUR);
const step = (name, weight, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });

const steps = fc.array(
  fc.oneof(
    step('save', 6, id, goals, goals),
    step('remove', 2, id),
    step('saveWhilePolling', 1, id, goals, goals),
    step('wait', 2, hours(1, 3)),
    step('setPhoneClock', 2, hours(-30, 6)),
    step('poll', 3),
    step('report', 3, id, fc.constantFrom('SCHEDULED', 'LIVE', 'FINISHED', 'POSTPONED'), goals, goals),
    step('reschedule', 1, id, hours(1, 9)),
    step('restart', 2),
    step('breakStorage', 2, fc.constantFrom('nothing', 'nothing', 'read', 'write')),
  ),
  { minLength: 10, maxLength: 30 },
);

const pointsFor = ([home, away], { status, homeScore, awayScore }) => {
  if (status !== 'FINISHED') return null;
  if (home === homeScore && away === awayScore) return 3;
  return home > away === homeScore > awayScore && home < away === homeScore < awayScore ? 1 : 0;
};

async function live(life, seen) {
  storage.items.clear();
  storage.fails = () => false;
  jest.setSystemTime(START);
  let trueTime = START;
  let broken = 'nothing';
  const matches = Object.fromEntries(
    IDS.map((matchId, index) => {
      const kickoffUtc = new Date(START + (2 * index + 2.5) * HOUR).toISOString();
      return [
        matchId,
        {
          id: matchId,
          stage: 'GROUP',
          homeTeamId: 'a',
          awayTeamId: 'b',
          stadium: '',
          city: '',
          status: 'SCHEDULED',
          kickoffUtc,
        },
      ];
    }),
  );
  network.transport = async () => ({
    status: 200,
    headers: { 'feed-time': new Date(trueTime).toISOString() },
    body: JSON.stringify(Object.values(matches)),
  });

  // The model: what was confirmed, and what the phone was last told.
  const confirmed = new Map();
  let told;
  let isClockAhead = false;
  let isCopyBehind = false;
  let phone = await openPhone();

  function isLocked(matchId) {
    const { status, kickoffUtc } = told.matches[matchId];
    const kickoff = Date.parse(kickoffUtc);
    if (status === 'POSTPONED' && told.at >= kickoff) return false;
    return status === 'LIVE' || status === 'FINISHED' || trueTime >= kickoff;
  }

  async function attempt(matchId, change, score) {
    const wasLocked = isLocked(matchId);
    const isDone = await change();
    if (wasLocked) expect(isDone).toBe(false);
    // Only a fault may refuse an open match.
    else if (broken === 'nothing' && !isClockAhead && !isCopyBehind) expect(isDone).toBe(true);
    seen[isDone ? 'done' : wasLocked ? 'locked' : 'failed'] += 1;
    if (isDone && score) confirmed.set(matchId, score);
    else if (isDone) confirmed.delete(matchId);
  }

  const actions = {
    save: (matchId, ...score) => attempt(matchId, () => phone.save(matchId, ...score), score),
    remove: (matchId) => attempt(matchId, () => phone.dispatch(deletePrediction(matchId))),
    async saveWhilePolling(matchId, ...score) {
      const wasLocked = isLocked(matchId);
      const [isDone] = await Promise.all([phone.save(matchId, ...score), actions.poll()]);
      if (wasLocked && isLocked(matchId)) expect(isDone).toBe(false);
      if (isDone) confirmed.set(matchId, score);
    },
    wait(span) {
      trueTime += span;
      jest.advanceTimersByTime(span);
    },
    setPhoneClock(span) {
      jest.setSystemTime(Date.now() + span);
      if (span > 0) isClockAhead = true;
    },
    async poll() {
      await phone.poll();
      told = { at: trueTime, matches: JSON.parse(JSON.stringify(matches)) };
      isClockAhead = false;
      isCopyBehind = broken !== 'nothing';
    },
    report: (matchId, status, homeScore, awayScore) =>
      Object.assign(matches[matchId], { status, homeScore, awayScore }),
    reschedule: (matchId, span) =>
      (matches[matchId].kickoffUtc = new Date(trueTime + span + HOUR / 2).toISOString()),
    async restart() {
      await phone.close();
      phone = await openPhone();
    },
    breakStorage(operation) {
      broken = operation;
      storage.fails = (attempted, key) => attempted === operation && key === 'predictions';
    },
  };

  const scoresOf = (predictions) =>
    new Map(predictions.map(({ matchId, home, away }) => [matchId, [home, away]]));
  await actions.poll();
  for (const [name, ...args] of life) {
    await actions[name](...args);
    expect(
      scoresOf(JSON.parse(storage.items.get('predictions') ?? '{"predictions":[]}').predictions),
    ).toEqual(confirmed);
    if (!selectPredictionsProblem(phone.getState()))
      expect(scoresOf(selectPredictions(phone.getState()))).toEqual(confirmed);
  }

  actions.breakStorage('nothing');
  for (const name of ['restart', 'poll', 'restart']) await actions[name]();
  expect(
    new Map(selectPredictions(phone.getState()).map(({ matchId, points }) => [matchId, points])),
  ).toEqual(new Map([...confirmed].map(([matchId, score]) => [matchId, pointsFor(score, matches[matchId])])));
  await phone.close();
}

test('over 1,000 random lives, no confirmed prediction is lost and none changes while locked', async () => {
  const seen = { done: 0, locked: 0, failed: 0 };
  await fc.assert(
    fc.asyncProperty(steps, (life) => live(life, seen)),
    { seed: 2026, numRuns: 1000 },
  );
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(500);
}, 300_000);
