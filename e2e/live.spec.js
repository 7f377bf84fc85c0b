import { startCommand } from '../server/test/feedProcess.js';
import { button, goBack, labelsOf, openFromMore, row, screen, tab } from './support/app.js';
import { expect, test } from './support/test.js';
import { MINUTE, pass, POLL_INTERVAL, stopClock } from './support/time.js';
import { open } from './support/tour.js';
import { AFTER_THE_FINAL, MOROCCAN_GOAL, MOROCCO_HAITI } from './support/tournament.js';
import { atRest } from './support/waiting.js';

test('acceptance 1: a fresh install loads Live, with an empty pool and no favourites', async ({ page }) => {
  const live = await open(page, 'Live');
  await expect(tab(page, 'Live')).toHaveAttribute('aria-selected', 'true');
  await expect(live.getByRole('heading')).toHaveText(['Live', 'In play', 'Later today', 'Today’s results']);
  expect((await labelsOf(live.getByTestId(/^match-/))).map((label) => label.split(', ', 2))).toEqual([
    ['Scotland 0–1 Brazil', '38′'],
    ['Morocco 0–1 Haiti', '38′'],
    ['Czech Republic vs Mexico', 'Not started'],
    ['South Africa vs South Korea', 'Not started'],
    ['Switzerland 2–1 Canada', 'Full time'],
    ['Bosnia & Herzegovina 3–1 Qatar', 'Full time'],
  ]);

  await openFromMore(page, 'Pool');
  await expect(page.getByText('Make your first prediction.')).toBeVisible();
  await goBack(page);
  await row(page, 'Settings').tap();
  await expect(row(page, 'Favourite teams')).toContainText('No favourites');
});

test('acceptance 2: 30 s after a goal, the score and the timeline have it', async ({ page, feed }) => {
  await stopClock(page, feed);
  await open(page, 'Live');
  await row(page, 'Morocco 0–1 Haiti').tap();
  const match = screen(page, 'Match');
  await expect(match.getByTestId('event')).toHaveCount(1);

  await feed.addGoal(MOROCCO_HAITI.id, MOROCCAN_GOAL);
  await pass(POLL_INTERVAL, feed, page);
  await expect(match.getByTestId('match-header')).toContainText('1–1');
  await expect(match.getByLabel('38′, Goal, Ayoub El Kaabi, Morocco')).toBeVisible();
  await goBack(page);
  await expect(row(page, 'Morocco 1–1 Haiti')).toBeVisible();
});

test('a goal is put in a live region, for a screen reader', async ({ page, feed }) => {
  await open(page, 'Live');
  await expect(row(page, 'Morocco 0–1 Haiti')).toBeVisible();
  await atRest(page);
  await feed.addGoal(MOROCCO_HAITI.id, MOROCCAN_GOAL);
  await expect(page.locator('body > [aria-live]')).toHaveText([/^Goal for Morocco! Morocco 1–1 Haiti/]);
});

test('a goal that the feed removes leaves the score and the timeline', async ({ page, feed }) => {
  const goal = await feed.addGoal(MOROCCO_HAITI.id, MOROCCAN_GOAL);
  await stopClock(page, feed);
  const match = await open(page, 'Match', MOROCCO_HAITI);
  await expect(match.getByTestId('event')).toHaveCount(2);

  await feed.removeEvent(goal);
  await pass(POLL_INTERVAL, feed, page);
  await expect(match.getByTestId('event')).toHaveCount(1);
  await expect(match.getByTestId('match-header')).toContainText('0–1');
});

test('on the running replay, two matches are in play and a goal arrives without a touch', async ({
  newPhone,
  during,
}) => {
  const page = await newPhone();
  // The replay's clock runs from the server's start, so the browser is made ready first.
  const { url } = await during(startCommand('start'));
  await page.goto(url);
  await expect(row(page, 'Morocco 0–1 Haiti')).toContainText(/\d+′/);
  await expect(row(page, 'Scotland 0–1 Brazil')).toContainText(/\d+′/);
  await expect(screen(page, 'Live').getByText('Replay', { exact: true })).toBeVisible();
  await expect(row(page, 'Morocco 1–1 Haiti')).toBeVisible({ timeout: 2.5 * MINUTE });
});

test('a day with no match names the next kickoff, and then the champions', async ({ page, feed }) => {
  await feed.moveTo('2026-07-08T16:00:00Z');
  const live = await open(page, 'Live');
  await expect(live).toContainText('No matches today');
  await expect(live).toContainText(/Next kickoff: Thursday,? 9 July, 16:00/);

  await feed.moveTo(AFTER_THE_FINAL);
  await button(page, 'Refresh').tap();
  await expect(live).toContainText('World champions: Spain');
  await expect(row(page, 'Spain 1–0 Argentina')).toBeVisible();
});

test('a shoot-out reads “1–1 (4–3 p)”', async ({ page, feed }) => {
  await feed.moveTo(AFTER_THE_FINAL);
  const match = await open(page, 'Match', { id: 'm74' });
  await expect(match.getByTestId('match-header')).toContainText('1–1 (3–4 p)');
  await expect(match.getByTestId('match-header')).toContainText('After extra time');

  await feed.changeMatch('m74', { homePens: 4, awayPens: 3 });
  await expect(match.getByTestId('match-header')).toContainText('1–1 (4–3 p)');
});

test('at 320×640, all five scorers of a 3–2 match show without scrolling', async ({ page, feed }) => {
  await feed.moveTo('2026-06-24T23:45:00Z');
  const match = await open(page, 'Match', MOROCCO_HAITI);
  await expect(match.getByTestId('match-header')).toContainText('3–2');
  const scorers = match.getByTestId('goalscorer');
  await expect(scorers).toHaveText([
    /Hakimi 39′/,
    /Saibari 45\+1′/,
    /Rahimi 78′/,
    /Bounou 10′\s\(og\)/,
    /Isidor 43′/,
  ]);
  for (const scorer of await scorers.all()) await expect(scorer).toBeInViewport({ ratio: 1 });
});

test('“1–1 (10–11 p)” stays whole, on a row and in the header', async ({ page, feed }) => {
  async function expectWhole(place) {
    const score = place.getByText('1–1 (10–11 p)', { exact: true });
    const { height, isCut } = await score.evaluate((text) => ({
      height: text.clientHeight,
      isCut: text.scrollWidth > text.clientWidth,
    }));
    expect(height).toBeLessThan(40);
    expect(isCut).toBe(false);
  }
  await feed.moveTo('2026-06-30T03:59:00Z');
  await feed.changeMatch('m75', { status: 'FINISHED', homePens: 10, awayPens: 11 });
  const live = await open(page, 'Live');
  await expectWhole(live.getByTestId('match-m75'));
  await live.getByTestId('match-m75').tap();
  await expectWhole(page.getByTestId('match-header'));
});

test('“10:00 p. m.” fits between the flags, which stay in line with those of a score', async ({
  newPhone,
  feed,
}) => {
  await feed.moveTo('2026-06-25T20:30:00Z');
  const live = await open(await newPhone({ locale: 'es-VE' }), 'Live');
  const late = live.getByTestId('match-m59');
  await expect(late).toContainText(/10:00\sp\.\sm\./);
  async function flagsOf(match) {
    const flags = match.getByTestId('image');
    await expect(flags).toHaveCount(2);
    return flags.evaluateAll((all) => all.map((flag) => flag.getBoundingClientRect().x));
  }
  expect(await flagsOf(late)).toEqual(await flagsOf(live.getByTestId('match-m55')));
});
