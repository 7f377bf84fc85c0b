import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  byMinute,
  creditedSide,
  endOfPeriod,
  hasBegun,
  isPastNormalTime,
  isStillToPlay,
  isUnderWay,
  minuteText,
  parseMinute,
  periodAt,
  PERIODS,
  playCounts,
  scoreFrom,
  stateOf,
  STATES,
  STATUSES,
  statusFields,
} from './index.js';

test('a state means the same in a file and in the feed', () => {
  const meanings = new Map([
    [isStillToPlay, ['SCHEDULED', 'POSTPONED']],
    [isUnderWay, ['LIVE', 'HALFTIME', 'SUSPENDED']],
    [playCounts, ['LIVE', 'HALFTIME', 'FINISHED', 'SUSPENDED']],
    [hasBegun, ['LIVE', 'HALFTIME', 'FINISHED', 'SUSPENDED', 'ABANDONED']],
  ]);
  for (const [holds, states] of meanings) {
    for (const state of STATES) {
      assert.equal(holds({ status: state }), states.includes(state), `${holds.name} ${state}`);
      assert.equal(holds({ interruption: null, ...statusFields(state) }), states.includes(state));
    }
    assert.equal(holds({ status: 'UNKNOWN' }), false);
  }
  for (const state of STATES) {
    assert.ok(STATUSES.includes(statusFields(state).status));
    assert.equal(stateOf(statusFields(state)), state);
  }
});

test('a minute belongs to one period', () => {
  assert.deepEqual(PERIODS.map(endOfPeriod), [45, 90, 105, 120, undefined]);
  assert.deepEqual(
    [0, 45, 46, 90, 91, 105, 106, 120, 123].map((minute) => PERIODS.indexOf(periodAt(minute))),
    [0, 0, 1, 1, 2, 2, 3, 3, 3],
  );
  assert.deepEqual([undefined, ...PERIODS].filter(isPastNormalTime), PERIODS.slice(2));
});

test('minutes are read, ordered and written back', () => {
  const inOrder = ['0', '9', '45', '45+2', '45+10', '46', '90+4', '91', '105+1', '120', '120+3'];
  fc.assert(
    fc.property(fc.shuffledSubarray(inOrder, { minLength: inOrder.length }), (texts) => {
      assert.deepEqual(texts.map(parseMinute).sort(byMinute).map(minuteText), inOrder);
    }),
    { seed: 1, numRuns: 20 },
  );
  assert.deepEqual(parseMinute(' 90 + 4 '), { minute: 90, addedMinute: 4 });
  for (const text of ['', '121', '44+2', '90+', '+2', '-1', '4.5', 'half', undefined]) {
    assert.equal(parseMinute(text), null, text);
  }
});

test('an own goal counts for the other side', () => {
  const events = [
    { type: 'GOAL', teamId: 'mex' },
    { type: 'OWN_GOAL', teamId: 'rsa' },
    { type: 'PENALTY_GOAL', teamId: 'rsa' },
    { type: 'RED', teamId: 'rsa' },
  ];
  const score = scoreFrom({ homeTeamId: 'mex', awayTeamId: 'rsa' }, events);
  assert.deepEqual(score, { homeScore: 2, awayScore: 1 });
  assert.equal(creditedSide('home', 'OWN_GOAL'), 'away');
  assert.equal(creditedSide('home', 'YELLOW'), 'home');
});

test('the vocabulary imports nothing, since the desk’s page loads it unbundled', () => {
  assert.doesNotMatch(readFileSync(new URL('football.js', import.meta.url), 'utf8'), /^import\b|from '/m);
});
