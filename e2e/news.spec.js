import { articleFile } from '../server/test/folders.js';
import { openFromMore, screen, tab } from './support/app.js';
import { countKept } from './support/keptFiles.js';
import { photograph, startNewsroom } from './support/newsroom.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { answered, atRest, installed, stored } from './support/waiting.js';

const LONG_ADDRESS = `https://paper.example/${'unadirecciónsinespacios'.repeat(5)}`;
const AWKWARD_BODY = `Hakimi (c) marcó *de cabeza*. Más en ${LONG_ADDRESS}

| Equipo | PJ | G | E | P | GF | GC | Puntos |
| --- | --- | --- | --- | --- | --- | --- | --: |
| Marruecos | 3 | 2 | 1 | 0 | 6 | 3 | 7 |
| MÉXICO | 3 | 3 | 0 | 0 | 10 | 0 | 9 |

![La copa](tall.jpg)`;

const linesOf = (element) => {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getClientRects().length;
};

test('a tall picture, a wide table and a long address are whole and legible', async ({
  during,
  newPhone,
}) => {
  const feed = await during(
    startNewsroom({
      'pictures/tall.jpg': await photograph(1, 900, 1400),
      'articles/awkward.md': articleFile({ image: 'tall.jpg', body: AWKWARD_BODY }),
    }),
  );
  const page = await newPhone({ baseURL: feed.url });
  const article = await open(page, 'Article', { id: 'awkward' });
  await expect(article.getByTestId('image')).toHaveCount(2);
  await expect(article.getByText('de cabeza')).toHaveCSS('font-family', /BarlowItalic/);
  await atRest(page);

  for (const picture of await article.getByTestId('image').all()) {
    const { width, height } = await picture.boundingBox();
    expect(width / height).toBeCloseTo(900 / 1400, 2);
  }
  const paragraph = article.getByText(LONG_ADDRESS);
  await expect(article).toContainText('Hakimi (c) marcó');
  const { x, width } = await paragraph.boundingBox();
  expect(x + width).toBeLessThanOrEqual(320);
  for (const word of ['Marruecos', 'MÉXICO', 'Puntos', '10']) {
    const cell = article.getByText(word, { exact: true });
    await cell.scrollIntoViewIfNeeded();
    await expect(cell).toBeInViewport({ ratio: 0.95 });
    expect(await cell.evaluate(linesOf), word).toBe(1);
  }
});

test('a withdrawn article says so, whether it was listed or fetched by itself', async ({
  during,
  newPhone,
}) => {
  const listed = Array.from({ length: 50 }, (_, number) => [`articles/s${number}.md`, articleFile()]);
  const old = articleFile({ publishedAt: '2019-01-01T12:00Z' });
  const feed = await during(startNewsroom({ ...Object.fromEntries(listed), 'articles/old.md': old }));
  const page = await newPhone({ baseURL: feed.url });

  const article = await open(page, 'Article', { id: 'old' });
  await expect(article).toContainText('Texto.');
  await stored(page, 'cache.details', '/articles/old');
  feed.withdraw('articles/old.md');
  await expect.poll(async () => (await feed.ask('/articles/old')).status).toBe(404);
  await page.reload();
  await expect(article).toContainText('This article was withdrawn');

  await open(page, 'Article', { id: 's0' });
  await expect(article).toContainText('Texto.');
  await answered(page);
  feed.withdraw('articles/s0.md');
  await expect(article).toContainText('This article was withdrawn');
});

test('offline after a restart, articles have their text and pictures, and Privacy counts them', async ({
  page,
  feed,
}) => {
  const listed = await feed.get('/headlines');
  await open(page, 'Live');
  await expect.poll(() => countKept(page, 'articles')).toBe(listed.length);
  await Promise.all([installed(page), answered(page), stored(page, 'cache.news', listed[0].id)]);
  await stored(page, 'cache.tournament', 'crestUrl');
  await page.context().setOffline(true);

  const live = await open(page, 'Live');
  await expect(live.locator('img').first()).toHaveJSProperty('naturalWidth', 96);
  await tab(page, 'News').tap();
  const newest = screen(page, 'News').getByTestId('article').first();
  await expect(newest.locator('img')).toHaveJSProperty('naturalWidth', 256);
  await openFromMore(page, 'Privacy');
  const images = (await countKept(page, 'crests')) + (await countKept(page, 'pictures'));
  await expect(page.getByLabel(`Images: ${images}`, { exact: true })).toBeVisible();
  await expect(page.getByLabel(`Articles: ${listed.length}`, { exact: true })).toBeVisible();

  const article = await open(page, 'Article', { id: 'inauguracion' });
  await expect(article.getByText('Tres tarjetas rojas', { exact: true })).toBeVisible();
});

test('a launch does not run the Markdown library, and an article is readable without it', async ({
  newPhone,
}) => {
  const page = await newPhone({ serviceWorkers: 'block' });
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  const news = await open(page, 'News');
  await atRest(page);
  expect((await Promise.all(scripts)).filter((code) => code.includes('blockquote_open'))).toEqual([]);

  await page.context().setOffline(true);
  await news.getByTestId('article').first().tap();
  await expect(screen(page, 'Article')).toContainText('**');
});
