// The clock that a match's periods and suspensions give it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { matchFile } from '../test/folders.js';
import { knockoutFile, listOf, publish, real, scoreOf } from '../test/matchFiles.js';

const DAY = '2026-06-24T';
const dated = (text) => text.replaceAll(/\d\d:\d\d(:\d\d)?/g, `${DAY}$&Z`);
const periods = (...lines) => ['periods:', ...lines.map((line) => `  ${line}`)].join('\n');

const FIRST = 'FIRST_HALF: { start: 19:00, end: 19:47:30 }';
const BOTH_HALVES = periods(FIRST, 'SECOND_HALF: { start: 20:05 }');
const GOAL = listOf('events', '{ minute: 39, type: GOAL, team: mar, player: 2 }');

const fileOf = (lines) => matchFile(dated(lines.join('\n'))).replace(/(kickoffUtc: .*)T22/, '$1T19');
const editionAt = (time, lines, options) =>
  publish({ m1: fileOf(lines) }, { now: dated(time), ...options }).edition;

function clockAt(time, lines, options) {
  const { status, interruption, period, minute, addedMinute } = editionAt(time, lines, options).match(
    'm1',
  ).match;
  return [status, interruption, period, minute, addedMinute && `+${addedMinute}`].filter(Boolean).join(' ');
}

test('the minute runs by itself, into added time, and stops at 30 added', () => {
  const lines = ['status: LIVE', periods('FIRST_HALF: { start: 19:00:10 }')];
  assert.deepEqual(
    ['19:00:10', '19:01:09', '19:01:10', '19:45:09', '19:46:30', '23:00'].map((time) => clockAt(time, lines)),
    ['1', '1', '2', '45', '45 +2', '45 +30'].map((minute) => `LIVE FIRST_HALF ${minute}`),
  );
  assert.equal(editionAt('19:30', lines).validUntil, Date.parse(dated('19:30:10')));
  assert.equal(editionAt('23:00', lines).validUntil, Infinity);
  assert.equal(scoreOf(editionAt('19:30', lines).match('m1').match), '0–0');
});

test('a period’s end is a pause, and the next start resumes from its regulation minute', () => {
  assert.equal(clockAt('19:55', ['status: LIVE', periods(FIRST)]), 'HALFTIME FIRST_HALF 45 +3');
  assert.equal(clockAt('19:55', ['status: HALFTIME', periods(FIRST)]), 'HALFTIME FIRST_HALF 45 +3');
  assert.equal(clockAt('20:05', ['status: LIVE', BOTH_HALVES]), 'LIVE SECOND_HALF 46');
  assert.equal(clockAt('20:30', ['status: HALFTIME', BOTH_HALVES]), 'HALFTIME SECOND_HALF');
});

test('a minute or a score that the file states wins', () => {
  const lines = ['status: live\nminute: 45+2\nhomeScore: 1\nawayScore: 0', BOTH_HALVES];
  const { match, events, stats } = editionAt('20:30', lines).match('m1');
  assert.deepEqual([clockAt('20:30', lines), scoreOf(match), events], ['LIVE 45 +2', '1–0', []]);
  assert.deepEqual([stats[0].possession, stats[0].shots, stats[0].yellow], [null, null, null]);
});

test('a storm stops the minute at 60, and it resumes from there', () => {
  const stopped = [
    BOTH_HALVES,
    listOf('suspensions', '{ start: 20:19:30 }'),
    'note: Tormenta <b>eléctrica</b>',
  ];
  for (const status of ['status: SUSPENDED', 'status: LIVE']) {
    assert.equal(clockAt('21:30', [status, ...stopped]), 'HALFTIME SUSPENDED SECOND_HALF 60');
  }
  const edition = editionAt('21:30', ['status: SUSPENDED', GOAL, ...stopped]);
  assert.equal(edition.match('m1').match.note, 'Tormenta <b>eléctrica</b>');
  assert.deepEqual([edition.validUntil, edition.scorers().length], [Date.parse('2026-06-26T08:19:30Z'), 1]);
  assert.equal(edition.standings().find(({ teamId }) => teamId === 'mar').live.points, 3);

  const resumed = ['status: LIVE', BOTH_HALVES, listOf('suspensions', '{ start: 20:19:30, end: 22:00 }')];
  assert.equal(clockAt('22:00:29', resumed), 'LIVE SECOND_HALF 60');
  assert.equal(clockAt('22:00:30', resumed), 'LIVE SECOND_HALF 61');
});

