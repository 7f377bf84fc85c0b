// What can be read but cannot be so in football is published as typed, and reported.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile } from '../../test/folders.js';
import { knockoutFile, listOf, publish, real, scoreOf, shippedMatch } from '../../test/matchFiles.js';

const GOAL = '{ minute: 39, type: GOAL, team: mar, player: 2 }';
const inGroup = (...lines) => ({ m1: matchFile(lines.join('\n')) });
const m74With = (from, to) => ({ m74: shippedMatch('m74').replace(from, to) });
const kicks = (...results) =>
  listOf('shootout', ...results.map((scored, n) => `{ team: ${n % 2 ? 'par' : 'ger'}, scored: ${scored} }`));
const m74Saying = (...lines) => ({ m74: knockoutFile('m74', lines.join('\n')) });
const LEVEL = 'homeScore: 1\nawayScore: 1';

for (const [texts, fault] of [
  [m74With('player: 8, off: 23', 'player: 23, off: 8'), /events #2 player: “ger-23” is playing already/],
  [m74With('player: 10, off: 26', 'player: 10, off: 23'), /events #6 off: “ger-23” has already left/],
  [m74With('player: 7, assist', 'player: 9, assist'), /events #3 player: “ger-9” did not start, and has not/],
  [m74With('assist: 17', 'assist: 23'), /events #3 assist: “ger-23” has already left/],
  [m74With('assist: 17', 'assist: 7'), /events #3 player: “ger-7” is named twice/],
  [m74With('YELLOW, team: ger, player: 10', 'YELLOW, team: ger, player: 7'), /#18 type: .*SECOND_YELLOW/],
  [m74With('YELLOW, team: par, player: 23', 'SECOND_YELLOW, team: par, player: 21'), /no earlier YELLOW/],
  [m74With('player: 7, scored', 'player: 23, scored'), /shootout #1 player: “ger-23” has already left/],
  [m74With('homePens: 3', 'homePens: 2'), /homePens: the score is 2–4, but the kicks make it 3–4/],
  [m74Saying('status: SCHEDULED\nawayTeamId: bra'), /awayTeamId: “bra” cannot take the slot 3ABCDF.*“par”/],
  [m74Saying('status: FINISHED', LEVEL), /status: is FINISHED at 1–1 with no winner/],
  [m74Saying('status: FINISHED', LEVEL, kicks('yes', 'no')), /status: .*have not decided the shoot-out/],
  [m74Saying('status: LIVE', kicks('yes', 'no', 'yes', 'no', 'yes', 'no', 'yes')), /#7: comes after/],
  [m74Saying('status: LIVE', kicks('yes', 'no').replace('par', 'ger')), /#2 team: .*the kick before it/],
  [m74Saying('status: LIVE\nhomeScore: 1\nawayScore: 0', kicks('yes')), /shootout: belongs to a drawn/],
  [{ m74: knockoutFile('m74').replace('1E', 'W300') }, /homeSlot: unknown match/],
]) {
  test(`a knockout match is published and reported: ${fault.source}`, () => {
    const { edition, faults } = publish(texts, { among: real.matches });
    assert.match(
      faults.find((line) => line.startsWith('m74')),
      fault,
    );
    assert.equal(edition.match('m74').events.length, texts.m74.includes('events') ? 22 : 0);
  });
}

const stats = (home, away = '') => `status: LIVE\nstats:\n  home: { ${home} }\n  away: { ${away} }`;
const halves = (...times) =>
  `periods:\n  FIRST_HALF: { start: ${times[0]}, end: ${times[1]} }\n  SECOND_HALF: { start: ${times[2]} }`.replaceAll(
    /\d\d:\d\d/g,
    '2026-06-24T$&Z',
  );

for (const [texts, score, fault] of [
  [inGroup('status: FINISHED'), '?–?', /status: is FINISHED with no score/],
  [inGroup(stats('possession: 66', 'possession: 44')), '0–0', /stats possession: 66 and 44 add up to 110/],
  [inGroup(stats('shots: 3, shotsOnTarget: 7')), '0–0', /home shotsOnTarget: 7 is more than the 3 shots/],
  [inGroup('status: LIVE\nminute: 112'), '0–0', /minute: a group match has no extra time/],
  [inGroup('status: LIVE', listOf('events', GOAL.replace('39', '93'))), '1–0', /#1 minute: .*write 90\+3/],
  [inGroup('status: LIVE\nhomeScore: 2\nawayScore: 0', listOf('events', GOAL)), '2–0', /events make it 1–0/],
  [
    inGroup('status: LIVE', listOf('events', GOAL, GOAL.replace(', player: 2', ''))),
    '2–0',
    /#2: repeats a goal/,
  ],
  [inGroup('status: LIVE\nhomeScore: 1'), '1–?', /awayScore: is missing/],
  [inGroup('status: SCHEDULED', listOf('events', GOAL)), '?–?', /status: is SCHEDULED, but a goal/],
  [inGroup('status: SCHEDULED', halves('22:00', '22:47', '23:03')), '?–?', /a period has started/],
  [inGroup('status: LIVE', halves('22:00', '21:47', '23:03')), '0–0', /FIRST_HALF: ends before it starts/],
  [inGroup('status: LIVE', halves('22:00', '22:47', '22:03')), '0–0', /SECOND_HALF: starts before the last/],
  [inGroup('status: SUSPENDED', halves('22:00', '22:47', '23:03')), '0–0', /suspensions: needs an entry/],
  [{ m1: matchFile().replace('hai', 'ven') }, '?–?', /awayTeamId: unknown team.*ven/],
  [{ m1: matchFile().replace('hai', 'mex') }, '?–?', /awayTeamId: “mex” is in group A, not C/],
  [{ m1: matchFile().replace('hai', 'mar') }, '?–?', /awayTeamId: is the home team too/],
]) {
  test(`a group match is published and reported: ${fault.source}`, () => {
    const { edition, faults } = publish(texts);
    assert.deepEqual([scoreOf(edition.match('m1').match), faults.length], [score, 1]);
    assert.match(faults[0], fault);
  });
}

test('a group’s winner in a third’s slot is reported before the other groups are over', () => {
  const among = real.matches.filter(({ group }) => group === 'A' || group === 'C');
  const faultsWith = (teamId) =>
    publish(m74Saying(`status: SCHEDULED\nawayTeamId: ${teamId}`), { among }).faults;
  assert.deepEqual(faultsWith('bra'), ['m74: awayTeamId: “bra” cannot take the slot 3ABCDF']);
  assert.deepEqual(faultsWith('esp'), ['m74: awayTeamId: “esp” cannot take the slot 3ABCDF']);
  assert.deepEqual([faultsWith('sco'), faultsWith('par')], [[], []]);
});

test('the clock shows up a match that is live too early or for too long', () => {
  const faultsAt = (now, ...lines) => publish(inGroup('status: LIVE', ...lines), { now }).faults.join();
  const running = halves('22:00', '22:47', '23:03');
  assert.match(faultsAt('2026-06-23T22:00Z'), /status: is LIVE, but the kickoff is not until 2026-06-24T22/);
  assert.match(faultsAt('2026-06-26T22:00Z'), /status: is still LIVE, hours after its last time stamp/);
  assert.match(faultsAt('2026-06-25T00:30Z', running), /periods SECOND_HALF: has run 30 minutes over/);
  assert.match(faultsAt('2026-06-24T22:10Z', running), /periods: has a time that is still to come/);
  assert.equal(faultsAt('2026-06-24T21:50Z') + faultsAt('2026-06-24T23:50Z', running), '');
});

test('a match that is still SCHEDULED long after its kickoff is reported', () => {
  const faultsAt = (now, status = 'SCHEDULED') =>
    publish(inGroup(`status: ${status}`), { now }).faults.join();
  assert.match(faultsAt('2026-06-24T22:50Z'), /status: is still SCHEDULED over 30 minutes after its kickoff/);
  assert.equal(faultsAt('2026-06-25T08:00Z'), faultsAt('2026-06-24T22:50Z'));
  assert.equal(faultsAt('2026-06-24T22:20Z') + faultsAt('2026-06-25T08:00Z', 'POSTPONED'), '');
});

test('an event in a minute that the match has not reached is reported', () => {
  const firstHalf = (end = '') => `periods:\n  FIRST_HALF: { start: 2026-06-24T22:00Z, end: ${end} }`;
  const faultsWith = (minute, now, clock = firstHalf()) =>
    publish(inGroup('status: LIVE', clock, listOf('events', GOAL.replace('39', minute))), {
      now,
    }).faults.join();
  assert.match(faultsWith(83, '2026-06-24T22:38Z'), /events #1 minute: 83 is ahead of the match’s clock/);
  assert.match(faultsWith(83), /83 is ahead/);
  assert.match(faultsWith(38, '2026-06-24T22:08Z'), /38 is ahead/);
  assert.match(faultsWith(47, '2026-06-24T22:47Z'), /47 is ahead/);
  assert.equal(faultsWith(40, '2026-06-24T22:38Z') + faultsWith('45+2', '2026-06-24T22:47Z'), '');
  assert.equal(faultsWith(46, '2026-06-24T22:55Z', firstHalf('2026-06-24T22:48Z')), '');
});

test('an awarded score need not agree with the goals, but must be stated', () => {
  const awarded = (...lines) =>
    publish(inGroup('status: FINISHED\nawarded: yes', listOf('events', GOAL), ...lines));
  const { edition, faults } = awarded('homeScore: 0\nawayScore: 3');
  assert.deepEqual([scoreOf(edition.match('m1').match), faults], ['0–3', []]);
  assert.match(awarded().faults.join(), /awarded: needs the score that was given/);
});

test('a banned player in a lineup is reported, unless his ban was lifted', () => {
  const m81 = shippedMatch('m81');
  assert.deepEqual(publish({ m81 }, { among: real.matches }).faults, []);
  assert.deepEqual(publish({ m81: m81.replace(/, ban: 0/, '') }, { among: real.matches }).faults, [
    'm94: lineups: “usa-20” is banned from this match by a card in m81; if the ban was lifted, give that card ban: 0',
  ]);
});

test('a final place that only the draw decides is reported, and the world ranking settles it', () => {
  const goalless = ({ id, homeTeamId, awayTeamId }) => [
    id,
    matchFile('status: FINISHED\nhomeScore: 0\nawayScore: 0').replace(
      'mar\nawayTeamId: hai',
      `${homeTeamId}\nawayTeamId: ${awayTeamId}`,
    ),
  ];
  const texts = Object.fromEntries(real.matches.filter(({ group }) => group === 'C').map(goalless));
  const teams = real.teams.map(({ worldRanking, ...team }) => team);
  assert.match(
    publish(texts, { teams }).faults.join(),
    /^bra: worldRanking: only the order of the draw .*bra, mar, hai, sco;/,
  );
  assert.deepEqual(publish(texts).faults, []);
});

test('without one squad line, every match and result stays, and the player is reported', () => {
  const teams = real.teams.map((team) => ({ ...team, squad: team.squad.filter(({ id }) => id !== 'mar-2') }));
  const { edition, faults } = publish({}, { among: real.matches, teams });
  const results = (source) => source.matches().map((match) => match.id + scoreOf(match));
  assert.deepEqual(results(edition), results(publish({}, { among: real.matches }).edition));
  assert.equal(new Set(faults.map((fault) => fault.split(':')[0])).size, 6);
  for (const fault of faults) assert.match(fault, /unknown player: .*“mar-2”/);
});
