// What a hand edit drops.
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { matchFile } from '../../server/test/folders.js';
import {
  answerTo,
  correction,
  deskWith,
  ELEVEN,
  event,
  goal,
  IN_PLAY,
  kick,
  knockoutFile,
  removal,
  statistics,
  undoOf,
} from '../test/desk.js';

const GOAL_LINE = /.*type: GOAL.*\n/;

const lossesOf = async (client) => (await client.match()).losses;
const namesOf = async (client) =>
  (await lossesOf(client)).map(({ entries }) => entries.map(({ entry }) => entry.do).join(' '));
const restoreAll = async (client) => client.save(answerTo('restore', ...(await lossesOf(client))));

test('a dropped goal that two editors put back at once counts once, and is still its first editor’s', async (t) => {
  const desk = await deskWith(t);
  await desk.colleague.save(goal('mar', { player: 2 }));
  const saved = desk.read();
  desk.editByHand(GOAL_LINE, '');
  const [loss] = await lossesOf(desk);
  assert.deepEqual([loss.entries[0].editor, loss.entries[0].entry.value.player], ['Luis', 2]);

  const answers = await Promise.all([desk, desk.colleague].map((one) => one.save(answerTo('restore', loss))));
  assert.deepEqual(answers.map(({ isChanged }) => isChanged).sort(), [false, true]);
  assert.equal(desk.read(), saved);
  const { events, losses } = await desk.match();
  assert.deepEqual([events[0].enteredBy.editor, losses], ['Luis', []]);
});

test('all that an old copy drops is named on any page, across a restart, and comes back in any order', async (t) => {
  const desk = await deskWith(t);
  const oldCopy = desk.read();
  for (const entry of [
    { do: 'lineup', side: 'home', was: {}, value: { formation: '4-3-3', starters: ELEVEN } },
    goal('mar'),
    { do: 'suspend', note: 'Tormenta' },
    { do: 'resume' },
    { do: 'end', period: 'FIRST_HALF' },
    statistics({ home: { shots: 3 }, away: { fouls: 1 } }),
    { do: 'start', period: 'SECOND_HALF' },
    event({ type: 'YELLOW', team: 'hai', player: 4 }),
    { do: 'note', value: 'Lleno' },
    { do: 'finish' },
  ]) {
    desk.pass(5);
    await desk.save(entry);
  }
  const published = await desk.feed();
  desk.write(oldCopy);

  const { colleague } = await desk.another();
  assert.deepEqual(await namesOf(colleague), [
    'lineup',
    'add',
    'resume end start finish',
    'stats',
    'add',
    'note',
  ]);
  for (const loss of (await lossesOf(colleague)).toReversed())
    await colleague.save(answerTo('restore', loss));
  assert.deepEqual([await desk.feed(), await lossesOf(desk)], [published, []]);
});

test('a deleted match is named until a copy is back, and then its entries are', async (t) => {
  const desk = await deskWith(t);
  const oldCopy = desk.read();
  const faults = async () => (await desk.board()).faults.map(({ file, code }) => `${file} ${code}`);
  await desk.save(goal('mar'));
  rmSync(path.join(desk.folder, 'matches/m50.yaml'));
  assert.deepEqual(await faults(), ['matches/m50.yaml matchDeleted']);
  desk.write(oldCopy);
  assert.deepEqual([await faults(), await namesOf(desk)], [[], ['add']]);
});

test('a finished match that has lost something is on the page of any day', async (t) => {
  const desk = await deskWith(t);
  await desk.save(goal('mar'));
  await desk.save({ do: 'finish' });
  const shown = async () => (await desk.board('m1')).matches.map(({ id }) => id);
  assert.deepEqual(await shown(), []);
  desk.editByHand(GOAL_LINE, '');
  assert.deepEqual(await shown(), ['m50']);
});

test('what is dismissed stays out, for every editor, and a later loss is named again', async (t) => {
  const desk = await deskWith(t);
  const empty = desk.read();
  await desk.save(statistics({ home: { shots: 1 }, away: {} }));
  const oldCopy = desk.read();
  await desk.save(statistics({ home: { shots: 2 }, away: {} }, (await desk.match()).stats));
  desk.write(oldCopy);
  const [loss] = await lossesOf(desk);
  await desk.save(answerTo('dismiss', loss));

  const { colleague } = await desk.another();
  assert.equal((await colleague.save(answerTo('restore', loss))).isChanged, false);
  assert.deepEqual([desk.read(), await lossesOf(colleague)], [oldCopy, []]);
  desk.write(empty);
  await restoreAll(desk);
  assert.equal((await desk.match()).stats.home.shots, 1);
});

test('a scorer and a disallowed goal that an old copy takes back are named, for typed lines too', async (t) => {
  const lines = ['minute: 2, type: GOAL, team: mar', 'minute: 7, type: GOAL, team: hai'].map(
    (line) => `  - { ${line} }`,
  );
  const desk = await deskWith(t, matchFile([IN_PLAY, 'events:', ...lines].join('\n')));
  const oldCopy = desk.read();
  const [first, second] = (await desk.match()).events;
  await desk.save(correction(first, { player: 2 }));
  await desk.save(removal(second));
  const saved = desk.read();
  desk.write(oldCopy);
  assert.deepEqual(await namesOf(desk), ['correct', 'remove']);
  await restoreAll(desk);
  assert.equal(desk.read(), saved);
});

