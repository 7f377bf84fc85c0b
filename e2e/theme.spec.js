import sharp from 'sharp';
import { choose } from './support/app.js';
import { expect, test } from './support/test.js';
import { open, tour } from './support/tour.js';
import { stored } from './support/waiting.js';

// Text, icons and filled buttons are light on a dark screen.
const MOSTLY = 0.8;

/** The share of the painted pixels that are dark. Crests and pictures keep their own colours, so are masked. */
async function darkShareOf(page) {
  const picture = await page.screenshot({ mask: [page.getByTestId('image')], maskColor: '#000' });
  const greys = await sharp(picture).greyscale().raw().toBuffer();
  return greys.filter((grey) => grey < 80).length / greys.length;
}

test('acceptance 11: with the Dark theme, every screen is painted dark after a restart', async ({ page }) => {
  await open(page, 'Settings');
  expect(await darkShareOf(page)).toBeLessThan(1 - MOSTLY);
  await choose(page, 'Theme', 'Dark');
  await stored(page, 'settings', 'DARK');

  for await (const { place } of tour(page))
    expect.soft(await darkShareOf(page), place).toBeGreaterThan(MOSTLY);
});

test('the theme follows the system until the fan overrides it', async ({ page }) => {
  await open(page, 'Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => darkShareOf(page)).toBeGreaterThan(MOSTLY);
  await choose(page, 'Theme', 'Light');
  await expect.poll(() => darkShareOf(page)).toBeLessThan(1 - MOSTLY);
});
