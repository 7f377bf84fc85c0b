// The round of 32 as the tables stand, through the real last matchday.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GROUPS, SIDES } from '../../contract/index.js';
import { editionOf } from '../feed/edition.js';
import { knockoutFile, publish, real } from '../test/matchFiles.js';
import { groupOfThird } from './thirds.js';

const groupMatches = real.matches.filter(({ stage }) => stage === 'GROUP');
const roundOf32 = real.matches.filter(({ stage }) => stage === 'R32');
const lastWhistleOf = (matches) => Math.max(...matches.map(({ periods }) => periods.at(-1).end));
const matchesAt = (now) => editionOf(real, { now, isReplay: true }).matches();
const projected = (matches) => matches.filter((match) => match.homeAsItStands || match.awayAsItStands);

/** Each slot of the round of 32 with its team, decided or as it stands. */
function slotsOf(matches) {
  const sides = matches
    .filter(({ stage }) => stage === 'R32')
    .flatMap((match) =>
      SIDES.map((side) => ['Slot', 'TeamId', 'AsItStands'].map((name) => match[side + name])),
    );
  for (const [slot, decided, provisional] of sides) assert.notEqual(!decided, !provisional, slot);
  return Object.fromEntries(sides.map(([slot, decided, provisional]) => [slot, decided ?? provisional]));
}

/** The same, from the files' events alone and with none of the feed's code but the table of Annex C. */
function slotsByHand(now) {
  const games = groupMatches
    .filter(({ stamps }) => stamps.FIRST_HALF.start <= now)
    .map(({ homeTeamId, awayTeamId, events }) => ({
      teams: [homeTeamId, awayTeamId],
      events: events.filter(({ at }) => at <= now),
    }));
  const goalsOf = (id, { events }) =>
    events.filter(({ type, teamId }) => type.includes('GOAL') && (teamId === id) !== (type === 'OWN_GOAL'))
      .length;
  function recordOf(id, rivals) {
    const record = [0, 0, 0];
    for (const game of games.filter(({ teams }) => teams.includes(id))) {
      const rival = game.teams.find((other) => other !== id);
      if (rivals && !rivals.includes(rival)) continue;
      const [own, theirs] = [goalsOf(id, game), goalsOf(rival, game)];
      [own > theirs ? 3 : Number(own === theirs), own - theirs, own].forEach((add, n) => (record[n] += add));
    }
    return record;
  }
  const costOf = ({ type, secondYellow }) => ({ YELLOW: 1, RED: secondYellow ? 2 : 4 })[type] ?? 0;
  const overallOf = (id) => [
    ...recordOf(id),
    -games
      .flatMap(({ events }) => events.filter(({ teamId }) => teamId === id))
      .reduce((sum, event) => sum + costOf(event), 0),
    -real.teams.find((team) => team.id === id).worldRanking,
  ];
  const ranked = (ids, keyOf) =>
    ids
      .map((id) => ({ id, key: keyOf(id) }))
      .sort((a, b) => b.key.map((value, n) => value - a.key[n]).find(Boolean))
      .map(({ id }) => id);

  const slots = {};
  const thirds = new Map();
  for (const group of GROUPS) {
    const ids = real.teams.filter((team) => team.group === group).map(({ id }) => id);
    let keys = new Map(ids.map((id) => [id, recordOf(id).slice(0, 1)]));
    for (let pass = 0; pass < 3; pass += 1) {
      const levelWith = (id) => ids.filter((other) => String(keys.get(other)) === String(keys.get(id)));
      keys = new Map(ids.map((id) => [id, [...keys.get(id), ...recordOf(id, levelWith(id))]]));
    }
    const [first, second, third] = ranked(ids, (id) => [...keys.get(id), ...overallOf(id)]);
    Object.assign(slots, { [`1${group}`]: first, [`2${group}`]: second });
    thirds.set(group, third);
  }
  const through = ranked(GROUPS, (group) => overallOf(thirds.get(group))).slice(0, 8);
  for (const { awaySlot } of roundOf32.filter((match) => match.awaySlot.startsWith('3'))) {
    slots[awaySlot] = thirds.get(groupOfThird(awaySlot, through));
  }
  return slots;
}

const allHavePlayedTwo = lastWhistleOf(groupMatches.filter(({ matchday }) => matchday === 2));

test('it appears once every team has played two matches, beside the placeholders', () => {
  assert.deepEqual(projected(matchesAt(allHavePlayedTwo - 1)), []);
  const matches = projected(matchesAt(allHavePlayedTwo));
  assert.equal(matches.length, 16);
  for (const { stage, homeTeamId, homePlaceholder } of matches) {
    assert.deepEqual([stage, homeTeamId, Boolean(homePlaceholder)], ['R32', undefined, true]);
  }
});

test('after every goal of the last matchday, it is the bracket worked out by hand', () => {
  const goals = groupMatches
    .filter(({ matchday }) => matchday === 3)
    .flatMap(({ events }) => events.filter(({ type }) => type.includes('GOAL')));
  const brackets = new Set();
  for (const now of [allHavePlayedTwo, ...goals.map(({ at }) => at)]) {
    const slots = slotsOf(matchesAt(now));
    assert.deepEqual(slots, slotsByHand(now), new Date(now).toISOString());
    brackets.add(JSON.stringify(slots));
  }
  assert.ok(brackets.size > 15, `only ${brackets.size} different brackets`);
});

test('at the last whistle of the groups it is the bracket that was played, which then replaces it', () => {
  const [before, after] = [-1, 0].map((offset) => matchesAt(lastWhistleOf(groupMatches) + offset));
  assert.ok(projected(before).length >= 8);
  assert.deepEqual(slotsOf(before), slotsOf(roundOf32));
  assert.deepEqual([projected(after), slotsOf(after)], [[], slotsOf(roundOf32)]);
});

test('it shows no team twice, and nothing while a group lacks a match', () => {
  const among = groupMatches.map((match) =>
    match.matchday === 3 ? { ...match, status: 'SCHEDULED' } : match,
  );
  const m79 = knockoutFile('m79');
  const winnerOfA = (texts, matches = among) =>
    publish({ m79, ...texts }, { among: matches }).edition.match('m79').match.homeAsItStands;
  assert.equal(winnerOfA({}), 'mex');
  assert.equal(winnerOfA({ m73: knockoutFile('m73', 'status: SCHEDULED\nhomeTeamId: mex') }), undefined);
  assert.equal(
    winnerOfA(
      {},
      among.filter(({ id }) => id !== 'm72'),
    ),
    undefined,
  );
});
