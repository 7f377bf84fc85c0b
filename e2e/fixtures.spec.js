import { control, labelsOf, row, screenfuls, tab } from './support/app.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { atRest } from './support/waiting.js';

const matchesIn = (view) => view.getByTestId(/^match-/);

const KICKOFFS_BY_ZONE = { 'America/Caracas': ['18:00', '20:30'], 'Asia/Kathmandu': ['03:45', '06:15'] };

for (const [timezoneId, [first, second]] of Object.entries(KICKOFFS_BY_ZONE)) {
  test(`acceptance 4: Group C and matchday 2 list their two matches, at ${timezoneId} times`, async ({
    newPhone,
  }) => {
    const page = await newPhone({ timezoneId });
    const fixtures = await open(page, 'Fixtures');
    await control(page, 'checkbox', 'Group C').tap();
    await expect(matchesIn(fixtures)).toHaveText(Array(6).fill(/Group C/));
    await control(page, 'checkbox', 'Matchday 2').tap();
    await expect
      .poll(() => labelsOf(matchesIn(fixtures)))
      .toEqual([
        `Scotland 0–1 Morocco, Full time, ${first}, Group C, Boston Stadium`,
        `Brazil 3–0 Haiti, Full time, ${second}, Group C, Philadelphia Stadium`,
      ]);
    await expect(matchesIn(fixtures)).toContainText([first, second]);
  });
}

test('Fixtures opens at today, and scrolls through all 104 matches', async ({ page }) => {
  await open(page, 'Live');
  await tab(page, 'Fixtures').tap();
  await atRest(page);
  await expect(control(page, 'heading', /^Today · Wednesday,? 24 June$/)).toBeInViewport({ ratio: 1 });
  await expect(row(page, 'Switzerland 2–1 Canada')).toBeInViewport({ ratio: 1 });

  const list = page.getByTestId('fixtures');
  await list.evaluate((element) => (element.scrollTop = 0));
  const seen = new Set();
  for await (const screenful of screenfuls(list)) {
    const ids = await matchesIn(screenful).evaluateAll((rows) => rows.map(({ dataset }) => dataset.testid));
    ids.forEach((id) => seen.add(id));
  }
  expect(seen.size).toBe(104);
  await expect(list.getByTestId('match-m104')).toBeInViewport({ ratio: 1 });
});

test('in Caracas, match 2 is listed on 11 June at 22:00', async ({ page }) => {
  const fixtures = await open(page, 'Fixtures');
  await control(page, 'checkbox', 'Group A').tap();
  await control(page, 'checkbox', 'Matchday 1').tap();
  await expect(matchesIn(fixtures)).toHaveCount(2);
  await expect(page.getByTestId('fixtures').getByRole('heading')).toHaveText([/^Thursday,? 11 June$/]);
  await expect(fixtures.getByTestId('match-m2')).toContainText('22:00');
});
