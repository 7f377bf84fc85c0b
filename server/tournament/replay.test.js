import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { scoreFrom } from '../../contract/index.js';
import { editionOf } from '../feed/edition.js';
import { groupFolderWith, loadFolder, loadTournament, matchFile } from '../test/folders.js';

const { content } = await loadTournament();
const SEEDED = { seed: 2026, numRuns: 12 };
const MINUTE = 60_000;

const replayAt = (now, source = content) =>
  editionOf(source, { now: new Date(now).getTime(), isReplay: true });
const matchAt = (id, now) => replayAt(now).match(id).match;
const pick = (record, names) => names.split(' ').map((name) => record[name]);

const LISTS = [
  'matches',
  'standings',
  'scorers',
  'teams',
  'availability',
  'transfers',
  'articles',
  'jackpot',
];
const everythingIn = (edition) =>
  JSON.stringify([
    LISTS.map((list) => edition[list]()),
    content.matches.map(({ id }) => edition.match(id)),
    content.teams.map(({ id }) => edition.team(id)),
    content.articles.map(({ id }) => edition.article(id) || null),
  ]);

// From just before a kickoff to just after the last whistle, where a leak would be.
const instants = fc
  .tuple(fc.constantFrom(...content.matches), fc.noBias(fc.integer({ min: -80 * MINUTE, max: 190 * MINUTE })))
  .map(([match, offset]) => Date.parse(match.kickoffUtc) + offset);

/** The same tournament up to `now`, and a different one after it. */
function withAnotherFuture(now) {
  const groupsAreOver = content.matches.every(
    ({ stage, periods }) => stage !== 'GROUP' || periods.at(-1).end <= now,
  );

  function rewrite(match) {
    if (match.periods.at(-1).end <= now)
      return { ...match, events: match.events.filter(({ at }) => at <= now) };
    const hasBegun = match.periods[0].start <= now;
    const lateGoal = { id: 'late', minute: 90, type: 'GOAL', teamId: match.homeTeamId, at: now + 1 };
    const lateKick = { teamId: match.homeTeamId, scored: true, at: now + 1 };
    const totals = { possession: 1, shots: 77, shotsOnTarget: 77, corners: 77, fouls: 77 };
    const isAnnounced = (slot) => !slot || hasBegun || (groupsAreOver && slot.startsWith('3'));
    return {
      ...match,
      ...{ homeScore: 9, awayScore: 9, homePens: 5, awayPens: 4 },
      ...(!isAnnounced(match.homeSlot) && { homeTeamId: 'hai' }),
      ...(!isAnnounced(match.awaySlot) && { awayTeamId: 'pan' }),
      ...(Date.parse(match.kickoffUtc) > now + 60 * MINUTE && { lineups: [] }),
      events: [...match.events.filter(({ at }) => at <= now), lateGoal],
      shootout: [...match.shootout.filter(({ at }) => at <= now), lateKick],
      suspensions: [{ start: now + 1, end: now + 2 }],
      note: 'To come',
      afterExtraTime: true,
      stats: { home: { ...match.stats.home, ...totals }, away: { ...match.stats.away, ...totals } },
    };
  }

  const upToNow = (records, name) => records.filter((record) => Date.parse(record[name]) <= now);
  return {
    ...content,
    matches: content.matches.map(rewrite),
    articles: upToNow(content.articles, 'publishedAt'),
    availability: upToNow(content.availability, 'updatedAt'),
    transfers: upToNow(content.transfers, 'date'),
    jackpot: upToNow(content.jackpot, 'updatedAt'),
  };
}

test('a replay never reveals its future: with another future, every answer is the same', () => {
  fc.assert(
    fc.property(
      instants,
      (now) => everythingIn(replayAt(now)) === everythingIn(replayAt(now, withAnotherFuture(now))),
    ),
    { ...SEEDED, examples: [[Date.parse('2026-06-01T00:00Z')], [Date.parse('2026-06-29T23:20Z')]] },
  );
});

test('an edition holds until the instant that it names', () => {
  fc.assert(
    fc.property(instants, (now) => {
      const edition = replayAt(now);
      const lastInstant = Math.min(edition.validUntil - 1, Date.parse('2030-01-01'));
      return lastInstant >= now && everythingIn(edition) === everythingIn(replayAt(lastInstant));
    }),
    { ...SEEDED, numRuns: 8 },
  );
});

