import * as fc from 'fast-check';
import { STATUSES } from '../../contract';
import {
  decodeStored,
  encodeStored,
  entryOf,
  lockReason,
  MAX_GOALS,
  PoolError,
  settle,
  settledPoints,
  step,
  withPostponement,
  byPickKey,
  alignedTo,
  isSetAside,
} from '.';
import { planImport, readBackup, writeBackup } from './backup';
import { NO_FAMILY } from './family';

const check = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 300 });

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

test('a match is open before its kickoff, or when it was still postponed after it', () => {
  check(fc.constantFrom(...STATUSES), time, time, (status, heardAt, now) => {
    const isOpen = lockReason(withPostponement({ ...BASE, status }, heardAt), now) === null;
    expect(isOpen).toBe(
      (['SCHEDULED', 'POSTPONED'].includes(status) && now < KICKOFF) ||
        (status === 'POSTPONED' && heardAt >= KICKOFF),
    );
  });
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
    expect(decodeStored(encodeStored(predictions))).toEqual(predictions);
    expect(readBackup(writeBackup(predictions, NO_FAMILY)).entries).toEqual(predictions.map(entryOf));
  });
});

test('a backup cut anywhere is refused with a reason', () => {
  check(entries, fc.nat(), (list, cut) => {
    const text = writeBackup(
      list.map((one) => settle(one, BASE)),
      NO_FAMILY,
    );
    expect(() => readBackup(text.slice(0, cut % text.length))).toThrow(PoolError);
  });
});

test('an import adds whatever the phone lacks, and replaces only older, open predictions', () => {
  check(entry, fc.option(entry), fc.boolean(), (incoming, other, isLocked) => {
    const existing = other && settle({ ...other, matchId: incoming.matchId }, BASE);
    const moment = { matchOf: () => BASE, lockOf: () => (isLocked ? 'started' : null) };
    const { added, replaced } = planImport([incoming], byPickKey(existing ? [existing] : []), moment);
    const differs = existing && (existing.home !== incoming.home || existing.away !== incoming.away);
    expect(added.length === 1).toBe(!existing);
    expect(replaced.length === 1).toBe(
      Boolean(differs && !isLocked && incoming.updatedAt > existing.updatedAt),
    );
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
    expect(settle(decodeStored(encodeStored([setAside]))[0], match)).toEqual(prediction);
  });
});

test.each([
  [{ status: 'HALFTIME', interruption: 'SUSPENDED' }, 'started'],
  [{ status: 'POSTPONED', interruption: 'ABANDONED' }, 'abandoned'],
  [{ status: 'UNKNOWN' }, 'unconfirmed'],
])('%j is locked and unsettled, also as read from storage', (state, reason) => {
  const match = withPostponement({ ...BASE, homeScore: 1, awayScore: 0, ...state }, KICKOFF + 1);
  const made = { matchId: 'm1', home: 1, away: 0, createdAt: BASE.kickoffUtc, updatedAt: BASE.kickoffUtc };
  const [stored] = decodeStored(encodeStored([settle(made, match)]));
  expect([lockReason(stored.match, KICKOFF + 1), stored.points]).toEqual([reason, null]);
});
