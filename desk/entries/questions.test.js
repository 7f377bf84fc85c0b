// Entries that the desk asks about before it publishes them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  correction,
  deskWith,
  event,
  goal,
  IN_PLAY,
  kick,
  knockoutFile,
  removal,
  undoOf,
} from '../test/desk.js';

const card = (player, type = 'YELLOW', more = {}) => event({ type, team: 'mar', player, ...more });
const cardsOf = async (desk) =>
  (await desk.match()).events.map(({ value }) => `${value.player} ${value.type}`);
const reasonsOf = ({ asked }) => asked.map((question) => question.split(' ')[0]);

/** A level knockout at 90+4. */
async function lateInKnockout(t) {
  const desk = await deskWith(t, knockoutFile(IN_PLAY));
  await desk.save({ do: 'end', period: 'FIRST_HALF' });
  await desk.save({ do: 'start', period: 'SECOND_HALF' });
  desk.pass(48.5);
  return desk;
}

test('of two editors who enter one goal at once, the second is asked, and told whose the first is', async (t) => {
  const desk = await deskWith(t);
  const other = await desk.another();
  const answers = await Promise.all([
    desk.enter(goal('mar', { player: 2 })),
    other.colleague.enter(goal('mar')),
  ]);
  const [{ reason, values }] = answers.filter(({ question }) => question);
  const [{ enteredBy }] = (await desk.match()).events;
  assert.deepEqual(
    [reason, values.editor, (await desk.feed()).score],
    ['duplicate', enteredBy.editor, '1–0'],
  );
});

test('one goal as 19′ and 20′, as an own goal, or with a minute far out, is asked about; a yes publishes it', async (t) => {
  const desk = await deskWith(t);
  desk.pass(10);
  await desk.save(goal('mar', { minute: '19', player: 2 }));
  for (const same of [
    goal('mar', { minute: '20', player: 10 }),
    event({ type: 'OWN_GOAL', team: 'hai' }),
    goal('mar', { minute: '9' }),
  ])
    assert.equal((await desk.colleague.enter(same)).reason, 'duplicate');
  assert.equal((await desk.feed()).score, '1–0');

  await desk.colleague.save(goal('hai'));
  await desk.save(goal('mar', { minute: '5' }));
  desk.pass(2);
  assert.deepEqual(reasonsOf(await desk.colleague.insist(goal('mar', { minute: '20' }))), ['duplicate']);
  assert.equal((await desk.feed()).score, '3–1');
});

test('a yes covers only the entry that was shown', async (t) => {
  const desk = await deskWith(t);
  await desk.save(goal('mar'));
  const { question } = await desk.enter(goal('mar'));
  await desk.colleague.insist(goal('mar'));
  assert.equal((await desk.enter({ ...goal('mar'), confirmed: [question] })).reason, 'duplicate');
});

test('one booking from two editors, 3 s apart, sends nobody off', async (t) => {
  const desk = await deskWith(t);
  await desk.save(card(4));
  desk.pass(3 / 60);
  for (const type of ['YELLOW', 'SECOND_YELLOW'])
    assert.equal((await desk.colleague.enter(card(4, type))).reason, 'duplicate');
  await desk.colleague.save(card(5));
  assert.deepEqual(await cardsOf(desk), ['4 YELLOW', '5 YELLOW']);

  assert.deepEqual(reasonsOf(await desk.colleague.insist(card(4))), ['duplicate', 'becomesSecondYellow']);
  assert.deepEqual(await cardsOf(desk), ['4 YELLOW', '5 YELLOW', '4 SECOND_YELLOW']);
});

test('one change or one kick from two editors is asked about', async (t) => {
  const desk = await deskWith(t, knockoutFile(IN_PLAY));
  const change = (player, off) => event({ type: 'SUB', team: 'mar', player, off });
  await desk.save(change(9, 20));
  await desk.save(change(12, 10));
  await desk.save(kick('mar', true, 2));
  for (const same of [change(9, 20), change(13, 20), kick('mar', true)])
    assert.equal((await desk.colleague.enter(same)).reason, 'duplicate');
  await desk.save(kick('hai', true, 9));
  assert.equal((await desk.colleague.enter(kick('mar', true, 2))).reason, 'duplicate');
  await desk.colleague.save(kick('mar', true, 3));
});

