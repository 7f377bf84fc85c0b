import * as fc from 'fast-check';
import { byPickKey } from '..';
import {
  decodeFamily,
  distinctNames,
  encodeFamily,
  NO_FAMILY,
  rank,
  restoreFamily,
  reviewMessages,
  scoreOf,
  takeMessages,
  withoutPlayer,
} from '.';

const check = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 100 });

// Times are in seconds here, and match n kicks off at n × 10.
const MATCHES = Object.fromEntries(
  [1, 2, 3].map((number) => {
    const kickoffUtc = new Date(number * 10_000).toISOString();
    return [`m${number}`, { id: `m${number}`, homeTeamId: 'a', awayTeamId: 'b', kickoffUtc }];
  }),
);
const contextAt = (now) => ({
  matchOf: (id) => MATCHES[id],
  lockOf: (id) => (now >= Number(id.slice(1)) * 10 ? 'started' : null),
});

const pickFor = (matchId, home, away, teams = 'ab') => ({
  matchId,
  homeTeamId: teams[0],
  awayTeamId: teams[1],
  home,
  away,
});
const from = (id, at, ...picks) => ({ id: id.repeat(7), name: id, serial: at, sentAt: at * 1000, picks });
const familyOf = (...messages) => takeMessages(NO_FAMILY, messages);
const textOf = (pick) => (pick ? `${pick.home}-${pick.away}` : 'none');
const picksOf = ({ players: [{ picks }] }) => picks.map((pick) => `${pick.matchId} ${textOf(pick)}`);

function review(family, message, now = 99) {
  const [report] = reviewMessages(family, [message], contextAt(now));
  const named = (list = []) =>
    list.map((one) => `${one.match.id} ${textOf(one.before)} ${textOf(one.after)}`);
  return {
    ...report,
    changedAfterKickoff: named(report.changedAfterKickoff),
    rewritten: named(report.rewritten),
  };
}

const goals = fc.integer({ min: 0, max: 2 });
const picks = fc
  .array(
    fc.tuple(fc.constantFrom('m1', 'm2', 'm3', 'm4'), goals, goals, fc.constantFrom('ab', 'ab', 'ba', 'ac')),
    { maxLength: 5 },
  )
  .map((all) => [...byPickKey(all.map((parts) => pickFor(...parts))).values()]);
// So few times that two messages often share a serial.
const chat = fc.array(
  fc.tuple(fc.constantFrom('x', 'y'), fc.nat(3), picks).map(([id, at, all]) => from(id, at, ...all)),
  { maxLength: 6 },
);

test('the same messages give the same family, in any order and however often, and it can be stored', () => {
  const shuffled = chat.chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all])));
  check(shuffled, ([all, some]) => {
    const oneByOne = [...some, ...all].reduce((family, one) => takeMessages(family, [one]), NO_FAMILY);
    const scoresOf = ({ players }) => players.map((one) => ({ ...one, picks: byPickKey(one.picks) }));
    expect(scoresOf(oneByOne)).toEqual(scoresOf(familyOf(...all)));
    expect(decodeFamily(encodeFamily(oneByOne))).toEqual(oneByOne);
  });
});

test('a pick that was sent, deleted and sent again is gone, though both messages are pasted after kickoff', () => {
  const [first, second] = [
    from('x', 1, pickFor('m1', 1, 0), pickFor('m2', 1, 0)),
    from('x', 2, pickFor('m2', 1, 0)),
  ];
  expect(picksOf(familyOf(second, first))).toEqual(['m2 1-0']);
  expect(review(familyOf(first), second)).toMatchObject({ isSuggested: true, counts: { dropped: 1 } });
  expect(review(familyOf(second), first)).toMatchObject({ status: 'older' });
  expect(review(familyOf(second), second)).toMatchObject({ status: 'same' });
});

describe('the preview, with a message in hand that was sent between the first two kickoffs', () => {
  const held = familyOf(from('x', 15, pickFor('m1', 1, 1), pickFor('m2', 1, 1)));
  const same = pickFor('m1', 1, 1);

  test.each([
    ['a change that was sent before kickoff', 19, [same, pickFor('m2', 0, 2)], [], []],
    ['a pick that is first sent after kickoff', 35, [same, pickFor('m2', 1, 1), pickFor('m3', 0, 2)], [], []],
    ['a change that was sent after kickoff', 21, [same, pickFor('m2', 2, 0, 'ba')], ['m2 1-1 0-2'], []],
    [
      'a change to a pick that was locked',
      21,
      [pickFor('m1', 2, 0), pickFor('m2', 1, 1)],
      [],
      ['m1 1-1 2-0'],
    ],
    ['a locked pick that is dropped', 21, [pickFor('m2', 1, 1)], [], ['m1 1-1 none']],
  ])('for %s', (_, at, sent, changedAfterKickoff, rewritten) => {
    const message = from('x', at, ...sent);
    expect(review(held, message)).toMatchObject({
      changedAfterKickoff,
      rewritten,
      isSuggested: !rewritten.length,
    });
    expect(takeMessages(held, [message]).players[0].picks).toEqual(sent);
  });

  test('for a pick that is added to a match which was already locked', () => {
    expect(review(familyOf(from('x', 15)), from('x', 16, same))).toMatchObject({
      rewritten: ['m1 none 1-1'],
      isSuggested: false,
    });
  });

  test('asks nothing about a match that is open again, or whose sender’s clock ran ahead', () => {
    expect(review(held, from('x', 16, pickFor('m1', 2, 0)), 5)).toMatchObject({
      rewritten: [],
      isSuggested: true,
    });
  });
});

