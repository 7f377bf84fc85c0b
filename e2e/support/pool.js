import { expect } from '@playwright/test';
import { button, screen, scrollTo } from './app.js';

/** A row of the Pool list shows this score, as saved. */
export async function expectListed(page, score) {
  const pool = screen(page, 'Pool');
  for (const [team, goals] of Object.entries(score)) {
    await expect(pool.getByLabel(`Goals for ${team}: ${goals}`)).toHaveText(String(goals));
  }
  const entry = pool.getByTestId(/^entry-/).filter({ hasText: Object.keys(score)[0] });
  await expect(entry.getByText('Saved', { exact: true })).toBeVisible();
}

/** Stands in for the share sheet, which a browser under test lacks. `sharedText` gives what it was last handed. */
export const catchShares = (page) =>
  page.addInitScript(() => (navigator.share = async ({ text }) => void (window.sharedText = text)));

export async function sharedText(page) {
  const text = await (await page.waitForFunction(() => window.sharedText)).jsonValue();
  await page.evaluate(() => delete window.sharedText);
  return text;
}

/** Enters a score in the Pool list by the nearest usual score and the steppers. Resolves to the taps that it took. */
export async function enterScore(page, id, score) {
  const entry = page.getByTestId(`entry-${id}`);
  await scrollTo(page.getByTestId('pool'), entry);
  const keys = entry.getByRole('radio');
  const stepsFrom = (await keys.allTextContents()).map((text) =>
    text.split('–').map((goals, side) => score[side] - goals),
  );
  const distances = stepsFrom.map(([home, away]) => Math.abs(home) + Math.abs(away));
  const nearest = distances.indexOf(Math.min(...distances));
  await keys.nth(nearest).tap();
  for (const [side, steps] of stepsFrom[nearest].entries()) {
    const stepper = entry
      .getByRole('button', { name: steps > 0 ? /^One goal more/ : /^One goal fewer/ })
      .nth(side);
    for (let step = 0; step < Math.abs(steps); step += 1) await stepper.tap();
  }
  return 1 + distances[nearest];
}

export async function saveAll(page) {
  await button(page, 'Save all').tap();
  await button(page, 'Save all').waitFor({ state: 'detached' });
}