test('the minute is the time played, however the suspensions fall or overlap', () => {
  const start = Date.parse(dated('19:00'));
  const iso = (minutes) => new Date(start + minutes * 60_000).toISOString();
  const spans = fc.array(fc.tuple(fc.integer({ min: -10, max: 50 }), fc.nat(20)), { maxLength: 3 });
  fc.assert(
    fc.property(spans, fc.nat(70), (stops, elapsed) => {
      const isStopped = (minute) => stops.some(([from, length]) => minute >= from && minute < from + length);
      const played = [...Array(elapsed).keys()].filter((minute) => !isStopped(minute)).length;
      const entries = stops.map(([from, length]) => `{ start: ${iso(from)}, end: ${iso(from + length)} }`);
      const text = [
        'status: LIVE',
        periods(`FIRST_HALF: { start: ${iso(0)} }`),
        listOf('suspensions', ...entries),
      ];
      const { match } = publish(
        { m1: matchFile(text.join('\n')) },
        { now: iso(elapsed + 0.5) },
      ).edition.match('m1');
      assert.equal(match.minute + (match.addedMinute ?? 0), played + 1);
      assert.equal(match.interruption, isStopped(elapsed) ? 'SUSPENDED' : undefined);
    }),
    { seed: 2026, numRuns: 50 },
  );
});

test('a suspension is no part of a player’s minutes, and is replayed', () => {
  const lines = [
    'status: FINISHED\nlineups:\n  home: { starters: 1 2 3 4 5 6 7 8 9 10 11 }',
    periods(FIRST, 'SECOND_HALF: { start: 20:05, end: 21:53:30 }'),
    listOf('suspensions', '{ start: 20:19:30, end: 21:19:30 }'),
  ];
  const edition = editionAt('23:00', lines);
  assert.deepEqual([edition.team('mar').squad[0].minutes, scoreOf(edition.match('m1').match)], [96, '0–0']);
  assert.deepEqual(
    ['20:10', '21:00', '21:29:30', '21:54'].map((time) => clockAt(time, lines, { isReplay: true })),
    ['LIVE SECOND_HALF 51', 'HALFTIME SUSPENDED SECOND_HALF 60', 'LIVE SECOND_HALF 70', 'FINISHED'],
  );
});

test('an abandoned match keeps its score and events, and counts for nothing', () => {
  const lines = ['status: ABANDONED', GOAL, BOTH_HALVES, listOf('suspensions', '{ start: 20:19:30 }')];
  const edition = editionAt('23:00', lines);
  const { match, events } = edition.match('m1');
  assert.deepEqual(
    [clockAt('23:00', lines), scoreOf(match), events.length],
    ['POSTPONED ABANDONED SECOND_HALF 60', '1–0', 1],
  );
  assert.deepEqual(edition.standings(), editionAt('23:00', ['status: SCHEDULED']).standings());
  assert.deepEqual([edition.scorers(), edition.team('mar').stats.played], [[], 0]);
  assert.equal(clockAt('20:10', lines, { isReplay: true }), 'LIVE SECOND_HALF 51');
  assert.equal(clockAt('20:20', lines, { isReplay: true }), 'POSTPONED ABANDONED SECOND_HALF 60');
});

test('extra time is said of a finished knockout match, whichever way its file shows it', () => {
  const afterExtraTime = (...lines) =>
    publish({ m74: knockoutFile('m74', dated(lines.join('\n'))) }, { among: real.matches }).edition.match(
      'm74',
    ).match.afterExtraTime;
  const goalAt = (minute) => listOf('events', `{ minute: ${minute}, type: GOAL, team: ger }`);
  const RESULT = 'status: FINISHED\nhomeScore: 1\nawayScore: 0';
  assert.equal(afterExtraTime('status: FINISHED', goalAt(98)), true);
  assert.equal(afterExtraTime(RESULT, periods('EXTRA_FIRST: { start: 21:00 }')), true);
  assert.equal(afterExtraTime(RESULT, 'afterExtraTime: yes'), true);
  assert.equal(afterExtraTime('status: FINISHED', goalAt('90+8')), undefined);
  assert.equal(afterExtraTime('status: LIVE', goalAt(98)), undefined);
});

