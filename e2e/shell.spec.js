import { control, goBack, labelsOf, row, screen, tab } from './support/app.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { atRest } from './support/waiting.js';

const scrolledBy = (list) => list.evaluate((element) => element.scrollTop);

test('the page says that it is loading until the app’s script has arrived', async ({ page }) => {
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/_expo/**', (route) => held.then(() => route.continue()));
  await page.goto('/', { waitUntil: 'commit' });
  const loading = control(page, 'progressbar', 'Cargando… · Loading…');
  await expect(loading).toBeVisible();
  letThrough();
  await expect(screen(page, 'Live')).toBeVisible();
  await expect(loading).toHaveCount(0);
});

test('the title names the screen, the app and the newspaper', async ({ page, feed }) => {
  const { name } = await feed.get('/publisher');
  await open(page, 'Tables');
  await expect(page).toHaveTitle(`Tables · World Cup Live Scores · ${name}`);
});

test('a tab keeps its place under other screens, and a tap on it scrolls it to the top', async ({ page }) => {
  await open(page, 'Fixtures');
  await atRest(page);
  const list = page.getByTestId('fixtures');
  const place = await scrolledBy(list);
  expect(place).toBeGreaterThan(0);

  await row(page, 'Switzerland 2–1 Canada').tap();
  await goBack(page);
  await tab(page, 'News').tap();
  await tab(page, 'Fixtures').tap();
  await atRest(page);
  expect(await scrolledBy(list)).toBe(place);

  await tab(page, 'Fixtures').tap();
  await expect(list.getByTestId('match-m1')).toBeInViewport({ ratio: 1 });
});

test('a filter starts at its first match, and turning it off goes back to today', async ({ page }) => {
  await open(page, 'Fixtures');
  const list = page.getByTestId('fixtures');
  const matchday = control(page, 'checkbox', 'Matchday 1');
  await atRest(page);
  await matchday.tap();
  await expect(list.getByTestId('match-m1')).toBeInViewport({ ratio: 1 });
  expect(await scrolledBy(list)).toBe(0);
  expect((await labelsOf(list.getByRole('button')))[0]).toMatch(/^Mexico 2–0 South Africa/);
  await matchday.tap();
  await expect(control(page, 'heading', /^Today · /)).toBeInViewport({ ratio: 1 });
});

test('a tab, a chip and a row can each be pressed from the keyboard, once', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Fixtures' }).press('Enter');
  const chip = page.getByRole('checkbox', { name: 'Group C' });
  await chip.press('Space');
  await expect(chip).toBeChecked();
  await screen(page, 'Fixtures').getByTestId('match-m7').press('Enter');
  await expect(page.getByTestId('match-header')).toContainText('Brazil');
});
