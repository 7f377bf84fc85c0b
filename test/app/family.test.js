import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Share } from 'react-native';
import { readPaste, writeCode } from '../../src/pool/family';
import { chooseName, loadFamily, ME, selectRanking } from '../../src/redux/pool/family';
import { SECOND } from '../../src/time';
import backup110 from './fixtures/backup-1.1.0-family.json';
import { goOffline, inside, labelOf, launch, open, pass, press, settle } from './support/app';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { chooseBackup, codeFrom, openPool, paste, tapLabel, type, withPredictions } from './support/pool';
import { newPhoneAfter, onlinePhone, openPoolPhone, storedPredictions } from './support/poolStore';
import { feed, travelTo, withStandIn } from './support/standIn';

withStandIn();

const rosa = (...picks) => codeFrom('r', 'Rosa', ...picks);
const ranking = () => screen.getAllByTestId(/^rank-/).map(labelOf);
const names = () => ranking().map((label) => /^\d+\. (.*?), \d+ point/.exec(label)[1]);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const score = (id, status, homeScore, awayScore) =>
  feed.patch(id, { status, homeScore, awayScore }).then(settle);

async function launchFamily() {
  await launch();
  await openPool('Family');
}

test('the fan saves, picks a name, and sends the day’s picks in words and all of them in a code', async () => {
  await withPredictions({ m55: [1, 1] });
  await launch();
  await open('Pool');
  await press(screen.getByTestId('entry-m53'));
  await tapLabel('Czech Republic 0–2 Mexico');
  await tapLabel('South Africa 1–0 South Korea');
  await tapLabel('Family');
  await tapLabel('Send my picks');
  expectText('2 scores are not saved yet, and only saved ones are sent.');
  await tapLabel('Save and send');
  await tapLabel('Send my picks');
  expectText('Type a name first.');
  await type('Your name', ' Ana ');
  expect(screen.queryByText('Type a name first.')).toBeNull();

  const { share } = Share;
  Share.share = async () => ({ action: Share.dismissedAction });
  await tapLabel('Send my picks');
  expectText('You have 3 picks that you have not sent.');
  Share.share = share;
  await tapLabel('Send my picks');
  expect(screen.queryByText(/not sent/, { includeHiddenElements: true })).toBeNull();

  const [text] = system.sharedTexts;
  expect(text).toMatch(
    /^World Cup picks from Ana for Wednesday,? 24 June:\nCzech Republic 0–2 Mexico\nSouth Africa 1–0 South Korea\n\n/,
  );
  expect(text).toContain((await feed.get('/publisher')).name);
  expect(text).toContain('More → Pool → Family → Paste their picks');
  expect(readPaste(text).messages).toMatchObject([{ name: 'Ana', picks: { length: 3 } }]);
  await paste(text);
  expectText('Your own picks, which stay as they are');
  expect(screen.queryByLabelText('Add')).toBeNull();
  await tapLabel('Close');

  await tapLabel('Matches');
  await press(screen.getByTestId('entry-m53'));
  await tapLabel('One goal more for Mexico');
  await tapLabel(/^Save /);
  expectText('1 pick not sent yet: see Family');
});

test('a paste shows what will change and what cannot be read, and takes only who is ticked', async () => {
  await launchFamily();
  await goOffline();
  await paste('hola');
  expectText(/^There are no picks in this text/);
  await type('Messages from your chat', rosa().padEnd(200_001));
  await tapLabel('Continue');
  expectText(/^That is over 200 kB/);

  const cut = codeFrom('l', 'Luis', 'm53 cze 1-0 mex').slice(0, -9);
  const chat = `[18:30] Luis: ${cut}\n[18:31] Rosa: *${rosa('m53 cze 0-3 mex')}*\n${codeFrom('e', 'Eva')}`;
  await type('Messages from your chat', chat);
  await tapLabel('Continue');
  for (const text of ['Message 1, from Luis', /^Part of it is missing/, 'New player\nNew picks: 1'])
    expectText(text);
  expect(storage.items.has('family')).toBe(false);

  storage.fails = (operation, key) => operation === 'write' && key === 'family';
  await tapLabel('Add');
  expectText(/^Not saved: the phone could not store it/);
  storage.fails = () => false;
  await tapLabel('Continue');
  await tapLabel('Eva, Sent 18:38');
  await tapLabel('Add');
  expect(names()).toEqual(['You', 'Rosa']);
});

