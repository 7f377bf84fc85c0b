// The app as it is deployed: over HTTPS, through the shipped nginx site, on the real clock.
import { startCommand } from '../server/test/feedProcess.js';
import { folderWithLiveMatch } from '../server/test/liveMatch.js';
import { startNginx } from '../server/test/nginx.js';
import { row, screen } from './support/app.js';
import { LAUNCH_OPTIONS } from './support/chromium.js';
import { startRecorder, passOn } from './support/proxy.js';
import { expect, test } from './support/test.js';
import { installed } from './support/waiting.js';

test('through nginx, a saved goal reaches Live and Match Detail by the stream', async ({
  playwright,
  during,
  prepareContext,
}) => {
  const { folder, saveGoal } = folderWithLiveMatch();
  const feed = await during(startCommand('start', '--live', '--content', folder));
  let isPollingCutOff = false;
  const relay = await during(
    startRecorder((request) =>
      isPollingCutOff && request.path.startsWith('/matches') ? { status: 503 } : passOn(feed, request),
    ),
  );
  const nginx = await during(startNginx(relay.url));
  const browser = await playwright.chromium.launch({
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, nginx.chromiumFlag],
  });
  await during({ stop: () => browser.close() });
  const page = await (await prepareContext(await browser.newContext())).newPage();

  await page.goto(nginx.url);
  await expect(row(page, 'Morocco 0–0 Haiti')).toBeVisible();
  // A returning fan's requests all pass the service worker, which only a secure page may have.
  await installed(page);
  const opened = page.waitForResponse(`${nginx.url}/live`);
  await page.reload();
  expect((await opened).status()).toBe(200);
  await expect(row(page, 'Morocco 0–0 Haiti')).toBeVisible();

  isPollingCutOff = true;
  saveGoal();
  await row(page, 'Morocco 1–0 Haiti').tap();
  const match = screen(page, 'Match');
  await expect(match.getByTestId('event')).toHaveCount(1);
  saveGoal();
  await expect(match.getByTestId('match-header')).toContainText('2–0');
  await expect(match.getByTestId('event')).toHaveCount(2);
  expect(relay.requests.map(({ path }) => path)).not.toContain('/matches/m50');
});
