import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GROUPS, QUALIFYING_THIRDS } from '../../contract/index.js';
import { knockoutFile, listOf, publish, real, scoreOf } from '../test/matchFiles.js';
import { teamInSlot } from './bracket.js';
import { isShootoutDecided } from './shootout.js';

const groupMatches = real.matches.filter(({ stage }) => stage === 'GROUP');
const sidesOf = (match) => [
  match.homeTeamId ?? match.homePlaceholder,
  match.awayTeamId ?? match.awayPlaceholder,
];
const goalFor = (team) =>
  `status: LIVE\n${listOf('events', `{ minute: 9, type: GOAL, team: ${team}, player: 10 }`)}`;

const choices = ([first, ...rest], count) => {
  if (count === 0) return [[]];
  return first ? [...choices(rest, count - 1).map((some) => [first, ...some]), ...choices(rest, count)] : [];
};

test('each of the 495 sets of thirds gives a legal bracket', () => {
  const pairings = real.matches.filter(({ awaySlot }) => awaySlot?.startsWith('3'));
  const groups = GROUPS.map((group) => ({ group, isOver: true }));
  const sets = choices(GROUPS, QUALIFYING_THIRDS);
  assert.deepEqual([sets.length, pairings.length], [495, 8]);

  for (const through of sets) {
    const thirdOf = (group) => ({
      group,
      teamId: group,
      rank: 3,
      thirdRank: through.includes(group) ? 8 : 9,
    });
    const bracket = { groups, standings: GROUPS.map(thirdOf) };
    const placed = pairings.map(({ homeSlot, awaySlot }) => {
      const group = teamInSlot(awaySlot, bracket);
      assert.ok(awaySlot.includes(group) && !homeSlot.includes(group), `${through}: ${group} in ${awaySlot}`);
      return group;
    });
    assert.deepEqual(placed.sort(), through);
  }
});

test('with groups A and B over, a match that names only its slots takes goals and lineups', () => {
  const among = groupMatches.filter(({ group }) => group === 'A' || group === 'B');
  const lines = `${goalFor('can')}\nlineups:\n  away: { starters: 1 2 3 4 5 6 7 8 9 10 11 }`;
  const { edition, faults } = publish({ m73: knockoutFile('m73', lines) }, { among });
  const { match, events, lineups } = edition.match('m73');
  assert.deepEqual([faults, sidesOf(match), scoreOf(match)], [[], ['rsa', 'can'], '0–1']);
  assert.deepEqual([events[0].playerName, lineups[0].starters[0].id], ['Jonathan David', 'can-1']);
});

test('no slot and no mark comes from a group that lacks a team or a match', () => {
  const texts = { m74: knockoutFile('m74'), m75: knockoutFile('m75') };
  assert.deepEqual(sidesOf(publish(texts, { among: groupMatches }).edition.match('m75').match), [
    'ned',
    'mar',
  ]);

  const m50 = groupMatches.find(({ id }) => id === 'm50');
  const others = groupMatches.filter((match) => match !== m50);
  for (const lacking of [
    { among: groupMatches, teams: real.teams.filter(({ id }) => id !== 'mar') },
    { among: others },
    { among: [...others, { ...m50, awayTeamId: 'sco' }] },
    { among: [...groupMatches, { ...m50, id: 'm150' }] },
  ]) {
    const { edition, faults } = publish(texts, lacking);
    assert.deepEqual(sidesOf(edition.match('m75').match), ['ned', 'Runner-up Group C']);
    assert.deepEqual(sidesOf(edition.match('m74').match), ['ger', 'TBD']);
    assert.deepEqual(
      edition.standings().filter(({ group, fate }) => group === 'C' && fate),
      [],
    );
    assert.match(faults.join('\n'), /m75: awaySlot: stays empty until group C has its four teams and six/);
  }
});

test('a goal for a side that is not known yet leaves the score unknown, never 0–0', () => {
  const among = groupMatches.filter(({ group }) => group === 'A');
  const { edition, faults } = publish({ m73: knockoutFile('m73', goalFor('can')) }, { among });
  assert.equal(scoreOf(edition.match('m73').match), '?–?');
  assert.match(faults.join('\n'), /awayTeamId: is missing, and the slot 2B is not decided.*\n.*MISSING FROM/);
});

test('the kicks count up, and decide who goes on once the match is finished', () => {
  const kicks = [...'YNYNYN'].map((kick, n) => `{ team: ${n % 2 ? 'ger' : 'par'}, scored: ${kick === 'Y'} }`);
  function after(status, count) {
    const lines = [
      `status: ${status}\nhomeScore: 0\nawayScore: 0`,
      listOf('shootout', ...kicks.slice(0, count)),
    ];
    const texts = { m74: knockoutFile('m74', lines.join('\n')), m89: knockoutFile('m89') };
    const { edition } = publish(texts, { among: groupMatches });
    const { period, homePens, awayPens } = edition.match('m74').match;
    return [period, homePens, awayPens, edition.match('m89').match.homeTeamId];
  }
  assert.deepEqual(after('LIVE', 3), ['PENALTIES', 0, 2, undefined]);
  assert.deepEqual(after('FINISHED', 6), [undefined, 0, 3, 'par']);
});

test('a shoot-out is decided by its last kick and by none before', () => {
  const suddenDeath = [...'YYYYYYYYYYNNYN'].map((kick, n) => ({ teamId: n % 2, scored: kick === 'Y' }));
  const shootouts = real.matches.map(({ shootout }) => shootout).filter(({ length }) => length > 0);
  for (const kicks of [...shootouts, suddenDeath]) {
    assert.equal(
      kicks.findIndex((kick, index) => isShootoutDecided(kicks.slice(0, index + 1))),
      kicks.length - 1,
    );
  }
});
