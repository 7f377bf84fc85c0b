// A result that the organiser gave.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile } from '../test/folders.js';
import { listOf, publish, real, scoreOf, shippedMatch } from '../test/matchFiles.js';

const AWARD = 'awarded: yes\nhomeScore: 0\nawayScore: 3';
const LINEUP = 'lineups:\n  home: { starters: 1 2 3 4 5 6 7 8 9 10 11 }';

const awarded = (id) => `${AWARD}\n${shippedMatch(id).replaceAll(/^(home|away)Score: .*\n/gm, '')}`;
const summaryOf = ({ status, awarded: isAwarded, ...match }) => [status, scoreOf(match), isAwarded];

test('a 4–2 that is awarded 0–3 counts as 0–3, keeps its goals in the timeline, and is no fault', () => {
  const among = real.matches.filter(({ group }) => group === 'C');
  const { edition, faults } = publish({ m50: awarded('m50') }, { among });
  const played = publish({}, { among }).edition;
  assert.deepEqual(faults, []);
  assert.equal(scoreOf(played.match('m50').match), '4–2');
  assert.deepEqual(summaryOf(edition.match('m50').match), ['FINISHED', '0–3', true]);
  assert.deepEqual(edition.match('m50').events, played.match('m50').events);
  assert.deepEqual(edition.scorers(), played.scorers());

  const haiti = (from) => from.standings().find(({ teamId }) => teamId === 'hai');
  assert.equal(haiti(edition).points - haiti(played).points, 3);
  assert.equal(haiti(edition).goalDiff - haiti(played).goalDiff, 5);
  assert.equal(edition.team('hai').stats.goalsFor, haiti(edition).goalsFor);
});

test('an award decides a knockout match, in place of its shoot-out', () => {
  const m74 = awarded('m74').replace(AWARD, 'awarded: yes\nhomeScore: 3\nawayScore: 0');
  const m89 = shippedMatch('m89').replace(/^[^]*?(?=homeSlot)/, 'status: SCHEDULED\n');
  const { edition } = publish({ m74, m89 }, { among: real.matches.filter(({ group }) => group) });
  const { homePens, awayPens, afterExtraTime } = edition.match('m74').match;
  assert.deepEqual([homePens, awayPens, afterExtraTime], [undefined, undefined, undefined]);
  assert.equal(edition.match('m89').match.homeTeamId, 'ger');
});

test('a match abandoned at 30′ and awarded is over, and its players played 30 minutes', () => {
  for (const status of ['ABANDONED', 'FINISHED']) {
    const lines = [
      `status: ${status}\n${AWARD}\n${LINEUP}`,
      'periods:\n  FIRST_HALF: { start: 2026-06-24T22:00Z }',
      listOf('suspensions', '{ start: 2026-06-24T22:29:30Z }'),
    ];
    const { edition } = publish({ m1: matchFile(lines.join('\n')) });
    const { match } = edition.match('m1');
    assert.deepEqual(summaryOf(match), ['FINISHED', '0–3', true]);
    assert.deepEqual([match.interruption, match.minute, match.inDoubt], [undefined, undefined, undefined]);
    assert.equal(edition.team('mar').squad[0].minutes, 30);
  }
});

test('a replay shows the match as it was played and then the award, and never plays a walkover', () => {
  const at = (time, texts, id) =>
    publish(texts, { now: `2026-06-24T${time}Z`, isReplay: true }).edition.match(id);
  const played = { m50: awarded('m50') };
  assert.deepEqual(summaryOf(at('22:40', played, 'm50').match), ['LIVE', '1–1', undefined]);
  const next = publish(played, { now: '2026-06-25T01:00Z', isReplay: true }).edition.match('m50');
  assert.deepEqual(summaryOf(next.match), ['FINISHED', '0–3', true]);

  const walkover = { m1: matchFile(`status: FINISHED\n${AWARD}\n${LINEUP}`) };
  assert.deepEqual(summaryOf(at('21:59', walkover, 'm1').match), ['SCHEDULED', '?–?', undefined]);
  assert.deepEqual(summaryOf(at('22:01', walkover, 'm1').match), ['FINISHED', '0–3', true]);
  assert.equal(publish(walkover).edition.team('mar').squad[0].matchesPlayed, 0);
});

test('with no stated score, nothing has been awarded', () => {
  const { match } = publish({ m1: matchFile('status: LIVE\nawarded: yes') }).edition.match('m1');
  assert.deepEqual(summaryOf(match), ['LIVE', '0–0', undefined]);
});
