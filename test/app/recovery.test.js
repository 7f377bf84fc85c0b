// Each stored key stands alone, and a bad cache costs the fan nothing of their own.
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { persisted } from '../../src/redux/storage';
import { button, launch, open, predict, restart, settle, tap } from './support/app';
import { setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { withStandIn } from './support/standIn';

withStandIn();

const encoded = (fields, version) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries({ ...fields, _persist: { version } }).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    ),
  );

const fansOwn = () => ['predictions', 'settings'].map((key) => storage.items.get(key));

async function becomeAFan() {
  await launch();
  await predict('m53', 2, 1);
  await open('Favourites');
  await tap('Brazil', 'checkbox');
}

/** React reports what an error boundary caught on the console. */
async function expectingCrash(action) {
  console.error.mockImplementation(() => {});
  await action();
  console.error.mockReset();
}

describe('a key’s own version', () => {
  async function opened(storedVersion) {
    storage.items.set('cache.sample', encoded({ steps: ['stored'] }, storedVersion));
    const stepTo = (version) => (state) => ({ steps: [...state.steps, version] });
    const slice = createSlice({ name: 'sample', initialState: { steps: [] }, reducers: {} });
    const stored = {
      slice,
      version: 3,
      migrations: { 2: stepTo(2), 3: stepTo(3) },
      fields: ['steps'],
      read: ({ steps }) => ({ steps }),
    };
    const store = configureStore({ reducer: persisted(stored), middleware: () => [] });
    await new Promise((resolve) => persistStore(store, null, resolve));
    return store.getState().steps;
  }

  test.each([
    [1, ['stored', 2, 3]],
    [2, ['stored', 3]],
    [3, ['stored']],
    [4, []],
  ])('version %i opens as %j', async (version, steps) => expect(await opened(version)).toEqual(steps));

  test('a cache of another version leaves the settings as they are', async () => {
    await becomeAFan();
    const before = fansOwn();
    await restart(() => storage.items.set('cache.matches', encoded({ ids: [], entities: {} }, 99)));
    expect(fansOwn()).toEqual(before);
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  });
});

test.each([
  ['teams that are no list', 'cache.tournament', { pages: { '/teams': { data: 7, size: 1 } } }, 2],
  [
    'a match that cannot be drawn',
    'cache.matches',
    {
      ids: ['m49'],
      entities: {
        m49: { id: 'm49', status: 'LIVE', homeTeamId: 7, awayTeamId: {}, kickoffUtc: '2026-06-24T22:00:00Z' },
      },
    },
    1,
  ],
])(
  '%s in the cache: the app starts again, and predictions and settings are untouched',
  async (_, key, fields, version) => {
    await becomeAFan();
    const before = fansOwn();
    await expectingCrash(async () => {
      await restart(() => {
        setOnline(false);
        storage.items.set(key, encoded(fields, version));
      });
      await settle();
    });
    expect(screen.getByText(/^The saved scores and news were damaged/)).toBeOnTheScreen();
    expect(fansOwn()).toEqual(before);
    await restart(() => setOnline(true));
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  },
);

test('a failure that clearing the cache does not mend is said, and can be tried again', async () => {
  await becomeAFan();
  const before = fansOwn();
  const badTeams = encoded({ pages: { '/teams': { data: 7, size: 1 } } }, 2);
  const { get } = Map.prototype;
  await expectingCrash(async () => {
    await restart(
      () =>
        (storage.items.get = (key) => (key === 'cache.tournament' ? badTeams : get.call(storage.items, key))),
    );
    await settle();
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(system.isSplashUp).toBe(false);
  delete storage.items.get;
  await tap('Try again');
  expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  expect(fansOwn()).toEqual(before);
});
