import { screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/time';
import {
  back,
  button,
  goOffline,
  idsOf,
  inside,
  labelOf,
  launch,
  open,
  openFromMore,
  pass,
  predict,
  press,
  pullToRefresh,
  redrawnBy,
  restart,
  tap,
  tapTab,
} from './support/app';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { feed, travelTo, withStandIn, worldTime } from './support/standIn';

withStandIn();

// Czech Republic–Mexico, m53.
const KICKOFF = Date.parse('2026-06-25T01:00:00Z');
const LOCKED = 'Locked: this match has kicked off.';

const expectSaved = (id, home, away) =>
  expect(JSON.parse(storage.items.get('predictions')).predictions).toContainEqual(
    expect.objectContaining({ matchId: id, home, away }),
  );

async function reopenEntry(meanwhile) {
  await restart(meanwhile);
  await open('PoolEntry', { id: 'm53' });
}

describe('playing', () => {
  test('shows the jackpot, what is left to predict and the next lock', async () => {
    const { amount, currency, howToEnter } = await feed.get('/jackpot');
    await launch();
    await openFromMore('Pool');
    expect(screen.getByText(`${amount.toLocaleString('en-GB')} ${currency}`)).toBeOnTheScreen();
    expect(screen.getByText('Predictions stay on this phone and enter no draw.')).toBeOnTheScreen();
    expect(screen.getByText(howToEnter)).toBeOnTheScreen();
    expect(screen.getByText('Next lock in 2 h 22 min')).toBeOnTheScreen();
    await tap('Czech Republic 1–0 Mexico', 'radio');
    await tap('Save all');
    expect(screen.getByText(/^\d+ matches still to predict$/)).toBeOnTheScreen();
    await tap('How points work');
    expect(screen.getByText(/^Exact score: 3 points/)).toBeOnTheScreen();
  });

  test('1–0 takes two taps from the list, offline, and a stepper redraws only its row', async () => {
    await launch();
    await goOffline();
    await openFromMore('Pool');
    expect(idsOf('entry').length).toBeGreaterThan(1);
    expect(await redrawnBy('entry', () => tap('One goal more for Czech Republic'))).toEqual(['m53']);
    await tap('Save Czech Republic 1–0 Mexico');
    expect(inside('entry-m53').getByText('Saved')).toBeOnTheScreen();
    expectSaved('m53', 1, 0);
  });

  test('every control in a row and on Pool Entry names its team', async () => {
    await launch();
    await openFromMore('Pool');
    await tap('One goal more for Mexico');
    const labels = inside('entry-m53').getAllByRole('button').map(labelOf);
    await predict('m53', 1, 0);
    labels.push(
      ...screen
        .getAllByRole('button')
        .map(labelOf)
        .filter((label) => !/^(Back|How points work)$/.test(label)),
    );
    expect(labels.length).toBeGreaterThan(12);
    for (const label of labels) expect(label).toMatch(/Czech Republic|Mexico/);
  });

  test('an untouched stepper is no prediction, a saved 0–0 is one, and 20 is the most', async () => {
    await launch();
    await open('PoolEntry', { id: 'm53' });
    expect(button(/^Save /)).toBeDisabled();
    await predict('m53', 0, 0);
    expectSaved('m53', 0, 0);
    await predict('m54', 20, 0);
    await tap(/^Edit /);
    expect(button('One goal more for South Africa')).toBeDisabled();
  });

  test('saves a whole matchday at once, and shares it as text', async () => {
    await launch();
    await openFromMore('Pool');
    await tap('One goal more for Mexico');
    await tap('One goal more for South Africa');
    await tap('Save all');
    await tap(/^Share your predictions for/);
    expect(system.sharedTexts).toEqual([
      expect.stringMatching(
        /24 June:\nCzech Republic 0–1 Mexico\nSouth Africa 1–0 South Korea\n\nWorld Cup Live Scores · \S/,
      ),
    ]);
  });

  test('a draft stays through a poll and a restart', async () => {
    await launch();
    await openFromMore('Pool');
    await tap('One goal more for Mexico');
    await feed.patch('m53', { stadium: 'Elsewhere' });
    await pullToRefresh();
    expect(screen.getByLabelText('Goals for Mexico: 1')).toBeOnTheScreen();
    await reopenEntry();
    expect(screen.getByLabelText('Goals for Mexico: 1')).toBeOnTheScreen();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('a delete can be undone, but not once the match has locked', async () => {
    travelTo(KICKOFF - 5 * SECOND);
    await launch();
    await predict('m53', 2, 1);
    await tap(/^Delete /);
    await tap('Undo');
    expectSaved('m53', 2, 1);
    await tap(/^Delete /);
    await pass(5 * SECOND);
    await tap('Undo');
    expect(JSON.parse(storage.items.get('predictions')).predictions).toEqual([]);
  });

  test('Match Detail leads to Pool Entry, and it and the rows show the prediction', async () => {
    await launch();
    await press(screen.getByTestId('match-m53'));
    await tap('Predict');
    await predict('m53', 2, 1);
    await back();
    expect(screen.getByText('Your prediction: 2–1')).toBeOnTheScreen();
    await back();
    expect(inside('match-m53').getByText('2–1')).toBeOnTheScreen();
  });

  test('Clear my predictions asks first', async () => {
    await launch();
    await predict('m53', 2, 1);
    await open('Settings');
    await tap('Clear my predictions');
    await tap('Cancel');
    expectSaved('m53', 2, 1);
    await tap('Clear my predictions');
    await tap('Clear');
    await restart();
    await openFromMore('Pool');
    expect(screen.getByText('Make your first prediction.')).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  test('holds for a match seen LIVE, offline, with the clock set back a day and a restart', async () => {
    await launch();
    await predict('m53', 2, 1);
    await feed.patch('m53', { status: 'LIVE' });
    await pass(5 * MINUTE);
    await goOffline();
    jest.setSystemTime(Date.now() - DAY);
    await reopenEntry();
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    await reopenEntry(() => storage.items.delete('cache.matches'));
    expect(button(/^Edit /)).toBeDisabled();
  });

  test('comes at kickoff even if the clock is set back while offline', async () => {
    travelTo(KICKOFF - 2 * MINUTE);
    await launch();
    await goOffline();
    jest.setSystemTime(Date.now() - DAY);
    await reopenEntry();
    expect(screen.queryByText(LOCKED)).toBeNull();
    await pass(2 * MINUTE);
    await reopenEntry();
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  });

  test.each([-3, 3])('comes at the real kickoff on a phone whose clock is %i hours out', async (hours) => {
    travelTo(KICKOFF - 10 * SECOND);
    jest.setSystemTime(Date.now() + hours * HOUR);
    await launch();
    await goOffline();
    await reopenEntry();
    await pass(KICKOFF - worldTime() - SECOND);
    expect(button('One goal more for Mexico')).toBeEnabled();
    await pass(SECOND);
    expect(button('One goal more for Mexico')).toBeDisabled();
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  });

  test('refuses a Save pressed a second after kickoff, before the screen has caught up', async () => {
    await launch();
    await predict('m53', 2, 1);
    await tap(/^Edit /);
    await tap('One goal more for Mexico');
    travelTo(KICKOFF + SECOND);
    expect(button(/^Save /)).toBeEnabled();
    await tap(/^Save /);
    // Once in the snackbar and once on the screen.
    expect(screen.getAllByText(LOCKED)).toHaveLength(2);
    expect(screen.getByLabelText('Goals for Mexico: 1')).toBeOnTheScreen();
    expectSaved('m53', 2, 1);
  });

  test('lifts for a postponement with no new time, and returns at the new time even offline', async () => {
    travelTo(KICKOFF + HOUR);
    await feed.patch('m53', { status: 'POSTPONED', homeScore: null, awayScore: null });
    await launch();
    await predict('m53', 1, 0);
    expectSaved('m53', 1, 0);

    await feed.patch('m53', { kickoffUtc: new Date(KICKOFF + DAY).toISOString() });
    await pass(5 * MINUTE);
    await goOffline();
    await reopenEntry(() => travelTo(KICKOFF + DAY - 10 * SECOND));
    expect(button(/^Edit /)).toBeEnabled();
    await pass(11 * SECOND);
    expect(button(/^Edit /)).toBeDisabled();
  });

  test('holds until both teams are known', async () => {
    await launch();
    await open('PoolEntry', { id: 'm104' });
    expect(screen.getByText('Predictions open once both teams are known.')).toBeOnTheScreen();
  });
});

describe('points', () => {
  const outcomeOf = (id) => labelOf(screen.getByTestId(`prediction-${id}`));

  async function openHistoryAt(instant) {
    await restart(() => travelTo(instant));
    await openFromMore('Pool');
    await tapTab('History');
  }

  test('1–1 earns 3 for match 74, which ended 1–1 (3–4 p)', async () => {
    travelTo('2026-06-29T12:00:00Z');
    await launch();
    await predict('m74', 1, 1);
    expect(screen.getByText(/^The score after extra time counts/)).toBeOnTheScreen();
    await openHistoryAt('2026-06-30T12:00:00Z');
    expect(outcomeOf('m74')).toBe(
      'Germany 1–1 (3–4 p) Paraguay, Your prediction: 1–1, Exact score · 3 points',
    );
    expect(screen.getByLabelText('Round of 32: 3')).toBeOnTheScreen();
  });

  test('0–0 in the final is provisional in the break before extra time, and then earns 0', async () => {
    travelTo('2026-07-19T12:00:00Z');
    await launch();
    await predict('m104', 0, 0);
    const isBreakAfter90 = ({ status, minute }) => status === 'HALFTIME' && minute >= 90;
    let instant = Date.parse('2026-07-19T20:55:00Z');
    do travelTo((instant += MINUTE));
    while (
      !isBreakAfter90((await feed.get('/matches/m104')).match) &&
      instant < Date.parse('2026-07-19T22:00:00Z')
    );
    await restart();
    await openFromMore('Pool');
    expect(screen.getByLabelText('Your points: 0, +3 in play')).toBeOnTheScreen();
    await tapTab('History');
    expect(screen.getByText('Final · Locked, awaiting the result')).toBeOnTheScreen();
    expect(inside('prediction-m104').getByText('To extra time')).toBeOnTheScreen();
    expect(outcomeOf('m104')).toMatch(/3 points \(provisional\)$/);
    await openHistoryAt('2026-07-20T12:00:00Z');
    expect(outcomeOf('m104')).toMatch(/Missed · 0 points$/);
  });

  test.each([
    ['a final 2–1 corrected to 2–2', [2, 1], { homeScore: 2, awayScore: 2 }, 0],
    ['a final 0–0 that loses its scores', [0, 0], { homeScore: null, awayScore: null }, null],
    ['a final 2–1 that is withdrawn', [2, 1], { status: 'LIVE' }, null],
  ])('are settled again for %s', async (_, score, correction, points) => {
    await launch();
    await openFromMore('Pool');
    await predict('m53', ...score);
    await back();
    await feed.finish('m53', ...score);
    await pullToRefresh();
    expect(screen.getByLabelText('Your points: 3')).toBeOnTheScreen();
    await feed.patch('m53', correction);
    await pullToRefresh();
    expect(screen.getByLabelText(/^Your points: 0/)).toBeOnTheScreen();
    expect(JSON.parse(storage.items.get('predictions')).predictions[0].points).toBe(points);
  });

  test('History works offline with the feed’s cache gone, and shares the score', async () => {
    await launch();
    await predict('m53', 0, 3);
    await predict('m54', 0, 0);
    await openHistoryAt('2026-06-25T12:00:00Z');
    await goOffline();
    await restart(() =>
      [...storage.items.keys()]
        .filter((key) => key !== 'predictions')
        .forEach((key) => storage.items.delete(key)),
    );
    await openFromMore('Pool');
    await tapTab('History');
    expect(outcomeOf('m53')).toBe('Czech Republic 0–3 Mexico, Your prediction: 0–3, Exact score · 3 points');
    for (const fact of ['Exact score: 1', 'Right outcome: 0', 'Missed: 1', 'Matchday 3: 3'])
      expect(screen.getByLabelText(fact)).toBeOnTheScreen();
    await tap('Share my score');
    expect(system.sharedTexts).toEqual([
      'My World Cup pool: 3 points. Exact scores: 1. Right outcomes: 0. Missed: 1.\n\nWorld Cup Live Scores',
    ]);
  });
});
