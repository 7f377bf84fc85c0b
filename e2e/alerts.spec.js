import { addFavourite, button, control, goBack, openFromMore, row, screen } from './support/app.js';
import { expect, test } from './support/test.js';
import { pass, POLL_INTERVAL, SECOND, stopClock } from './support/time.js';
import { open } from './support/tour.js';
import { MOROCCAN_GOAL, MOROCCO_HAITI } from './support/tournament.js';
import { installed, stored } from './support/waiting.js';

const NOTICE = 'Notifications are off in system settings';

/** Makes `new Notification` throw, as in Chrome on Android, and lists what the service worker has shown. */
function recordNotifications() {
  window.Notification = new Proxy(Notification, {
    construct() {
      throw new TypeError('Illegal constructor');
    },
  });
  window.notifications = [];
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await showNotification.call(this, title, options);
    window.notifications.push({ title, body: options.body });
  };
}

const notificationsOf = (page) => page.evaluate(() => window.notifications);

/** The system's tray is out of reach, and only a real tap may raise a window. Gives what the worker asked for. */
function tapNotification(context) {
  return context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const asked = new Promise((resolve) => {
      self.WindowClient.prototype.focus = () => resolve('focus');
      self.clients.openWindow = resolve;
    });
    const tap = new self.NotificationEvent('notificationclick', { notification });
    self.dispatchEvent(Object.assign(tap, { waitUntil() {} }));
    return asked;
  });
}

const runClock = (page, feed) => page.clock.install({ time: feed.now() });

async function openAllowingAlerts(page, feed, name, setClock = runClock) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(recordNotifications);
  await setClock(page, feed);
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
  await installed(page);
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

  expect(await tapNotification(page.context())).toBe('focus');
  await expect(page.getByTestId('match-header')).toContainText(/Morocco.*1–1.*Haiti/);
  await expect(screen(page, 'Match').getByLabel('38′, Goal, Ayoub El Kaabi, Morocco')).toBeVisible();
});

test('a match’s bell gives an alert for its result', async ({ page, feed }) => {
  await openAllowingAlerts(page, feed, 'Match');
  await installed(page);
  await button(page, 'Turn on alerts for this match').tap();
  await expect(button(page, 'Turn off alerts for this match')).toBeVisible();

  await feed.changeMatch(MOROCCO_HAITI.id, { status: 'FINISHED' });
  await pass(POLL_INTERVAL, feed, page);
  await expect.poll(() => notificationsOf(page)).toEqual([{ title: 'Full time', body: 'Morocco 0–1 Haiti' }]);
});

/** Turns reminders on, and lets time pass until just after the next is due. */
async function awaitReminder(page, feed) {
  await control(page, 'switch', 'Remind me to predict').tap();
  await expect(control(page, 'switch', 'Remind me to predict')).toBeChecked();
  await pass(45 * SECOND, feed, page);
}

const BEFORE_REMINDER = '2026-06-24T23:59:20Z';
const REMINDER = {
  title: 'Kickoff at 21:00',
  body: 'You have no prediction for Czech Republic vs Mexico or for South Africa vs South Korea.',
};

test('a reminder is shown, and its tap opens the Pool after the page has been closed', async ({
  page,
  feed,
  context,
}) => {
  await feed.moveTo(BEFORE_REMINDER);
  await openAllowingAlerts(page, feed, 'Settings', stopClock);
  await installed(page);
  await awaitReminder(page, feed);
  await expect.poll(() => notificationsOf(page)).toEqual([REMINDER]);

  // The policy's page has the same origin, and is not the app.
  await page.goto('/privacy');
  const address = await tapNotification(context);
  const opened = await context.newPage();
  await opened.goto(address);
  await expect(screen(opened, 'Pool')).toBeVisible();
});

test('with no service worker, a reminder is shown in the app', async ({ newPhone, feed }) => {
  await feed.moveTo(BEFORE_REMINDER);
  const page = await newPhone({ serviceWorkers: 'block' });
  await openAllowingAlerts(page, feed, 'Settings', stopClock);
  await awaitReminder(page, feed);
  await expect(page.getByText(REMINDER.body)).toBeVisible();
});

test('alerts arrive when the app starts on Settings and the browser is never idle', async ({
  page,
  feed,
}) => {
  await openAllowingAlerts(page, feed, 'Settings');
  await control(page, 'switch', 'Final results').tap();
  await Promise.all([installed(page), stored(page, 'settings', '"alertResults":"true"')]);
  await page.addInitScript(() => void (window.requestIdleCallback = () => {}));
  await open(page, 'Settings');
  await goBack(page);
  await expect(page.getByTestId(`match-${MOROCCO_HAITI.id}`)).toBeVisible();
  await pass(POLL_INTERVAL, feed, page);
  await feed.changeMatch(MOROCCO_HAITI.id, { status: 'FINISHED' });
  await expect.poll(() => notificationsOf(page)).toEqual([{ title: 'Full time', body: 'Morocco 0–1 Haiti' }]);
});
