// Retries, a second editor, and hand edits.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile } from '../../server/test/folders.js';
import { correction, deskWith, event, goal, IN_PLAY, kick, removal, undoOf } from '../test/desk.js';

const withList = (list, ...lines) =>
  matchFile(`${IN_PLAY}\n${list}:\n${lines.map((line) => `  - { ${line} }`).join('\n')}`);
const playersOf = async (desk, list = 'events') =>
  (await desk.match())[list].map(({ value }) => value.player);
const ELEVEN = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

test('every kind of entry, sent twice at once and again after a restart, is one entry', async (t) => {
  const desk = await deskWith(
    t,
    withList('events', 'minute: 3, type: GOAL, team: hai', 'minute: 3, type: GOAL, team: hai'),
  );
  const restarted = await desk.another();
  const [first, second] = (await desk.match()).events;
  const entries = [
    goal('mar'),
    removal(first),
    correction(second, { minute: '4' }),
    { do: 'lineup', side: 'home', was: {}, value: { starters: ELEVEN } },
    { do: 'stats', was: { home: {}, away: {} }, value: { home: { corners: 1 }, away: {} } },
    { do: 'note', value: 'Lluvia' },
    { do: 'setMinute', minute: '20' },
    { do: 'suspend' },
    { do: 'resume' },
    { do: 'end', period: 'FIRST_HALF' },
    { do: 'start', period: 'SECOND_HALF' },
    { do: 'finish' },
    { do: 'reopen' },
  ];
  for (const [index, fields] of entries.entries()) {
    const entry = { ...fields, request: `request${index}`, at: desk.now() };
    const before = desk.read();
    const [answer, again] = await Promise.all([desk.save(entry), desk.save(entry)]);
    const once = desk.read();
    assert.notEqual(once, before);
    assert.deepEqual(again, answer);
    desk.pass(1);
    assert.deepEqual((await restarted.save(entry)).changes, []);
    assert.equal(desk.read(), once);
  }
  assert.equal((await desk.feed()).score, '1–1');
});

test('a late retry does not bring back a goal that was disallowed', async (t) => {
  const desk = await deskWith(t);
  const entry = { ...goal('mar'), request: 'retried' };
  const undo = undoOf(await desk.save(entry));
  await desk.save(undo);
  await desk.save(entry);
  await (await desk.another()).save(undo);
  assert.equal((await desk.feed()).score, '0–0');
});

test('two editors at two desks, entering at once, lose nothing', async (t) => {
  const desk = await deskWith(t);
  const other = await desk.another();
  await Promise.all(
    ELEVEN.flatMap((player) => [desk.save(goal('mar', { player })), other.save(goal('hai', { player }))]),
  );
  assert.equal((await desk.feed()).score, '11–11');
});

test('two corrections of one entry both stand, unless they are of the same field', async (t) => {
  const desk = await deskWith(t);
  const added = await desk.save(goal('mar'));
  const [seen] = (await desk.match()).events;
  await desk.save(correction(seen, { player: 2 }));
  await desk.save(correction(seen, { minute: '9' }));
  for (const stale of [correction(seen, { player: 3 }), removal(seen), undoOf(added)])
    assert.equal((await desk.enter(stale)).reason, 'changed');
  assert.deepEqual((await desk.match()).events, [
    { ...seen, value: { ...seen.value, player: 2, minute: '9' } },
  ]);
});

test('two editors’ statistics are merged, and a lineup is not written over unseen', async (t) => {
  const desk = await deskWith(t);
  const { stats, lineups } = await desk.match();
  await desk.save({ do: 'stats', was: stats, value: { home: { shots: 2 }, away: {} } });
  await desk.save({ do: 'stats', was: stats, value: { home: { fouls: 5 }, away: { fouls: 1 } } });
  assert.deepEqual((await desk.match()).stats, { home: { shots: 2, fouls: 5 }, away: { fouls: 1 } });

  const lineup = (starters) => ({
    do: 'lineup',
    side: 'away',
    was: lineups.away,
    value: { formation: '4-3-3', starters },
  });
  const saved = await desk.save(lineup(ELEVEN));
  assert.equal((await desk.enter(lineup(ELEVEN.with(0, 12)))).reason, 'changed');
  assert.equal((await desk.feed()).lineups[0].starters.length, 11);
  await desk.save(undoOf(saved));
  assert.doesNotMatch(desk.read(), /lineups/);
});

test('an entry is corrected and undone by its identity, after a hand edit has moved it', async (t) => {
  const desk = await deskWith(t, withList('events', 'minute: 3, type: YELLOW, team: mar, player: 4'));
  const added = await desk.save(goal('mar', { player: 2 }));
  const [card] = (await desk.match()).events;
  desk.editByHand('events:\n', 'events:\n  - { minute: 1, type: GOAL, team: hai, player: 9 } # a mano\n');
  await desk.save(correction(card, { player: 5 }));
  await desk.save(undoOf(added));
  assert.deepEqual(await playersOf(desk), [9, 5]);
  assert.match(desk.read(), /player: 9 } # a mano/);
});

test('a kick that is removed and undone is back in its turn', async (t) => {
  const lines = [
    'team: mar, player: 1, scored: sí',
    'team: hai, player: 2, scored: no',
    'team: mar, player: 3, scored: yes',
  ];
  const desk = await deskWith(t, withList('shootout', ...lines).replace('GROUP', 'R32'));
  const [, second, third] = (await desk.match()).shootout;
  const removed = await desk.save(removal(second, 'shootout'));
  await desk.save(correction(third, { scored: false }, 'shootout'));
  await desk.save(kick('hai', true, 4));
  await desk.save(undoOf(removed));
  assert.deepEqual(await playersOf(desk, 'shootout'), [1, 2, 3, 4]);
  assert.deepEqual(
    (await desk.feed()).shootout.map(({ scored }) => scored),
    [true, false, false, true],
  );
});

test('what the feed would leave out is refused with its cause, and the file stays as it was', async (t) => {
  const desk = await deskWith(t);
  const before = desk.read();
  const refused = [
    [goal('mar', { minute: '47+2' }), /45\+2/],
    [goal('mar', { player: 77 }), /77/],
    [event({ type: 'YELLOW', team: 'mar', player: 77 }), /77/],
    [event({ type: 'YELLOW', team: 'mar', assist: 2 }), /GOAL only/],
    [{ do: 'note', value: 'x'.repeat(201) }, /200 characters/],
    [{ do: 'lineup', side: 'home', was: {}, value: { starters: ELEVEN.slice(1) } }, /eleven/],
    [
      { do: 'stats', was: { home: {}, away: {} }, value: { home: { possession: 101 }, away: {} } },
      /0 to 100/,
    ],
    [{ do: 'undo', changes: [{ path: ['stage'], value: 'GROUP' }] }, /stage/],
    [{ do: 'erase' }, /do/],
  ];
  for (const [entry, cause] of refused) {
    const { reason, detail } = await desk.enter(entry);
    assert.equal(reason, 'invalid', JSON.stringify(entry));
    assert.match(detail, cause);
  }
  assert.equal(desk.read(), before);
});

test('what cannot be so in football is saved, and shown as a fault of its match', async (t) => {
  const desk = await deskWith(t);
  await desk.save({
    do: 'stats',
    was: { home: {}, away: {} },
    value: { home: { shots: 3, shotsOnTarget: 7 }, away: {} },
  });
  const [fault] = (await desk.board()).faults;
  assert.deepEqual([fault.kind, fault.id], ['matches', 'm50']);
});
