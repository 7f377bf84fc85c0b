import * as fc from 'fast-check';
import { byPickKey } from '..';
import {
  decodeFamily,
  distinctNames,
  encodeFamily,
  isCounted,
  NO_FAMILY,
  rank,
  restoreFamily,
  scoreOf,
  takeMessages,
} from '.';

const check = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 300 });

// Match n kicks off at time n × 10.
const MATCHES = Object.fromEntries(
  [1, 2, 3].map((number) => [
    `m${number}`,
    {
      id: `m${number}`,
      stage: 'GROUP',
      matchday: number,
      homeTeamId: 'a',
      awayTeamId: 'b',
      kickoffUtc: new Date(number * 10).toISOString(),
    },
  ]),
);
const worldAt = (now) => ({
  now,
  matchOf: (id) => MATCHES[id],
  hasStarted: (id) => now >= Number(id.slice(1)) * 10,
  isTeam: (id) => 'abc'.includes(id),
});

const pickFor = (matchId, home, away, teams = 'ab') => ({
  matchId,
  homeTeamId: teams[0],
  awayTeamId: teams[1],
  home,
  away,
});
const from = (id, sentAt, ...picks) => ({ id: id.repeat(7), name: id, serial: sentAt, sentAt, picks });
const pasted = (family, now, ...messages) => takeMessages(family, messages, worldAt(now)).family;
const picksOf = ({ players: [{ picks }] }) =>
  picks.map(({ matchId, home, away, late }) => `${matchId} ${home}-${away}${late ? ' late' : ''}`);

const goals = fc.integer({ min: 0, max: 2 });
const time = fc.integer({ min: 0, max: 40 });
const picks = fc
  .array(
    fc.tuple(
      fc.constantFrom('m1', 'm2', 'm3', 'm4'),
      goals,
      goals,
      fc.constantFrom('ab', 'ab', 'ba', 'ac', 'az'),
    ),
    { maxLength: 5 },
  )
  .map((all) => [...byPickKey(all.map((parts) => pickFor(...parts))).values()]);
const chat = fc.array(
  fc.tuple(fc.constantFrom('x', 'y'), time, picks).map(([id, sentAt, all]) => from(id, sentAt, ...all)),
  { maxLength: 5 },
);

test('pasting is idempotent, and what it gives can be stored', () => {
  check(chat, chat, time, time, (earlier, later, first, wait) => {
    const once = pasted(pasted(NO_FAMILY, first, ...earlier), first + wait, ...later);
    expect(pasted(once, first + wait, ...later)).toEqual(once);
    expect(decodeFamily(encodeFamily(once))).toEqual(once);
  });
});

test('once a match has kicked off, no message adds to, changes or removes the picks that count for it', () => {
  check(chat, chat, time, time, (earlier, later, first, wait) => {
    const { hasStarted } = worldAt(first + wait);
    const counted = ({ players }) =>
      players.flatMap(({ id, picks: all }) =>
        all
          .filter((pick) => hasStarted(pick.matchId) && isCounted(pick, MATCHES[pick.matchId]))
          .map((pick) => [id, pick]),
      );
    const before = pasted(NO_FAMILY, first, ...earlier);
    expect(counted(pasted(before, first + wait, ...later))).toEqual(counted(before));
  });
});

test('the latest message is enough, and an older one undoes nothing', () => {
  const old = from('x', 1, pickFor('m1', 1, 0), pickFor('m2', 1, 0));
  const latest = from('x', 2, pickFor('m1', 2, 2), pickFor('m3', 0, 1));
  const { family, reports } = takeMessages(pasted(NO_FAMILY, 3, old), [latest], worldAt(4));
  expect(reports[0].counts).toMatchObject({ added: 1, changed: 1, removed: 1 });
  for (const result of [family, pasted(family, 5, old), pasted(NO_FAMILY, 5, latest, old)])
    expect(picksOf(result)).toEqual(['m1 2-2', 'm3 0-1']);
});

test('of late picks, the one offered is the last sent before kickoff, in whatever order they come', () => {
  const messages = [5, 9, 12].map((sentAt) => from('x', sentAt, pickFor('m1', sentAt, 0)));
  check(fc.shuffledSubarray(messages, { minLength: 3 }), (order) => {
    expect(picksOf(order.reduce((family, one) => pasted(family, 15, one), NO_FAMILY))).toEqual([
      'm1 9-0 late',
    ]);
  });
});

test('a late pick counts if its match is then given a kickoff after its arrival', () => {
  const [pick] = pasted(NO_FAMILY, 15, from('x', 14, pickFor('m1', 1, 0))).players[0].picks;
  expect([MATCHES.m1, MATCHES.m2].map((match) => isCounted(pick, match))).toEqual([false, true]);
});

test('the pool holds 50, the fan included, and those who share a name stay apart', () => {
  const me = { id: 'mmmmmmm', name: 'Ana', serial: 0 };
  const crowd = Array.from({ length: 50 }, (_, index) => ({
    ...from('x', 1),
    id: String(1_000_000 + index),
    name: 'ana',
  }));
  const { family, reports } = takeMessages({ me, players: [] }, [from('m', 1), ...crowd], worldAt(0));
  expect(reports.map(({ standing }) => standing)).toEqual(['own', ...Array(49).fill('new'), 'full']);
  expect([...distinctNames(family).values()].slice(0, 3)).toEqual(['Ana', 'ana (2)', 'ana (3)']);
});

test('a backup gives a new phone the same family, and mends picks that reached it late', () => {
  check(chat, time, time, (messages, first, wait) => {
    const saved = pasted({ me: { id: 'mmmmmmm', name: 'Ana', serial: 3 }, players: [] }, first, ...messages);
    expect(restoreFamily(NO_FAMILY, saved, worldAt(first + wait)).family).toEqual(saved);
  });
  const message = from('x', 1, pickFor('m1', 1, 0));
  const { family } = restoreFamily(
    pasted(NO_FAMILY, 15, message),
    pasted(NO_FAMILY, 2, message),
    worldAt(15),
  );
  expect(picksOf(family)).toEqual(['m1 1-0']);
});

test('the ranking goes by points, then exact scores, and is then shared', () => {
  const results = { m1: ['FINISHED', 1, 0], m2: ['FINISHED', 1, 0], m3: ['LIVE', 1, 0] };
  const matches = new Map(
    Object.entries(results).map(([id, [status, homeScore, awayScore]]) => [
      id,
      { ...MATCHES[id], status, homeScore, awayScore },
    ]),
  );
  const players = [
    { id: 'outcomes', picks: ['m1', 'm2', 'm3'].map((id) => pickFor(id, 2, 0)) },
    { id: 'exact', picks: [pickFor('m1', 1, 0)] },
    { id: 'swapped', picks: [pickFor('m2', 0, 1, 'ba')] },
    { id: 'other teams', picks: [pickFor('m1', 1, 0, 'ac')] },
  ];
  const rows = rank(players.flatMap((player) => [...matches].map((one) => scoreOf(player, new Map([one])))));
  expect(rows.map((row) => `${row.rank} ${row.id} ${row.points} ${row.provisional}`)).toEqual([
    '1 exact 3 0',
    '1 swapped 3 0',
    '3 outcomes 3 1',
    '4 other teams 0 0',
  ]);
});
