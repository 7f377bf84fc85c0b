// Content that tries to reach a second server, which here is a local one that writes down its visitors.
import { startRecorder } from './support/proxy.js';
import { row, screen, tab } from './support/app.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { atRest, installed } from './support/waiting.js';

const startOtherServer = () =>
  startRecorder(() => ({ status: 404, headers: { 'access-control-allow-origin': '*' } }));

/** The real feed with some answers changed: it would itself refuse to publish them, but another feed might not. */
const startTamperedFeed = (feed, changesByPath) =>
  startRecorder(async ({ path, headers }) => {
    // Like a feed with only the specification's routes, so that the changed answers are all that the app has.
    if (['/live', '/headlines'].includes(path)) return { status: 404 };
    const change = changesByPath[path];
    if (!change) return feed.ask(path, { headers });
    return { status: 200, bytes: JSON.stringify((await feed.get(path)).map(change)) };
  });

// A phone has no Content-Security-Policy, so the app must hold without it.
const WITHOUT_POLICY = { bypassCSP: true };

async function openFirstArticle(page) {
  await tab(page, 'News').tap();
  await row(page, 'Suiza vence a Canadá y gana el Grupo B').tap();
  await atRest(page);
  return screen(page, 'Article');
}

test('images on another server are never asked for', async ({ feed, during, newPhone }) => {
  const other = await during(startOtherServer());
  const schemeless = other.url.replace('http:', '');
  const tampered = await during(
    startTamperedFeed(feed, {
      '/teams': (team) => ({ ...team, crestUrl: `${other.url}/crest-${team.id}.png` }),
      '/articles': (article) => ({
        ...article,
        imageUrl: `${other.url}/hero.png`,
        thumbnailUrl: `${other.url}/thumbnail.png`,
        bodyMarkdown: `![a](${other.url}/a.png)\n\n![b](${schemeless}/b.png)\n\n![c][c]\n\n[c]: ${other.url}/c.png`,
      }),
    }),
  );
  const page = await newPhone({ baseURL: tampered.url, ...WITHOUT_POLICY });
  await open(page, 'Live');
  await atRest(page);
  await expect
    .soft(row(page, 'Morocco 0–1 Haiti').getByTestId('image-placeholder'))
    .toHaveText(['MAR', 'HAI']);

  const article = await openFirstArticle(page);
  await expect.soft(article.getByTestId('image-placeholder')).toHaveCount(4);
  expect(other.requests).toEqual([]);
});

test('HTML in an article stays text', async ({ feed, during, newPhone }) => {
  const other = await during(startOtherServer());
  const tags = [`<img src=${other.url}/pixel.png>`, '<script>window.hasRun = true</script>', '<b>bold</b>'];
  const bodyMarkdown = [...tags, '**Markdown**'].join('\n\n');
  const tampered = await during(
    startTamperedFeed(feed, { '/articles': (article) => ({ ...article, bodyMarkdown }) }),
  );
  const page = await newPhone({ baseURL: tampered.url, ...WITHOUT_POLICY });
  await open(page, 'Live');

  const article = await openFirstArticle(page);
  await expect(article.getByText('Markdown', { exact: true })).toBeVisible();
  for (const tag of tags) await expect(article).toContainText(tag);
  await expect(article.locator('script, b')).toHaveCount(0);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  expect(other.requests).toEqual([]);
});

function reachOut(url) {
  const loading = (tag, attributes) =>
    new Promise((settle) => {
      const element = Object.assign(document.createElement(tag), attributes, {
        onload: settle,
        onerror: settle,
      });
      document.head.append(element);
    });
  return Promise.allSettled([
    fetch(`${url}/fetch`),
    loading('img', { src: `${url}/image` }),
    loading('script', { src: `${url}/script` }),
    loading('link', { rel: 'stylesheet', href: `${url}/style` }),
  ]).then(() => {});
}

test('the Content-Security-Policy stops any code from reaching another server', async ({
  page,
  during,
  newPhone,
}) => {
  const other = await during(startOtherServer());
  await open(page, 'Live');
  await page.evaluate(reachOut, other.url);
  // From now on the page comes from the service worker, which must keep its policy.
  await installed(page);
  await page.reload();
  await page.evaluate(reachOut, other.url);
  expect(other.requests).toEqual([]);

  const unguarded = await newPhone(WITHOUT_POLICY);
  await open(unguarded, 'Live');
  await unguarded.evaluate(reachOut, other.url);
  expect(other.requests, 'the same code, without the policy').toHaveLength(4);
});
