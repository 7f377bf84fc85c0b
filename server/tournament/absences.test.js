// The absences that the feed serves, through the real tournament.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byKickoff, hasTeam } from '../../contract/index.js';
import { editionOf } from '../feed/edition.js';
import { real } from '../test/matchFiles.js';
import { playersOf } from './events.js';
import { deriveTournament } from './tournament.js';

const absencesAt = (now, changes) =>
  editionOf({ ...real, ...changes }, { now: new Date(now).getTime(), isReplay: true }).availability();
const absenceOf = (playerId, ...query) => absencesAt(...query).find((one) => one.playerId === playerId);
const noteFor = (playerId, fields) => ({
  id: playerId,
  playerId,
  teamId: playerId.slice(0, 3),
  status: 'OUT',
  reason: 'Tobillo',
  updatedAt: '2026-06-23T12:00:00Z',
  ...fields,
});

test('a sending-off and a second booking are absences until the next match is over', () => {
  assert.deepEqual(absenceOf('rsa-13', '2026-06-12T12:00Z'), {
    id: 'ban-rsa-13',
    playerId: 'rsa-13',
    playerName: 'Sphephelo Sithole',
    teamId: 'rsa',
    status: 'OUT',
    reason: 'Suspendido por expulsión',
    ban: 'RED_CARD',
    expectedReturnMatchId: 'm54',
    updatedAt: new Date(
      real.matches
        .flatMap(({ events }) => events)
        .find(({ type, playerId }) => type === 'RED' && playerId === 'rsa-13').at,
    )
      .toISOString()
      .replace('.000', ''),
  });
  const bansAt = (now) => ['rsa-13', 'rsa-4'].map((id) => absenceOf(id, now)?.ban);
  assert.deepEqual(bansAt('2026-06-18T16:10Z'), ['RED_CARD', undefined]);
  assert.deepEqual(bansAt('2026-06-19T12:00Z'), [undefined, 'YELLOW_CARDS']);
  assert.deepEqual(bansAt('2026-06-25T12:00Z'), [undefined, undefined]);
});

test('before each of the 104 matches, nobody who is listed as banned goes on to play', () => {
  const { matches } = deriveTournament(real, { now: Date.parse('2026-08-01') });
  let listed = 0;
  for (const match of matches.toSorted(byKickoff)) {
    const banned = absencesAt(match.kickoffUtc).filter(({ teamId }) => hasTeam(match, teamId));
    for (const { playerId } of banned) assert.equal(playersOf(match).has(playerId), false, playerId);
    listed += banned.length;
  }
  assert.equal(listed, 13);
});

test('a ban waits for a match that is not drawn yet, and goes when the team has none left', () => {
  assert.equal(absenceOf('par-8', '2026-06-26T12:00Z').ban, 'YELLOW_CARDS');
  assert.equal(absenceOf('qat-20', '2026-06-25T12:00Z'), undefined);
  assert.equal(absenceOf('sui-7', '2026-07-13T12:00Z'), undefined);
  assert.deepEqual(absencesAt('2026-07-20T12:00Z'), []);
});

test('an editor’s note wins over a ban for as long as it holds', () => {
  const availability = [noteFor('rsa-4', { status: 'DOUBTFUL', until: '2026-06-24T00:00:00Z' })];
  const statusesAt = (now) =>
    absencesAt(now, { availability })
      .filter(({ playerId }) => playerId === 'rsa-4')
      .map(({ status, ban }) => [status, ban]);
  assert.deepEqual(statusesAt('2026-06-23T13:00Z'), [['DOUBTFUL', undefined]]);
  assert.deepEqual(statusesAt('2026-06-24T13:00Z'), [['OUT', 'YELLOW_CARDS']]);
});

test('a note whose return is the team’s next match names it until it begins', () => {
  const availability = [noteFor('fra-10', { expectedReturnMatchId: 'm61' })];
  assert.equal(absenceOf('fra-10', '2026-06-26T18:59Z', { availability }).expectedReturnMatchId, 'm61');
  assert.equal(absenceOf('fra-10', '2026-06-26T19:10Z', { availability }), undefined);
});

test('a return match is the team’s own match of that round, and never one that it cannot be in', () => {
  // France played m77 and m89. Had they come second in their group, it would have been m78 and m91.
  const returnAt = (now, expectedReturnMatchId) => {
    const availability = [noteFor('fra-23', { expectedReturnMatchId })];
    const absence = absenceOf('fra-23', now, { availability });
    return absence ? (absence.expectedReturnMatchId ?? 'not known') : 'back';
  };
  assert.equal(returnAt('2026-06-24T12:00Z', 'm78'), 'm78');
  assert.equal(returnAt('2026-06-24T12:00Z', 'm73'), 'not known');
  assert.equal(returnAt('2026-06-27T12:00Z', 'm78'), 'm77');
  assert.equal(returnAt('2026-06-30T18:00Z', 'm78'), 'm77');
  assert.equal(returnAt('2026-06-30T21:30Z', 'm78'), 'back');
  assert.equal(returnAt('2026-06-27T12:00Z', 'm91'), 'not known');
  assert.equal(returnAt('2026-07-02T12:00Z', 'm91'), 'm89');
});

test('a note keeps its player when his shirt passes to a replacement', () => {
  const servedWith = (playerName, names) => {
    const renamed = (player) => ({ ...player, name: names[player.id] ?? player.name });
    const teams = real.teams.map((team) => ({ ...team, squad: team.squad.map(renamed) }));
    const availability = [noteFor('mex-3', { playerName })];
    const note = absencesAt('2026-06-24T12:00Z', { teams, availability }).find(({ id }) => id === 'mex-3');
    return [note.playerId, note.playerName];
  };
  assert.deepEqual(servedWith('César Montes', { 'mex-3': 'Luis Nuevo' }), [
    'mex-cesar-montes',
    'César Montes',
  ]);
  assert.deepEqual(servedWith('César Montes', { 'mex-3': 'Luis Nuevo', 'mex-4': 'César Montes' }), [
    'mex-4',
    'César Montes',
  ]);
  for (const spelling of [undefined, 'cesar  MONTES', 'Montes']) {
    assert.deepEqual(servedWith(spelling, {}), ['mex-3', 'César Montes']);
  }
});
