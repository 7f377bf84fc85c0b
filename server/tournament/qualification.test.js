import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { QUALIFYING_THIRDS } from '../../contract/index.js';
import { publish, real } from '../test/matchFiles.js';
import { groupsOf } from './groups.js';
import { liveStandingsOf, standingsOf } from './standings.js';
import { tableRowsOf } from './tournament.js';

const { teams } = real;
const fixtures = real.matches
  .filter(({ stage }) => stage === 'GROUP')
  .map(({ stage, group, matchday, homeTeamId, awayTeamId }) => ({
    stage,
    group,
    matchday,
    homeTeamId,
    awayTeamId,
  }));

const rowsOf = (matches) =>
  tableRowsOf({
    standings: standingsOf(teams, matches),
    liveStandings: liveStandingsOf(teams, matches),
    bracket: { groups: groupsOf(teams, matches) },
  });
const fateOf = ({ rank, thirdRank }) => (rank <= 2 || thirdRank <= QUALIFYING_THIRDS ? 'THROUGH' : 'OUT');
const rowsAt = (now) => publish({}, { among: real.matches, now, isReplay: true }).edition.standings();
const rowOf = (rows, teamId) => rows.find((row) => row.teamId === teamId);

const perMatch = (value) => fc.array(value, { minLength: fixtures.length, maxLength: fixtures.length });
const resultsOf = (...goals) =>
  perMatch(
    fc.noBias(
      fc.record({
        homeScore: fc.constantFrom(...goals),
        awayScore: fc.constantFrom(...goals),
        reds: fc.nat(1),
      }),
    ),
  );
const played = (fixture, { reds, ...score }, status) => ({
  ...fixture,
  ...score,
  status,
  events: Array(reds).fill({ type: 'RED', teamId: fixture.homeTeamId }),
});

// Low scores make the ties that matter. Each group has got to a point of its own, most of them near the end.
const tournaments = fc
  .tuple(resultsOf(0, 1, 2), perMatch(fc.noBias(fc.nat(99))), fc.constantFrom(10, 40, 90))
  .map(([results, draws, share]) =>
    fixtures.map((fixture, index) => {
      const isOpen = draws[index] < share / [30, 6, 1][fixture.matchday - 1];
      return played(
        fixture,
        results[index],
        isOpen ? ['LIVE', 'HALFTIME', 'POSTPONED'][draws[index] % 3] : 'FINISHED',
      );
    }),
  );

test('before any match, nobody is marked and no row has another standing', () => {
  assert.deepEqual(
    rowsAt('2026-06-10T12:00Z').filter(({ fate, live }) => fate || live),
    [],
  );
});

test('while South Africa lead Korea, they are second as it stands, and only Mexico is through', () => {
  const rows = rowsAt('2026-06-25T02:40Z');
  const [mex, rsa, kor] = ['mex', 'rsa', 'kor'].map((teamId) => rowOf(rows, teamId));
  assert.deepEqual([rsa.rank, rsa.played, rsa.live.rank, rsa.live.played, kor.live.rank], [4, 2, 2, 3, 3]);
  assert.deepEqual([mex.fate, rsa.fate, kor.fate], ['THROUGH', undefined, undefined]);
  assert.ok(kor.live.thirdRank > 0);
});

test('the real tournament’s marks come early, thirds’ too, are all right, and are complete at the end', () => {
  const final = rowsAt('2026-06-28T06:00Z');
  for (const row of final) assert.deepEqual([row.fate, row.live], [fateOf(row), undefined]);
  for (let day = 18; day < 28; day += 1) {
    for (const { teamId, fate } of rowsAt(`2026-06-${day}T12:00Z`).filter((row) => row.fate)) {
      assert.equal(fate, rowOf(final, teamId).fate);
    }
  }
  assert.equal(rowOf(rowsAt('2026-06-19T12:00Z'), 'mex').fate, 'THROUGH');
  assert.equal(rowOf(rowsAt('2026-06-20T12:00Z'), 'hai').fate, 'OUT');
  assert.ok(
    rowsAt('2026-06-27T12:00Z').some(({ rank, played: count, fate }) => rank === 3 && count === 3 && fate),
  );
});

test('no fate is contradicted by any way of finishing the groups', () => {
  let earlyMarks = 0;
  const endings = fc.array(fc.oneof(resultsOf(0, 1), resultsOf(0, 1, 2, 9, 40)), {
    minLength: 20,
    maxLength: 20,
  });
  fc.assert(
    fc.property(tournaments, fc.noShrink(endings), (matches, ways) => {
      const marked = rowsOf(matches).filter(({ fate }) => fate);
      earlyMarks += marked.filter((row) => row.played < 3 || row.rank === 3).length;
      for (const results of ways) {
        const finished = matches.map((match, index) =>
          match.status === 'FINISHED' ? match : played(match, results[index], 'FINISHED'),
        );
        const final = standingsOf(teams, finished);
        for (const { teamId, fate } of marked) assert.equal(fate, fateOf(rowOf(final, teamId)), teamId);
      }
    }),
    { seed: 2026, numRuns: 25 },
  );
  assert.ok(earlyMarks > 80);
});

test('live is the table once the scores in play are final, and is there only where it differs', () => {
  fc.assert(
    fc.property(tournaments, (matches) => {
      const final = standingsOf(
        teams,
        matches.map((match) => (match.status === 'POSTPONED' ? match : { ...match, status: 'FINISHED' })),
      );
      for (const { group, teamId, live, fate, ...figures } of rowsOf(matches)) {
        assert.deepEqual({ group, teamId, ...(live ?? figures) }, rowOf(final, teamId));
        assert.notDeepEqual(live, figures);
      }
    }),
    { seed: 2026, numRuns: 25 },
  );
});