test('when a first yellow is moved, removed or undone, the second becomes a first, once confirmed', async (t) => {
  const takings = [(first) => correction(first, { player: 5 }), removal, (first, answer) => undoOf(answer)];
  for (const take of takings) {
    const desk = await deskWith(t);
    const answer = await desk.save(card(4));
    desk.pass(20);
    await desk.save(card(4, 'SECOND_YELLOW'));
    const entry = take((await desk.match()).events[0], take === removal ? 'events' : answer);
    assert.equal((await desk.enter(entry)).reason, 'becomesFirstYellow');
    assert.equal((await desk.feed()).match.homeRedCards, 1);

    await desk.insist(entry);
    const { match, faults } = await desk.feed();
    assert.deepEqual([(await cardsOf(desk)).at(-1), match.homeRedCards, faults], ['4 YELLOW', 0, []]);
  }
});

test('a yellow that is moved to a booked player sends him off, once confirmed', async (t) => {
  const desk = await deskWith(t);
  await desk.save(card(4, 'YELLOW', { minute: '2' }));
  await desk.save(card(5));
  const moved = correction((await desk.match()).events[0], { player: 5 });
  assert.deepEqual(reasonsOf(await desk.insist(moved)), ['becomesSecondYellow']);
  assert.deepEqual(await cardsOf(desk), ['5 YELLOW', '5 SECOND_YELLOW']);
});

test('at 90+4 in a knockout, 93 is 90+3, and in extra time it is 93', async (t) => {
  const desk = await lateInKnockout(t);
  await desk.save(goal('mar', { minute: '93' }));
  await desk.save(goal('hai'));
  await desk.save(correction((await desk.match()).events[1], { minute: '92' }));
  const { match, faults } = await desk.feed();
  assert.deepEqual([Boolean(match.afterExtraTime), faults], [false, []]);

  await desk.save({ do: 'end', period: 'SECOND_HALF' });
  await desk.save(event({ type: 'SUB', team: 'mar', player: 9, off: 20, minute: '91' }));
  await desk.save({ do: 'start', period: 'EXTRA_FIRST' });
  desk.pass(4);
  await desk.save(card(4, 'YELLOW', { minute: '93' }));
  const minutes = (await desk.match()).events.map(({ value }) => value.minute);
  assert.deepEqual(minutes, ['90+2', '90+3', '91', '93']);
});

test('a goal typed as 93 after full time does not add extra time, and 47 at 45+3 is 45+2', async (t) => {
  const knockout = await lateInKnockout(t);
  await knockout.save(goal('mar', { minute: '20' }));
  await knockout.save({ do: 'finish' });
  await knockout.save(goal('mar', { minute: '93' }));
  assert.equal((await knockout.match()).events[1].value.minute, '90+3');

  const desk = await deskWith(t);
  desk.pass(37);
  await desk.save(goal('mar', { minute: '47' }));
  assert.equal((await desk.match()).events[0].value.minute, '45+2');
});

test('at 10′, a minute typed as 67 is asked about at its field, in a correction too', async (t) => {
  const desk = await deskWith(t);
  const { reason, field, values } = await desk.enter(goal('mar', { minute: '67' }));
  assert.deepEqual([reason, field, values], ['aheadOfClock', 'minute', { minute: '67', clock: '11' }]);
  await desk.save(goal('mar', { minute: '12' }));
  const mended = correction((await desk.match()).events[0], { minute: '67' });
  assert.deepEqual(reasonsOf(await desk.insist(mended)), ['aheadOfClock']);
  assert.equal((await desk.match()).events[0].value.minute, '67');
});

test('full time at 2–1 after two kicks each warns that there is no winner yet', async (t) => {
  const desk = await deskWith(t, knockoutFile(IN_PLAY));
  const round = async (home, away) => [
    await desk.save(kick('mar', home)),
    await desk.save(kick('hai', away)),
  ];
  await round(true, true);
  await round(true, false);
  assert.equal((await desk.match()).lacksWinner, true);
  assert.equal((await desk.enter({ do: 'finish' })).reason, 'noWinner');
  await round(true, false);
  await round(true, false);
  await desk.save({ do: 'finish' });
});
