// Playwright's `test` with a feed of its own. An uncaught error in any page fails the test.
/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its pattern. */
import { test as base, expect } from '@playwright/test';
import { startStandIn } from './standIn.js';
import { watchRequests } from './waiting.js';

export { expect };

export const test = base.extend({
  workerFeed: [
    async ({}, provide) => {
      const feed = await startStandIn();
      await provide(feed);
      await feed.stop();
    },
    { scope: 'worker' },
  ],

  async feed({ workerFeed }, provide) {
    await workerFeed.reset();
    await provide(workerFeed);
  },

  baseURL: ({ feed }, provide) => provide(feed.url),

  /** Takes a server that is starting, resolves to it, and stops it after the test. */
  async during({}, provide) {
    const servers = [];
    await provide(async (starting) => {
      const server = await starting;
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  async prepareContext({}, provide) {
    const errors = [];
    await provide(async (context) => {
      context.on('weberror', (event) => errors.push(event.error()));
      // Playwright's clock logs what a timer throws. The browser's own reports, of failed requests, have no arguments.
      context.on('console', (message) => {
        if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
      });
      await watchRequests(context);
      return context;
    });
    expect(errors, 'uncaught errors').toEqual([]);
  },

  context: async ({ context, prepareContext }, provide) => provide(await prepareContext(context)),

  /** Opens a page in a fresh browser profile. The options go over the configured ones. */
  async newPhone({ browser, prepareContext }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await prepareContext(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
