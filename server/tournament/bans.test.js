import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { publish, real, shippedMatch } from '../test/matchFiles.js';
import { bannedPlayersFielded, bansOf, defaultBansIn } from './bans.js';
import { playersOf } from './events.js';
import { deriveTournament } from './tournament.js';

const SEEDED = { seed: 2026, numRuns: 300 };
const tournamentOf = (matches) => deriveTournament({ ...real, matches }, { now: Date.parse('2026-08-01') });
const withoutBanFields = real.matches.map((match) => ({
  ...match,
  events: match.events.map(({ ban, ...event }) => event),
}));

test('the real cards give 14 bans, and the 13 that were not lifted kept their players off the pitch', () => {
  const byCardsAlone = tournamentOf(withoutBanFields);
  assert.equal(bansOf(byCardsAlone).filter(({ missed }) => missed.length > 0).length, 14);
  assert.deepEqual(bannedPlayersFielded(byCardsAlone), [
    { matchId: 'm94', playerId: 'usa-20', cardMatchId: 'm81' },
  ]);

  const shipped = tournamentOf(real.matches);
  const served = bansOf(shipped).filter(({ missed }) => missed.length > 0);
  assert.equal(served.length, 13);
  for (const { playerId, missed } of served) assert.equal(playersOf(missed[0]).has(playerId), false);
  assert.deepEqual(bannedPlayersFielded(shipped), []);
});

test('a banned player is found in a lineup before the kickoff, and not in a match that was awarded for it', () => {
  const fielded = (fields) =>
    bannedPlayersFielded(
      tournamentOf(withoutBanFields.map((match) => (match.id === 'm94' ? { ...match, ...fields } : match))),
    ).length;
  assert.equal(fielded({ status: 'SCHEDULED', events: [] }), 1);
  assert.equal(fielded({ awarded: true, homeScore: 0, awayScore: 3 }), 0);
});

test('each card of a match says what ban it gives by default', () => {
  const { matches, bracket } = tournamentOf(real.matches);
  const banned = (id) => {
    const match = bracket.played.get(id);
    const lengths = defaultBansIn(match, matches);
    const cards = match.events.filter(({ type, playerId }) => playerId && ['YELLOW', 'RED'].includes(type));
    assert.deepEqual([...lengths.keys()].sort(), cards.map((card) => card.id).sort());
    return cards.filter((card) => lengths.get(card.id) === 1).map(({ playerId }) => playerId);
  };
  assert.deepEqual([banned('m25'), banned('m81')], [['rsa-4'], ['usa-20']]);
});

test('a card’s ban lengthens it', () => {
  const m1 = shippedMatch('m1').replace(/(type: RED, team: rsa, player: 11,)/, '$1 ban: 3,');
  const zwaneAt = (now) =>
    publish({ m1 }, { among: real.matches, now, isReplay: true })
      .edition.availability()
      .find(({ playerId }) => playerId === 'rsa-11');
  assert.equal(zwaneAt('2026-06-28T12:00Z').ban, 'RED_CARD');
  assert.equal(zwaneAt('2026-06-29T12:00Z'), undefined);
});

// One player's cards through a run to the final.
const RUN = ['GROUP', 'GROUP', 'GROUP', 'R32', 'R16', 'QF', 'SF', 'FINAL'];
const card = (type, more) => ({ type, teamId: 'a', playerId: 'a-1', ...more });
const CARDS = {
  none: [],
  yellow: [card('YELLOW')],
  red: [card('RED')],
  secondYellow: [card('YELLOW'), card('RED', { secondYellow: true })],
  yellowThenRed: [card('YELLOW'), card('RED')],
  others: [card('RED', { playerId: undefined }), card('YELLOW', { teamId: 'b', playerId: 'b-1' })],
};
const runs = fc.array(fc.constantFrom('yellow', 'yellow', 'none', ...Object.keys(CARDS)), {
  minLength: RUN.length,
  maxLength: RUN.length,
});
const dayOf = (index) => new Date(Date.UTC(2026, 5, 11, 24 * index)).toISOString();
const matchesOf = (run) =>
  run.map((cards, index) => ({
    id: `m${index}`,
    stage: RUN[index],
    status: 'FINISHED',
    kickoffUtc: dayOf(index),
    homeTeamId: 'a',
    awayTeamId: 'b',
    events: CARDS[cards],
  }));