test('in play, the score is that of the goals shown, and no statistic runs ahead of the clock', () => {
  const order = ({ minute, addedMinute }) => minute * 100 + (addedMinute ?? 0);
  fc.assert(
    fc.property(instants, (now) => {
      const edition = replayAt(now);
      for (const { id } of edition.matches().filter(({ minute }) => minute)) {
        const { match, events, stats } = edition.match(id);
        assert.deepEqual(pick(match, 'homeScore awayScore'), Object.values(scoreFrom(match, events)));
        const { shotMinutes } = content.matches.find((source) => source.id === id).stats.home;
        assert.ok(stats[0].shots <= shotMinutes.filter((shot) => order(shot) <= order(match)).length);
        assert.deepEqual(pick(stats[0], 'possession shotsOnTarget'), [null, null]);
      }
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('the default replay opens on two matches in play, with a goal 45 seconds away', () => {
  const start = replayAt('2026-06-24T22:38:30Z');
  const live = start.matches().filter(({ status }) => status === 'LIVE');
  assert.deepEqual(
    live.map((match) => pick(match, 'homeTeamId homeScore awayScore awayTeamId').join(' ')),
    ['sco 0 1 bra', 'mar 0 1 hai'],
  );
  assert.equal(matchAt('m50', '2026-06-24T22:39:14Z').homeScore, 0);
  assert.deepEqual(pick(matchAt('m50', '2026-06-24T22:39:15Z'), 'homeScore minute'), [1, 39]);

  const important = (edition) => edition.articles().filter((article) => article.important).length;
  assert.deepEqual([important(start), important(replayAt('2026-06-25T12:00Z'))], [1, 3]);
  assert.ok(start.availability().length > 0 && start.transfers().length > 0 && start.jackpot());
});

test('every pause is HALFTIME', () => {
  const phase = (time) =>
    pick(matchAt('m74', `2026-06-29T${time}Z`), 'status period minute addedMinute homePens')
      .join(' ')
      .trim();
  assert.equal(phase('20:30:05'), 'SCHEDULED');
  assert.equal(phase('20:30:10'), 'LIVE FIRST_HALF 1');
  assert.equal(phase('21:16:30'), 'LIVE FIRST_HALF 45 2');
  assert.equal(phase('21:30:00'), 'HALFTIME FIRST_HALF 45 6');
  assert.equal(phase('22:30:00'), 'HALFTIME SECOND_HALF 90 6');
  assert.equal(phase('22:33:14'), 'LIVE EXTRA_FIRST 91');
  assert.equal(phase('23:15:00'), 'HALFTIME EXTRA_SECOND 120 3');
  assert.equal(phase('23:18:00'), 'LIVE PENALTIES');
  assert.equal(phase('23:28:24'), 'LIVE PENALTIES   3');
  assert.equal(phase('23:28:25'), 'FINISHED    3');
  assert.equal(matchAt('m42', '2026-06-22T23:55Z').status, 'HALFTIME');
});

test('a shoot-out is replayed kick by kick', () => {
  const { match, shootout, events } = replayAt('2026-06-29T23:22:30Z').match('m74');
  assert.deepEqual(pick(match, 'homeScore awayScore homePens awayPens'), [1, 1, 2, 2]);
  assert.deepEqual(shootout[0], {
    teamId: 'ger',
    playerId: 'ger-7',
    playerName: 'Kai Havertz',
    scored: false,
  });
  assert.deepEqual([shootout.length, events.length], [5, 22]);
});

test('a slot fills when it is decided, and the thirds when every group is over', () => {
  const sides = (id, now) => {
    const match = matchAt(id, now);
    return [match.homeTeamId ?? match.homePlaceholder, match.awayTeamId ?? match.awayPlaceholder];
  };
  assert.deepEqual(sides('m73', '2026-06-24T20:57Z'), ['Runner-up Group A', 'Runner-up Group B']);
  assert.deepEqual(sides('m73', '2026-06-24T20:59Z'), ['Runner-up Group A', 'can']);
  assert.deepEqual(sides('m74', '2026-06-24T20:59Z'), ['Winner Group E', 'TBD']);
  assert.deepEqual(sides('m74', '2026-06-28T03:00Z'), ['ger', 'TBD']);
  assert.deepEqual(sides('m74', '2026-06-28T05:00Z'), ['ger', 'par']);
  assert.deepEqual(sides('m89', '2026-06-29T23:28:24Z'), ['TBD', 'TBD']);
  assert.deepEqual(sides('m89', '2026-06-29T23:28:25Z'), ['par', 'TBD']);
  assert.deepEqual(sides('m103', '2026-07-15T00:00Z'), ['fra', 'TBD']);
});

test('a match with no time stamps replays on the usual timetable', async () => {
  const result = 'status: FINISHED\nhomeScore: 1\nawayScore: 0';
  const { content: plain } = await loadFolder(
    groupFolderWith({
      'matches/m1.yaml': matchFile(`${result}\nevents: [{ minute: 60, type: GOAL, team: mar }]`),
      'matches/m2.yaml': matchFile(result),
    }),
  );
  const state = (id, time) =>
    pick(replayAt(`2026-06-24T${time}Z`, plain).match(id).match, 'status homeScore');
  assert.deepEqual(state('m1', '21:59'), ['SCHEDULED', undefined]);
  assert.deepEqual(state('m1', '22:50'), ['HALFTIME', 0]);
  assert.deepEqual(state('m1', '23:14'), ['LIVE', 0]);
  assert.deepEqual(state('m1', '23:15'), ['LIVE', 1]);
  assert.deepEqual(state('m2', '23:15'), ['LIVE', undefined]);
  assert.deepEqual(state('m2', '23:45'), ['FINISHED', 1]);
});
