import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/time';
import {
  button,
  inside,
  launch,
  leaveApp,
  open,
  pass,
  perform,
  pullToRefresh,
  quit,
  requestsDuring,
  returnToApp,
  settle,
  tapTab,
} from './support/app';
import { fixChance } from './support/chance';
import { cutOpenBodies, isListening, network } from './support/native/network';
import { brazilGoal, feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

const TODAY = '/matches?date=2026-06-24';

function secondsOf(path) {
  const [first] = network.requests;
  return network.requests
    .filter((request) => request.path === path)
    .map(({ at }) => Math.round((at - first.at) / SECOND));
}

describe('while it is heard', () => {
  test('a goal shows at once on Match Detail, and opening the match asks for nothing', async () => {
    await launch();
    const made = await requestsDuring(async () => {
      await open('Match', { id: 'm49' });
      await feed.addEvent('m49', brazilGoal);
      await settle();
    });
    expect(inside('match-header').getByText('0–2')).toBeOnTheScreen();
    expect(screen.getAllByTestId('event')).toHaveLength(2);
    expect(made).toEqual([]);
  });

  test('it stands for every poll, and the minute and the scorers follow it', async () => {
    await launch();
    await tapTab('Tables');
    await tapTab('Scorers');
    for (let goal = 0; goal < 6; goal += 1) await feed.addEvent('m49', { ...brazilGoal, playerId: 'bra-1' });
    expect(await requestsDuring(() => pass(5.5 * MINUTE))).toEqual([]);
    expect(screen.getByText('Alisson')).toBeOnTheScreen();
    await tapTab('Live');
    expect(button(/^Scotland 0–7 Brazil, 4[34]′/)).toBeOnTheScreen();
  });

  test('a route that it says has changed is asked for, again if a shared cache gave the old one', async () => {
    travelTo(TOURNAMENT_OVER);
    const [newest] = await feed.get('/headlines');
    travelTo(Date.parse(newest.publishedAt) - 5 * SECOND);
    let cached;
    network.meddle = (path, answer) => (path === '/headlines' ? (cached ??= answer) : undefined);
    await launch();
    await tapTab('News');
    await pass(16 * SECOND);
    expect(secondsOf('/headlines').length).toBeGreaterThan(1);
    expect(screen.queryByText(newest.title)).toBeNull();
    network.meddle = () => {};
    await pass(8 * SECOND);
    expect(screen.getByText(newest.title)).toBeOnTheScreen();
  });

  test('an answer from a shared cache does not take a goal back', async () => {
    let cached;
    network.meddle = (path, answer) => (path === '/matches' ? (cached ??= answer) : undefined);
    await launch();
    await feed.addEvent('m49', brazilGoal);
    await settle();
    await pullToRefresh();
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
  });

  test('an open Team is asked for again after its match changes, and another is not', async () => {
    await launch();
    await open('Team', { id: 'bra' });
    await feed.addEvent('m49', brazilGoal);
    expect(await requestsDuring(() => pass(6 * SECOND))).toEqual(['/teams/bra']);
    await open('Team', { id: 'arg' });
    await feed.addEvent('m49', brazilGoal);
    expect(await requestsDuring(() => pass(6 * SECOND))).toEqual([]);
  });

  test('it is closed in the background, and opened again on return', async () => {
    await launch();
    await leaveApp();
    expect(isListening()).toBe(false);
    await feed.addEvent('m49', brazilGoal);
    await returnToApp();
    expect(isListening()).toBe(true);
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
  });
});

describe('when it fails', () => {
  test.each(['absent', 'refused', 'cut', 'buffered'])('%s, the day is polled every 30 s', async (fault) => {
    await feed.breakStream(fault);
    await launch();
    await pass(95 * SECOND);
    expect(secondsOf(TODAY)).toEqual([30, 60, 90]);
  });

  test('30 s after its last message the app polls, and what it held back takes no goal away', async () => {
    feed.freeze();
    await launch();
    await feed.breakStream('buffered');
    await feed.addEvent('m49', brazilGoal);
    await pass(29 * SECOND);
    expect(inside('match-m49').getByText('0–1')).toBeOnTheScreen();
    await pass(SECOND);
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
    await feed.breakStream();
    await pass(MINUTE);
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
  });

  test('after a restart of the feed, phones come back at different times', async () => {
    const returns = [];
    for (const chance of [0.05, 0.95]) {
      fixChance(() => chance);
      network.requests = [];
      await launch();
      await perform(cutOpenBodies);
      await pass(30 * SECOND);
      returns.push(secondsOf('/live')[1]);
      await quit();
    }
    expect(returns).toEqual([3, 19]);
  });

  test('it is tried less and less often, and not before Retry-After', async () => {
    fixChance(() => 1);
    await feed.breakStream('cut');
    await launch();
    await pass(130 * SECOND);
    await feed.fault({ retryAfter: 15 });
    await feed.breakStream('refused');
    await pass(45 * SECOND);
    expect(secondsOf('/live')).toEqual([0, 20, 60, 140, 170]);
  });

  test.each([
    ['a page', 'text/html', '<html>Buy more data</html>'],
    ['another program’s stream', 'text/event-stream', 'data:{"hello":1}\n\ndata:nonsense\n\n'],
  ])('%s in its place changes nothing', async (_, type, body) => {
    network.meddle = (path) =>
      path === '/live' ? { status: 200, headers: { 'content-type': type }, body } : undefined;
    await launch();
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND);
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
  });
});
