import { clientOf, goal } from '../desk/test/desk.js';
import { button, control } from './support/app.js';
import {
  cardOf,
  editByHand,
  LAPTOP,
  noonZone,
  readIn,
  rehearsalAt,
  startDeskOn,
  tap,
} from './support/desk.js';
import { expect, test as base } from './support/test.js';

const FILE = 'matches/m50.yaml';
const PUBLISH = 'Publish now, scorer to follow';

const test = base.extend({
  /** Morocco–Haiti (m50) and Scotland–Brazil (m49) kick off now. `colleague` is a second editor. */
  async desk({ during }, provide) {
    const folder = await rehearsalAt('m50');
    const server = await during(startDeskOn(folder));
    const colleague = clientOf(server.url);
    await colleague.save({ do: 'start', period: 'FIRST_HALF' });
    await provide({
      ...server,
      folder,
      colleague,
      goals: () => readIn(folder, FILE).match(/type: GOAL/g)?.length ?? 0,
    });
  },

  // The desk needs no app.
  baseURL: ({ desk }, provide) => provide(desk.url),
});

test.use({ timezoneId: noonZone() });

async function doubleTap(target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await target.page().mouse.dblclick(x + width / 2, y + height / 2, { delay: 20 });
}

test('a double tap is one entry, and an entry can be undone', async ({ page, desk }) => {
  await page.goto(desk.url);
  const [match, other] = [cardOf(page, 'm50'), cardOf(page, 'm49')];
  await doubleTap(button(other, 'Start first half'));
  await expect(button(other, 'End first half')).toBeEnabled();

  await doubleTap(button(match, 'Goal: Haiti'));
  await doubleTap(button(match, PUBLISH));
  await expect(match.getByRole('status')).toContainText('Saved at');
  expect(desk.goals()).toBe(1);
  await tap(match, 'Undo');
  await expect(match.getByRole('status')).toContainText('Undone');
  expect(desk.goals()).toBe(0);
});

test('a match that is hours away asks before it starts, and any match can be found and moved', async ({
  page,
  desk,
}) => {
  await page.goto(desk.url);
  await tap(cardOf(page, 'm53'), 'Start first half');
  await expect(cardOf(page, 'm53')).toContainText('locks the fans’ predictions');
  expect(readIn(desk.folder, 'matches/m53.yaml')).toContain('status: SCHEDULED');

  await tap(page, 'Find a match');
  await page.getByRole('searchbox').fill('third place');
  await tap(page, /^Loser of m101 vs Loser of m102/);
  const match = cardOf(page, 'm103');
  await tap(match, 'More', 'Postpone the match', 'Postpone the match');
  await expect(match.getByRole('timer')).toHaveText('Postponed');
  await tap(match, 'More', 'Move the kickoff');
  await match.getByLabel('New kickoff').fill('2099-07-18T17:00');
  await tap(match, 'Move the kickoff');
  await expect(match.getByRole('status')).toContainText(/Kickoff moved to Sat,? 18 Jul, 17:00/);
  await expect(cardOf(page, 'm50')).toBeVisible();
});

test('a lineup half entered outlives refreshes and a goal next door, and then narrows the players', async ({
  newPhone,
  desk,
}) => {
  const page = await newPhone(LAPTOP);
  await page.goto(desk.url);
  const [match, other] = [cardOf(page, 'm50'), cardOf(page, 'm49')];
  const tick = async (...shirts) => {
    for (const shirt of shirts) await control(match, 'checkbox', new RegExp(`^${shirt} `)).check();
  };
  await tap(match, 'Lineups');
  await tick(1, 2, 3, 4, 8);
  await tap(other, 'Start first half', 'Goal: Brazil', PUBLISH);
  await match.getByLabel('Formation').fill('4-3');
  await desk.colleague.save(goal('hai'));
  await expect(match.getByRole('heading', { level: 2 })).toContainText('0–1');
  await page.keyboard.type('-3');
  await tick(10, 11, 14, 18, 20);
  await expect(button(match, 'Save')).toBeDisabled();
  await tick(23);
  await tap(match, 'Save', 'Change: Morocco', '20 Ayoub El Kaabi');
  await expect(button(match, '2 Achraf Hakimi')).toHaveCount(0);
  await tap(
    match,
    '9 Soufiane Rahimi',
    'Card: Morocco',
    '4 Sofyan Amrabat',
    'Card: Morocco',
    /^4 Sofyan Amrabat booked/,
    'Yes, publish it',
  );
  await expect(match.getByRole('status')).toContainText('Second yellow: Morocco');

  await tap(match, 'Goal: Morocco');
  await expect(match.locator('.player b')).toHaveText([
    '1',
    '2',
    '3',
    '4',
    '8',
    '9',
    '10',
    '11',
    '14',
    '18',
    '20',
    '23',
  ]);
  await match.getByLabel('Minute').fill('30');
  await page.keyboard.press('Enter');
  await expect(match.locator('.player b')).toHaveText([
    '1',
    '2',
    '3',
    '8',
    '9',
    '10',
    '11',
    '14',
    '18',
    '23',
  ]);
  expect(desk.goals()).toBe(1);
  expect(readIn(desk.folder, FILE)).toContain('formation: 4-3-3');
});