const missedIn = (matches) =>
  new Set(bansOf({ teams: [{ id: 'a' }], matches }).flatMap(({ missed }) => missed.map(({ id }) => id)));

/** The rule as a referee's notebook keeps it, over `[id, stage, cards]` in the order played. */
function missedByNotebook(played) {
  const missed = new Set();
  let yellows = 0;
  for (const [index, [, stage, cards]] of played.entries()) {
    const [nextId, nextStage] = played[index + 1] ?? [];
    if (cards === 'yellow' || cards === 'yellowThenRed') yellows += 1;
    if (nextId && (yellows === 2 || ['red', 'secondYellow', 'yellowThenRed'].includes(cards)))
      missed.add(nextId);
    const passes = (stages) => stages.includes(stage) && !stages.includes(nextStage);
    if (yellows === 2 || passes(['GROUP']) || passes(['R32', 'R16', 'QF'])) yellows = 0;
  }
  return missed;
}
const pagesOf = (run) => run.map((cards, index) => [`m${index}`, RUN[index], cards]);

test('any run of cards gives the bans of the rule, in whatever order the matches are listed', () => {
  fc.assert(
    fc.property(runs, (run) => {
      assert.deepEqual(missedIn(matchesOf(run).reverse()), missedByNotebook(pagesOf(run)));
    }),
    SEEDED,
  );
});

test('two yellows ban a player only if no wipe lies between them, and the ban outlasts a wipe', () => {
  for (let second = 1; second < RUN.length - 1; second += 1) {
    for (let first = 0; first < second; first += 1) {
      const run = RUN.map((stage, index) => (index === first || index === second ? 'yellow' : 'none'));
      const isWiped = [2, 5].some((wipe) => first <= wipe && second > wipe);
      assert.deepEqual([...missedIn(matchesOf(run))], isWiped ? [] : [`m${second + 1}`]);
    }
  }
});

test('a card that is taken back leaves the bans as if it had never been shown', () => {
  fc.assert(
    fc.property(runs, fc.nat(RUN.length - 1), (run, index) => {
      const matches = matchesOf(run);
      missedIn(matches);
      matches[index].events = matches[index].events.slice(0, -1);
      const left = { secondYellow: 'yellow', yellowThenRed: 'yellow' }[run[index]] ?? 'none';
      assert.deepEqual(missedIn(matches), missedByNotebook(pagesOf(run.with(index, left))));
    }),
    SEEDED,
  );
});

test('an abandoned or postponed match neither gives nor serves a ban', () => {
  fc.assert(
    fc.property(runs, fc.nat(RUN.length - 1), fc.constantFrom('ABANDONED', undefined), (run, index, how) => {
      const matches = matchesOf(run);
      Object.assign(matches[index], { status: 'POSTPONED', interruption: how });
      assert.deepEqual(missedIn(matches), missedByNotebook(pagesOf(run).toSpliced(index, 1)));
    }),
    SEEDED,
  );
});

test('a match that is moved, or resumed after the next one, counts where it was played', () => {
  fc.assert(
    fc.property(runs, fc.nat(1), fc.constantFrom('kickoffUtc', 'resumedUtc'), (run, index, field) => {
      const matches = matchesOf(run);
      matches[index][field] = dayOf(2.5);
      const pages = pagesOf(run);
      pages.splice(2, 0, ...pages.splice(index, 1));
      assert.deepEqual(missedIn(matches), missedByNotebook(pages));
    }),
    SEEDED,
  );
});
