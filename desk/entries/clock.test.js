import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile } from '../../server/test/folders.js';
import {
  correction,
  deskWith,
  event,
  goal,
  kick,
  KICKOFF,
  knockoutFile,
  MINUTE,
  undoOf,
} from '../test/desk.js';

async function clockOf(desk) {
  const { status, interruption, minute, addedMinute } = (await desk.feed()).match;
  return [interruption ?? status, minute && [minute, addedMinute].filter(Boolean).join('+')]
    .filter(Boolean)
    .join(' ');
}

/** Takes the step that the clock's button offers, and gives its name. */
async function tap(desk) {
  const { next } = await desk.match();
  await desk.save(next);
  return [next.do, next.period].filter(Boolean).join(' ');
}

test('the clock’s one button leads through a group match, and entries take its minute', async (t) => {
  const desk = await deskWith(t, matchFile());
  assert.equal((await desk.enter(goal('mar', { minute: '1' }))).reason, 'notNow');
  assert.equal(await tap(desk), 'start FIRST_HALF');
  desk.pass(46.5);
  await desk.save({ ...goal('mar'), at: desk.now() - 10 * MINUTE });
  await desk.save(goal('hai'));
  assert.equal(await tap(desk), 'end FIRST_HALF');
  desk.pass(15);
  await desk.save(event({ type: 'SUB', team: 'mar', player: 9, off: 20 }));
  assert.equal(await tap(desk), 'start SECOND_HALF');
  desk.pass(20.5);
  assert.equal(await clockOf(desk), 'LIVE 66');
  assert.equal(await tap(desk), 'finish');

  const { events, next } = await desk.match();
  assert.deepEqual(
    events.map(({ value }) => value.minute),
    ['37', '45+2', '46'],
  );
  assert.deepEqual([next, await clockOf(desk), (await desk.feed()).faults], [undefined, 'FINISHED', []]);
});

test('a level knockout goes to extra time and kicks, and offers full time once those are decided', async (t) => {
  const desk = await deskWith(t, knockoutFile());
  const steps = [];
  while ((await desk.match()).next) steps.push(await tap(desk));
  assert.deepEqual(steps.slice(3), [
    'end SECOND_HALF',
    'start EXTRA_FIRST',
    'end EXTRA_FIRST',
    'start EXTRA_SECOND',
    'end EXTRA_SECOND',
    'start PENALTIES',
  ]);
  for (let round = 0; round < 3; round += 1) {
    assert.equal((await desk.match()).next, undefined);
    await desk.save(kick('mar', true));
    await desk.save(kick('hai', false));
  }
  assert.equal(await tap(desk), 'finish');
  const { match } = await desk.feed();
  assert.deepEqual([match.status, match.homePens, match.awayPens], ['FINISHED', 3, 0]);
});

test('the minute stands still in a suspension, whose note goes when play resumes', async (t) => {
  const desk = await deskWith(t);
  const suspension = { do: 'suspend', note: 'Tormenta', at: desk.now() };
  await desk.save(suspension);
  desk.pass(30);
  assert.deepEqual([await clockOf(desk), (await desk.feed()).match.note], ['SUSPENDED 11', 'Tormenta']);
  assert.equal(await tap(desk), 'resume');
  desk.pass(2);
  await (await desk.another()).save(suspension);
  assert.deepEqual([await clockOf(desk), (await desk.feed()).match.note], ['LIVE 13', undefined]);
});

test('an abandoned match keeps its score, and can be resumed, or replayed from 0–0', async (t) => {
  const desk = await deskWith(t);
  await desk.save(goal('mar'));
  await desk.save({ do: 'abandon' });
  assert.deepEqual([await clockOf(desk), (await desk.feed()).score], ['ABANDONED 11', '1–0']);

  const replay = await desk.save({ do: 'replay', kickoff: '2026-06-25T18:00:00-04:00' });
  const { match, events, faults } = await desk.feed();
  assert.deepEqual(
    [match.status, match.kickoffUtc, events, faults],
    ['SCHEDULED', '2026-06-25T22:00:00Z', [], []],
  );

  await desk.save(undoOf(replay));
  desk.pass(60);
  assert.equal(await tap(desk), 'resume');
  assert.deepEqual([await clockOf(desk), (await desk.feed()).score], ['LIVE 11', '1–0']);
});

test('a postponed match is on again once it is moved', async (t) => {
  const desk = await deskWith(t, matchFile());
  await desk.save({ do: 'postpone', note: 'Lluvia' });
  assert.equal(await clockOf(desk), 'POSTPONED');
  const move = { do: 'move', was: (await desk.match()).kickoffUtc, kickoff: '2026-06-25T22:00:00Z' };
  await desk.save(move);
  assert.equal((await desk.enter({ ...move, kickoff: '2026-06-26T22:00:00Z' })).reason, 'changed');
  assert.deepEqual([await clockOf(desk), (await desk.feed()).match.kickoffUtc], ['SCHEDULED', move.kickoff]);
});

