import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { readPaste, writeCode } from '../../src/pool/family';
import { addMessages, chooseName, issueCode, previewPaste } from '../../src/redux/pool/family';
import { MINUTE, SECOND } from '../../src/time';
import { button, goOffline, labelOf, launch, open, pass, predict, restart, settle, tap } from './support/app';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { chooseBackup, codeFrom, exportBackup, openPool, paste, type } from './support/pool';
import { feed, travelTo, withStandIn } from './support/standIn';
import { openPhone } from './support/store';

withStandIn();

const rosa = (...picks) => codeFrom('r', 'Rosa', ...picks);
const ranking = () => screen.getAllByTestId(/^rank-/).map(labelOf);
const score = (id, status, homeScore, awayScore) =>
  feed.patch(id, { status, homeScore, awayScore }).then(settle);

async function add(...codes) {
  await paste(codes.join('\n'));
  await tap('Add');
}

async function launchWith(...codes) {
  await launch();
  await openPool('Family');
  await add(...codes);
}

async function sendAs(name) {
  await openPool('Family');
  await tap('Send my picks');
  await type('Your name', name);
  await tap('Send my picks');
  return system.sharedTexts.at(-1);
}

test('the fan picks a name, and sends the day’s picks in words and all of them in a code', async () => {
  await launch();
  await predict('m53', 0, 2);
  await predict('m55', 1, 1);
  await openPool('Family');
  await tap('Send my picks');
  await tap('Send my picks');
  expect(screen.getByText('Type a name first.')).toBeOnTheScreen();
  await tap('Cancel');

  const text = await sendAs(' Ana ');
  const { name } = await feed.get('/publisher');
  expect(text).toMatch(/^World Cup picks from Ana for Wednesday,? 24 June:\nCzech Republic 0–2 Mexico\n\n/);
  expect(text).toContain(name);
  expect(readPaste(text).messages).toMatchObject([
    { name: 'Ana', picks: [{ matchId: 'm53' }, { matchId: 'm55' }] },
  ]);
  await paste(text);
  expect(screen.getByText('Your own picks, which stay as they are')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});

test('a later message is the newer one, though the phone’s date ran ahead for the first', async () => {
  const phone = await openPhone();
  await phone.dispatch(chooseName('Ana'));
  const serialAt = async (instant) => {
    jest.setSystemTime(new Date(instant));
    return readPaste(await phone.dispatch(issueCode())).messages[0].serial;
  };
  expect(await serialAt('2026-07-24')).toBeLessThan(await serialAt('2026-06-24'));
  await phone.close();
});

test('a paste shows what will change and what cannot be read, and changes nothing until it is confirmed', async () => {
  await launch();
  await goOffline();
  await openPool('Family');
  await paste('hola');
  expect(screen.getByText(/^There are no picks in this text/)).toBeOnTheScreen();
  await type('Messages from your chat', rosa().padEnd(200_001));
  await tap('Continue');
  expect(screen.getByText(/^That is over 200 kB/)).toBeOnTheScreen();

  const cut = codeFrom('l', 'Luis', 'm53 cze 1-0 mex').slice(0, -9);
  await type(
    'Messages from your chat',
    `[18:30] Luis: ${cut}\n[18:31] Rosa: *${rosa('m53 cze 0-3 mex', 'm999 cze 1-0 mex')}*`,
  );
  await tap('Continue');
  expect(screen.getByText('Message 1, from Luis')).toBeOnTheScreen();
  expect(screen.getByText(/^Part of it is missing/)).toBeOnTheScreen();
  expect(screen.getByText('New player\nNew picks: 1\nSkipped, not in the fixtures: 1')).toBeOnTheScreen();
  expect(storage.items.has('family')).toBe(false);
  await tap('Add');
  expect(ranking()).toEqual(['1. You, 0 points, 0 exact scores', '1. Rosa, 0 points, 0 exact scores']);
});

test('the ranking moves with the score, shows picks once locked, goes by round and is shared', async () => {
  await launch();
  await predict('m53', 0, 0);
  await openPool('Family');
  await add(rosa('m53 mex 1-0 cze'));
  expect(screen.queryByText('Everyone’s picks')).toBeNull();

  await score('m53', 'LIVE', 0, 0);
  expect(ranking()[0]).toBe('1. You, 3 points, 1 exact score, 3 pts in play');
  await score('m53', 'FINISHED', 0, 1);
  expect(ranking()).toEqual(['1. Rosa, 3 points, 1 exact score', '2. You, 0 points, 0 exact scores']);
  await tap('Everyone’s picks for Czech Republic 0–1 Mexico');
  expect(screen.getByLabelText('Rosa, 0–1, 3 points')).toBeOnTheScreen();

  await tap('Share the ranking');
  expect(system.sharedTexts[0]).toMatch(/All rounds\n1\. Rosa: 3 points \(exact: 1\)\n2\. Me: 0 points/);
  await tap('Matchday 2', 'checkbox');
  expect(ranking()[0]).toBe('1. You, 0 points, 0 exact scores');
  await open('PoolEntry', { id: 'm53' });
  expect(screen.getByLabelText('Rosa, 0–1, 3 points')).toBeOnTheScreen();
});

test('a pick that came in time is never replaced, and a late one counts only once accepted', async () => {
  await launchWith(rosa('m53 cze 1-0 mex'));
  await score('m53', 'FINISHED', 0, 3);
  await pass(SECOND);
  await paste(rosa('m53 cze 0-3 mex', 'm51 sui 2-1 can'));
  expect(screen.getByText(/only if you accept: 1\sLocked, so the earlier pick stands: 1$/)).toBeOnTheScreen();
  await tap('Add');
  await tap('1. Rosa, 0 points, 0 exact scores, 1 late pick');
  await tap(/^Switzerland 2–1 Canada, Kickoff 15:00\. Sent 18:38/, 'checkbox');
  await restart();
  await openPool('Family');
  expect(ranking()[0]).toBe('1. Rosa, 3 points, 1 exact score');
});

test('a pick whose match kicks off while the preview is open arrives late', async () => {
  travelTo('2026-06-25T00:59:00Z');
  await launch();
  await openPool('Family');
  await paste(rosa('m53 cze 0-3 mex'));
  travelTo(Date.now() + 2 * MINUTE);
  await tap('Add');
  expect(screen.getByText(/^1 pick arrived after kickoff/)).toBeOnTheScreen();
});

test('two with one name stay apart, a name stays text, and a player can be renamed and removed', async () => {
  await launchWith(rosa(), codeFrom('s', 'Rosa'), codeFrom('t', '$t(pool.save){{n}}<b'));
  await tap(/^1\. Rosa \(2\),/);
  await tap('Rename');
  await type('A new name for Rosa (2)', 'Tía');
  await tap('Save');
  await pass(SECOND);
  await add(codeFrom('s', 'Rosita', 'm53 cze 1-0 mex'));
  await tap(/^1\. Rosa,/);
  await tap('Remove');
  await tap('Remove');
  expect(ranking().map((label) => label.split(',')[0])).toEqual([
    '1. You',
    '1. Tía',
    '1. $t(pool.save){{n}}<b',
  ]);
  await tap('Share the ranking');
  expect(system.sharedTexts[0]).toContain('1. $t(pool.save){{n}}<b: 0 points (exact: 0)');
});

test('the family moves to a new phone in the backup, is counted in Privacy, and is erased', async () => {
  await launchWith(rosa('m53 cze 0-3 mex'));
  const { id } = readPaste(await sendAs('Ana')).messages[0];
  const backup = await exportBackup();
  await restart(() => {
    storage.items.clear();
    travelTo('2026-06-25T12:00:00Z');
  });
  await chooseBackup(backup);
  await tap('Import');
  await openPool('Family');
  expect(ranking()).toEqual(['1. Rosa, 3 points, 1 exact score', '2. Ana (you), 0 points, 0 exact scores']);
  await tap('Send my picks');
  expect(readPaste(system.sharedTexts.at(-1)).messages[0].id).toBe(id);

  await restart();
  await open('Privacy');
  expect(screen.getByLabelText(/^Other players.*: 1$/)).toBeOnTheScreen();
  await tap(/^Erase everything/);
  await tap('Erase');
  expect(storage.items.has('family')).toBe(false);
});

test('a failed write says so and keeps the pasted text', async () => {
  storage.fails = (operation, key) => operation === 'write' && key === 'family';
  await launchWith(rosa('m53 cze 0-3 mex'));
  expect(screen.getByText(/^Not saved: the phone could not store it/)).toBeOnTheScreen();
  storage.fails = () => false;
  await tap('Continue');
  await tap('Add');
  expect(ranking()).toHaveLength(2);
});

test.each([
  ['damaged', '{"version":1,"me":null,"play', /^The stored players are damaged/],
  ['from a newer version', '{"version":2}', /^A newer version of the app stored the other players/],
])(
  'stored players that are %s are not written over, and hold back no prediction',
  async (_, text, message) => {
    storage.items.set('family', text);
    await launch();
    await predict('m53', 1, 0);
    await openPool('Family');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(JSON.parse(await exportBackup()).predictions).toHaveLength(1);
    expect(screen.getByText(/^The backup has your predictions, but not the other players/)).toBeOnTheScreen();
    expect(storage.items.get('family')).toBe(text);
  },
);

test('starting afresh sets damaged players aside', async () => {
  storage.items.set('family', 'damaged');
  await launch();
  await openPool('Family');
  await tap('Start afresh');
  await tap('Set aside');
  expect(button('Paste their picks')).toBeOnTheScreen();
  expect([...storage.items.values()]).toContain('damaged');
});

test('no pasted text changes the fan’s own predictions or name', async () => {
  const phone = await openPhone();
  await phone.poll();
  await phone.save('m53', 2, 1);
  await phone.dispatch(chooseName('Ana'));
  const own = await phone.dispatch(issueCode());
  const mine = () => [storage.items.get('predictions'), JSON.parse(storage.items.get('family')).me];
  const before = mine();

  const posing = writeCode({ ...readPaste(own).messages[0], name: 'Eva', serial: 2 ** 32, picks: [] });
  const code = fc.oneof(
    fc.constantFrom(own, posing),
    fc
      .tuple(fc.constantFrom(...'abc'), fc.nat(20))
      .map(([id, goals]) => codeFrom(id, 'Ana', `m53 cze ${goals}-0 mex`)),
  );
  const piece = fc.oneof(
    code,
    fc.string({ unit: 'binary' }),
    fc.tuple(code, fc.nat(50)).map(([text, at]) => text.slice(at)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => {
      const { messages = [] } = await phone.dispatch(previewPaste(pieces.join('')));
      await phone.dispatch(addMessages(messages));
      expect(mine()).toEqual(before);
    }),
    { seed: 2026 },
  );
  expect(phone.getState().family.players).toHaveLength(3);
  await phone.close();
});
