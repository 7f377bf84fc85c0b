import { button, goBack, row, screen, scrollTo, swipe, tab } from './support/app.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';
import { AFTER_THE_FINAL } from './support/tournament.js';

const LEFTWARDS = { from: 290, to: 30 };
const RIGHTWARDS = { from: 30, to: 290 };

const selectedSegment = (page) => screen(page, 'Tables').getByRole('tab', { selected: true });

/** The eight figures at the end of each row, as they are drawn. */
const figuresIn = async (card) =>
  (await card.getByTestId('standing').allInnerTexts()).map((text) => text.split('\n').slice(-8).map(Number));

const highlightedMatches = (page) => page.getByTestId(/^bracket-/).and(page.locator('[aria-selected=true]'));

async function openBracket(page) {
  await open(page, 'Tables');
  await tab(page, 'Bracket').tap();
  await expect(page.getByTestId('bracket')).toBeInViewport({ ratio: 1 });
}

const scrollToFirstRound = (page) =>
  page.getByTestId('bracket').evaluate((element) => element.scrollTo(0, 0));

async function expectPath(page, team, lines) {
  await button(page, `Show the path of ${team}`).first().tap();
  await expect(page.getByText(`Path: ${team}`)).toBeVisible();
  await expect(highlightedMatches(page)).toHaveCount(lines.length);
  for (const line of lines) await expect(row(highlightedMatches(page), line)).toBeAttached();

  const borders = (cards) => cards.evaluateAll((all) => all.map((one) => getComputedStyle(one).borderColor));
  const [highlight] = await borders(highlightedMatches(page));
  const painted = (await borders(page.getByTestId(/^bracket-/))).filter((colour) => colour === highlight);
  expect(painted).toHaveLength(lines.length);
}

test('acceptance 3: in all 12 groups, GD is GF − GA and points are 3W + D', async ({ page }) => {
  await open(page, 'Tables');
  await expect(page.getByTestId('table-C')).toBeVisible();
  await page.getByTestId('groups').evaluate((element) => element.scrollTo(0, 0));
  for (const group of 'ABCDEFGHIJKL') {
    const card = await scrollTo(page.getByTestId('groups'), page.getByTestId(`table-${group}`));
    await expect(card).toContainText(`Group ${group}PWDLGFGAGDPts`);
    const rows = await figuresIn(card);
    expect(rows).toHaveLength(4);
    for (const [played, won, drawn, lost, goalsFor, goalsAgainst, goalDiff, points] of rows) {
      expect(played).toBeGreaterThan(0);
      expect({ played, goalDiff, points }).toEqual({
        played: won + drawn + lost,
        goalDiff: goalsFor - goalsAgainst,
        points: 3 * won + drawn,
      });
    }
  }
});

