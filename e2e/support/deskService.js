// The app, the feed and the desk as they are deployed: behind the supplied nginx sites, over TLS.
import { startCommand } from '../../server/test/feedProcess.js';
import { startDeskBehindNginx } from '../../server/test/nginxDesk.js';
import { LAUNCH_OPTIONS } from './chromium.js';
import { test as base } from './test.js';

export const test = base.extend({
  /** Deploys a content folder. `openPhone(options)` then gives a page in a new profile that trusts the certificate. */
  async deploy({ playwright, during, prepareContext }, provide) {
    await provide(async (folder) => {
      const feed = await during(startCommand('start', '--live', '--content', folder));
      const service = await during(startDeskBehindNginx(feed.url, folder));
      const browser = await playwright.chromium.launch({
        ...LAUNCH_OPTIONS,
        args: [...LAUNCH_OPTIONS.args, service.nginx.chromiumFlag],
      });
      await during({ stop: () => browser.close() });
      const openPhone = async (options) =>
        (await prepareContext(await browser.newContext(options))).newPage();
      return { feed, service, openPhone };
    });
  },
});
