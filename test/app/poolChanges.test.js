// What becomes of a prediction when the feed, the phone's clock or the tournament changes under it.
import { screen } from '@testing-library/react-native';
import { hearFeedTime } from '../../src/redux/clock';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/time';
import {
  back,
  button,
  goOffline,
  idsOf,
  inside,
  labelOf,
  launch,
  leaveApp,
  open,
  pass,
  predict,
  press,
  requestsDuring,
  restart,
  returnToApp,
  settle,
  tap,
} from './support/app';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { openPool, storedPredictions, withoutFeedTime } from './support/pool';
import { feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';
import { openPhone } from './support/store';

withStandIn();

// Czech Republic–Mexico, m53.
const KICKOFF = Date.parse('2026-06-25T01:00:00Z');

const change = (id, fields) => feed.patch(id, fields).then(settle);
const storedDrafts = () => JSON.parse(JSON.parse(storage.items.get('drafts')).scores);

describe('a prediction is for two teams', () => {
  test('it and a draft follow them when the feed swaps their sides', async () => {
    await launch();
    await predict('m53', 0, 2);
    await open('PoolEntry', { id: 'm54' });
    await tap('South Africa 3–1 South Korea', 'radio');
    await change('m54', { homeTeamId: 'kor', awayTeamId: 'rsa' });
    await tap('Save South Korea 1–3 South Africa');
    await change('m53', {
      homeTeamId: 'mex',
      awayTeamId: 'cze',
      status: 'FINISHED',
      homeScore: 2,
      awayScore: 0,
    });
    expect(storedPredictions()).toEqual(['m53 mex 2-0 cze 3', 'm54 kor 1-3 rsa null']);
  });

  test('it is set aside when a result is corrected and another team goes through, and stands again', async () => {
    travelTo('2026-07-02T12:00:00Z');
    const { homePens, awayPens } = (await feed.get('/matches/m75')).match;
    await launch();
    await predict('m90', 0, 2);
    await change('m75', { homePens: awayPens, awayPens: homePens });
    expect(
      screen.getByText(/^The teams changed, so your Canada 0–2 Morocco is set aside and/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Goals for Netherlands: not entered')).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();

    await restart();
    expect(screen.queryByText(/set aside and scores nothing/)).toBeNull();
    await predict('m90', 1, 1);
    expect(screen.getByText('The teams changed, so your Canada 0–2 Morocco is set aside.')).toBeOnTheScreen();
    await change('m75', { homePens, awayPens });
    await change('m90', { status: 'FINISHED', homeScore: 0, awayScore: 2 });
    expect(storedPredictions()).toEqual(['m90 can 0-2 mar 3', 'm90 can 1-1 ned null']);
    await openPool('History');
    expect(labelOf(screen.getByTestId('set-aside-m90'))).toMatch(/Canada 1–1 Netherlands, Set aside/);
  });

  test('a draft for a team that is replaced goes, and the fan is told', async () => {
    await launch();
    await open('PoolEntry', { id: 'm53' });
    await tap('Czech Republic 3–1 Mexico', 'radio');
    await change('m53', { awayTeamId: 'ned' });
    expect(
      screen.getByText(/^The teams changed before you saved Czech Republic 3–1 Mexico/),
    ).toBeOnTheScreen();
    expect(button(/^Save /)).toBeDisabled();
  });
});

describe('the lock', () => {
  test('comes within 2 s of an early kickoff with nothing in play, and no request shows the predicting', async () => {
    travelTo('2026-06-24T18:40:00Z');
    await launch();
    await pass(10 * SECOND);
    const asked = await requestsDuring(async () => {
      await predict('m51', 1, 0);
      await tap(/^Edit /);
      await tap('Switzerland 2–1 Canada', 'radio');
      await feed.patch('m51', { status: 'LIVE', homeScore: 0, awayScore: 0 });
      await pass(SECOND);
    });
    expect(asked).toEqual([]);
    expect(button(/^Save /)).toBeDisabled();
    expect(storedPredictions()).toEqual(['m51 sui 1-0 can null']);
  });

  test.each([
    ['that gives its time', () => {}],
    ['that does not', withoutFeedTime],
  ])('goes when a phone’s date that ran a month ahead is put right, on a feed %s', async (_, arrange) => {
    arrange();
    await launch();
    await open('PoolEntry', { id: 'm53' });
    await tap('Czech Republic 3–1 Mexico', 'radio');
    await goOffline();
    await restart(() => jest.setSystemTime(Date.now() + 30 * DAY));
    await open('Pool');
    expect(idsOf('entry')).toEqual([]);

    await restart(() => jest.setSystemTime(Date.now() - 30 * DAY));
    expect(idsOf('match')).toContain('m53');
    await open('Pool');
    await tap('Save Czech Republic 3–1 Mexico');
    expect(storedPredictions()).toEqual(['m53 cze 3-1 mex null']);
  });

  test('holds for an abandoned match, which earns nothing, until it has a new kickoff', async () => {
    await launch();
    await predict('m53', 1, 0);
    travelTo(KICKOFF + HOUR);
    await change('m53', { status: 'POSTPONED', interruption: 'ABANDONED', homeScore: 1, awayScore: 0 });
    await restart();
    await open('PoolEntry', { id: 'm53' });
    expect(screen.getByText(/^Locked: this match was abandoned/)).toBeOnTheScreen();
    expect(storedPredictions()).toEqual(['m53 cze 1-0 mex null']);
    await change('m53', { kickoffUtc: new Date(KICKOFF + DAY).toISOString() });
    expect(button(/^Edit /)).toBeEnabled();
  });

  test('does not come for a match that is postponed with its time unchanged, which says so', async () => {
    travelTo(KICKOFF - MINUTE);
    await feed.patch('m53', { status: 'POSTPONED', homeScore: null, awayScore: null });
    await launch();
    await open('Pool');
    expect(inside('entry-m53').getByText('Postponed')).toBeOnTheScreen();
    await pass(MINUTE + 30 * SECOND);
    expect(inside('entry-m53').getByText('Postponed, no new time yet')).toBeOnTheScreen();
  });

  test('a quiet answer from the feed wakes nobody', async () => {
    const phone = await openPhone();
    await phone.poll();
    const state = phone.getState();
    jest.advanceTimersByTime(10 * SECOND);
    phone.dispatch(hearFeedTime(phone.clock.now() - 200));
    expect(phone.getState()).toBe(state);
    await phone.close();
  });
});

describe('a score that is not saved', () => {
  const MISSED = 'Not saved before kickoff, so it does not count: Czech Republic 3–1 Mexico';

  async function enterBeforeKickoff() {
    travelTo(KICKOFF - 20 * SECOND);
    await launch();
    await open('Pool');
    await tap('Czech Republic 3–1 Mexico', 'radio');
    expect(inside('entry-m53').getByText('Not saved')).toBeOnTheScreen();
  }

  test('is marked from the start; at kickoff the fan is told once, and it goes', async () => {
    await enterBeforeKickoff();
    await pass(21 * SECOND);
    expect(screen.getByText(MISSED)).toBeOnTheScreen();
    await restart();
    expect(screen.queryByText(MISSED)).toBeNull();
    expect([storedDrafts(), storedPredictions()]).toEqual([{}, []]);
  });

  test('is told of when the fan comes back, if it kicked off while they were away', async () => {
    await enterBeforeKickoff();
    await leaveApp();
    await pass(MINUTE);
    await returnToApp();
    expect(screen.getByText(MISSED)).toBeOnTheScreen();
  });
});

test('the day’s picks can be shared with their points after its last kickoff', async () => {
  await launch();
  await predict('m53', 0, 3);
  await predict('m54', 2, 0);
  await restart(() => travelTo(KICKOFF + 10 * MINUTE));
  await change('m53', { status: 'FINISHED', homeScore: 0, awayScore: 3 });
  await openPool('History');
  await press(screen.getAllByRole('button', { name: /^Share your predictions for/ })[0]);
  expect(system.sharedTexts).toEqual([
    expect.stringContaining('24 June:\nCzech Republic 0–3 Mexico (3 points)\nSouth Africa 2–0 South Korea\n'),
  ]);
});

test('after the final the Pool gives the closing score', async () => {
  await launch();
  await predict('m53', 0, 3);
  await restart(() => travelTo(TOURNAMENT_OVER));
  await open('Pool');
  expect(screen.getByText(/^You finish with 3 points\.\sExact scores: 1/)).toBeOnTheScreen();
  expect(screen.queryByText(/^A match opens once/)).toBeNull();
});

test('Live leads to the Pool until today’s matches are predicted, and a finished row has its points', async () => {
  await launch();
  await tap('2 matches to predict today');
  await tap('Czech Republic 0–3 Mexico', 'radio');
  await tap('South Africa 1–0 South Korea', 'radio');
  await tap('Save all');
  await back();
  expect(screen.queryByText(/to predict today|^Predict today/)).toBeNull();
  await change('m53', { status: 'FINISHED', homeScore: 0, awayScore: 1 });
  expect(inside('match-m53').getByText('0–3 · 1 pt')).toBeOnTheScreen();
});

test('Pool Entry shows each side’s results so far', async () => {
  await launch();
  await open('PoolEntry', { id: 'm53' });
  expect(inside('results-so-far').getAllByText(/South Africa/)).toHaveLength(2);
});