test('an editor who comes late taps through the periods and sets the minute', async (t) => {
  const desk = await deskWith(t, matchFile());
  desk.pass(70);
  for (let taps = 0; taps < 3; taps += 1) await tap(desk);
  assert.equal((await desk.enter({ do: 'setMinute', minute: '30' })).reason, 'otherPeriod');
  await desk.save({ do: 'setMinute', minute: '63' });
  desk.pass(1);
  assert.deepEqual([await clockOf(desk), (await desk.feed()).faults], ['LIVE 64', []]);
});

test('each step of the clock can be retimed, and taken back in order', async (t) => {
  const desk = await deskWith(t);
  const marks = async () => (await desk.match()).marks;
  await desk.save({ do: 'retime', mark: (await marks())[0], to: KICKOFF + 2 * MINUTE });
  assert.equal(await clockOf(desk), 'LIVE 9');
  for (const entry of [
    { do: 'suspend' },
    { do: 'resume' },
    { do: 'end', period: 'FIRST_HALF' },
    { do: 'start', period: 'SECOND_HALF' },
    { do: 'finish' },
  ]) {
    desk.pass(1);
    await desk.save(entry);
  }
  assert.equal(
    (await desk.enter({ do: 'retime', mark: (await marks())[1], to: KICKOFF })).reason,
    'outOfOrder',
  );
  assert.equal((await desk.enter({ do: 'takeBack', mark: (await marks())[1] })).reason, 'changed');

  await desk.save({ do: 'reopen' });
  const states = [(await desk.match()).status];
  for (const mark of (await marks()).toReversed()) {
    await desk.save({ do: 'takeBack', mark });
    states.push((await desk.match()).status);
  }
  assert.deepEqual(states, ['LIVE', 'HALFTIME', 'LIVE', 'SUSPENDED', 'LIVE', 'SCHEDULED']);
  assert.equal(desk.read(), matchFile());
});

test('a full time that was typed by hand is taken back, and the half goes on', async (t) => {
  const desk = await deskWith(t);
  desk.editByHand('LIVE', 'FINISHED');
  await desk.save({ do: 'reopen' });
  assert.equal(await clockOf(desk), 'LIVE 11');
});

test('a full time that is taken back leaves a suspended match suspended', async (t) => {
  const desk = await deskWith(t);
  await desk.save({ do: 'suspend' });
  desk.pass(20);
  await desk.save({ do: 'finish' });
  await desk.save({ do: 'reopen' });
  assert.equal(await clockOf(desk), 'SUSPENDED 11');
});

test('the reason for a stoppage does not stay on a match that is in play', async (t) => {
  const desk = await deskWith(t, matchFile());
  await desk.save({ do: 'postpone', note: 'Aplazado por lluvia' });
  await tap(desk);
  assert.equal((await desk.feed()).match.note, undefined);
  await desk.save({ do: 'suspend', note: 'Tormenta' });
  await desk.save({ do: 'takeBack', mark: (await desk.match()).marks.at(-1) });
  assert.equal((await desk.feed()).match.note, undefined);
});

test('a full time that was entered in the break is taken back to half-time', async (t) => {
  const enterings = [
    (desk) => desk.save({ do: 'finish' }),
    (desk) => desk.editByHand('HALFTIME', 'FINISHED'),
  ];
  for (const enterFullTime of enterings) {
    const desk = await deskWith(t);
    await tap(desk);
    const atHalfTime = desk.read();
    desk.pass(5);
    await enterFullTime(desk);
    await (await desk.another()).save({ do: 'reopen' });
    assert.deepEqual([desk.read(), await tap(desk)], [atHalfTime, 'start SECOND_HALF']);
  }
});

test('the note of a postponement or a replay stays until the match begins, and any other note stays on', async (t) => {
  const kickoff = '2026-06-25T22:00:00Z';
  const note = 'Lluvia';
  const stories = [
    [
      [
        { do: 'postpone', note },
        { do: 'move', was: new Date(KICKOFF).toISOString(), kickoff },
      ],
      undefined,
    ],
    [
      [
        { do: 'start', period: 'FIRST_HALF' },
        { do: 'abandon', note },
        { do: 'replay', kickoff, note },
      ],
      undefined,
    ],
    [[{ do: 'note', value: note }], note],
  ];
  for (const [entries, noteInPlay] of stories) {
    const desk = await deskWith(t, matchFile());
    for (const entry of entries) await desk.save(entry);
    assert.equal((await desk.feed()).match.note, note);
    await tap(desk);
    assert.equal((await desk.feed()).match.note, noteInPlay);
  }
});

test('a postponed match stays so when only its note is changed, or its kickoff is still past', async (t) => {
  const desk = await deskWith(t, matchFile());
  await desk.save({ do: 'postpone' });
  const was = (await desk.match()).kickoffUtc;
  await desk.save({ do: 'move', was, kickoff: was, note: 'Sin fecha' });
  await desk.save({ do: 'move', was, kickoff: '2026-06-24T22:05:00Z' });
  assert.deepEqual([await clockOf(desk), (await desk.feed()).match.note], ['POSTPONED', 'Sin fecha']);
});

