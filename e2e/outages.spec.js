import { button, row, screen, tab } from './support/app.js';
import { startStandIn } from './support/standIn.js';
import { expect, test } from './support/test.js';
import { POLL_INTERVAL, stopClock } from './support/time.js';
import { open } from './support/tour.js';
import { MOROCCAN_GOAL, MOROCCO_HAITI } from './support/tournament.js';
import { answered, installed, stored } from './support/waiting.js';

const BANNER = /Offline – updated 18:38$/;
const TOAST = 'Could not refresh. Check your connection.';

const bannerOn = (page, name) => screen(page, name).getByRole('alert');

async function fillCache(page) {
  await open(page, 'Live');
  await Promise.all([
    installed(page),
    stored(page, 'cache.matches', MOROCCO_HAITI.id),
    stored(page, 'cache.news', 'inauguracion'),
    stored(page, 'cache.freshness', '/articles'),
    stored(page, 'cache.freshness', '/matches'),
  ]);
}

test('acceptance 8: reopened offline, Live and News show with a banner, and a refresh fails in a toast', async ({
  page,
  context,
}) => {
  await fillCache(page);
  await context.setOffline(true);
  await page.reload();

  await expect(row(page, 'Morocco 0–1 Haiti')).toBeVisible();
  await expect(bannerOn(page, 'Live')).toHaveText(BANNER);
  await expect(page.getByText(TOAST)).toHaveCount(0);
  await button(page, 'Refresh').tap();
  await expect(page.getByText(TOAST)).toBeVisible();

  await tab(page, 'News').tap();
  await expect(bannerOn(page, 'News')).toHaveText(BANNER);
  await row(page, 'Suiza vence a Canadá y gana el Grupo B').tap();
  await expect(screen(page, 'Article')).toContainText('By Redacción de Deportes');
});

test('back online, the app catches up at once', async ({ page, context, feed }) => {
  await stopClock(page, feed);
  await open(page, 'Live');
  await answered(page);
  await context.setOffline(true);
  await expect(bannerOn(page, 'Live')).toHaveText(BANNER);

  await feed.addGoal(MOROCCO_HAITI.id, MOROCCAN_GOAL);
  await context.setOffline(false);
  await expect(row(page, 'Morocco 1–1 Haiti')).toBeVisible();
  await expect(bannerOn(page, 'Live')).toHaveCount(0);
});

test('cached scores show while the feed hangs', async ({ page, feed }) => {
  await fillCache(page);
  await feed.setFault({ delayMs: 600_000 });
  // With the clock stopped, no request can even time out.
  await stopClock(page, feed);
  await page.reload();
  await expect(row(page, 'Morocco 0–1 Haiti')).toBeVisible();
});

test('a first launch with a failing feed says so, and offers a retry', async ({ page, feed }) => {
  await feed.setFault({ status: 500 });
  await stopClock(page, feed);
  const live = await open(page, 'Live');
  await expect(live.getByText('The newspaper is not answering')).toBeVisible();

  await feed.setFault({});
  await button(page, 'Try again').tap();
  await expect(row(page, 'Morocco 0–1 Haiti')).toBeVisible();
});

test('an open app outlives a killed server, and catches up by itself after the restart', async ({
  newPhone,
  during,
}) => {
  const doomed = await during(startStandIn());
  const page = await newPhone({ baseURL: doomed.url });
  async function nextPoll() {
    await answered(page);
    await page.clock.fastForward(POLL_INTERVAL);
  }
  await stopClock(page, doomed);
  await open(page, 'Live');
  await answered(page);

  process.kill(doomed.pid, 'SIGKILL');
  await doomed.stop();
  // Long enough for the three retries to be used up.
  for (let poll = 0; poll < 5; poll += 1) await nextPoll();
  await expect(bannerOn(page, 'Live')).toHaveText(BANNER);
  await expect(row(page, 'Morocco 0–1 Haiti')).toBeVisible();

  await during(startStandIn('--port', new URL(doomed.url).port, '--at', '2026-06-24T22:41:30Z'));
  await nextPoll();
  await expect(row(page, 'Morocco 1–1 Haiti')).toBeVisible();
  await expect(bannerOn(page, 'Live')).toHaveCount(0);
});
