import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { conductOf, standingsOf } from './standings.js';

const SEEDED = { seed: 2026, numRuns: 600 };
const IDS = ['a', 'b', 'c', 'd'];
const PAIRS = ['ab', 'cd', 'ac', 'bd', 'ad', 'bc'];

const teamsOf = (ids, group = 'A') => [...ids].map((id) => ({ id, group }));
const card = (teamId, type, playerId, secondYellow) => ({ teamId, type, playerId, secondYellow });

/** Reads `a 1-0 b`. */
function result(line, more) {
  const [homeTeamId, homeScore, awayScore, awayTeamId] = line.split(/[ -]/);
  const score = { homeScore: Number(homeScore), awayScore: Number(awayScore) };
  return {
    stage: 'GROUP',
    group: 'A',
    status: 'FINISHED',
    homeTeamId,
    awayTeamId,
    ...score,
    events: [],
    ...more,
  };
}

const orderOf = (matches, teams = teamsOf(IDS)) =>
  standingsOf(teams, matches)
    .map(({ teamId }) => teamId)
    .join('');
const orderAfter = (lines) => orderOf(lines.split(', ').map((line) => result(line)));

test('of two teams on 6 points, the one that won their match ranks first despite a worse goal difference', () => {
  assert.equal(orderAfter('b 1-0 a, a 5-0 c, a 5-0 d, b 1-0 c, d 1-0 b, c 1-0 d').slice(0, 2), 'ba');
});

test('three level teams are ordered by the matches among them, not by their wins over the fourth', () => {
  assert.equal(orderAfter('a 1-0 b, b 1-0 c, c 3-0 a, a 9-0 d, b 5-0 d, c 1-0 d'), 'cbad');
});

test('two teams still level after a three-way tie go back to their own match', () => {
  // Among the three, a has most goals; b and c have the same record, and c beat b.
  assert.equal(orderAfter('b 2-1 a, c 1-0 b, a 2-1 c, a 1-0 d, b 9-0 d, c 1-0 d'), 'acbd');
});

test('overall goal difference does not send the teams it leaves level back to their own match', () => {
  // A perfect circle; c drops out on overall difference, and b has more goals than a, who beat it.
  assert.equal(orderAfter('a 1-0 b, b 1-0 c, c 1-0 a, a 2-0 d, b 3-1 d, c 1-0 d'), 'bacd');
});

test('conduct, then world ranking, then the content’s order settle the rest', () => {
  const draws = PAIRS.map(([home, away]) => result(`${home} 0-0 ${away}`));
  draws[0].events = [card('a', 'YELLOW', 'a-1')];
  const teams = teamsOf('abcd').map((team) => ({ ...team, worldRanking: { a: 1, d: 30 }[team.id] }));
  assert.equal(orderOf(draws, teams), 'dbca');
});

test('conduct is counted per person and match, officials included', () => {
  const conduct = (...events) => conductOf('a', [{ events }]);
  assert.equal(conduct(card('a', 'YELLOW', 'a-1'), card('b', 'RED', 'b-1')), -1);
  assert.equal(conduct(card('a', 'YELLOW', 'a-1'), card('a', 'RED', 'a-1', true)), -3);
  assert.equal(conduct(card('a', 'RED', 'a-1')), -4);
  assert.equal(conduct(card('a', 'YELLOW', 'a-1'), card('a', 'RED', 'a-1')), -5);
  assert.equal(conduct(card('a', 'YELLOW'), card('a', 'RED')), -5);
  const booked = { events: [card('a', 'YELLOW', 'a-1')] };
  assert.equal(conductOf('a', [booked, booked]), -2);
});

test('only finished group matches with a score count', () => {
  const others = [{ status: 'LIVE' }, { homeScore: undefined, awayScore: undefined }, { stage: 'QF' }];
  const rows = standingsOf(
    teamsOf(IDS),
    others.map((more) => result('d 1-0 a', more)),
  );
  assert.deepEqual(
    rows.map(({ played }) => played),
    [0, 0, 0, 0],
  );
});

