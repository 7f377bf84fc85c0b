// What the app sends: the no-data promise, as the network sees it.
import { addFavourite, button, choose, goBack, predict, row, screen, tab } from './support/app.js';
import { startProxy } from './support/proxy.js';
import { expect, test } from './support/test.js';
import { MINUTE, pass, stopClock } from './support/time.js';
import { open, tour } from './support/tour.js';
import { CZECH_MEXICO, MOROCCO_HAITI } from './support/tournament.js';
import { answered, installed, stored } from './support/waiting.js';

const isAppFile = ({ path }) => /^\/($|app\/|_expo\/|assets\/|favicon|service-worker)/.test(path);

// Chromium's own check for a newer worker gives the worker's script as its own referrer, whatever the policy says.
const hasReferrer = ({ path, headers: { referer, host } }) =>
  Boolean(referer) && !(path === '/service-worker.js' && referer === `http://${host}${path}`);

/** A fresh phone that reaches the feed through a proxy of its own, with the requests that the proxy saw. */
const watchedPhoneMaker = ({ feed, during, newPhone }, provide) =>
  provide(async (options, link) => {
    const { url, requests } = await during(startProxy(feed, link));
    return { page: await newPhone({ baseURL: url, ...options }), origin: url, requests };
  });

const wireTest = test.extend({ newWatchedPhone: watchedPhoneMaker });

/** Every address that the pages and the service worker ask for, or are stopped from asking for. */
async function recordAddresses(page) {
  const addresses = [];
  const violations = [];
  page.context().on('request', (request) => addresses.push(request.url()));
  page.on('websocket', (socket) => addresses.push(socket.url()));
  await page.exposeFunction('reportViolation', (violation) => violations.push(violation));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      window.reportViolation(`${violatedDirective} ${blockedURI}`),
    ),
  );
  return { addresses, violations };
}

wireTest('every screen and the pool talk to one origin, by plain GET', async ({ newWatchedPhone }) => {
  const { page, origin, requests } = await newWatchedPhone();
  const { addresses, violations } = await recordAddresses(page);

  await open(page, 'Pool');
  await installed(page);
  await predict(page, { 'Czech Republic': 2, Mexico: 1 });
  const places = [];
  for await (const { place } of tour(page)) places.push(place);
  await open(page, 'PoolEntry', CZECH_MEXICO);
  await button(page, 'Delete your prediction for Czech Republic vs Mexico').tap();
  await button(page, 'Undo').tap();
  await expect(page.getByText('Prediction restored')).toBeVisible();
  await answered(page);

  // The record is only worth something if it holds each kind of request.
  expect(places).toEqual(expect.arrayContaining(['Tables › Bracket', 'Match › Lineups', 'Pool › History']));
  for (const kind of ['/service-worker.js', '/live', '/packs/', '/crests/', '/pictures/', '.ttf']) {
    expect(
      requests.some(({ path }) => path.includes(kind)),
      kind,
    ).toBe(true);
    expect(
      addresses.some((address) => address.includes(kind)),
      kind,
    ).toBe(true);
  }

  const sent = addresses.filter((address) => !/^(data|blob):/.test(address));
  expect
    .soft(
      sent.filter((address) => new URL(address).origin !== origin),
      'other origins',
    )
    .toEqual([]);
  expect
    .soft(
      requests.filter(({ method, body }) => method !== 'GET' || body),
      'not a bare GET',
    )
    .toEqual([]);
  expect
    .soft(
      requests.filter(({ headers }) => headers.cookie),
      'cookies sent',
    )
    .toEqual([]);
  expect.soft(requests.filter(hasReferrer), 'referrers').toEqual([]);
  expect.soft(await page.context().cookies(), 'cookies stored').toEqual([]);
  expect.soft(violations, 'Content-Security-Policy violations').toEqual([]);
});

wireTest('a font that no service worker has fetched gives no referrer', async ({ newWatchedPhone }) => {
  const { page, requests } = await newWatchedPhone({ serviceWorkers: 'block' });
  await open(page, 'Article');
  await expect.poll(() => requests.filter(({ path }) => path.endsWith('.ttf'))).toHaveLength(5);
  expect(requests.filter(hasReferrer)).toEqual([]);
});

wireTest('a cookie that another page of the site set never goes to the feed', async ({ newWatchedPhone }) => {
  const { page, origin, requests } = await newWatchedPhone();
  await page.context().addCookies([{ name: 'reader', value: '42', url: origin }]);
  await open(page, 'News');
  await expect(page.getByTestId('article').getByTestId('image').first()).toBeVisible();
  await answered(page);

  expect(requests[0].headers.cookie, 'the browser’s own request for the page').toBe('reader=42');
  expect(requests.filter((request) => request.headers.cookie && !isAppFile(request))).toEqual([]);
});

wireTest('saving, editing and deleting a prediction make no request', async ({ newWatchedPhone, feed }) => {
  const { page, requests } = await newWatchedPhone();
  await stopClock(page, feed);
  await open(page, 'Pool');
  await Promise.all([
    installed(page),
    answered(page),
    page.evaluate(() => document.fonts.ready.then(() => {})),
  ]);
  requests.length = 0;

  await predict(page, { 'Czech Republic': 2, Mexico: 1 });
  await button(page, 'Open your prediction for Czech Republic vs Mexico').tap();
  await button(page, 'Edit your prediction for Czech Republic vs Mexico').tap();
  await button(page, 'One goal more for Mexico').tap();
  await button(page, 'Save Czech Republic 2–2 Mexico').tap();
  await button(page, 'Delete your prediction for Czech Republic vs Mexico').tap();
  await expect(button(page, 'Undo')).toBeVisible();
  // A request that was put off would go now, still short of the next poll.
  await pass(MINUTE / 3, feed, page);
  expect(requests).toEqual([]);
});

