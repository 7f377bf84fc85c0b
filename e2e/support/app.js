// The app as a fan finds it: by roles and English labels.
import { atRest } from './waiting.js';

/** Hidden tabs are drawn at any idle moment, and only roles skip them: look here for what tabs share. */
export const screen = (page, name) => page.getByTestId(`screen-${name}`);

/** A string must be the whole label. */
export const control = (within, role, name) => within.getByRole(role, { name, exact: true });
export const button = (within, name) => control(within, 'button', name);
export const tab = (within, name) => control(within, 'tab', name);

/** A row whose label goes on after its title, as a menu's or a match's does. */
export const row = (within, title) => button(within, new RegExp(`^${title.replace(/[()+]/g, '\\$&')}(,|$)`));

export const labelsOf = (locator) => locator.evaluateAll((all) => all.map((one) => one.ariaLabel));

export const goBack = (page) => button(page, 'Back').tap();

export async function openFromMore(page, title) {
  await tab(page, 'More').tap();
  await row(page, title).tap();
}

export const stepUp = (within, team) => button(within, `One goal more for ${team}`);
export const stepDown = (within, team) => button(within, `One goal fewer for ${team}`);

/** Playwright's retries at a moving target scroll the pager sideways, as no finger can. */
export const scrollingEnded = (list) =>
  list.evaluate(async (element) => {
    for (let stillFrames = 0; stillFrames < 4;) {
      const top = element.scrollTop;
      await new Promise((resolve) => scheduler.postTask(resolve, { delay: 17 }));
      stillFrames = element.scrollTop === top ? stillFrames + 1 : 0;
    }
  });

/** In the Pool list: opens the inputs of a team's next match, unless they are open. */
export async function openInputs(page, team) {
  const line = page
    .getByTestId(/^entry-/)
    .filter({ hasText: team })
    .first();
  if ((await line.getAttribute('aria-expanded')) === 'false') await line.tap();
  await scrollingEnded(page.getByTestId('pool'));
}

/** Enters and saves a score, such as `{'Czech Republic': 2, Mexico: 1}`, in the Pool list or on Pool Entry. */
export async function predict(page, score) {
  await page.waitForURL(/\/app\/pool/);
  if (page.url().endsWith('/pool')) await openInputs(page, Object.keys(score)[0]);
  for (const [team, goals] of Object.entries(score)) {
    for (let goal = 0; goal < goals; goal += 1) await stepUp(page, team).tap();
  }
  const save = button(page, `Save ${Object.keys(score).join(` ${Object.values(score).join('–')} `)}`);
  await save.tap();
  // The button goes, or drops the score from its label, once the prediction is written.
  await save.waitFor({ state: 'detached' });
}

/** From Settings: picks a value of the theme or the language. */
export async function choose(page, setting, value) {
  await row(page, setting).tap();
  await control(page, 'radio', value).tap();
}

/** Picks a file in Settings' import. `file` is a path, or `{name, mimeType, buffer}`. */
export async function pickBackup(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    row(page, 'Import predictions').tap(),
  ]);
  await chooser.setFiles(file);
}

/** Scrolls a list from where it is to its end, and stops at each screenful. */
export async function* screenfuls(list) {
  const scrollOn = (element) => {
    const before = element.scrollTop;
    element.scrollTop += element.clientHeight;
    return element.scrollTop > before;
  };
  do {
    await atRest(list.page());
    yield list;
  } while (await list.evaluate(scrollOn));
}

/** Scrolls a list, which draws only the rows near the screen, until `target` is in it. */
export async function scrollTo(list, target) {
  for await (const screenful of screenfuls(list)) {
    if (await screenful.locator(target).count()) break;
  }
  return target;
}

/** From Settings: ticks a team. It leaves the list of teams open. */
export async function addFavourite(page, team) {
  await row(page, 'Favourite teams').tap();
  await (await scrollTo(page.getByTestId('teams'), control(page, 'checkbox', team))).tap();
}

/** Drags one finger sideways across the screen. */
export async function swipe(page, { from, to }) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 400 })) });
  await touch('touchStart', from);
  for (let tenths = 1; tenths <= 10; tenths += 1)
    await touch('touchMove', from + ((to - from) * tenths) / 10);
  await touch('touchEnd');
  await devtools.detach();
  await atRest(page);
}
