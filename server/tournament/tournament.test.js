// The real tournament, as the feed tells it after the final.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUALIFYING_THIRDS } from '../../contract/index.js';
import { editionOf } from '../feed/edition.js';
import { loadTournament } from '../test/folders.js';
import { fillBracket } from './bracket.js';

const { content, faults } = await loadTournament();
const end = editionOf(content, { now: Date.parse('2026-08-01T00:00Z'), isReplay: true });
const sum = (rows, name) => rows.reduce((total, row) => total + row[name], 0);
const teamsOf = ({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId];

test('the shipped content has no fault, and its editorial files are marked as samples', () => {
  assert.deepEqual(faults, []);
  assert.deepEqual([end.matches().length, end.teams().length, end.players().size], [104, 48, 1248]);
  const { articles, availability, transfers, jackpot } = content;
  for (const record of [articles, availability, transfers, jackpot].flat()) assert.equal(record.sample, true);
});

test('the final tables send through exactly the 32 teams that played the Round of 32', () => {
  const through = end
    .standings()
    .filter(({ rank, thirdRank }) => rank <= 2 || thirdRank <= QUALIFYING_THIRDS);
  const played = content.matches.filter(({ stage }) => stage === 'R32').flatMap(teamsOf);
  assert.equal(played.length, 32);
  assert.deepEqual(through.map(({ teamId }) => teamId).sort(), played.sort());
});

test('the slots alone lead to the pairings that were really played', () => {
  const isDerived = (slot) => slot && !slot.startsWith('3');
  const blanked = content.matches.map((match) => ({
    ...match,
    ...(isDerived(match.homeSlot) && { homeTeamId: undefined }),
    ...(isDerived(match.awaySlot) && { awayTeamId: undefined }),
  }));
  assert.deepEqual(fillBracket(blanked, end.standings()).map(teamsOf), content.matches.map(teamsOf));
});

test('each knockout match points to the one that its winner plays', () => {
  const next = (id) => end.match(id).match.nextMatchId;
  assert.deepEqual(['m74', 'm77', 'm101', 'm102'].map(next), ['m89', 'm89', 'm104', 'm104']);
  assert.deepEqual(['m1', 'm103', 'm104'].map(next), [undefined, undefined, undefined]);
  assert.equal(end.matches().filter(({ nextMatchId }) => nextMatchId).length, 30);
});

test('178 players scored 294 goals, led by Mbappé with 10 and 4 assists in 769 minutes', () => {
  const scorers = end.scorers();
  assert.deepEqual([scorers.length, sum(scorers, 'goals')], [178, 294]);
  const leader = { playerId: 'fra-10', playerName: 'Kylian Mbappé', teamId: 'fra' };
  assert.deepEqual(scorers[0], { ...leader, goals: 10, assists: 4, minutes: 769, rank: 1 });
  const merit = ({ goals, assists, minutes }) => goals * 1e6 + assists * 1e4 - minutes;
  for (const [index, row] of scorers.slice(1).entries()) assert.ok(merit(row) <= merit(scorers[index]));
});

test('a team’s page adds up its matches, and its players’ minutes stop at a red card', () => {
  const afterOpener = editionOf(content, { now: Date.parse('2026-06-11T22:00Z'), isReplay: true });
  const { stats, squad } = afterOpener.team('rsa');
  assert.deepEqual(stats, { played: 1, goalsFor: 0, goalsAgainst: 2, yellow: 2, red: 2 });
  const { minutes, red, matchesPlayed } = squad.find(({ id }) => id === 'rsa-13');
  assert.deepEqual({ minutes, red, matchesPlayed }, { minutes: 52, red: 1, matchesPlayed: 1 });
});

test('a second yellow is a red card, and an official’s red card earns no badge', () => {
  const final = end.match('m104');
  assert.equal(final.events.find(({ type }) => type === 'RED').secondYellow, true);
  assert.equal(final.match.awayRedCards, 1);

  const { match, events } = end.match('m95');
  assert.equal(events.find(({ type }) => type === 'RED').playerId, null);
  assert.equal(match.awayRedCards, 0);
});
