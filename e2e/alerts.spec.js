import { addFavourite, button, control, goBack, openFromMore, row, screen } from './support/app.js';
import { expect, test } from './support/test.js';
import { pass, POLL_INTERVAL } from './support/time.js';
import { open } from './support/tour.js';
import { MOROCCAN_GOAL, MOROCCO_HAITI } from './support/tournament.js';

const NOTICE = 'Notifications are off in system settings';

/** The system's tray is out of reach, so this lists what the page gives it. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends Notification {
    constructor(...content) {
      super(...content);
      window.notifications.push(this);
    }
  };
}

const notificationsOf = (page) =>
  page.evaluate(() => window.notifications.map(({ title, body }) => ({ title, body })));

async function openAllowingAlerts(page, feed, name) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(recordNotifications);
  await page.clock.install({ time: feed.now() });
  await open(page, name);
}

test('acceptance 9: with notifications denied, Settings shows the notice', async ({ page, context }) => {
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await open(page, 'Live');
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');

  await openFromMore(page, 'Settings');
  await expect(page.getByText(NOTICE)).toBeVisible();
  await expect(control(page, 'switch', 'Goals')).toBeVisible();
  await button(page, 'Open system settings').tap();
  await expect(page.getByText('Allow notifications in your browser’s settings for this site.')).toBeVisible();
});

test('acceptance 10: a favourite team’s goal gives one alert, which opens its match', async ({
  page,
  feed,
}) => {
  await openAllowingAlerts(page, feed, 'Settings');
  await addFavourite(page, 'Morocco');
  await goBack(page);
  await expect(row(page, 'Favourite teams')).toContainText('Morocco');
  await expect(page.getByText(NOTICE)).toHaveCount(0);

  await feed.addGoal(MOROCCO_HAITI.id, MOROCCAN_GOAL);
  await feed.addGoal('m49', { teamId: 'bra', playerId: 'bra-7', minute: 38 });
  await pass(POLL_INTERVAL, feed, page);
  await expect
    .poll(() => notificationsOf(page))
    .toEqual([{ title: 'Goal for Morocco!', body: 'Morocco 1–1 Haiti · Ayoub El Kaabi 38′' }]);

  await page.evaluate(() => window.notifications[0].dispatchEvent(new Event('click')));
  await expect(page.getByTestId('match-header')).toContainText(/Morocco.*1–1.*Haiti/);
  await expect(screen(page, 'Match').getByLabel('38′, Goal, Ayoub El Kaabi, Morocco')).toBeVisible();
});

test('a match’s bell gives an alert for its result', async ({ page, feed }) => {
  await openAllowingAlerts(page, feed, 'Match');
  await button(page, 'Turn on alerts for this match').tap();
  await expect(button(page, 'Turn off alerts for this match')).toBeVisible();

  await feed.changeMatch(MOROCCO_HAITI.id, { status: 'FINISHED' });
  await pass(POLL_INTERVAL, feed, page);
  await expect.poll(() => notificationsOf(page)).toEqual([{ title: 'Full time', body: 'Morocco 0–1 Haiti' }]);
});
