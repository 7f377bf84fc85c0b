import { fireEvent, screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { keptFolder } from '../../src/device';
import { createImageCache } from '../../src/feed/images/imageCache';
import { refreshByHand } from '../../src/redux/feed';
import { MINUTE, SECOND } from '../../src/time';
import {
  back,
  goOffline,
  goOnline,
  inside,
  launch,
  leaveApp,
  open,
  pass,
  perform,
  requestsDuring,
  restart,
  returnToApp,
  rewriteAnswers,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { files, filesIn, reset as resetFiles } from './support/native/files';
import { network, setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { openNewsroom, stories } from './support/newsroom';
import { feed, NOT_FOUND, withStandIn } from './support/standIn';
import { launchStore } from './support/store';

withStandIn();

const HIDDEN_TOO = { includeHiddenElements: true };
const TEAMS = 48;

const imagesIn = (testId) => inside(testId).queryAllByTestId('image', HIDDEN_TOO);
const contentOf = (image) => files.byUri.get(image.props.source.uri).toString('latin1', 0, 20);
const among = (paths, folder) => paths.filter((path) => path.startsWith(`/${folder}/`));
const answerCrests = (answer) =>
  (network.meddle = (path, real) => (path.startsWith('/crests/') ? answer(real, path) : undefined));

async function read(number) {
  await open('Article', { id: `s${number}` });
  await back();
}

describe('crests', () => {
  test('all are kept as files, and a launch offline draws them without reading any', async () => {
    await launch();
    expect(filesIn('crests')).toHaveLength(TEAMS);
    await goOffline();
    files.log = [];
    await restart();
    expect(imagesIn('match-m49').map(contentOf)).toEqual(Array(2).fill(expect.stringContaining('PNG')));
    expect(files.log).toEqual([]);
    expect([...storage.items.values()].join('')).not.toContain('data:image');
  });

  test('those of the teams that are playing come first', async () => {
    const crests = among(await requestsDuring(launchStore), 'crests');
    const playing = (await feed.get('/teams')).filter(({ id }) => ['bra', 'hai', 'mar', 'sco'].includes(id));
    expect(crests.slice(0, 4).sort()).toEqual(playing.map(({ crestUrl }) => crestUrl).sort());
  });

  test.each([503, 429])('those missed to a %i are asked for again within 30 s', async (status) => {
    answerCrests(() => ({ ...NOT_FOUND, status }));
    const paths = await requestsDuring(() => launchStore().then(() => pass(MINUTE, 5 * SECOND)));
    expect(among(paths, 'crests').length).toBeLessThan(TEAMS);
    answerCrests(() => undefined);
    await pass(29 * SECOND);
    expect(filesIn('crests')).toHaveLength(TEAMS);
  });

  test('Retry-After is waited out, whatever the fan does', async () => {
    answerCrests(() => ({ status: 429, headers: { 'retry-after': '45' }, body: '' }));
    await launchStore();
    answerCrests(() => undefined);
    await leaveApp();
    await returnToApp();
    await pass(43 * SECOND);
    expect(filesIn('crests')).toHaveLength(0);
    await pass(3 * SECOND);
    expect(filesIn('crests')).toHaveLength(TEAMS);
  });

  test('none is asked for in the background, and the rest come on returning', async () => {
    answerCrests(() => ({ ...NOT_FOUND, status: 503 }));
    await launchStore();
    await leaveApp();
    answerCrests(() => undefined);
    expect(await requestsDuring(() => pass(MINUTE, 5 * SECOND))).toEqual([]);
    await returnToApp();
    expect(filesIn('crests')).toHaveLength(TEAMS);
  });

  test('one that the feed lacks is not asked for again and again', async () => {
    answerCrests((real, path) => (path === '/crests/br.png' ? NOT_FOUND : real));
    const paths = await requestsDuring(() => launch().then(() => pass(MINUTE, 5 * SECOND)));
    expect(among(paths, 'crests')).toHaveLength(TEAMS);
    expect(inside('match-m49').getByText('BRA', HIDDEN_TOO)).toBeOnTheScreen();
  });

  test.each([
    [403, 'a return', () => leaveApp().then(returnToApp)],
    [404, 'a reconnection', () => goOffline().then(goOnline)],
    [404, 'a refresh', (phone) => perform(() => phone.dispatch(refreshByHand(['/matches'])))],
  ])(
    'they, the pictures, articles and packs that got a %i for a minute load on %s',
    async (status, _, act) => {
      const counts = () => ['crests', 'pictures', 'articles', 'packs'].map((name) => filesIn(name).length);
      network.meddle = (path) =>
        /^\/(crests|pictures|articles|packs)\//.test(path) ? { ...NOT_FOUND, status } : undefined;
      const phone = await launchStore();
      await pass(MINUTE, 10 * SECOND);
      expect(counts()).toEqual([0, 0, 0, 0]);
      network.meddle = () => {};
      const refused = network.requests.map(({ path }) => path);
      await act(phone);
      expect(counts()).toEqual(
        ['crests', 'pictures', 'articles', 'packs'].map((name) => among(refused, name).length),
      );
      expect(counts()).not.toContain(0);
    },
  );

  test('a half-downloaded one is never stored, though Android ends it as if it were whole', async () => {
    answerCrests((real) => ({ ...real, cutAfter: 100 }));
    await launchStore();
    expect(filesIn('crests')).toEqual([]);
    answerCrests(() => undefined);
    await pass(29 * SECOND);
    const isWhole = (uri) => files.byUri.get(uri).includes('IEND');
    expect(filesIn('crests').filter(isWhole)).toHaveLength(TEAMS);
  });

  test('a write that is cut short leaves no half image for the next launch', async () => {
    files.isCutShort = () => true;
    const paths = await requestsDuring(() => launch().then(() => pass(MINUTE, 5 * SECOND)));
    expect(among(paths, 'crests')).toHaveLength(TEAMS);
    await goOffline();
    await restart();
    expect(imagesIn('screen-Live')).toEqual([]);
    files.isCutShort = () => false;
    await restart(() => setOnline(true));
    expect(filesIn('crests')).toHaveLength(TEAMS);
  });

  test('one that cannot be drawn is loaded once more, and then shows the code', async () => {
    await launch();
    const breakIt = () => requestsDuring(() => perform(() => fireEvent(imagesIn('match-m49')[1], 'error')));
    expect(await breakIt()).toEqual(['/crests/br.png']);
    expect(await breakIt()).toEqual([]);
    expect(inside('match-m49').getByText('BRA', HIDDEN_TOO)).toBeOnTheScreen();
  });

  test('a team’s former crest goes', async () => {
    await launch();
    const before = filesIn('crests');
    rewriteAnswers(/^\/teams$/, ([first, ...teams]) => [
      { ...first, crestUrl: `${first.crestUrl}?new` },
      ...teams,
    ]);
    await restart();
    expect(filesIn('crests')).toHaveLength(TEAMS);
    expect(filesIn('crests').filter((uri) => !before.includes(uri))).toHaveLength(1);
  });
});

describe('pictures', () => {
  test('the list uses thumbnails, and an article shows its own until the picture arrives', async () => {
    openNewsroom(stories(8));
    const paths = await requestsDuring(() => launch().then(() => tapTab('News')));
    expect(among(paths, 'pictures')).toEqual(stories(8).map(({ thumbnailUrl }) => thumbnailUrl));

    let deliver;
    network.meddle = (path) => (path.includes('full') ? new Promise((go) => (deliver = go)) : undefined);
    await tap(/^Story 7,/);
    expect(imagesIn('screen-Article').map(contentOf)).toEqual([expect.stringMatching(/^small-7/)]);
    const coveredList = within(screen.getByTestId('screen-News', HIDDEN_TOO));
    const rowProps = () => coveredList.getAllByTestId('image', HIDDEN_TOO).map(({ props }) => props);
    const before = rowProps();
    await perform(deliver);
    expect(imagesIn('screen-Article').map(contentOf)).toEqual([expect.stringMatching(/^full-7/)]);
    rowProps().forEach((props, row) => expect(props).toBe(before[row]));
  });

  test('offline after a restart the newest have theirs, though News was never opened', async () => {
    openNewsroom(stories(20));
    await launch();
    await goOffline();
    await restart();
    await tapTab('News');
    expect(imagesIn('screen-News')).toHaveLength(6);
  });

  test('past 10 MB the least recently used go, never a crest or the newest, and Privacy counts the rest', async () => {
    openNewsroom(stories(30), { pictureBytes: 500_000 });
    await launch();
    for (let number = 10; number < 24; number += 1) await read(number);
    await read(10);
    await restart();
    await read(24);
    await goOffline();
    await restart();

    const kept = filesIn('pictures').map((uri) => files.byUri.get(uri).toString().split('.')[0]);
    expect(kept).toHaveLength(20);
    expect(kept).toEqual(expect.arrayContaining(['small-0', 'small-5', 'full-10', 'full-12', 'full-24']));
    expect(kept).not.toContain('full-11');
    await open('Privacy');
    expect(screen.getByLabelText(`Images: ${TEAMS + 20}`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Articles: 30')).toBeOnTheScreen();
  });

  test('scrolling through them writes each once, and next to nothing to AsyncStorage', async () => {
    openNewsroom(stories(20), { pictureBytes: 100_000 });
    await launch();
    await tapTab('News');
    // The launch’s own answers are stored a moment after they are drawn.
    await pass(SECOND);
    const written = new Set();
    storage.beforeWrite = (key) => written.add(key);
    await showWholeList('articles');
    expect(imagesIn('screen-News')).toHaveLength(20);
    expect(files.log.filter(([, uri]) => uri.includes('/pictures/'))).toHaveLength(20);
    expect([...written].filter((key) => storage.items.get(key).length > 1000)).toEqual([]);
  });
});

test('the images that release 1.0.0 stored are cleared away', async () => {
  const pages = JSON.stringify({ '/crests/br.png': { data: 'data:image/png;base64,AAAA', size: 28 } });
  const keys = ['cache.crests', 'cache.pictures'];
  keys.forEach((key) => storage.items.set(key, JSON.stringify({ pages })));
  setOnline(false);
  await launch();
  expect(keys.filter((key) => storage.items.has(key))).toEqual([]);
});

test('erasing everything removes every image and body, and those that arrive late', async () => {
  openNewsroom(stories(10));
  const held = [];
  network.meddle = (path) => (/\/(za\.png|s9)$/.test(path) ? new Promise((go) => held.push(go)) : undefined);
  await launch();
  expect(held).toHaveLength(2);
  expect(['crests', 'pictures', 'articles'].map((name) => filesIn(name).length)).toEqual([TEAMS - 1, 6, 9]);
  await open('Privacy');
  await goOffline();
  await tap('Erase everything on this phone');
  await tap('Erase');
  await perform(() => held.forEach((go) => go()));
  await pass(5 * SECOND);
  expect([...files.byUri.keys()]).toEqual([]);
  expect(storage.items.has('cache.pictureOrder')).toBe(false);
});

test('whatever their addresses, a cache holds the last used images that fit, under plain names', async () => {
  const cap = 100;
  const address = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('../..', '/A', '/a', '%2e/'.repeat(200)),
  );
  const uses = fc.array(fc.tuple(fc.nat(7), fc.integer({ min: 1, max: 60 })), { maxLength: 30 });
  const addresses = fc.uniqueArray(address, { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(addresses, uses, async (all, steps) => {
      resetFiles();
      const { signal: ended } = new AbortController();
      const cache = createImageCache({ folder: keptFolder('cache'), cap, spared: () => [], ended });
      await cache.open();
      let expected = [];
      for (const [index, newSize] of steps) {
        const known = expected.find(([kept]) => kept === index);
        if (known) await cache.subscribe(all[index], () => {})();
        else await cache.put(all[index], { bytes: new Uint8Array(newSize).fill(index), type: 'image/png' });
        expected = [...expected.filter((entry) => entry !== known), known ?? [index, newSize]];
        while (expected.reduce((sum, [, size]) => sum + size, 0) > cap) expected.shift();
      }
      expect(files.byUri.size).toBe(expected.length);
      for (const [index, size] of expected) {
        expect(cache.uriOf(all[index])).toMatch(/^file:\/\/\/documents\/cache\/[0-9a-f]{16}-\d+\.png$/);
        expect(files.byUri.get(cache.uriOf(all[index]))).toEqual(Buffer.alloc(size, index));
      }
    }),
    { seed: 2026, numRuns: 40 },
  );
});