test('the ranking moves with the score, says who is out of date, lists each player’s picks and is shared', async () => {
  await withPredictions({ m53: [0, 0] }, rosa('m53 mex 1-0 cze', 'm1 mex 1-0 rsa', 'm55 cuw 1-1 civ'));
  await launch();
  await pass(2 * SECOND);
  expect(labelOf(screen.getByTestId('pool-prompt'))).toBe('Pool: 0 pts · #2 of 2 · 1 to predict');
  await openPool('Family');
  await score('m53', 'LIVE', 0, 0);
  expect(ranking()[0]).toBe('1. You, 3 points, 1 exact, 3 pts in play');
  await score('m53', 'FINISHED', 0, 1);
  await score('m54', 'FINISHED', 0, 1);
  expect(ranking()).toEqual([
    '1. Rosa, 4 points, 1 exact, Out of date by 1 match, Sent 18:38',
    '2. You, 0 points, 0 exact',
  ]);

  await tapLabel(/^1\. Rosa/);
  expect(screen.getAllByLabelText(/, \d–\d, \d points?$/).map(labelOf)).toEqual([
    'Czech Republic 0–1 Mexico, 0–1, 3 points',
    'Mexico 2–0 South Africa, 1–0, 1 point',
  ]);
  await tapLabel('Close');
  await tapLabel('Everyone’s picks for Czech Republic 0–1 Mexico');
  expect(screen.getByLabelText('Rosa, 0–1, 3 points')).toBeOnTheScreen();

  await tapLabel('Share the ranking');
  expect(system.sharedTexts[0]).toContain(
    'All rounds\n1. Rosa: 4 points (exact: 1) · out of date by 1 match, last sent 24 Jun\n2. Me: 0 points (exact: 0)\n',
  );
  expect(screen.getAllByLabelText(/^Matchday/).map(labelOf)).toEqual(['Matchday 3', 'Matchday 1']);
  await tapLabel('Matchday 1');
  expect(ranking()[0]).toBe('1. Rosa, 1 point, 0 exact, Sent 18:38');

  await open('PoolEntry', { id: 'm53' });
  const order = inside('screen-PoolEntry')
    .getAllByLabelText(/^(Rosa|Save|Edit|Delete)/)
    .map(labelOf);
  expect(order.map((label) => label.split(' ')[0])).toEqual(['Rosa,', 'Save', 'Edit', 'Delete']);
});

test('the preview names a change sent after kickoff, and leaves unticked one to a pick that was locked', async () => {
  travelTo('2026-06-24T20:00:00Z');
  await withPredictions({}, rosa('m50 mar 1-1 hai'), codeFrom('l', 'Luis', 'm51 sui 0-0 can'));
  travelTo('2026-06-24T22:38:00Z');
  await launchFamily();
  await paste(`${rosa('m50 mar 0-1 hai')}\n${codeFrom('l', 'Luis', 'm51 sui 2-1 can')}`);
  expectText('Changed, and sent after kickoff:');
  expectText('Morocco vs Haiti: was 1–1, now 0–1');
  expectText(/^Already locked in their last message/);
  expectText('Switzerland vs Canada: was 0–0, now 2–1');
  expect(screen.getByLabelText(/^Rosa, Sent/)).toBeChecked();
  expect(screen.getByLabelText(/^Luis, Sent/)).not.toBeChecked();
  await tapLabel(/^Luis, Sent/);
  await tapLabel('Add');
  expect(ranking().slice(0, 2)).toEqual([
    expect.stringMatching(/^1\. Luis, 3/),
    expect.stringMatching(/^1\. Rosa, 3/),
  ]);
});

test('a nickname stays on this phone, a name stays text, and players can be removed and erased', async () => {
  const odd = '$t(pool.save){{n}}<b';
  await withPredictions({}, rosa(), codeFrom('s', 'Rosa'), codeFrom('t', odd));
  await launchFamily();
  await tapLabel(/^1\. Rosa \(2\),/);
  await tapLabel('Rename');
  await type('A new name for Rosa (2)', 'Tía');
  await tapLabel('Save');
  expect(names()).toEqual(['You', odd, 'Rosa', 'Tía']);
  await tapLabel('Share the ranking');
  expect(system.sharedTexts[0].match(/(?<=1\. ).*(?=: 0 points)/g)).toEqual(['Me', odd, 'Rosa', 'Rosa (2)']);

  for (const label of [/^1\. Rosa,/, 'Rename', /^1\. Rosa,/, 'Remove', 'Remove']) await tapLabel(label);
  // The form that was open for that player goes with them.
  expect(screen.queryByText(/^A new name/)).toBeNull();
  await paste(rosa());
  expectText(/^You removed this player/);
  expect(screen.getByLabelText('Add')).toBeDisabled();
  await tapLabel('Cancel');

  await open('Privacy');
  expect(screen.getByLabelText('Other players: 2')).toBeOnTheScreen();
  await tapLabel(/^Erase everything/);
  await tapLabel('Erase');
  expect(storage.items.has('family')).toBe(false);
});

