// Two editors at one desk, each on a phone of their own.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { addEditor } from '../desk/access/editors.js';
import { urlFor } from '../desk/test/desk.js';
import { folderWith } from '../server/test/folders.js';
import { button } from './support/app.js';
import { cardOf, noonZone, readIn, rehearsalAt, startDeskOn, tap } from './support/desk.js';
import { expect, test as base } from './support/test.js';

const FILE = 'matches/m50.yaml';
const PUBLISH = 'Publish now, scorer to follow';

const test = base.extend({
  /** Morocco–Haiti has just begun. `open(name)` gives that editor's view of it. */
  async desk({ during, newPhone }, provide) {
    const [folder, state] = [await rehearsalAt('m50'), folderWith()];
    const start = (...args) => during(startDeskOn(folder, '--state', state, ...args));
    const server = await start();

    async function open(name, options) {
      const page = await newPhone({ timezoneId: noonZone(), ...options });
      await page.goto(urlFor(addEditor(state, name), server.url));
      return cardOf(page, 'm50');
    }
    const ana = await open('Ana');
    await tap(ana, 'Start first half');
    await expect(ana.getByRole('status')).toContainText('Saved at');
    await provide({
      ana,
      open,
      folder,
      stop: server.stop,
      restart: () => start('--port', new URL(server.url).port),
      read: () => readIn(folder, FILE),
    });
  },

  // The desk needs no app.
  baseURL: 'http://127.0.0.1',
});

test('the second editor to enter a booking or a goal is asked, and each entry shows whose it is', async ({
  desk,
}) => {
  const [ana, luis] = [desk.ana, await desk.open('Luis')];
  await tap(luis, 'Card: Morocco');
  await tap(ana, 'Card: Morocco', '4 Sofyan Amrabat');
  await tap(luis, /^4 Sofyan Amrabat booked/);
  await expect(luis.getByRole('alert')).toContainText(
    /Already entered: .*Yellow card: Morocco, Sofyan Amrabat \(Ana · \d/,
  );
  await tap(luis, 'No, drop it');
  expect(desk.read().match(/YELLOW/g)).toHaveLength(1);

  await tap(ana, 'Goal: Haiti', PUBLISH);
  await expect(ana.getByRole('status')).toContainText('Goal: Haiti');
  await tap(luis, 'Goal: Haiti', PUBLISH, 'Yes, publish it');
  await expect(ana.getByRole('list', { name: 'Entries' }).getByRole('listitem')).toContainText([
    /Luis · /,
    /Ana · /,
    /Ana · /,
  ]);
  await tap(ana, 'More', 'Who entered what');
  await expect(ana.getByRole('form').getByRole('listitem').last()).toContainText(
    /Start of the first half.*Ana · /,
  );
});

test('what an old copy drops is named on every page, in its language, until one editor puts it back', async ({
  desk,
}) => {
  const { ana } = desk;
  const oldCopy = desk.read();
  await tap(ana, 'Goal: Morocco', '2 Achraf Hakimi', 'End first half');
  await expect(ana.getByRole('timer')).toHaveText('Break');
  const saved = desk.read();
  writeFileSync(path.join(desk.folder, FILE), oldCopy);
  writeFileSync(
    path.join(desk.folder, 'jackpot.yaml'),
    'amount: 1.500\ncurrency: USD\nupdatedAt: 2026-06-01T12:00Z\n',
  );

  await ana.page().reload();
  await expect(ana.getByRole('alert')).toContainText(/Goal: Morocco, Achraf Hakimi.*End of the first half/);
  const luis = await desk.open('Luis', { locale: 'es-VE' });
  await tap(luis.page(), 'Redacción');
  await expect(luis.page().getByRole('region', { name: /^Fallos en otros archivos/ })).toContainText(
    /jackpot\.yaml: amount: “1\.500” se puede leer/,
  );
  await tap(luis.page(), 'Anotaciones perdidas en Marruecos vs Haití');
  await expect(luis.getByRole('alert')).toContainText(/Gol: Marruecos, Achraf Hakimi.*Fin del primer tiempo/);
  await tap(luis, 'Reponer todo');
  await expect(ana.getByRole('alert')).toHaveCount(0);
  await expect(ana.getByRole('timer')).toHaveText('Break');
  expect(desk.read().split('\n').sort()).toEqual(saved.split('\n').sort());
});

test('with the desk away at half-time, the second half and its goal wait behind the end of the first', async ({
  desk,
}) => {
  const { ana } = desk;
  await desk.stop();
  await tap(ana, 'End first half', 'Start second half', 'Goal: Haiti');
  await expect(ana.getByLabel('Minute')).toHaveValue('46');
  await tap(ana, PUBLISH);
  await expect(ana.getByRole('alert')).toContainText([
    'sent when the desk is back',
    'waits behind',
    'waits behind',
  ]);
  await expect(button(ana, 'Full time…')).toBeVisible();

  await desk.restart();
  await expect(ana.getByRole('status')).toContainText(/46′ Goal: Haiti.*Saved at/);
  expect(desk.read()).toMatch(/FIRST_HALF: .*end: .*\n.*SECOND_HALF/);
});

test('a refusal or a question stands at its field, and what was typed stays', async ({ desk }) => {
  const { ana } = desk;
  const long = 'x'.repeat(201);
  await tap(ana, 'More', 'Note for the fans');
  await ana.getByRole('textbox').fill(long);
  await tap(ana, 'Save');
  await expect(ana.getByRole('textbox')).toHaveAccessibleDescription(/Not saved.*limit of 200 characters/);
  await expect(ana.getByRole('textbox')).toHaveValue(long);

  await tap(ana, 'Cancel', 'Goal: Haiti');
  await ana.getByLabel('Minute').fill('67');
  await tap(ana, PUBLISH);
  await expect(ana.getByLabel('Minute')).toHaveAccessibleDescription(/Is 67 right\?/);
  await ana.getByLabel('Minute').fill('1');
  await expect(button(ana, 'Yes, publish it')).toHaveCount(0);
  await tap(ana, PUBLISH);
  await expect(ana.getByRole('status')).toContainText('1′ Goal: Haiti');
});

test('a ban is lengthened, and the match is awarded', async ({ desk }) => {
  const { ana } = desk;
  await tap(ana, 'Card: Morocco');
  await ana.getByRole('radio', { name: 'Red card' }).check();
  await tap(ana, '4 Sofyan Amrabat', /^Correct .*Red card/);
  await ana.getByLabel('Ban').selectOption('3 matches');
  await tap(ana, 'Save');
  await expect(ana.getByRole('status')).toContainText('Sofyan Amrabat, banned for 3 matches');

  await tap(ana, 'More', 'Award the match');
  await ana.getByRole('spinbutton', { name: 'Morocco' }).fill('0');
  await ana.getByRole('spinbutton', { name: 'Haiti' }).fill('3');
  await tap(ana, 'Publish this result');
  await expect(ana.getByRole('timer')).toHaveText('Awarded');
  expect(desk.read()).toMatch(/homeScore: 0\nawayScore: 3\nawarded: true[^]*ban: 3/);
});
