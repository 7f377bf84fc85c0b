import * as fc from 'fast-check';
import { STATUSES } from '../../contract';
import {
  decodePredictions,
  encodePredictions,
  entryOf,
  lockReason,
  MAX_GOALS,
  PoolError,
  settle,
  settledPoints,
  step,
  withPostponement,
  withEdits,
  withPicksSaved,
  withPredictionDeleted,
  NO_PREDICTIONS,
  alignedTo,
  isSetAside,
} from '.';
import { planImport, readBackup, writeBackup } from './backup';
import { NO_FAMILY } from './family';

const check = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 100 });

const KICKOFF = Date.parse('2026-06-25T01:00:00Z');
const BASE = {
  id: 'm1',
  stage: 'R32',
  homeTeamId: 'a',
  awayTeamId: 'b',
  kickoffUtc: new Date(KICKOFF).toISOString(),
};

const goals = fc.integer({ min: 0, max: MAX_GOALS });
const fewGoals = fc.integer({ min: 0, max: 3 });
const time = fc.integer({ min: -3, max: 3 }).map((offset) => KICKOFF + offset);
const isoTime = time.map((instant) => new Date(instant).toISOString());
const entry = fc.record(
  {
    matchId: fc.constantFrom('m1', 'm2', 'm3'),
    home: goals,
    away: goals,
    createdAt: isoTime,
    updatedAt: isoTime,
  },
  { noNullPrototype: true },
);
const entries = fc.uniqueArray(entry, { selector: ({ matchId }) => matchId });

const throughStorage = (prediction) =>
  decodePredictions(encodePredictions({ predictions: [prediction], deletions: [] })).predictions[0];

test('points are 3 for the score, 1 for the outcome and 0 otherwise, whatever a shoot-out says', () => {
  check(fewGoals, fewGoals, fewGoals, fewGoals, fewGoals, (home, away, homeScore, awayScore, homePens) => {
    const sameOutcome = [(a, b) => a > b, (a, b) => a === b].every(
      (holds) => holds(home, away) === holds(homeScore, awayScore),
    );
    const expected = home === homeScore && away === awayScore ? 3 : Number(sameOutcome);
    expect(
      settledPoints({ home, away }, { status: 'FINISHED', homeScore, awayScore, homePens, awayPens: 2 }),
    ).toBe(expected);
  });
});

test('only a finished match with both scores settles', () => {
  check(
    fc.constantFrom(...STATUSES),
    fc.option(fewGoals),
    fc.option(fewGoals),
    (status, homeScore, awayScore) => {
      const isSettled = settledPoints({ home: 0, away: 0 }, { status, homeScore, awayScore }) !== null;
      expect(isSettled).toBe(status === 'FINISHED' && homeScore !== null && awayScore !== null);
    },
  );
});

test('a match is open before its kickoff, or when the feed still called it postponed as that came', () => {
  const feedTimes = fc.constantFrom(-31_000, -30_000, 0, 1).map((offset) => KICKOFF + offset);
  check(fc.constantFrom(...STATUSES), feedTimes, time, (status, feedTime, now) => {
    const isOpen = lockReason(withPostponement({ ...BASE, status }, feedTime), now) === null;
    expect(isOpen).toBe(
      (['SCHEDULED', 'POSTPONED'].includes(status) && now < KICKOFF) ||
        (status === 'POSTPONED' && feedTime >= KICKOFF - 30_000),
    );
  });
});

const ABANDONED = { status: 'POSTPONED', interruption: 'ABANDONED' };

test.each([
  ['is still scheduled after its kickoff', { status: 'SCHEDULED' }, KICKOFF, 'kickoffPassed'],
  [
    'was abandoned at 2–3, and is to be resumed',
    { ...ABANDONED, homeScore: 2, awayScore: 3 },
    0,
    'abandoned',
  ],
  [
    'was abandoned at 0–0, and is to be resumed',
    { ...ABANDONED, homeScore: 0, awayScore: 0 },
    0,
    'abandoned',
  ],
  ['was abandoned, and is to be replayed', ABANDONED, 0, null],
  ['was abandoned, and whose replay is due', ABANDONED, KICKOFF, 'abandoned'],
  [
    'has a team only as it stands',
    { status: 'SCHEDULED', homeTeamId: null, homeAsItStands: 'a' },
    0,
    'undecided',
  ],
])('the lock of a match that %s', (_, fields, now, reason) => {
  expect(lockReason(withPostponement({ ...BASE, ...fields }, now), now)).toBe(reason);
});

