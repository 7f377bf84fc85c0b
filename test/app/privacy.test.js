import { screen } from '@testing-library/react-native';
import { privacyPolicy } from '../../contract/privacyPolicy';
import { MINUTE, SECOND } from '../../src/time';
import { closePhone, startPhone } from './support/alerts';
import {
  back,
  button,
  currentRoute,
  goOffline,
  inside,
  launch,
  open,
  openFromMore,
  pass,
  perform,
  predict,
  press,
  pullToRefresh,
  quit,
  requestsDuring,
  rewriteAnswers,
  tap,
  tapTab,
} from './support/app';
import { fixChance } from './support/chance';
import { files, filesIn } from './support/native/files';
import { FEED_URL, network, setOnline } from './support/native/network';
import { notifications } from './support/native/notifications';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { visitEveryScreen } from './support/screens';
import { feed, travelTo, TWO_IN_PLAY, withStandIn } from './support/standIn';

withStandIn();

const drawnImages = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'Image').map(({ props }) => props.source.uri);

const privacy = () => inside('screen-Privacy');

function takeNewPhone() {
  storage.items.clear();
  files.byUri.clear();
}

const BRAZIL_FAN = { predicted: 'm53', favourite: 'bra', followed: 'm50' };

/** Leaves a prediction, a favourite, a followed match and reminders on the phone. */
async function becomeAFan({ predicted, favourite, followed }) {
  const phone = await startPhone({
    favouriteTeamIds: [favourite],
    followedMatchIds: [followed],
    remindPredictions: true,
  });
  await perform(() => phone.save(predicted, 2, 1));
  await closePhone();
}

test('every screen and the pool talk to one origin, by plain GETs with the same headers', async () => {
  await becomeAFan(BRAZIL_FAN);
  await launch();
  const images = [];
  await visitEveryScreen(() => images.push(...drawnImages()));
  // Long enough for netinfo's own check, were it on.
  await pass(2 * MINUTE, 5 * SECOND);

  expect(network.requests.length).toBeGreaterThan(60);
  for (const { url, path, at, headers, ...options } of network.requests) {
    const { 'If-None-Match': etag, ...otherHeaders } = headers ?? {};
    expect(new URL(url).origin).toBe(FEED_URL);
    expect(options).toEqual({ method: 'GET', credentials: 'omit', redirect: 'error', cache: 'no-store' });
    expect(otherHeaders).toEqual({ 'Accept-Language': '*', 'User-Agent': 'WorldCupLiveScores' });
  }
  expect(images.length).toBeGreaterThan(20);
  expect(images.filter((uri) => uri && !uri.startsWith('file:///'))).toEqual([]);
});

test.each([undefined, 'absent'])(
  'two different fans make the same unprompted requests (stream fault: %s)',
  async (fault) => {
    await feed.breakStream(fault);
    // The spread of their requests is chance, and says nothing about them.
    fixChance(() => 0.5);
    async function requestsOf({ locale, timeZone, ...choices }) {
      takeNewPhone();
      Object.assign(system, { locale: 'en-GB', timeZone });
      travelTo(TWO_IN_PLAY);
      const firstLaunch = await requestsDuring(() => becomeAFan(choices));

      // From before the final whistles, so that results, alerts and tables all come into it.
      system.locale = locale;
      travelTo('2026-06-24T23:58:00Z');
      network.requests = [];
      await startPhone();
      await pass(7 * MINUTE, 5 * SECOND);
      await closePhone();
      const [{ at: start }] = network.requests;
      return {
        firstLaunch: firstLaunch.sort(),
        later: network.requests.map(({ at, path, headers }) => [
          Math.round((at - start) / SECOND),
          path,
          headers,
        ]),
      };
    }
    const caracas = await requestsOf({
      locale: 'es-VE',
      timeZone: 'America/Caracas',
      ...BRAZIL_FAN,
    });
    const tokyo = await requestsOf({
      locale: 'en-US',
      timeZone: 'Asia/Tokyo',
      predicted: 'm60',
      favourite: 'aus',
      followed: 'm61',
    });
    expect(notifications.shown.length).toBeGreaterThan(0);
    expect(caracas.later.filter(([, path]) => path === '/standings').length > 1).toBe(fault === 'absent');
    expect(tokyo).toEqual(caracas);
  },
);

test('predicting makes no request', async () => {
  await launch();
  const paths = await requestsDuring(async () => {
    await openFromMore('Pool');
    await predict('m53', 2, 1);
    await tap(/^Delete /);
    await tap('Undo');
  });
  expect(paths).toEqual([]);
});