test('a removed player is unticked, stays out of a restored backup, and comes back with a tick', () => {
  const message = from('x', 1, pickFor('m1', 1, 0));
  const family = withoutPlayer(familyOf(message), message.id);
  expect(review(family, message)).toMatchObject({ status: 'removed', isSuggested: false });
  expect(restoreFamily(family, familyOf(message)).family).toEqual(family);
  expect(restoreFamily(NO_FAMILY, family).family).toEqual(family);
  expect(takeMessages(family, [message])).toEqual(familyOf(message));
});

test('the pool holds 50, the fan included, and those who share a name are numbered alike on every phone', () => {
  const me = { id: 'mmmmmmm', name: 'Ana', serial: 0, picks: [] };
  const crowd = Array.from({ length: 50 }, (_, index) => ({
    ...from('x', 1),
    id: `${1_000_000 + index}`,
    name: 'ana',
  }));
  const messages = [from('m', 1), ...crowd];
  const reports = reviewMessages({ ...NO_FAMILY, me }, messages, contextAt(0));
  expect(reports.map(({ status }) => status)).toEqual(['own', ...Array(49).fill('new'), 'full']);
  expect(takeMessages({ ...NO_FAMILY, me }, messages).players).toHaveLength(49);

  const three = [me, crowd[0], crowd[1]];
  expect([...distinctNames(three).values()]).toEqual(['ana', 'ana (2)', 'Ana (3)']);
  expect(distinctNames([...three].reverse())).toEqual(distinctNames(three));
});

test('a fan who sends from a new phone before importing is pointed out, and is not their own rival', () => {
  const [old, fresh] = [from('x', 1), { ...from('y', 2), name: 'X' }];
  expect(review(familyOf(old), fresh)).toMatchObject({ hasNamesake: true, isSuggested: true });
  expect([old, from('z', 2)].map((one) => review(familyOf(from('x', 0)), one).hasNamesake)).toEqual([
    false,
    false,
  ]);

  expect(reviewMessages(NO_FAMILY, [old, fresh], contextAt(9))[1].hasNamesake).toBe(true);

  const { family } = restoreFamily({ ...NO_FAMILY, me: fresh }, { ...NO_FAMILY, me: old });
  expect(review(family, old).status).toBe('own');
  expect(review(family, fresh).isSuggested).toBe(false);
});

test('a restored backup gives each player the later of their two messages', () => {
  check(chat, chat, (here, saved) => {
    const { family } = restoreFamily(familyOf(...here), familyOf(...saved));
    expect(family).toEqual(familyOf(...here, ...saved));
  });
});

test('the ranking goes by points, then exact scores, and counts the results that a message is too old for', () => {
  const results = { m1: ['FINISHED', 1, 0], m2: ['FINISHED', 1, 0], m3: ['LIVE', 1, 0] };
  const matches = Object.entries(results).map(([id, [status, homeScore, awayScore]]) => [
    id,
    { ...MATCHES[id], status, homeScore, awayScore },
  ]);
  const players = [
    { id: 'outcomes', sentAt: 0, picks: ['m1', 'm2', 'm3'].map((id) => pickFor(id, 2, 0)) },
    { id: 'exact', sentAt: 19_000, picks: [pickFor('m1', 1, 0)] },
    { id: 'swapped', sentAt: 11_000, picks: [pickFor('m2', 0, 1, 'ba')] },
    { id: 'other teams', sentAt: 0, picks: [pickFor('m1', 1, 0, 'ac')] },
  ];
  const rows = rank(
    players.map(({ id }) => id),
    players.flatMap((player) => matches.map((one) => scoreOf(player, new Map([one])))),
  );
  expect(rows.map((row) => [row.rank, row.id, row.points, row.provisional, row.missing])).toEqual([
    [1, 'exact', 3, 0, 1],
    [1, 'swapped', 3, 0, 0],
    [3, 'outcomes', 3, 1, 0],
    [4, 'other teams', 0, 0, 2],
  ]);
});