test('an abandoned match stops at the minute of its suspension, of its period’s end, or that it states', () => {
  const abandoned = (...lines) => clockAt('23:00', ['status: ABANDONED', ...lines]).replace('POSTPONED ', '');
  assert.equal(
    abandoned(BOTH_HALVES, listOf('suspensions', '{ start: 20:21:30 }')),
    'ABANDONED SECOND_HALF 62',
  );
  assert.equal(
    abandoned(periods(FIRST, 'SECOND_HALF: { start: 20:05, end: 20:21:30 }')),
    'ABANDONED SECOND_HALF 62',
  );
  assert.equal(
    abandoned(periods(FIRST), listOf('suspensions', '{ start: 19:55 }')),
    'ABANDONED FIRST_HALF 45 +3',
  );
  assert.equal(abandoned('minute: 62'), 'ABANDONED 62');
  assert.equal(abandoned(BOTH_HALVES), 'ABANDONED SECOND_HALF');
});

const NEXT_DAY = '2026-06-25T';
const matchOn = (now, lines, options) =>
  publish({ m1: fileOf(lines).replaceAll(`tomorrow ${DAY}`, NEXT_DAY) }, { now, ...options }).edition.match(
    'm1',
  ).match;

test('a match that resumes the next day is in play, and says when it resumed from then on', () => {
  const stop = listOf('suspensions', '{ start: 19:29:30, end: tomorrow 15:00 }');
  const live = ['status: LIVE', periods('FIRST_HALF: { start: 19:00 }'), stop];
  const over = [
    'status: FINISHED',
    periods(
      'FIRST_HALF: { start: 19:00, end: tomorrow 15:17 }',
      'SECOND_HALF: { start: tomorrow 15:32, end: tomorrow 16:20 }',
    ),
    stop,
  ];
  const stateAt = (time, ...rest) => {
    const { status, minute, resumedUtc, inDoubt } = matchOn(`${NEXT_DAY}${time}Z`, ...rest);
    return [status, minute, resumedUtc, inDoubt];
  };
  const RESUMED = `${NEXT_DAY}15:00:00Z`;
  assert.deepEqual(stateAt('15:10', live), ['LIVE', 40, RESUMED, undefined]);
  assert.deepEqual(stateAt('23:00', over), ['FINISHED', undefined, RESUMED, undefined]);
  assert.deepEqual(stateAt('14:59', over, { isReplay: true }), ['HALFTIME', 30, undefined, undefined]);
  assert.deepEqual(stateAt('15:10', over, { isReplay: true }), ['LIVE', 40, RESUMED, undefined]);

  // The result was left to stand: the suspension ends with the match, and nothing more was played.
  const calledOff = ['status: FINISHED', periods('FIRST_HALF: { start: 19:00, end: tomorrow 15:00 }'), stop];
  assert.equal(matchOn(`${NEXT_DAY}23:00Z`, calledOff).resumedUtc, undefined);
});

test('a match is in doubt once it has been under way for too long after its last time stamp', () => {
  const cases = [
    [['status: LIVE', BOTH_HALVES], `${DAY}22:05Z`],
    [['status: LIVE', periods(FIRST)], `${DAY}23:47:30Z`],
    [['status: LIVE\nminute: 80'], `${DAY}23:00Z`],
    [['status: SUSPENDED', BOTH_HALVES, listOf('suspensions', '{ start: 20:20 }')], '2026-06-26T08:20Z'],
  ];
  for (const [lines, from] of cases) {
    const [before, after] = [-1, 0].map(
      (offset) => publish({ m1: fileOf(lines) }, { now: Date.parse(from) + offset }).edition,
    );
    assert.deepEqual(
      [before.match('m1').match.inDoubt, before.validUntil, after.match('m1').match.inDoubt],
      [undefined, Date.parse(from), true],
    );
  }
  for (const status of ['SCHEDULED', 'POSTPONED', 'ABANDONED', 'FINISHED']) {
    assert.equal(matchOn('2026-07-01', [`status: ${status}`, BOTH_HALVES]).inDoubt, undefined);
  }
});

test('the real match that stood still for two hours at half-time is not in doubt', () => {
  const among = real.matches.filter(({ id }) => id === 'm42');
  const now = among[0].stamps.SECOND_HALF.start - 1;
  const { status, inDoubt } = publish({}, { among, now, isReplay: true }).edition.match('m42').match;
  assert.deepEqual([status, inDoubt], ['HALFTIME', undefined]);
});
