import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DAY, SECOND } from '../../src/time';
import matchday from './fixtures/storage-1.0.0-matchday.json';
import storageV1 from './fixtures/storage-v1.json';
import {
  back,
  button,
  inside,
  labelOf,
  launch,
  open,
  openFromMore,
  pass,
  perform,
  predict,
  requestsDuring,
  restart,
  tap,
} from './support/app';
import { files, filesIn } from './support/native/files';
import { setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { storedPredictions, withoutFeedTime } from './support/pool';
import { feed, withStandIn } from './support/standIn';

withStandIn();

const failing = (operation, key) => (storage.fails = (...call) => call[0] === operation && call[1] === key);
const working = () => (storage.fails = () => false);

test('what version 1 stored opens whole', async () => {
  Object.entries(storageV1).forEach(([key, text]) => storage.items.set(key, text));
  await launch();
  await open('Pool');
  expect(screen.getByLabelText('Your points: 3')).toBeOnTheScreen();
  await open('Settings');
  expect(button('Theme, Dark')).toBeOnTheScreen();
  expect(button('Favourite teams, Brazil')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Goals' })).toBeChecked();
  await open('Match', { id: 'm53' });
  expect(button('Turn off alerts for this match')).toBeOnTheScreen();
});

test('a matchday that release 1.0.0 stored opens whole on a full phone, and then follows its teams', async () => {
  Object.entries(matchday).forEach(([key, text]) => storage.items.set(key, text));
  failing('write', 'predictions');
  await feed.patch('m53', { homeTeamId: 'mex', awayTeamId: 'cze' });
  await launch();
  await open('Pool');
  expect(screen.getByLabelText('Your points: 4, +1 in play')).toBeOnTheScreen();
  expect(labelOf(screen.getByTestId('entry-m53'))).toBe('Mexico 2–0 Czech Republic, Saved');
  expect(storage.items.get('predictions')).toBe(matchday.predictions);

  working();
  await tap('Save South Africa 1–0 South Korea');
  expect(storedPredictions()).toEqual([
    'm49 sco 0-2 bra null',
    'm51 sui 2-1 can 3',
    'm52 bih 2-1 qat 1',
    'm53 mex 2-0 cze null',
    'm54 rsa 1-0 kor null',
  ]);
});

test('the cache that release 1.1.0 stored opens whole offline, and none of its articles or images is fetched again', async () => {
  const phone = JSON.parse(brotliDecompressSync(readFileSync(`${__dirname}/fixtures/cache-1.1.0.json.br`)));
  Object.entries(phone.storage).forEach(([key, text]) => storage.items.set(key, text));
  Object.entries(phone.files).forEach(([uri, base64]) => files.byUri.set(uri, Buffer.from(base64, 'base64')));
  setOnline(false);
  await launch();
  expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  for (const [name, params, text] of [
    ['Match', { id: 'm1' }, /Quiñones/],
    ['Team', { id: 'arg' }, 'Lionel Messi'],
    ['Article', { id: 'inauguracion' }, 'Tres tarjetas rojas'],
  ]) {
    await open(name, params);
    await pass(SECOND);
    expect(inside(`screen-${name}`).getAllByText(text).length).toBeGreaterThan(0);
    expect(inside(`screen-${name}`).getByText('Offline – updated 18:38')).toBeOnTheScreen();
  }

  const asked = await requestsDuring(() => restart(() => setOnline(true)));
  expect(asked.filter((path) => /^\/(articles\/inauguracion|crests)/.test(path))).toEqual([]);
  expect(filesIn('packs')).toHaveLength(30);
  await pass(SECOND);
  expect(storage.items.get('cache.details')).not.toContain('/teams/arg');
});

test('a key that the system never reads does not hold the launch for ever, and is not written over', async () => {
  storage.items.set('settings', storageV1.settings);
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockImplementation((key) => (key === 'settings' ? new Promise(() => {}) : Promise.resolve(null)));
  await launch();
  await pass(10 * SECOND, 10 * SECOND);
  AsyncStorage.getItem.mockRestore();
  expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  expect(storage.items.get('settings')).toBe(storageV1.settings);
});

test('a wrong date that release 1.0.0 stored no longer locks the pool', async () => {
  storage.items.set('clock', matchday.clock.replace(/"now":"\d+"/, `"now":"${Date.now() + 30 * DAY}"`));
  withoutFeedTime();
  await launch();
  await open('Pool');
  expect(screen.getByTestId('entry-m53')).toBeOnTheScreen();
});

test('"Saved" appears only after the write has succeeded', async () => {
  await launch();
  let finishWrite;
  storage.beforeWrite = (key) => key === 'predictions' && new Promise((resolve) => (finishWrite = resolve));
  await predict('m53', 1, 0);
  expect(screen.queryByText(/^(Prediction s|S)aved$/)).toBeNull();
  await perform(finishWrite);
  expect(screen.getAllByText(/^(Prediction s|S)aved$/)).toHaveLength(2);
});

test('a failed write says so and keeps the draft, which can then be saved', async () => {
  await launch();
  failing('write', 'predictions');
  await predict('m53', 1, 0);
  expect(screen.getByText(/^Not saved: the phone could not store it/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
  working();
  await tap('Save Czech Republic 1–0 Mexico');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('predictions that cannot be read at one launch are not overwritten, and the fan is told', async () => {
  await launch();
  await predict('m53', 2, 1);
  const stored = storage.items.get('predictions');
  await restart(() => failing('read', 'predictions'));
  expect(screen.getByText(/^The phone could not read your stored predictions/)).toBeOnTheScreen();
  await openFromMore('Pool');
  expect(screen.getByText('Your predictions could not be opened')).toBeOnTheScreen();
  expect(screen.queryByText('Make your first prediction.')).toBeNull();
  await predict('m54', 1, 0);
  expect(storage.items.get('predictions')).toBe(stored);

  working();
  await tap(/^Save /);
  await back();
  expect(screen.getAllByText('Saved')).toHaveLength(2);
});

test.each([
  ['cut short', storageV1.predictions.slice(0, 90), /^Your stored predictions are damaged/],
  [
    'out of range',
    storageV1.predictions.replace('"home":2', '"home":99'),
    /^Your stored predictions are damaged/,
  ],
  ['from a newer version', '{"version":4,"picks":[]}', /^A newer version of the app/],
])('stored predictions that are %s survive saving, clearing and results', async (_, text, message) => {
  storage.items.set('predictions', text);
  await launch();
  expect(screen.getByText(message)).toBeOnTheScreen();
  await predict('m53', 1, 0);
  await open('Settings');
  await tap('Clear my predictions');
  await tap('Clear');
  await feed.finish('m49', 0, 1);
  await pass(30 * SECOND, 10 * SECOND);
  await restart();
  expect(storage.items.get('predictions')).toBe(text);
});

test('starting afresh sets damaged predictions aside instead of destroying them', async () => {
  storage.items.set('predictions', '{"version":1,"predi');
  await launch();
  await openFromMore('Pool');
  await tap('Start afresh');
  await tap('Set aside');
  expect(screen.queryByText(/damaged/)).toBeNull();
  await predict('m53', 1, 0);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect([...storage.items.values()]).toContain('{"version":1,"predi');
});

test.each([
  ['cannot be read', () => failing('read', 'settings')],
  ['are from a newer version', () => storage.items.set('settings', storageV1.settings.replace(':1,', ':2,'))],
])('settings that %s are not overwritten, and the fan is told', async (_, spoil) => {
  storage.items.set('settings', storageV1.settings);
  spoil();
  const stored = storage.items.get('settings');
  await launch();
  await openFromMore('Settings');
  await tap('Theme, System');
  await tap('Light', 'radio');
  expect(screen.getByText(/^Settings cannot be stored/)).toBeOnTheScreen();
  expect(storage.items.get('settings')).toBe(stored);
});