test('images on other hosts are never asked for, and only HTTPS links open, on a tap', async () => {
  const elsewhere = [
    'https://tracker.example/a.png',
    '//tracker.example/b.png',
    `${FEED_URL}.tracker.example/c.png`,
    `${FEED_URL}@tracker.example/d.png`,
  ];
  const bodyMarkdown = `${elsewhere.map((url) => `![](${url})`).join('\n\n')}\n\n<img src="${elsewhere[0]}"> <b>bold</b>\n\n[safe](https://paper.example/a) [plain](http://paper.example) [call](tel:123)`;
  rewriteAnswers(/^\/teams$/, (teams) =>
    teams.map((team, index) => ({ ...team, crestUrl: elsewhere[index % 4] })),
  );
  rewriteAnswers(/^\/articles$/, ([article]) => [
    { ...article, imageUrl: elsewhere[0], thumbnailUrl: elsewhere[1], bodyMarkdown },
  ]);
  await launch();
  expect(inside('match-m49').getByText('BRA', { includeHiddenElements: true })).toBeOnTheScreen();
  await tapTab('News');
  await press(screen.getByTestId('article'));
  expect(screen.getByText(/<b>bold<\/b>/)).toBeOnTheScreen();
  expect(network.requests.filter(({ url }) => url.includes('tracker') || url.endsWith('.png'))).toEqual([]);
  expect(drawnImages().filter(Boolean)).toEqual([]);
  expect(system.opened).toEqual([]);
  for (const link of ['safe', 'plain', 'call']) await press(screen.getByText(link));
  expect(system.opened).toEqual(['https://paper.example/a']);
});

test('Privacy shows what is stored, the one address and the requests, which are not stored', async () => {
  await becomeAFan(BRAZIL_FAN);
  network.requests = [];
  await launch();
  await pass(SECOND);
  await open('Privacy');
  for (const count of [
    'Your pool name: –',
    'Predictions: 1',
    'Favourite teams: 1',
    'Followed matches: 1',
    'Matches: 104',
    `Images: ${filesIn('crests').length + filesIn('pictures').length}`,
    `Scheduled reminders: ${notifications.pending.size}`,
  ]) {
    expect(privacy().getByLabelText(count)).toBeOnTheScreen();
  }
  expect(privacy().getByText(FEED_URL)).toBeOnTheScreen();
  expect(privacy().getByText(`Requests since launch: ${network.requests.length}`)).toBeOnTheScreen();
});

test('Privacy lists the latest requests, and all of them on a tap', async () => {
  await launch();
  await open('Privacy');
  const listed = () =>
    privacy()
      .getByTestId('requests')
      .props.children.match(/(?<=GET )\S+/g);
  const newestFirst = network.requests.map(({ path }) => path).reverse();
  expect(listed()).toEqual(newestFirst.slice(0, 10));
  await press(privacy().getByText('Show earlier requests'));
  expect(listed()).toEqual(newestFirst);
});

test('Privacy lists the pool name and the player id, and names them when erasing', async () => {
  const me = { id: 'AAAAAAA', name: 'Ana', serial: 1 };
  storage.items.set('family', JSON.stringify({ version: 1, me, players: [] }));
  await launch();
  await open('Privacy');
  expect(privacy().getByLabelText('Your pool name: Ana')).toBeOnTheScreen();
  expect(privacy().getByLabelText('Your player id: AAAAAAA')).toBeOnTheScreen();
  await press(privacy().getByText('Erase everything on this phone'));
  expect(screen.getByText(/^This deletes .*your pool name and player id/)).toBeOnTheScreen();
});

test.each([
  ['en-GB', 'en'],
  ['es-VE', 'es'],
])('on a phone in %s, Privacy quotes the policy and links to its page', async (locale, language) => {
  system.locale = locale;
  await launch();
  await open('Privacy');
  const { title, promise, sections } = privacyPolicy[language];
  for (const words of [promise, sections.requests.text, sections.server.text]) {
    expect(privacy().getByText(words)).toBeOnTheScreen();
  }
  await press(privacy().getByText(title));
  expect(system.opened).toEqual([`${FEED_URL}/privacy#${language}`]);
});

test('erasing everything leaves the app as freshly installed, even with answers on their way', async () => {
  await goOffline();
  await launch();
  const { clock, ...fresh } = Object.fromEntries(storage.items);
  await quit();

  setOnline(true);
  await becomeAFan(BRAZIL_FAN);
  await launch();
  await open('Settings');
  await tap(/^Export predictions/);
  files.byUri.set('file:///cache/left-by-the-system', 'x');
  await open('Tabs', { screen: 'Live' });
  notifications.shown.push({ title: 'Goal for Brazil!' });
  const heldAnswers = [];
  network.meddle = () => new Promise((deliver) => heldAnswers.push(deliver));
  await pullToRefresh();
  await tapTab('News');
  await openFromMore('Privacy');
  await tap('Erase everything on this phone');
  await tap('Cancel');
  expect(storage.items.has('predictions')).toBe(true);

  await goOffline();
  await tap('Erase everything on this phone');
  await tap('Erase');
  await perform(() => heldAnswers.forEach((deliver) => deliver()));
  expect(screen.getByText('Everything was erased.')).toBeOnTheScreen();
  expect(currentRoute().name).toBe('Live');
  expect(Object.fromEntries(storage.items)).toEqual({
    ...fresh,
    clock: expect.stringContaining('"offset":"0"'),
  });
  expect([files.byUri.size, notifications.pending.size, notifications.shown.length]).toEqual([0, 0, 0]);
  await openFromMore('Settings');
  expect(button('Favourite teams, No favourites')).toBeOnTheScreen();
  await back();
});
