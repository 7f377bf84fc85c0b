import { expect } from '@playwright/test';
import { screen } from './app.js';

/** A row of the Pool list shows this score, as saved. */
export async function expectListed(page, score) {
  const pool = screen(page, 'Pool');
  for (const [team, goals] of Object.entries(score)) {
    await expect(pool.getByLabel(`Goals for ${team}: ${goals}`)).toHaveText(String(goals));
  }
  const entry = pool.getByTestId(/^entry-/).filter({ hasText: Object.keys(score)[0] });
  await expect(entry.getByText('Saved', { exact: true })).toBeVisible();
}
