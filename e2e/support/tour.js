// Every screen and segment, found from the navigator's own list, so that a new screen joins in by itself.
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { screen } from './app.js';
import { atRest } from './waiting.js';

// Playwright compiles the app's files to CommonJS.
const { STACK_ROUTES, TAB_ROUTES } = createRequire(import.meta.url)('../../src/navigation/routes.js');
const ROUTES = { ...TAB_ROUTES, ...STACK_ROUTES };

const EXAMPLES = {
  Match: { id: 'm50' },
  Team: { id: 'bih' },
  Player: { teamId: 'arg', id: 'arg-10' },
  Article: { id: 'inauguracion' },
  PoolEntry: { id: 'm53' },
};

function addressOf(name, params) {
  return `/${ROUTES[name]}`.replace(/:(\w+)/g, (_, param) => {
    if (!params?.[param]) throw new Error(`The route ${name} needs an example of “${param}” in tour.js.`);
    return params[param];
  });
}

/** Launches the app on a screen. */
export async function open(page, name, params = EXAMPLES[name]) {
  await page.goto(addressOf(name, params));
  await screen(page, name).waitFor();
  return screen(page, name);
}

/** Stops at each segment of each screen once it has loaded, with `{place, view}`. */
export async function* tour(page) {
  for (const name of Object.keys(ROUTES)) {
    const view = await open(page, name);
    await expect(view.getByRole('progressbar')).toHaveCount(0);
    await atRest(page);
    yield { place: name, view };

    for (const segment of (await view.getByRole('tab').all()).slice(1)) {
      await segment.tap();
      await expect(segment).toHaveAttribute('aria-selected', 'true');
      await atRest(page);
      yield { place: `${name} › ${await segment.textContent()}`, view };
    }
  }
}