// Few goals make many ties.
const groupOf = (group) =>
  fc
    .array(fc.tuple(fc.nat(2), fc.nat(2), fc.nat(1), fc.nat(9)), { minLength: 6, maxLength: 6 })
    .map((games) =>
      games.map(([home, away, yellows, chance], index) => {
        const [homeId, awayId] = [...PAIRS[index]].map((id) => group + id);
        const events = yellows ? [card(homeId, 'YELLOW', 'someone')] : [];
        return result(`${homeId} ${home}-${away} ${awayId}`, {
          group,
          events,
          status: chance ? 'FINISHED' : 'LIVE',
        });
      }),
    );
const membersOf = (group) =>
  teamsOf(
    IDS.map((id) => group + id),
    group,
  );

/** The rules written another way: each team gets a list of numbers, and the greater list ranks first. */
function keysFor(teamIds, matches) {
  const played = matches.filter(({ status }) => status === 'FINISHED');
  function tally(id, rivals) {
    const sums = [0, 0, 0];
    for (const { homeTeamId, awayTeamId, homeScore, awayScore } of played) {
      const goals = { [homeTeamId]: homeScore, [awayTeamId]: awayScore };
      const rival = id === homeTeamId ? awayTeamId : homeTeamId;
      if (!(id in goals) || !rivals.includes(rival)) continue;
      sums[0] += goals[id] > goals[rival] ? 3 : Number(goals[id] === goals[rival]);
      sums[1] += goals[id] - goals[rival];
      sums[2] += goals[id];
    }
    return sums;
  }
  const yellows = (id) => played.flatMap(({ events }) => events).filter(({ teamId }) => teamId === id).length;
  const overall = new Map(teamIds.map((id, order) => [id, [...tally(id, teamIds), -yellows(id), -order]]));

  let keys = new Map(teamIds.map((id) => [id, overall.get(id).slice(0, 1)]));
  for (let pass = 0; pass < 3; pass += 1) {
    const levelWith = (id) => teamIds.filter((other) => String(keys.get(other)) === String(keys.get(id)));
    keys = new Map(teamIds.map((id) => [id, [...keys.get(id), ...tally(id, levelWith(id))]]));
  }
  return { overall, full: new Map(teamIds.map((id) => [id, [...keys.get(id), ...overall.get(id)]])) };
}

const ranked = (ids, keys) =>
  ids.toSorted((a, b) =>
    keys
      .get(b)
      .map((value, index) => value - keys.get(a)[index])
      .find(Boolean),
  );

test('any group is ordered as the rules say, and many need head-to-head', () => {
  const teams = membersOf('A');
  const ids = teams.map(({ id }) => id);
  let decidedHeadToHead = 0;
  fc.assert(
    fc.property(groupOf('A'), (matches) => {
      const { full, overall } = keysFor(ids, matches);
      assert.equal(orderOf(matches, teams), ranked(ids, full).join(''));
      assert.equal(orderOf(matches.toReversed(), teams), orderOf(matches, teams));
      if (String(ranked(ids, full)) !== String(ranked(ids, overall))) decidedHeadToHead += 1;
    }),
    SEEDED,
  );
  assert.ok(decidedHeadToHead > 40, `only ${decidedHeadToHead} cases needed head-to-head`);
});

test('every row adds up, and thirds are ranked by their overall record', () => {
  const groups = ['A', 'B', 'C', 'D'];
  const teams = groups.flatMap(membersOf);
  fc.assert(
    fc.property(fc.tuple(...groups.map(groupOf)), (matchesByGroup) => {
      const rows = standingsOf(teams, matchesByGroup.flat());
      for (const [index, row] of rows.entries()) {
        assert.equal(row.rank, (index % 4) + 1);
        assert.equal(row.points, 3 * row.won + row.drawn);
        assert.equal(row.played, row.won + row.drawn + row.lost);
        assert.equal(row.goalDiff, row.goalsFor - row.goalsAgainst);
        assert.equal('thirdRank' in row, row.rank === 3);
      }
      const thirds = rows.filter(({ rank }) => rank === 3).sort((a, b) => a.thirdRank - b.thirdRank);
      const ids = thirds.map(({ teamId }) => teamId);
      const { overall } = keysFor(
        teams.map(({ id }) => id),
        matchesByGroup.flat(),
      );
      assert.deepEqual(ids, ranked(ids.toReversed(), overall));
    }),
    { ...SEEDED, numRuns: 60 },
  );
});