test('no run of taps leaves 0–20', () => {
  const taps = fc.array(fc.tuple(fc.constantFrom('home', 'away'), fc.constantFrom(1, 1, 1, -1)), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  check(taps, (run) => {
    const score = run.reduce((current, [side, change]) => step(current, side, change), undefined);
    expect(
      [score.home, score.away].every((count) => Number.isInteger(count) && count >= 0 && count <= 20),
    ).toBe(true);
  });
});

test('storage and backups give back what was put in', () => {
  check(entries, (list) => {
    const predictions = list.map((one) =>
      settle(one, { ...BASE, status: 'FINISHED', homeScore: 1, awayScore: 1 }),
    );
    const deletions = [{ matchId: 'm9', homeTeamId: 'a', awayTeamId: 'b', deletedAt: BASE.kickoffUtc }];
    const record = { predictions, deletions };
    expect(decodePredictions(encodePredictions(record))).toEqual(record);
    expect(readBackup(writeBackup(record, NO_FAMILY))).toEqual({
      predictions: predictions.map(entryOf),
      deletions,
      family: NO_FAMILY,
    });
  });
});

test('a backup cut anywhere is refused with a reason', () => {
  check(entries, fc.nat(), (list, cut) => {
    const text = writeBackup({ predictions: list.map((one) => settle(one, BASE)), deletions: [] }, NO_FAMILY);
    expect(() => readBackup(text.slice(0, cut % text.length))).toThrow(PoolError);
  });
});

test('importing backups of any two moments, in either order, gives the later one', () => {
  const edits = fc.array(fc.tuple(fc.constantFrom('m1', 'm2'), fc.option(goals), time), { maxLength: 8 });
  const context = { matchOf: () => BASE, lockOf: () => null };
  const imported = (record, backup) => withEdits(record, planImport(backup, record, context).edits);
  const scoresOf = ({ predictions }) => predictions.map(({ matchId, home }) => `${matchId} ${home}`).sort();
  // The times run in any order, as on a phone whose clock is being changed.
  function edited(record, [matchId, home, now]) {
    const held = record.predictions.find((one) => one.matchId === matchId);
    if (home === null) return held ? withPredictionDeleted(record, held, now) : record;
    return withPicksSaved(record, [{ matchId, homeTeamId: 'a', awayTeamId: 'b', home, away: 0 }], now);
  }
  check(edits, edits, (first, then) => {
    const earlier = first.reduce(edited, NO_PREDICTIONS);
    const later = then.reduce(edited, earlier);
    expect(scoresOf([earlier, later].reduce(imported, NO_PREDICTIONS))).toEqual(scoresOf(later));
    expect(scoresOf([later, earlier].reduce(imported, NO_PREDICTIONS))).toEqual(scoresOf(later));
  });
});

test('a prediction earns the same whichever side its teams are on, nothing for others, and stands again', () => {
  check(entry, fewGoals, fewGoals, fc.constantFrom('c', undefined), (one, homeScore, awayScore, other) => {
    const match = { ...BASE, status: 'FINISHED', homeScore, awayScore };
    const swapped = {
      ...match,
      homeTeamId: 'b',
      awayTeamId: 'a',
      homeScore: awayScore,
      awayScore: homeScore,
    };
    const prediction = settle({ ...one, home: one.home % 4, away: one.away % 4 }, match);
    expect(settle(prediction, swapped)).toMatchObject({ home: prediction.away, points: prediction.points });
    const setAside = settle(prediction, { ...match, awayTeamId: other });
    expect([isSetAside(setAside), setAside.points, alignedTo(setAside, setAside.match)]).toEqual([
      true,
      null,
      null,
    ]);
    expect(settle(throughStorage(setAside), match)).toEqual(prediction);
  });
});

test.each([
  [{ status: 'HALFTIME', interruption: 'SUSPENDED' }, 'started'],
  [{ status: 'POSTPONED', interruption: 'ABANDONED' }, 'abandoned'],
  [{ status: 'UNKNOWN' }, 'unconfirmed'],
])('%j is locked and unsettled, also as read from storage', (state, reason) => {
  const match = withPostponement({ ...BASE, homeScore: 1, awayScore: 0, ...state }, KICKOFF + 1);
  const made = { matchId: 'm1', home: 1, away: 0, createdAt: BASE.kickoffUtc, updatedAt: BASE.kickoffUtc };
  const stored = throughStorage(settle(made, match));
  expect([lockReason(stored.match, KICKOFF + 1), stored.points]).toEqual([reason, null]);
});