test('an old copy in which a goal’s minute is mended keeps that minute, and its lost scorer is named', async (t) => {
  for (const [answer, player] of [
    ['restore', 2],
    ['dismiss', undefined],
  ]) {
    const desk = await deskWith(t);
    await desk.save(goal('mar'));
    const oldCopy = desk.read();
    await desk.save(correction((await desk.match()).events[0], { player: 2 }));
    desk.write(oldCopy.replace('minute: 11', 'minute: 9'));
    assert.deepEqual(await namesOf(desk), ['correct']);

    await desk.save(answerTo(answer, ...(await lossesOf(desk))));
    const [{ value }] = (await desk.match()).events;
    assert.deepEqual([value.minute, value.player, await lossesOf(desk)], ['9', player, []]);
    desk.editByHand(GOAL_LINE, '');
    assert.deepEqual(await namesOf(desk), ['add']);
  }
});

test('kicks are put back in their turns, whatever was entered or lost meanwhile', async (t) => {
  const desk = await deskWith(t, knockoutFile(IN_PLAY));
  const take = (player) => desk.insist(kick(player % 2 ? 'mar' : 'hai', true, player));
  const takers = async () => (await desk.match()).shootout.map(({ value }) => value.player);
  const drop = (player) => desk.editByHand(new RegExp(`.*player: ${player},.*\\n`), '');
  for (const player of [1, 2, 3, 4]) await take(player);
  drop(2);
  await restoreAll(desk);
  assert.deepEqual(await takers(), [1, 2, 3, 4]);

  for (const player of [3, 4]) drop(player);
  await take(5);
  drop(5);
  const [third, fourth, fifth] = await lossesOf(desk);
  for (const loss of [fourth, third, fifth]) await desk.save(answerTo('restore', loss));
  assert.deepEqual(await takers(), [1, 2, 3, 4, 5]);
});

test('a correction by hand is no loss, and nor is a line typed again without its id', async (t) => {
  const desk = await deskWith(t, matchFile());
  await desk.save({ do: 'start', period: 'FIRST_HALF' });
  await desk.save(goal('mar', { player: 2 }));
  await desk.save(goal('hai', { player: 9 }));
  await desk.save(statistics({ home: { shots: 3 }, away: {} }));
  desk.editByHand('player: 2', 'player: 10');
  desk.editByHand(/player: 9.*}/, 'player: 9 }');
  desk.editByHand('shots: 3', 'Shots: 4');
  desk.editByHand('start: 2026-06-24T22:10:30Z', 'start: 2026-06-24 18:09-04:00');
  desk.editByHand('LIVE', 'halftime');
  assert.deepEqual(await lossesOf(desk), []);
});

test('a line that a slip made unreadable is replaced, not doubled', async (t) => {
  const desk = await deskWith(t);
  await desk.save(event({ type: 'YELLOW', team: 'mar', player: 2 }));
  const saved = desk.read();
  desk.editByHand('YELLOW,', 'YELLOW');
  await restoreAll(desk);
  assert.equal(desk.read(), saved);
});

test('a stated score comes back with its goal, and deleting it alone is no loss', async (t) => {
  const desk = await deskWith(t, matchFile(`${IN_PLAY}\nhomeScore: 1\nawayScore: 0`));
  const oldCopy = desk.read();
  await desk.save(goal('mar'));
  desk.write(oldCopy);
  await restoreAll(desk);
  assert.equal((await desk.feed()).score, '2–0');
  desk.editByHand(/^\w+Score.*\n/gm, '');
  assert.deepEqual(await lossesOf(desk), []);
});

test('nothing is entered on top of a loss, and a goal for the other side need not wait', async (t) => {
  const desk = await deskWith(t);
  const oldCopy = desk.read();
  const added = await desk.save(goal('mar'));
  const [seen] = (await desk.match()).events;
  await desk.save({ do: 'end', period: 'FIRST_HALF' });
  desk.write(oldCopy);
  for (const entry of [removal(seen), undoOf(added), { do: 'finish' }])
    assert.equal((await desk.enter(entry)).reason, 'lostFirst');
  await desk.save(goal('hai'));
  assert.deepEqual(await namesOf(desk), ['add', 'end']);
});

test('a lost goal is not doubled by entering it again, nor by putting it back beside one typed by hand', async (t) => {
  const desk = await deskWith(t);
  await desk.save(goal('mar'));
  desk.editByHand(GOAL_LINE, '');
  assert.equal((await desk.colleague.enter(goal('mar'))).reason, 'duplicateOfLost');
  desk.editByHand('events:', 'events:\n  - { minute: 10, type: GOAL, team: mar, player: 2 }');
  assert.equal((await desk.enter(answerTo('restore', ...(await lossesOf(desk))))).reason, 'duplicate');
  assert.equal((await desk.feed()).score, '1–0');
});
