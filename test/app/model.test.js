// Runs random histories of one phone against a plain model of what the fan was promised.
import * as fc from 'fast-check';
import {
  deletePrediction,
  draftChanged,
  saveDrafts,
  selectPredictions,
  selectPredictionsProblem,
} from '../../src/redux/pool';
import { HOUR } from '../../src/time';
import { storage } from './support/native/storage';
import { matchAt, openPoolPhone, serveMatches } from './support/poolStore';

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
    step('reschedule', 2, id, hours(-6, 9)),
    step('swapSides', 2, id),
    step('replaceTeam', 2, id, fc.constantFrom('b', 'c', null)),
    step('moveToNewPhone', 1),
    step('restart', 2),
    step('breakStorage', 2, fc.constantFrom('nothing', 'nothing', 'read', 'write')),
  ),
  { minLength: 10, maxLength: 30 },
);

const pairingOf = (matchId, { homeTeamId, awayTeamId }) => `${matchId} ${[homeTeamId, awayTeamId].sort()}`;
const goalsByTeam = ({ homeTeamId, awayTeamId }, home, away) => ({ [homeTeamId]: home, [awayTeamId]: away });

const byPairing = (predictions, read) =>
  new Map(predictions.map((one) => [pairingOf(one.matchId, one), read(one)]));
const scoresOf = (predictions) => byPairing(predictions, (one) => goalsByTeam(one, one.home, one.away));

function pointsFor(predicted, { status, homeTeamId, awayTeamId, homeScore, awayScore }) {
  const [home, away] = [predicted[homeTeamId], predicted[awayTeamId]];
  if (status !== 'FINISHED' || home === undefined || away === undefined) return null;
  if (home === homeScore && away === awayScore) return 3;
  return home > away === homeScore > awayScore && home < away === homeScore < awayScore ? 1 : 0;
}

async function play(history, seen) {
  storage.items.clear();
  storage.fails = () => false;
  jest.setSystemTime(START);
  let trueTime = START;
  let broken = 'nothing';
  const matches = Object.fromEntries(
    IDS.map((matchId, index) => [matchId, matchAt(matchId, START + (2 * index + 2.5) * HOUR)]),
  );
  serveMatches(matches, () => trueTime);

  // The model: what was confirmed, and what the phone's last poll gave it.
  const confirmed = new Map();
  let lastPoll;
  let clockError = 0;
  let isCopyBehind = false;
  let phone = await openPoolPhone();

  function isLocked(matchId) {
    const { status, kickoffUtc, homeTeamId, awayTeamId } = lastPoll.matches[matchId];
    if (!homeTeamId || !awayTeamId) return true;
    const kickoff = Date.parse(kickoffUtc);
    if (status === 'POSTPONED' && lastPoll.at >= kickoff) return false;
    return status === 'LIVE' || status === 'FINISHED' || trueTime >= kickoff;
  }

  async function attempt(matchId, change, score) {
    const wasLocked = isLocked(matchId);
    const isDone = await change();
    if (wasLocked) expect(isDone).toBe(false);
    // Only a fault may refuse an open match.
    else if (broken === 'nothing' && clockError <= 0 && !isCopyBehind) expect(isDone).toBe(true);
    seen[isDone ? 'done' : wasLocked ? 'locked' : 'failed'] += 1;
    if (isDone && score) confirm(lastPoll.matches[matchId], score);
    else if (isDone) confirmed.delete(pairingOf(matchId, lastPoll.matches[matchId]));
  }

  const confirm = (match, score) => confirmed.set(pairingOf(match.id, match), goalsByTeam(match, ...score));

  /** Saves a score for the teams that the fan sees. */
  function save(matchId, home, away) {
    const { homeTeamId, awayTeamId } = lastPoll.matches[matchId];
    phone.dispatch(draftChanged({ matchId, score: { home, away, homeTeamId, awayTeamId } }));
    return phone.dispatch(saveDrafts([matchId]));
  }

  function expectRightPoints() {
    expect(byPairing(selectPredictions(phone.getState()), ({ points }) => points)).toEqual(
      new Map(
        [...confirmed].map(([key, predicted]) => [key, pointsFor(predicted, matches[key.split(' ')[0]])]),
      ),
    );
  }

  const actions = {
    save: (matchId, ...score) => attempt(matchId, () => save(matchId, ...score), score),
    remove: (matchId) => attempt(matchId, () => phone.dispatch(deletePrediction(matchId))),
    async saveWhilePolling(matchId, ...score) {
      const wasLocked = isLocked(matchId);
      const shown = lastPoll.matches[matchId];
      const [isDone] = await Promise.all([save(matchId, ...score), actions.poll()]);
      if (wasLocked && isLocked(matchId)) expect(isDone).toBe(false);
      if (isDone) confirm(shown, score);
    },
    wait(span) {
      trueTime += span;
      jest.advanceTimersByTime(span);
    },
    setPhoneClock(span) {
      jest.setSystemTime(Date.now() + span);
      clockError += span;
    },
    async poll() {
      await phone.poll();
      lastPoll = { at: trueTime, matches: JSON.parse(JSON.stringify(matches)) };
      clockError = 0;
      isCopyBehind = broken !== 'nothing';
    },
    report: (matchId, status, homeScore, awayScore) =>
      Object.assign(matches[matchId], { status, homeScore, awayScore }),
    reschedule: (matchId, span) =>
      (matches[matchId].kickoffUtc = new Date(trueTime + span + HOUR / 2).toISOString()),
    swapSides(matchId) {
      const { homeTeamId, awayTeamId, homeScore, awayScore } = matches[matchId];
      Object.assign(matches[matchId], {
        homeTeamId: awayTeamId,
        awayTeamId: homeTeamId,
        homeScore: awayScore,
        awayScore: homeScore,
      });
    },
    replaceTeam(matchId, teamId) {
      const match = matches[matchId];
      match[match.homeTeamId === 'a' ? 'awayTeamId' : 'homeTeamId'] = teamId;
    },
    async moveToNewPhone() {
      actions.breakStorage('nothing');
      await actions.poll();
      const backup = await phone.exportBackup();
      if (!backup) return expect(confirmed.size).toBe(0);
      const before = selectPredictions(phone.getState());
      await phone.close();
      storage.items.clear();
      phone = await openPoolPhone();
      await actions.poll();
      await phone.importBackup(backup);
      expect(new Set(selectPredictions(phone.getState()))).toEqual(new Set(before));
      seen.moved += 1;
      return expectRightPoints();
    },
    async restart() {
      await phone.close();
      phone = await openPoolPhone();
    },
    breakStorage(operation) {
      broken = operation;
      storage.fails = (attempted, key) => attempted === operation && key === 'predictions';
    },
  };

  await actions.poll();
  for (const [name, ...args] of history) {
    await actions[name](...args);
    expect(
      scoresOf(JSON.parse(storage.items.get('predictions') ?? '{"predictions":[]}').predictions),
    ).toEqual(confirmed);
    if (!selectPredictionsProblem(phone.getState()))
      expect(scoresOf(selectPredictions(phone.getState()))).toEqual(confirmed);
  }

  actions.breakStorage('nothing');
  for (const name of ['restart', 'poll', 'restart']) await actions[name]();
  expectRightPoints();
  await phone.close();
}

test('over 100 random histories, no confirmed prediction is lost, changes while locked or earns a wrong point', async () => {
  const seen = { done: 0, locked: 0, failed: 0, moved: 0 };
  await fc.assert(
    fc.asyncProperty(steps, (history) => play(history, seen)),
    { seed: 2026, numRuns: 100 },
  );
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(20);
});