const FANS = [
  {
    phone: { locale: 'en-US', timezoneId: 'America/Caracas', permissions: ['notifications'] },
    score: { 'Czech Republic': 3, Mexico: 1 },
    favourite: 'Morocco',
    followed: MOROCCO_HAITI,
    language: 'Español',
  },
  {
    // It is already the next day there.
    phone: { locale: 'ja-JP', timezoneId: 'Asia/Tokyo', permissions: ['notifications'] },
    score: { 'South Africa': 0, 'South Korea': 2 },
    favourite: 'Argentina',
    followed: CZECH_MEXICO,
    language: 'English',
  },
];

async function settleIn(page, { score, favourite, followed, language }) {
  await open(page, 'Match', followed);
  await button(page, 'Turn on alerts for this match').tap();
  await goBack(page);
  await tab(page, 'More').tap();
  await row(page, 'Pool').tap();
  await predict(page, score);
  await button(page, 'Settings').tap();
  await addFavourite(page, favourite);
  await goBack(page);
  await choose(page, 'Language', language);
  await stored(page, 'settings', language === 'Español' ? 'es\\"' : 'en\\"');
}

/** The requests to the feed so far, with all their headers, and then forgets them. Those made together have no order. */
const takeLog = (requests) =>
  requests
    .splice(0)
    .filter((request) => !isAppFile(request))
    .map(({ method, path, headers: { host, ...headers } }) => `${method} ${path} ${JSON.stringify(headers)}`)
    .sort();

wireTest(
  'two different fans who poll make the same unprompted requests',
  async ({ newWatchedPhone, feed }) => {
    await feed.setFault({ stream: 'absent' });
    const phones = await Promise.all(FANS.map(({ phone }) => newWatchedPhone(phone)));
    const pages = phones.map(({ page }) => page);
    const everyFan = (act) => Promise.all(pages.map((page, index) => act(page, FANS[index])));
    const launch = (page) => open(page, 'Live').then(() => answered(page));
    function expectEqualLogs(when) {
      // Each tries the missing stream again at a time of its own, drawn by chance.
      const [first, second] = phones.map(({ requests }) =>
        takeLog(requests).filter((line) => !line.includes('/live')),
      );
      expect(first.length, when).toBeGreaterThan(0);
      expect(second, when).toEqual(first);
    }

    await everyFan((page) => stopClock(page, feed));
    await everyFan(launch);
    expectEqualLogs('at the first launch');

    await everyFan((page) => page.clock.resume());
    await everyFan(settleIn);
    await everyFan((page) => page.goto('about:blank'));
    await everyFan((page) => page.clock.pauseAt(feed.now() + 10 * MINUTE));
    phones.forEach(({ requests }) => takeLog(requests));

    await everyFan(launch);
    expectEqualLogs('at a later launch');
    // Morocco, whom only one of them follows, score in the first minute.
    for (let minute = 1; minute <= 6; minute += 1) {
      await pass(MINUTE, feed, ...pages);
      expectEqualLogs(`in minute ${minute}`);
    }
    await expect(row(pages[0], 'Marruecos 1–2 Haití')).toBeVisible();
    await expect(row(pages[1], 'Morocco 1–2 Haiti')).toBeVisible();
  },
);

/** Goes through a match in play and a finished one, to their teams and to a player of each. */
async function browse(page) {
  const visit = (address) =>
    page.evaluate((to) => {
      window.history.pushState(null, '', to);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, address);
  for (const [address, name, text] of [
    ['/app/match/m1', 'Match', 'Quiñones'],
    ['/app/team/arg', 'Team', 'Lionel Messi'],
    ['/app/team/fra/player/fra-10', 'Player', 'Matches played'],
    ['/app/team/mar', 'Team', 'Achraf Hakimi'],
    ['/app/match/m50', 'Match', 'Haiti'],
  ]) {
    await visit(address);
    await expect(async () => {
      await page.clock.runFor(100);
      await expect(screen(page, name).last()).toContainText(text, { timeout: 200 });
    }).toPass();
  }
}

for (const stream of [undefined, 'absent']) {
  wireTest(
    `${stream ? 'without' : 'with'} the stream, a fan who opens matches, teams and players asks what one on Live asks`,
    async ({ newWatchedPhone, feed }) => {
      await feed.setFault({ stream });
      const phones = await Promise.all([
        newWatchedPhone(FANS[0].phone),
        // A stream that is only late must give nothing away.
        newWatchedPhone({ ...FANS[1].phone, locale: 'en-GB' }, { streamLag: 300 }),
      ]);
      const pages = phones.map(({ page }) => page);
      for (const page of pages) {
        await stopClock(page, feed);
        await open(page, 'Live');
        await answered(page);
      }
      await browse(pages[1]);
      await pass(2 * MINUTE, feed, ...pages);
      await expect(pages[1].getByTestId('match-header').last()).toContainText('1–1');
      for (const page of pages) await button(page, 'Refresh').last().tap();
      await Promise.all(pages.map(answered));

      // Each tries a missing stream again at a time of its own, drawn by chance.
      const [first, second] = phones.map(({ requests }) =>
        takeLog(requests).filter((line) => !stream || !line.includes('/live')),
      );
      expect(second).toEqual(first);
      expect(first.filter((line) => line.includes('/packs/'))).toHaveLength(30);
      expect(first.filter((line) => /\/teams\/|\/matches\/m1 /.test(line))).toEqual([]);
    },
  );
}