test('a colleague’s change is not written over unseen, and one by hand is shown', async ({ page, desk }) => {
  await desk.colleague.save(goal('hai', { player: 9 }));
  await page.goto(desk.url);
  const match = cardOf(page, 'm50');
  await tap(match, 'Statistics', 'One more, Shots on target: Haiti');
  await desk.colleague.save({
    do: 'stats',
    was: { home: {}, away: {} },
    value: { home: { fouls: 2 }, away: { shots: 4 } },
  });
  await tap(match, 'Save');
  await expect(match.getByRole('alert')).toContainText('Not saved. Someone else changed this first');
  await tap(match, 'Save');
  await expect(match.getByRole('status')).toContainText('Saved at');
  expect((await desk.colleague.match()).stats).toEqual({
    home: { fouls: 2 },
    away: { shots: 1, shotsOnTarget: 1 },
  });

  // As when a card is typed into an old copy of the file.
  editByHand(desk.folder, FILE, /\{.*type: GOAL.*/, '{ minute: 1, type: RED, team: mar, player: 4 }');
  await expect(match.getByRole('alert')).toContainText('Lost when the file was edited by hand');
  editByHand(desk.folder, FILE, 'fouls: 2', 'fouls: dos');
  await expect(match.getByRole('region', { name: 'To be mended in the file' })).toContainText('“dos”');
  await expect(button(match, 'Put it back')).toHaveCount(2);
  await tap(match, 'Put all back');
  await expect(match.getByRole('status')).toContainText(/Put back: .*Goal: Haiti, Duckens Nazon/);
  expect(desk.goals()).toBe(1);
  expect(readIn(desk.folder, FILE)).toContain('fouls: 2');
});

test('an entry whose answer is lost is one entry, and one made while the desk is down is kept', async ({
  page,
  desk,
  during,
}) => {
  await page.goto(desk.url);
  const match = cardOf(page, 'm50');
  await page.route('**/matches/m50', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(match, 'Goal: Haiti', PUBLISH);
  await expect(match.getByRole('status')).toContainText('Saved at');
  expect(desk.goals()).toBe(1);

  await desk.stop();
  await tap(match, 'Goal: Morocco', '2 Achraf Hakimi');
  await expect(match.getByRole('alert')).toContainText('Not confirmed yet');
  await expect(match).not.toContainText('Saved at');
  const restarted = await during(startDeskOn(desk.folder, '--port', new URL(desk.url).port));
  await expect(page.getByText('This address no longer opens the desk')).toBeVisible();
  await page.goto(restarted.url);
  await tap(match, 'Send again');
  await expect(match.getByRole('status')).toContainText('Goal: Morocco, Achraf Hakimi');
  expect(desk.goals()).toBe(2);
});

test('names and notes stay text, and the page asks nothing of another address', async ({ page, desk }) => {
  const markup = '<img src=x onerror=alert(1)><b>x</b>';
  editByHand(desk.folder, 'teams/mar.yaml', 'Achraf Hakimi', `"${markup}"`);
  editByHand(desk.folder, 'teams/mar.yaml', 'name: Morocco', `name: "${markup}"`);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.goto(desk.url);
  const match = cardOf(page, 'm50');
  const note = `${markup}: "ya" # 10, { a }`;
  await tap(match, 'More', 'Note for the fans');
  await match.getByRole('textbox').fill(note);
  await tap(match, 'Save', `Goal: ${markup}`, `2 ${markup}`);
  await expect(match.getByRole('status')).toContainText(`Goal: ${markup}, ${markup}`);
  await expect(match.getByText(note, { exact: true })).toBeVisible();
  await expect(page.locator('img[src=x]')).toHaveCount(0);
  expect(requests.filter((url) => !url.startsWith(desk.url))).toEqual([]);
});

test('in Spanish and in the dark, every form fits a small phone, with targets for a thumb', async ({
  newPhone,
  desk,
}) => {
  await desk.colleague.save(goal('hai'));
  const page = await newPhone({ locale: 'es-VE', colorScheme: 'dark', timezoneId: noonZone() });
  await page.goto(desk.url);
  const match = cardOf(page, 'm50');
  const misfits = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('.matches :is(button, input, select), .sections button')]
        .filter((target) => {
          const { width, height, right } = target.getBoundingClientRect();
          return width < 44 || height < 44 || right > 320 || target.scrollWidth > target.clientWidth;
        })
        .map((target) => target.outerHTML),
    );

  const forms = [
    'Gol: Haití',
    'Tarjeta: Haití',
    'Cambio: Haití',
    'Añadir goleador',
    /^Corregir /,
    'Alineaciones',
    'Estadísticas',
    'Más',
  ];
  for (const form of forms) {
    await tap(match, form);
    expect(await misfits(), String(form)).toEqual([]);
    await tap(match, /^(Cancelar|Cerrar)$/);
  }
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(14, 19, 27)');

  await tap(page, 'English');
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('World Cup desk');
});
