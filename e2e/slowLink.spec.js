import { articleFile } from '../server/test/folders.js';
import { row, screen, tab } from './support/app.js';
import { countKept } from './support/keptFiles.js';
import { photograph, report, startNewsroom } from './support/newsroom.js';
import { SLOW_LINK, startSlowLink } from './support/slowLink.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { MOROCCAN_GOAL, MOROCCO_HAITI } from './support/tournament.js';
import { answered } from './support/waiting.js';

const PATIENTLY = { timeout: 90_000 };
const LISTED = 50;

const storyFiles = async (number) => ({
  [`pictures/p${number}.jpg`]: await photograph(number),
  [`articles/s${number}.md`]: articleFile({
    title: `Story ${number}, ${report(-number).slice(0, 50)}`,
    publishedAt: new Date(Date.UTC(2026, 5, 20, number)).toISOString(),
    image: `p${number}.jpg`,
    body: report(number),
  }),
});

const sumOf = (answers) => answers.reduce((sum, { bytes }) => sum + bytes, 0);

test('on a slow link News and its pictures load while goals arrive, and a new article costs only itself', async ({
  during,
  newPhone,
}) => {
  const stories = await Promise.all(Array.from({ length: LISTED }, (_, at) => storyFiles(at + 1)));
  const feed = await during(startNewsroom(Object.assign({}, ...stories)));
  const illustrated = async () => (await feed.get('/headlines')).filter(({ thumbnailUrl }) => thumbnailUrl);
  await expect.poll(illustrated, PATIENTLY).toHaveLength(LISTED);
  const link = await during(startSlowLink(feed, SLOW_LINK));
  const page = await newPhone({ baseURL: link.url });

  await open(page, 'Live');
  await expect(row(page, 'Morocco 0–1 Haiti')).toBeVisible(PATIENTLY);
  await tab(page, 'News').tap();
  const articles = screen(page, 'News').getByTestId('article');
  await expect(articles.first()).toContainText(`Story ${LISTED},`, PATIENTLY);

  async function expectGoal(score) {
    await feed.addGoal(MOROCCO_HAITI.id, MOROCCAN_GOAL);
    await tab(page, 'Live').tap();
    await expect(row(page, `Morocco ${score} Haiti`)).toBeVisible();
    await tab(page, 'News').tap();
  }
  await expectGoal('1–1');
  for (let at = 0; at < 6; at += 1) {
    await expect(articles.nth(at).locator('img')).toHaveJSProperty('naturalWidth', 256, PATIENTLY);
  }
  await expectGoal('2–1');
  expect(await countKept(page, 'articles'), 'the goals did not wait for the bodies').toBeLessThan(LISTED);

  link.unthrottle();
  await expect.poll(() => countKept(page, 'articles')).toBe(LISTED);
  await answered(page);
  link.carried.length = 0;
  feed.publish(await storyFiles(LISTED + 1));
  await expect(articles.first()).toContainText('Story 51,');
  await expect(articles.first().getByTestId('image')).toBeVisible();
  await answered(page);

  const bodies = link.carried.filter(({ path }) => path.startsWith('/articles'));
  expect([...new Set(bodies.map(({ path }) => path))]).toEqual(['/articles/s51']);
  const wholeList = await feed.ask('/articles', { headers: { 'accept-encoding': 'br' } });
  const list = link.carried.findLast(({ path }) => path === '/headlines');
  expect(sumOf([list, bodies.at(-1)])).toBeLessThan(wholeList.bytes.length / 8);
});
