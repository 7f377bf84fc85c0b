// Retries, a second editor, and hand edits.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile, writeFiles } from '../../server/test/folders.js';
import {
  correction,
  deskWith,
  ELEVEN,
  event,
  goal,
  IN_PLAY,
  kick,
  removal,
  statistics,
  undoOf,
} from '../test/desk.js';

const withList = (list, ...lines) =>
  matchFile(`${IN_PLAY}\n${list}:\n${lines.map((line) => `  - { ${line} }`).join('\n')}`);
const playersOf = async (desk, list = 'events') =>
  (await desk.match())[list].map(({ value }) => value.player);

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
    assert.deepEqual(await restarted.save(entry), answer);
    assert.equal(desk.read(), once);
  }
  assert.equal((await desk.feed()).score, '1–1');
});

test('two editors at two desks, entering at once, lose nothing', async (t) => {
  const desk = await deskWith(t);
  const other = await desk.another();
  await Promise.all(
    ELEVEN.flatMap((player) => [desk.insist(goal('mar', { player })), other.insist(goal('hai', { player }))]),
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
  assert.deepEqual((await desk.match()).events[0].value, { ...seen.value, player: 2, minute: '9' });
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

test('what the feed would leave out is refused at its field, and the file stays as it was', async (t) => {
  const desk = await deskWith(t);
  const before = desk.read();
  const yellow = (more) => event({ type: 'YELLOW', team: 'mar', ...more });
  const refused = [
    [goal('mar', { minute: '47+2' }), 'minute', 'badMinute'],
    [goal('mar', { player: 77 }), 'player', 'unknownPlayer'],
    [yellow({ player: 77 }), 'player', 'unknownPlayer'],
    [yellow({ assist: 2 }), 'assist', 'onlyForType'],
    [yellow({ player: 2, ban: 21 }), 'ban', 'notWhole'],
    [{ do: 'note', value: 'x'.repeat(201) }, 'note', 'tooLong'],
    [{ do: 'lineup', side: 'home', was: {}, value: { starters: ELEVEN.slice(1) } }, 'starters', 'notEleven'],
    [
      { do: 'lineup', side: 'home', was: {}, value: { starters: ELEVEN, formation: '4'.repeat(21) } },
      'formation',
      'tooLong',
    ],
    [statistics({ home: { possession: 101 }, away: {} }), 'stats home possession', 'notWhole'],
    [{ do: 'award', homeScore: 100, awayScore: 0 }, 'score', 'notWhole'],
    [{ do: 'erase' }, 'do', 'invalid'],
  ];
  for (const [entry, ...expected] of refused) {
    const { field, reason, faults } = await desk.enter(entry);
    assert.deepEqual([field, faults?.[0].code ?? reason], expected);
  }
  assert.equal(desk.read(), before);
});

test('the faults of every kind of file are given to the page, each once', async (t) => {
  const desk = await deskWith(t);
  const broken = [
    'articles/a.md',
    'availability/a.yaml',
    'jackpot.yaml',
    'matches/m1.yaml',
    'notes.txt',
    'pictures/a.png',
    'publisher.yaml',
    'teams/arg.yaml',
    'transfers/a.yaml',
  ];
  writeFiles(desk.folder, Object.fromEntries(broken.map((file) => [file, 'roto'])));
  const faults = [...(await desk.board()).faults, ...(await desk.get('faults')).faults];
  assert.deepEqual(faults.map(({ file }) => file).sort(), broken);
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
