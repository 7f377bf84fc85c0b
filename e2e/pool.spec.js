import { button, goBack, openFromMore, predict, row, screen, stepDown, stepUp, tab } from './support/app.js';
import { enterScore, expectListed, saveAll } from './support/pool.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { CZECH_MEXICO } from './support/tournament.js';
import { atRest, installed, stored } from './support/waiting.js';

const editButton = (page) => button(page, 'Edit your prediction for Czech Republic vs Mexico');
const deleteButton = (page) => button(page, 'Delete your prediction for Czech Republic vs Mexico');

test('acceptance 5: the Pool follows a save, an edit and a delete, across restarts', async ({ page }) => {
  async function onPoolEntry(act, expectInPool) {
    await button(page, 'Open your prediction for Czech Republic vs Mexico').tap();
    await act();
    await goBack(page);
    await expectInPool();
    await page.reload();
    await expectInPool();
  }
  await open(page, 'Pool');

  await onPoolEntry(
    () => predict(page, { 'Czech Republic': 2, Mexico: 1 }),
    () => expectListed(page, { 'Czech Republic': 2, Mexico: 1 }),
  );
  await onPoolEntry(
    async () => {
      await editButton(page).tap();
      await stepDown(page, 'Czech Republic').tap();
      await button(page, 'Save Czech Republic 1–1 Mexico').tap();
      await expect(editButton(page)).toBeEnabled();
    },
    () => expectListed(page, { 'Czech Republic': 1, Mexico: 1 }),
  );
  await onPoolEntry(
    async () => {
      await deleteButton(page).tap();
      await expect(button(page, 'Undo')).toBeVisible();
    },
    async () => {
      await expect(page.getByText('Make your first prediction.')).toBeVisible();
      await expect(page.getByLabel('Goals for Czech Republic: not entered')).toBeVisible();
    },
  );
});

test('acceptance 6: Edit and Delete are disabled once the feed says LIVE', async ({ page, feed }) => {
  await open(page, 'Match', CZECH_MEXICO);
  await button(page, 'Predict').tap();
  await predict(page, { 'Czech Republic': 2, Mexico: 1 });
  await expect(editButton(page)).toBeEnabled();
  await expect(deleteButton(page)).toBeEnabled();

  await feed.changeMatch(CZECH_MEXICO.id, { status: 'LIVE', minute: 1, homeScore: 0, awayScore: 0 });
  await expect(page.getByText('Locked: this match has kicked off.')).toBeVisible();
  await expect(editButton(page)).toBeDisabled();
  await expect(deleteButton(page)).toBeDisabled();
  await expect(stepUp(page, 'Czech Republic')).toBeDisabled();
});

for (const [homeScore, awayScore, points, outcome] of [
  [2, 1, 3, 'Exact score · 3 points'],
  [3, 0, 1, 'Right outcome · 1 point'],
  [0, 0, 0, 'Missed · 0 points'],
]) {
  test(`acceptance 7: 2–1 against a final ${homeScore}–${awayScore} earns ${points}`, async ({
    page,
    feed,
  }) => {
    await open(page, 'Pool');
    await predict(page, { 'Czech Republic': 2, Mexico: 1 });
    await feed.changeMatch(CZECH_MEXICO.id, { status: 'FINISHED', homeScore, awayScore });
    await button(page, 'Refresh').tap();
    await expect(page.getByTestId('entry-m53')).toHaveCount(0);
    await expect(page.getByLabel(`Your points: ${points}`)).toBeVisible();

    await tab(page, 'History').tap();
    await expect(
      button(page, `Czech Republic ${homeScore}–${awayScore} Mexico, Your prediction: 2–1, ${outcome}`),
    ).toContainText(outcome);
  });
}

test('a 1–0 prediction takes two taps from the Pool list', async ({ page }) => {
  await open(page, 'Pool');
  await stepUp(page, 'Czech Republic').tap();
  await button(page, 'Save Czech Republic 1–0 Mexico').tap();
  await expectListed(page, { 'Czech Republic': 1, Mexico: 0 });
  await goBack(page);
  await expect(row(page, 'Czech Republic vs Mexico')).toHaveAccessibleName(/Your prediction: 1–0$/);
});

test('a prediction made offline survives a reload, still offline', async ({ page, context }) => {
  await open(page, 'Live');
  await Promise.all([installed(page), stored(page, 'cache.matches', CZECH_MEXICO.id)]);
  await context.setOffline(true);

  await openFromMore(page, 'Pool');
  await predict(page, { 'Czech Republic': 0, Mexico: 3 });
  await page.reload();
  await expect(screen(page, 'Pool').getByRole('alert')).toContainText('Offline');
  await expectListed(page, { 'Czech Republic': 0, Mexico: 3 });
});

test('two browser tabs do not lose each other’s predictions', async ({ page, context }) => {
  const other = await context.newPage();
  await open(page, 'Pool');
  await open(other, 'Pool');

  await predict(page, { 'Czech Republic': 1, Mexico: 2 });
  await predict(other, { 'South Africa': 2, 'South Korea': 0 });
  for (const each of [page, other]) {
    await each.reload();
    await expectListed(each, { 'Czech Republic': 1, Mexico: 2 });
    await expectListed(each, { 'South Africa': 2, 'South Korea': 0 });
  }
});

test('the 72 group results take under 150 taps, saved day by day, and earn 216 points', async ({
  page,
  feed,
}) => {
  test.slow();
  await feed.moveTo('2026-07-20T12:00:00Z');
  const results = (await feed.get('/matches')).filter(({ stage }) => stage === 'GROUP');
  await feed.moveTo('2026-06-10T12:00:00Z');
  await open(page, 'Pool');

  const dayOf = (match) =>
    match && new Date(match.kickoffUtc).toLocaleDateString('en', { timeZone: 'America/Caracas' });
  let taps = 0;
  for (const [index, match] of results.entries()) {
    taps += await enterScore(page, match.id, [match.homeScore, match.awayScore]);
    if (dayOf(results[index + 1]) === dayOf(match)) continue;
    await saveAll(page);
    taps += 1;
  }
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThan(150);

  await feed.moveTo('2026-07-20T12:00:00Z');
  await page.reload();
  await expect(page.getByLabel('Your points: 216')).toBeVisible();
});

for (const save of ['Save Czech Republic 1–0 Mexico', 'Save all']) {
  test(`nothing moves under a second tap on the first “${save}”`, async ({ page }) => {
    await open(page, 'Pool');
    const stepper = stepUp(page, 'Czech Republic');
    await stepper.waitFor();
    await atRest(page);
    const place = await stepper.boundingBox();
    await stepper.tap();
    const { x, y, width, height } = await button(page, save).boundingBox();

    for (const tap of [1, 2]) {
      await page.touchscreen.tap(x + width / 2, y + height / 2);
      await expect(button(page, save), `after tap ${tap}`).toHaveCount(0);
      await atRest(page);
    }
    await expectListed(page, { 'Czech Republic': 1, Mexico: 0 });
    await expect(page.getByText(/not saved/i)).toHaveCount(0);
    expect(await stepper.boundingBox()).toEqual(place);
  });
}

for (const locale of ['en-GB', 'es-VE']) {
  test(`a whole match fits on the Pool’s first screen at 320×640, in ${locale}`, async ({ newPhone }) => {
    const page = await newPhone({ locale });
    await open(page, 'Pool');
    await expect(page.getByText(/^Texto de ejemplo/)).toBeVisible();
    await expect(page.getByTestId('entry-m53')).toBeInViewport({ ratio: 1 });
  });
}
