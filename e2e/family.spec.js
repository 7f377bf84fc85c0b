import { button, labelsOf, scrollTo, tab } from './support/app.js';
import { catchShares, enterScore, saveAll, sharedText } from './support/pool.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { answered, atRest } from './support/waiting.js';

const MATCHDAY = ['m51', 'm52', 'm49', 'm50', 'm53', 'm54'];
const PICKS = {
  Abuela: ['2-1', '1-0', '0-2', '1-1', '0-3', '0-0'],
  'José Ñ.': ['1-1', '3-1', '0-1', '2-0', '1-2', '2-1'],
  'Ana 🦜': ['1-0', '2-0', '1-1', '4-2', '0-1', '0-2'],
};

// Each as a different chat app copies it.
const COPIES = [
  (text, sender) => `[24/6, 8:01 a. m.] ${sender}: ${text}`,
  (text) => text.replace(/.{38}/g, '$&\n').replace(/^/gm, '> '),
  (text) => text.replace(/.+/g, '*$&*').replaceAll('\n', '\r\n'),
];

const goalsIn = (pick) => pick.split('-').map(Number);

/** The ranking from the picks and the feed's results, by none of the app's code. */
function expectedRanking(results) {
  const rows = Object.entries(PICKS).map(([name, picks]) => {
    const earned = picks.map(goalsIn).map(([home, away], index) => {
      const { homeScore, awayScore } = results.find(({ id }) => id === MATCHDAY[index]);
      if (home === homeScore && away === awayScore) return 3;
      return Number(Math.sign(home - away) === Math.sign(homeScore - awayScore));
    });
    return { name, points: earned.reduce((a, b) => a + b), exact: earned.filter((one) => one === 3).length };
  });
  rows.sort((a, b) => b.points - a.points || b.exact - a.exact);
  return rows.map(
    ({ name, points, exact }, index) => `${index + 1}. ${name}, ${points} points, ${exact} exact`,
  );
}

test('three phones play a matchday by pasting each other’s messages, offline, and agree on the ranking', async ({
  newPhone,
  feed,
}) => {
  test.slow();
  await feed.moveTo('2026-06-24T12:00:00Z');
  const phones = [];
  const requests = [];
  for (const [name, picks] of Object.entries(PICKS)) {
    const page = await newPhone();
    await catchShares(page);
    await open(page, 'Pool');
    await expect(page.getByTestId('entry-m51')).toBeVisible();
    await atRest(page);
    await page.context().setOffline(true);
    await expect(page.getByRole('alert')).toContainText('Offline');
    page.on('request', (request) => requests.push(request));

    for (const [index, id] of MATCHDAY.entries()) await enterScore(page, id, goalsIn(picks[index]));
    await saveAll(page);
    await tab(page, 'Family').tap();
    await button(page, 'Send my picks').tap();
    await page.getByLabel('Your name').fill(name);
    await button(page, 'Send my picks').tap();
    phones.push({ page, name, message: await sharedText(page) });
  }

  const chat = phones
    .map(({ name, message }, index) => COPIES[index](message, name))
    .join('\n¡Suerte! 2-0 seguro 😂\n');
  for (const { page } of phones) {
    await button(page, 'Paste their picks').tap();
    await page.getByLabel('Messages from your chat').fill(chat);
    await button(page, 'Continue').tap();
    await expect(page.getByText(/^New player\s+New picks: 6$/)).toHaveCount(2);
    await button(page, 'Add').tap();
    await expect(page.getByTestId(/^rank-/)).toHaveCount(3);
  }

  await feed.moveTo('2026-06-25T12:00:00Z');
  const expected = expectedRanking(await feed.get('/matches'));
  for (const { page } of phones) {
    await page.context().setOffline(false);
    const shown = async () =>
      (await labelsOf(page.getByTestId(/^rank-/))).map((label) => label.replace(/ \(you\)| scores?$/g, ''));
    await expect.poll(shown).toEqual(expected);
    await answered(page);
  }

  const list = phones[0].page.getByTestId('family');
  const longestName = await scrollTo(list, phones[0].page.getByText('Bosnia & Herzegovina').first());
  expect(
    (await list.locator(longestName).boundingBox()).x,
    'the longest name keeps its margin',
  ).toBeGreaterThan(10);

  // All that was asked for is what every phone asks for.
  const EVERYONES =
    /^\/(live|matches|teams|standings|scorers|headlines|articles|availability|jackpot|publisher|crests|pictures)\b/;
  const others = requests.filter((request) => {
    const { protocol, pathname, search } = new URL(request.url());
    const isEveryones =
      EVERYONES.test(pathname) && /^(\?date=[\d-]+)?$/.test(search) && request.method() === 'GET';
    return protocol !== 'blob:' && !isEveryones;
  });
  expect(others.map((request) => request.url())).toEqual([]);
});
