import { screenfuls, tab } from './support/app.js';
import { expect, test } from './support/test.js';
import { open, tour } from './support/tour.js';

test.use({ locale: 'es-VE' });

/** The text of whatever crosses the screen's sides or its own box, outside the parts made to scroll sideways. */
function overflowing(view) {
  const isInSidewaysScroller = (element) =>
    element !== view &&
    (getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroller(element.parentElement));
  const isPastTheSides = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > document.documentElement.clientWidth + 1;
  };
  const spillsText = (element) =>
    element.hasAttribute('dir') &&
    element.scrollWidth > element.clientWidth + 1 &&
    getComputedStyle(element).textOverflow !== 'ellipsis';
  // React Native's texts have a `dir`, and its controls a `role`.
  return [...view.querySelectorAll('[dir], [role]')]
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .filter((element) => spillsText(element) || (isPastTheSides(element) && !isInSidewaysScroller(element)))
    .map((element) => element.textContent.slice(0, 60));
}

/** The part of a screen that scrolls up and down, or else the screen. */
async function scrollerIn(view) {
  const boxes = view.locator('div');
  const index = await boxes.evaluateAll((all) =>
    all.findIndex((box) => getComputedStyle(box).overflowY === 'auto' && !box.closest('[aria-hidden=true]')),
  );
  return index < 0 ? view : boxes.nth(index);
}

test('a Spanish phone gets the app in Spanish', async ({ page }) => {
  const live = await open(page, 'Live');
  await expect(tab(page, 'En vivo')).toBeVisible();
  await expect(live.getByRole('button', { name: /^Marruecos 0–1 Haití,/ })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('no screen overflows sideways at 320 points in Spanish', async ({ page }) => {
  for await (const { place, view } of tour(page)) {
    const found = new Set();
    for await (const screenful of screenfuls(await scrollerIn(view))) {
      const texts = await screenful.page().evaluate(overflowing, await view.elementHandle());
      texts.forEach((text) => found.add(text));
    }
    expect.soft([...found], place).toEqual([]);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), place).toBe(320);
  }
});
