import {
  addFavourite,
  button,
  choose,
  goBack,
  openFromMore,
  openInputs,
  predict,
  row,
  stepUp,
  tab,
} from './support/app.js';
import { keptFiles } from './support/keptFiles.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { atRest } from './support/waiting.js';

/** What the browser holds for the app, without the times and the order of arrival, which no two launches share. */
async function holdingsOf(page) {
  await atRest(page);
  const holdings = await page.evaluate(async () => {
    const parseDeeply = (text) =>
      JSON.parse(text, (_, value) => (/^[[{]/.test(value?.[0]) && value.trim ? parseDeeply(value) : value));
    const { clock, 'cache.freshness': freshness, 'cache.pictureOrder': order, ...kept } = { ...localStorage };
    const cachedFiles = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return {
      ...Object.fromEntries(Object.entries(kept).map(([key, text]) => [key, parseDeeply(text)])),
      refreshedPaths: Object.keys(freshness ? parseDeeply(freshness).updatedAt : {}).sort(),
      cachedFiles: cachedFiles
        .flat()
        .map(({ url }) => url)
        .sort(),
      sessionStorage: { ...sessionStorage },
      databases: await indexedDB.databases(),
    };
  });
  return { ...holdings, files: await keptFiles(page) };
}

async function leaveTraces(page) {
  await row(page, 'Morocco 0–1 Haiti').tap();
  await button(page, 'Turn on alerts for this match').tap();
  await goBack(page);
  await tab(page, 'News').tap();
  await page.getByTestId('article').first().tap();
  await atRest(page);
  await goBack(page);
  await openFromMore(page, 'Pool');
  await predict(page, { 'Czech Republic': 2, Mexico: 1 });
  await openInputs(page, 'South Africa');
  await stepUp(page, 'South Africa').tap();
  await button(page, 'Settings').tap();
  await choose(page, 'Theme', 'Dark');
  await addFavourite(page, 'Argentina');
  for (let screens = 0; screens < 3; screens += 1) await goBack(page);
}

test('“Erase everything” leaves the app as freshly installed', async ({ page, newPhone }) => {
  const fresh = await newPhone();
  await open(fresh, 'Live');
  await open(page, 'Live');
  await leaveTraces(page);

  await row(page, 'Privacy').tap();
  const counted = ['Predictions', 'Unsaved predictions', 'Favourite teams', 'Followed matches'];
  const expectCounts = (count) =>
    Promise.all(
      counted.map((kind) => expect(page.getByLabel(`${kind}: ${count}`, { exact: true })).toBeVisible()),
    );
  await expectCounts(1);
  await row(page, 'Erase everything on this phone').tap();
  await button(page, 'Erase').tap();
  await expect(page.getByText('Everything was erased.')).toBeVisible();
  await expect(async () => expect(await holdingsOf(page)).toEqual(await holdingsOf(fresh))).toPass({
    timeout: 20_000,
  });

  await open(page, 'Privacy');
  await expectCounts(0);
  await open(page, 'Settings');
  await expect(row(page, 'Theme')).toContainText('System');
});