test('a match is awarded whatever was played, keeps that score, and goes back when the award is withdrawn', async (t) => {
  for (const text of [matchFile(), undefined]) {
    const desk = await deskWith(t, text);
    if (!text) await desk.save(goal('mar', { player: 2 }));
    const before = desk.read();
    await desk.save({ do: 'award', homeScore: 0, awayScore: 3, note: 'Alineación indebida' });
    const late = await desk.save(goal('mar', { minute: '5' }));
    const { match, score, faults } = await desk.feed();
    assert.deepEqual([match.status, match.awarded, score, faults], ['FINISHED', true, '0–3', []]);
    await desk.save(undoOf(late));
    await desk.save({ do: 'withdrawAward' });
    assert.equal(desk.read(), before);
  }
});

test('a knockout cannot be awarded as a draw, and an award overrules its shoot-out', async (t) => {
  const desk = await deskWith(
    t,
    knockoutFile(
      'status: FINISHED\nhomeScore: 1\nawayScore: 1\nhomePens: 1\nawayPens: 0\nshootout: [{ team: mar, scored: yes }]',
    ),
  );
  const { reason, field } = await desk.enter({ do: 'award', homeScore: 0, awayScore: 0 });
  assert.deepEqual([reason, field], ['needsWinner', 'score']);
  await desk.save({ do: 'award', homeScore: 0, awayScore: 3 });
  const { match, score, faults } = await desk.feed();
  assert.deepEqual([score, match.homePens, faults], ['0–3', undefined, []]);
});

test('a card’s ban is lengthened, lifted and left to the rules', async (t) => {
  const desk = await deskWith(t);
  await desk.save(event({ type: 'RED', team: 'mar', player: 4 }));
  for (const ban of [3, 0, undefined]) {
    await desk.save(correction((await desk.match()).events[0], { ban }));
    assert.equal(/ban: (\d)/.exec(desk.read())?.[1], ban?.toString());
    assert.equal((await desk.match()).events[0].value.ban, ban);
  }
});

test('a kickoff is not undone from under its entries, or from under a later step', async (t) => {
  const desk = await deskWith(t, matchFile());
  const kickoff = await desk.save({ do: 'start', period: 'FIRST_HALF' });
  const scored = await desk.save(goal('mar'));
  assert.equal((await desk.enter(undoOf(kickoff))).reason, 'hasEntries');
  assert.equal(
    (await desk.enter({ do: 'takeBack', mark: (await desk.match()).marks[0] })).reason,
    'hasEntries',
  );
  await desk.save(undoOf(scored));
  await tap(desk);
  await tap(desk);
  assert.equal((await desk.enter(undoOf(kickoff))).reason, 'changed');
});

test('a score and a minute that the file states move with the desk’s goals', async (t) => {
  const desk = await deskWith(t, matchFile('status: LIVE\nminute: 39\nhomeScore: 1\nawayScore: 0'));
  await desk.save(event({ type: 'OWN_GOAL', team: 'mar', player: 1, minute: '42' }));
  assert.deepEqual([(await desk.feed()).score, await clockOf(desk)], ['1–1', 'LIVE 42']);

  const [{ id, value }] = (await desk.match()).events;
  const corrected = { ...value, type: 'GOAL' };
  await desk.save({ do: 'correct', list: 'events', id, was: value, value: corrected });
  assert.equal((await desk.feed()).score, '2–0');
  const removed = await desk.save({ do: 'remove', list: 'events', id, was: corrected });
  assert.equal((await desk.feed()).score, '1–0');
  await desk.save(undoOf(removed));
  await desk.save({ do: 'countGoals' });
  await desk.save({ do: 'setMinute', minute: '42' });
  desk.pass(2);
  assert.deepEqual([(await desk.feed()).score, await clockOf(desk)], ['1–0', 'LIVE 44']);
  assert.doesNotMatch(desk.read(), /^(minute|homeScore)/m);
});

test('a match kept by hand in its second half is finished from the desk', async (t) => {
  const desk = await deskWith(t, matchFile('status: HALFTIME\nminute: 45\nhomeScore: 0\nawayScore: 0'));
  assert.equal(await tap(desk), 'start SECOND_HALF');
  desk.pass(4.5);
  await desk.save(goal('hai'));
  assert.deepEqual([(await desk.feed()).score, await clockOf(desk)], ['0–1', 'LIVE 50']);
  assert.equal(await tap(desk), 'finish');
});

test('the details of a goal that a stated score already counts do not count it again', async (t) => {
  for (const state of ['status: FINISHED', 'status: LIVE\nminute: 60']) {
    const desk = await deskWith(t, matchFile(`${state}\nhomeScore: 1\nawayScore: 0`));
    await desk.save(goal('mar', { minute: '20', player: 2 }));
    assert.equal((await desk.feed()).score, '1–0');
    await desk.save(goal('mar', { minute: '30' }));
    assert.equal((await desk.feed()).score, '2–0');
  }
});
