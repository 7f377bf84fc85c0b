import { expect } from '@playwright/test';
import { button, screen, scrollingEnded } from './app.js';

/** A line of the Pool list shows this score, as saved. */
export async function expectListed(page, score) {
  const line = Object.keys(score).join(` ${Object.values(score).join('–')} `);
  await expect(button(screen(page, 'Pool'), `${line}, Saved`)).toBeVisible();
}

/** Stands in for the share sheet, which a browser under test lacks. `sharedText` gives what it was last handed. */
export const catchShares = (page) =>
  page.addInitScript(() => (navigator.share = async ({ text }) => void (window.sharedText = text)));

export async function sharedText(page) {
  const text = await (await page.waitForFunction(() => window.sharedText)).jsonValue();
  await page.evaluate(() => delete window.sharedText);
  return text;
}

/**
 * Enters a score in the Pool list as a fan would: by a usual score, or else by the nearest one and the steppers, or
 * by the steppers alone if that is quicker. Resolves to the taps that it took.
 */
export async function enterScore(page, id, score) {
  let taps = 0;
  async function tap(target) {
    await scrollingEnded(page.getByTestId('pool'));
    await target.tap();
    taps += 1;
  }
  const line = page.getByTestId(`entry-${id}`);
  if ((await line.getAttribute('aria-expanded')) === 'false') await tap(line);
  await expect(line).toHaveAttribute('aria-expanded', 'true');

  const keys = page.getByTestId('pool').getByRole('radio');
  const stepsFrom = (await keys.allTextContents()).map((text) =>
    text.split('–').map((goals, side) => score[side] - goals),
  );
  const distances = stepsFrom.map(([home, away]) => Math.abs(home) + Math.abs(away));
  const nearest = distances.indexOf(Math.min(...distances));
  let steps = score;
  if (distances[nearest] === 0 || distances[nearest] + 2 < score[0] + score[1]) {
    steps = stepsFrom[nearest];
    await tap(keys.nth(nearest));
    await expect(line).toHaveAttribute('aria-expanded', 'false');
    if (distances[nearest] > 0) await tap(line);
  }
  for (const [side, count] of steps.entries()) {
    const stepper = page.getByLabel(count > 0 ? /^One goal more/ : /^One goal fewer/).nth(side);
    for (let step = 0; step < Math.abs(count); step += 1) await tap(stepper);
  }
  return taps;
}

export async function saveAll(page) {
  await button(page, /^Save /).tap();
  await button(page, /^Save /).waitFor({ state: 'detached' });
}
