import { button, labelsOf, scrollTo, tab } from './support/app.js';
import { catchShares, enterScore, saveAll, sharedText } from './support/pool.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { answered } from './support/waiting.js';

// Each morning in Caracas, everyone predicts two of that day's matches.
const DAYS = { '2026-06-24': ['m51', 'm52'], '2026-06-25': ['m55', 'm56'], '2026-06-26': ['m61', 'm62'] };
const PREDICTED = Object.values(DAYS).flat();
const PICKS = {
  Abuela: ['2-1', '1-0', '0-2', '1-1', '1-3', '0-0'],
  'José Ñ.': ['1-1', '3-1', '0-1', '2-1', '1-2', '2-1'],
  'Ana 🦜': ['1-0', '2-0', '1-1', '0-2', '0-1', '0-2'],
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
      const { homeScore, awayScore } = results.find(({ id }) => id === PREDICTED[index]);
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

async function send({ page, name }, isFirst) {
  await tab(page, 'Family').tap();
  await button(page, 'Send my picks').tap();
  if (isFirst) {
    await page.getByLabel('Your name').fill(name);
    await button(page, 'Send my picks').tap();
  }
  return sharedText(page);
}

async function paste(page, chat) {
  await button(page, 'Paste their picks').tap();
  await page.getByLabel('Messages from your chat').fill(chat.join('\n¡Suerte! 2-0 seguro 😂\n'));
  await button(page, 'Continue').tap();
  await expect(page.getByRole('checkbox', { name: /, Sent /, checked: true })).toHaveCount(2);
  await button(page, 'Add').tap();
  await expect(button(page, 'Paste their picks')).toBeVisible();
}

test('three phones play three days, one pastes only on the last, and all agree on the ranking', async ({
  newPhone,
  feed,
}) => {
  test.slow();
  const phones = [];
  const requests = [];
  for (const name of Object.keys(PICKS)) {
    const page = await newPhone();
    await catchShares(page);
    phones.push({ page, name });
  }

  const chat = [];
  for (const [index, [day, ids]] of Object.entries(DAYS).entries()) {
    await feed.moveTo(`${day}T12:00:00Z`);
    for (const [place, phone] of phones.entries()) {
      const { page, name } = phone;
      await open(page, 'Pool');
      await expect(page.getByTestId(/^entry-/).first()).toHaveAttribute('data-testid', `entry-${ids[0]}`);
      if (index === 0) page.on('request', (request) => requests.push(request));
      for (const id of ids) await enterScore(page, id, goalsIn(PICKS[name][PREDICTED.indexOf(id)]));
      await saveAll(page);
      chat.push(COPIES[place](await send(phone, index === 0), name));
    }
    for (const { page } of phones.slice(0, 2)) await paste(page, chat.slice(-3));
  }

  // The third pastes the whole chat, backwards and offline, once the last day's matches are over.
  await feed.moveTo('2026-06-27T02:00:00Z');
  const expected = expectedRanking(await feed.get('/matches'));
  for (const [place, { page }] of phones.entries()) {
    await open(page, 'Pool');
    await expect(page.getByTestId('entry-m61')).toHaveCount(0);
    await answered(page);
    await tab(page, 'Family').tap();
    if (place === 2) {
      await page.context().setOffline(true);
      await paste(page, chat.toReversed());
    }
    const shown = async () =>
      (await labelsOf(page.getByTestId(/^rank-/))).map((label) =>
        label.replace(/ \(you\)|(?<= exact),.*/g, ''),
      );
    await expect.poll(shown).toEqual(expected);
  }

  const list = phones[0].page.getByTestId('family');
  const longestName = await scrollTo(list, phones[0].page.getByText('Bosnia & Herzegovina').first());
  expect(
    (await list.locator(longestName).boundingBox()).x,
    'the longest name keeps its margin',
  ).toBeGreaterThan(10);

  const personal = /Abuela|Jos%C3%A9|Ana%20|Qx26/;
  const revealing = requests.filter((one) => one.method() !== 'GET' || personal.test(one.url()));
  expect(revealing.map((request) => request.url())).toEqual([]);
});

test('at 320×640, a form’s buttons and field are above where the keyboard opens', async ({ page }) => {
  await open(page, 'Pool');
  await tab(page, 'Family').tap();
  await button(page, 'Paste their picks').tap();
  for (const part of [button(page, 'Continue'), page.getByLabel('Messages from your chat')]) {
    const { y, height } = await part.boundingBox();
    expect(y + height).toBeLessThan(640 / 2);
  }
});
