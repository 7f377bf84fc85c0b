import {
  button,
  goBack,
  openFromMore,
  openInputs,
  predict,
  row,
  screen,
  stepDown,
  stepUp,
  tab,
} from './support/app.js';
import { enterScore, expectListed, saveAll } from './support/pool.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { CZECH_MEXICO } from './support/tournament.js';
import { atRest, installed, stored } from './support/waiting.js';

const editButton = (page) => button(page, 'Edit your prediction for Czech Republic vs Mexico');
const deleteButton = (page) => button(page, 'Delete your prediction for Czech Republic vs Mexico');

test('acceptance 5: the Pool follows a save, an edit and a delete, across restarts', async ({ page }) => {
  async function onPoolEntry(act, expectInPool) {
    await openInputs(page, 'Czech Republic');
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
      await expect(button(page, 'Czech Republic vs Mexico, 21:00')).toBeVisible();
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
  const controls = [button(page, /^Save /), editButton(page), deleteButton(page)];
  const tops = await Promise.all(controls.map(async (control) => (await control.boundingBox()).y));
  expect(new Set(tops).size, 'they take one row').toBe(1);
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

test('a prediction from the Pool list shows on its match’s row', async ({ page }) => {
  await open(page, 'Pool');
  await enterScore(page, CZECH_MEXICO.id, [1, 0]);
  await saveAll(page);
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

test('the 72 group results take under 130 taps, with one Save, and earn 216 points', async ({
  page,
  feed,
}) => {
  test.slow();
  await feed.moveTo('2026-07-20T12:00:00Z');
  const results = (await feed.get('/matches')).filter(({ stage }) => stage === 'GROUP');
  await feed.moveTo('2026-06-10T12:00:00Z');
  await open(page, 'Pool');

  let taps = 1;
  for (const match of results) taps += await enterScore(page, match.id, [match.homeScore, match.awayScore]);
  await saveAll(page);
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThan(130);

  await feed.moveTo('2026-07-20T12:00:00Z');
  await page.reload();
  await expect(page.getByLabel('Your points: 216')).toBeVisible();
});

test('nothing moves under a second tap on Save', async ({ page }) => {
  await open(page, 'Pool');
  await openInputs(page, 'Czech Republic');
  const stepper = stepUp(page, 'Czech Republic');
  await atRest(page);
  const place = await stepper.boundingBox();
  await stepper.tap();
  const save = button(page, 'Save Czech Republic 1–0 Mexico');
  const { x, y, width, height } = await save.boundingBox();

  for (const tap of [1, 2]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(save, `after tap ${tap}`).toHaveCount(0);
    await atRest(page);
  }
  await expectListed(page, { 'Czech Republic': 1, Mexico: 0 });
  await expect(page.getByText(/not saved/i)).toHaveCount(0);
  expect(await stepper.boundingBox()).toEqual(place);
});

test('at 320×640, each match that a usual score moves on to has all its inputs in view', async ({ page }) => {
  await open(page, 'Pool');
  await openInputs(page, 'Czech Republic');
  const keys = page.getByRole('radio');
  for (let match = 0; match < 8; match += 1) {
    for (const part of [page.getByRole('button', { expanded: true }), keys.last()])
      await expect(part).toBeInViewport({ ratio: 1 });
    await keys.first().tap();
    await expect(page.getByText(`${match + 1} not saved`)).toBeVisible();
  }
});

for (const locale of ['en-GB', 'es-VE']) {
  test(`at 360×740 the first screen has the jackpot and at least six matches, in ${locale}`, async ({
    newPhone,
    feed,
  }) => {
    // The opening days have the fewest matches under each heading.
    await feed.moveTo('2026-06-11T12:00:00Z');
    const page = await newPhone({ locale, viewport: { width: 360, height: 740 } });
    await open(page, 'Pool');
    await expect(button(page, /^(Jackpot|Pote) 25.000 USD/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId(/^entry-/).nth(5)).toBeInViewport({ ratio: 1 });
  });
}