test('Tables opens with the group in play whole on the screen, and the thirds in reach', async ({
  page,
  feed,
}) => {
  for (const [instant, group] of [
    ['2026-06-24T22:38:30Z', 'C'],
    ['2026-06-27T21:30:00Z', 'L'],
  ]) {
    await feed.moveTo(instant);
    await open(page, 'Tables');
    await expect(page.getByTestId(`table-${group}`)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Third-placed teams')).toBeInViewport({ ratio: 1 });
  }
});

test('in the round of 16, Tables opens on the match to come', async ({ page, feed }) => {
  await feed.moveTo('2026-07-07T12:00:00Z');
  await open(page, 'Tables');
  await expect(page.getByTestId('bracket-m95')).toBeInViewport({ ratio: 0.95 });
});

test('acceptance 12: a tap on Spain highlights its path through five rounds', async ({ page, feed }) => {
  await feed.moveTo(AFTER_THE_FINAL);
  await openBracket(page);
  await expectPath(page, 'Spain', [
    'Round of 32, Spain 3–0 Austria',
    'Round of 16, Portugal 0–1 Spain',
    'Quarterfinals, Spain 2–1 Belgium',
    'Semifinals, France 0–2 Spain',
    'Final, Spain 1–0 Argentina',
  ]);
});

test('France’s path ends in the third-place match', async ({ page, feed }) => {
  await feed.moveTo(AFTER_THE_FINAL);
  await openBracket(page);
  await expectPath(page, 'France', [
    'Round of 32, France 3–0 Sweden',
    'Round of 16, Paraguay 0–1 France',
    'Quarterfinals, France 2–0 Morocco',
    'Semifinals, France 0–2 Spain',
    'Third place, France 4–6 England',
  ]);
});

test('the top scorer opens his statistics, and his team’s name opens the team', async ({ page, feed }) => {
  await feed.moveTo(AFTER_THE_FINAL);
  await open(page, 'Tables');
  await tab(page, 'Scorers').tap();
  const leader = page.getByTestId('scorer').first();
  await button(leader, /^1\. Kylian Mbappé, Goals 10, Assists 4,/).tap();
  await expect(screen(page, 'Player').getByLabel('Goals: 10')).toBeVisible();
  await goBack(page);
  await button(leader, 'France').tap();
  await expect(screen(page, 'Team')).toContainText('Coach: Didier Deschamps');
});

test('a swipe moves between the segments', async ({ page }) => {
  await open(page, 'Tables');
  await expect(page.getByTestId('table-C')).toBeVisible();
  await swipe(page, LEFTWARDS);
  await expect(selectedSegment(page)).toHaveText('Scorers');
  await expect(page.getByTestId('scorer').first()).toBeInViewport({ ratio: 0.9 });
  await swipe(page, RIGHTWARDS);
  await expect(selectedSegment(page)).toHaveText('Groups');
  await swipe(page, LEFTWARDS);
  await swipe(page, LEFTWARDS);
  await expect(selectedSegment(page)).toHaveText('Bracket');
});

test('a swipe on the bracket scrolls it, and leaves the segment alone', async ({ page }) => {
  await openBracket(page);
  const bracket = page.getByTestId('bracket');
  const scrolled = () => bracket.evaluate((element) => element.scrollLeft);

  await swipe(page, LEFTWARDS);
  expect(await scrolled()).toBeGreaterThan(100);
  while ((await scrolled()) > 0) await swipe(page, RIGHTWARDS);
  // At the bracket's edge, a pager would take the swipe.
  await swipe(page, RIGHTWARDS);
  await expect(selectedSegment(page)).toHaveText('Bracket');
  await expect(bracket).toBeInViewport({ ratio: 1 });
});

test('scrolled across to the final, the close-up shows the last matches', async ({ page, feed }) => {
  await feed.moveTo(AFTER_THE_FINAL);
  await openBracket(page);
  await scrollToFirstRound(page);
  for (let swipes = 0; swipes < 4; swipes += 1) await swipe(page, LEFTWARDS);
  for (const id of ['m104', 'm103'])
    await expect(page.getByTestId(`bracket-${id}`)).toBeInViewport({ ratio: 0.95 });
});

test('a path’s last match comes into view, and again on a return from the whole bracket', async ({
  page,
  feed,
}) => {
  await feed.moveTo(AFTER_THE_FINAL);
  await openBracket(page);
  for (const [team, lastMatch] of [
    ['Brazil', 'm91'],
    ['Spain', 'm104'],
  ]) {
    await scrollToFirstRound(page);
    await button(page, `Show the path of ${team}`).first().tap();
    await expect(page.getByTestId(`bracket-${lastMatch}`)).toBeInViewport({ ratio: 0.95 });
    await expect(page.getByTestId('veil')).toHaveCSS('opacity', '0.4');
    await button(page, 'Whole bracket').tap();
    await button(page, 'Close up').tap();
    await expect(page.getByTestId(`bracket-${lastMatch}`)).toBeInViewport({ ratio: 0.95 });
  }
});

test('two fingers pinch the bracket whole', async ({ page }) => {
  await openBracket(page);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 400, id })) });
  await touch('touchStart', 40, 280);
  for (let inwards = 10; inwards <= 100; inwards += 10) await touch('touchMove', 40 + inwards, 280 - inwards);
  await touch('touchEnd');
  await expect(button(page, 'Close up')).toBeVisible();
});
