// The real tournament, as the feed tells it after the final.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUALIFYING_THIRDS } from '../../contract/index.js';
import { editionOf } from '../feed/edition.js';
import { loadTournament } from '../test/folders.js';
import { tiesLeftToTheDraw } from './standings.js';
import { deriveTournament } from './tournament.js';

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

test('goals, kicks and slots alone lead to the scores and the pairings that were really played', () => {
  const derivable = ['homeScore', 'awayScore', 'homePens', 'awayPens'];
  const without = (match, names) => ({ ...match, ...Object.fromEntries(names.map((name) => [name])) });
  const matches = content.matches.map((match) =>
    without(match, match.stage === 'GROUP' ? derivable : [...derivable, 'homeTeamId', 'awayTeamId']),
  );
  const derived = editionOf({ ...content, matches }, { now: Date.parse('2026-08-01T00:00Z') });
  for (const { id } of matches) assert.deepEqual(derived.match(id), end.match(id));
  assert.deepEqual([derived.standings(), derived.scorers()], [end.standings(), end.scorers()]);
});

test('nine matches went to extra time, and four of them to kicks that add up to the result', () => {
  const long = end.matches().filter(({ afterExtraTime }) => afterExtraTime);
  assert.equal(long.map(({ id }) => id).join(' '), 'm74 m75 m82 m88 m86 m96 m99 m100 m104');
  const kicks = long.map(({ id }) => end.match(id).shootout?.length).filter(Boolean);
  assert.deepEqual(kicks, [12, 10, 8, 10]);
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

test('a team’s figures agree with its players’, during a match too, and leave out officials’ cards', () => {
  const during = editionOf(content, { now: Date.parse('2026-06-17T02:44Z'), isReplay: true });
  const { stats, squad } = during.team('arg');
  const messi = squad.find(({ id }) => id === 'arg-10');
  assert.deepEqual([stats.played, stats.goalsFor, messi.matchesPlayed, messi.goals], [1, 3, 1, 3]);

  for (const edition of [during, end]) {
    for (const team of edition.teams().map(({ id }) => edition.team(id))) {
      assert.deepEqual(
        [team.stats.yellow, team.stats.red],
        [sum(team.squad, 'yellow'), sum(team.squad, 'red')],
      );
    }
  }
});

test('the world ranking orders a group of six 0–0 draws; without it, the draw’s part is found', () => {
  const matches = content.matches
    .filter(({ stage }) => stage === 'GROUP')
    .map((match) => ({ ...match, homeScore: 0, awayScore: 0, events: [] }));
  const unranked = content.teams.map(({ worldRanking, ...team }) => team);
  const derive = (changes) => deriveTournament({ ...content, ...changes }, { now: Date.parse('2026-08-01') });
  const groupA = ({ standings }) => standings.slice(0, 4).map(({ teamId }) => teamId);

  assert.equal(new Set(content.teams.map(({ worldRanking }) => worldRanking).filter(Boolean)).size, 48);
  assert.deepEqual(groupA(derive({ matches })), ['mex', 'kor', 'cze', 'rsa']);
  assert.deepEqual(tiesLeftToTheDraw(derive({ matches })), []);

  const ties = tiesLeftToTheDraw(derive({ matches, teams: unranked }));
  assert.deepEqual([ties.length, ties[0]], [13, { group: 'A', teamIds: ['mex', 'rsa', 'kor', 'cze'] }]);
  assert.equal(ties.at(-1).group, undefined);

  const unfinished = matches.filter(({ matchday }) => matchday < 3);
  assert.deepEqual(tiesLeftToTheDraw(derive({ matches: unfinished, teams: unranked })), []);
  assert.deepEqual(tiesLeftToTheDraw(derive({ teams: unranked })), []);
});

test('a team’s cards are those of its matches, less its officials’', () => {
  const yellows = end
    .matches()
    .flatMap(({ id }) => end.match(id).events)
    .filter(({ type, teamId }) => type === 'YELLOW' && teamId === 'ger');
  const officials = yellows.filter(({ playerId }) => playerId === null);
  assert.deepEqual([yellows.length, officials.length, end.team('ger').stats.yellow], [5, 2, 3]);
});