test('a relative’s backup is offered as another player’s, and taking it as the fan’s own warns with both names', async () => {
  const phone = await onlinePhone();
  await phone.dispatch(chooseName('José Ñ.'));
  await phone.close();
  await launch();
  await chooseBackup(JSON.stringify(backup110));
  expect(screen.getByLabelText('Another player’s')).toBeChecked();
  await tapLabel('Mine');
  expectText(/^This backup is from Ana, and you play as José Ñ\. on this phone\./);
  expectText('To add: 3');
  await tapLabel('Another player’s');
  await tapLabel('Add');
  expect(storedPredictions()).toEqual([]);
  expect(JSON.parse(storage.items.get('family')).players).toMatchObject([
    { name: 'Ana', picks: { length: 3 } },
  ]);
});

test('starting afresh sets damaged players aside', async () => {
  storage.items.set('family', 'damaged');
  await launchFamily();
  expectText(/^The stored players are damaged/);
  await tapLabel('Start afresh');
  await tapLabel('Set aside');
  expect(screen.getByLabelText('Paste their picks')).toBeOnTheScreen();
  expect([...storage.items.values()]).toContain('damaged');
});

describe('on the store alone', () => {
  const pointsOf = (phone, isWanted) => selectRanking(phone.getState(), null).find(isWanted).points;

  test('picks that are first sent after kickoff, and pasted three days later, count as on their own phone', async () => {
    const sender = await onlinePhone();
    await sender.dispatch(chooseName('Rosa'));
    await sender.save('m53', 0, 3);
    await sender.save('m54', 2, 0);
    travelTo('2026-06-25T12:00:00Z');
    await sender.poll();
    const code = await sender.send();
    expect(pointsOf(sender, ({ id }) => id === ME)).toBe(4);
    travelTo('2026-06-28T12:00:00Z');
    const phone = await newPhoneAfter(sender);
    await phone.paste(code);
    expect(pointsOf(phone, ({ id }) => id !== ME)).toBe(4);
  });

  test('a change to m55 that is sent at 19:30 and pasted after its kickoff replaces the earlier pick', async () => {
    const phone = await onlinePhone();
    await phone.paste(rosa('m55 cuw 1-1 civ'));
    travelTo('2026-06-25T19:30:00Z');
    const code = rosa('m55 cuw 0-2 civ');
    travelTo('2026-06-25T20:10:00Z');
    await phone.poll();
    expect(await phone.paste(code)).toMatchObject([{ changedAfterKickoff: [], isSuggested: true }]);
    await feed.finish('m55', 0, 2).then(phone.poll);
    expect(pointsOf(phone, ({ id }) => id !== ME)).toBe(3);
  });

  test('a later message is the newer one, though the phone’s date ran ahead for the first', async () => {
    const phone = await openPoolPhone();
    await phone.dispatch(chooseName('Ana'));
    const serialAt = async (instant) => {
      jest.setSystemTime(new Date(instant));
      return readPaste(await phone.send()).messages[0].serial;
    };
    expect(await serialAt('2026-07-24')).toBeLessThan(await serialAt('2026-06-24'));
  });

  test.each([
    ['damaged', '{"version":1,"me":null,"play', 'familyDamaged'],
    ['from a newer version', '{"version":3}', 'familyNewer'],
  ])(
    'stored players that are %s are not written over, and hold back no prediction',
    async (_, text, problem) => {
      storage.items.set('family', text);
      const phone = await onlinePhone();
      await phone.save('m53', 1, 0);
      await phone.dispatch(loadFamily());
      expect(phone.getState().family.problem).toBe(problem);
      expect(await phone.dispatch(chooseName('Ana'))).toBe(false);
      expect(JSON.parse(await phone.exportBackup()).predictions).toHaveLength(1);
      expect(phone.notice()).toMatch(/^The backup has your predictions, but not the other players/);
      expect(storage.items.get('family')).toBe(text);
    },
  );

  test('messages too large to be read back are refused, and the players stay', async () => {
    const phone = await onlinePhone();
    await phone.paste(rosa());
    const picks = Array.from(
      { length: 300 },
      (_, index) => `m${index + 1} ${'a'.repeat(120)} 1-0 ${'b'.repeat(120)}`,
    );
    await phone.paste([...'abcdefghij'].map((id) => codeFrom(id, 'Eva', ...picks)).join('\n'));
    expect(phone.notice()).toMatch(/^Not saved/);
    expect(phone.getState().family.players).toHaveLength(1);
  });

  test('no pasted text changes the fan’s own predictions or name', async () => {
    const phone = await onlinePhone();
    await phone.save('m53', 2, 1);
    await phone.dispatch(chooseName('Ana'));
    const own = await phone.send();
    const mine = () => [storage.items.get('predictions'), JSON.parse(storage.items.get('family')).me];
    const before = mine();

    const underMyId = writeCode({ ...readPaste(own).messages[0], name: 'Eva', serial: 2 ** 32, picks: [] });
    const code = fc.oneof(
      fc.constantFrom(own, underMyId),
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
        await phone.paste(pieces.join(''));
        expect(mine()).toEqual(before);
      }),
      { seed: 2026, numRuns: 40 },
    );
    expect(phone.getState().family.players).toHaveLength(3);
  });
});
