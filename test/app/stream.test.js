// The stream and the order of answers, on the store alone.
import { paths } from '../../src/feed';
import { checkPermission } from '../../src/redux/alerts';
import { refreshByHand, selectAnswer, selectMatch, selectProblem } from '../../src/redux/feed';
import { settingsChanged } from '../../src/redux/settings';
import { MINUTE, SECOND } from '../../src/time';
import { fixChance } from './support/chance';
import { cutOpenBodies, isListening, network } from './support/native/network';
import { notifications } from './support/native/notifications';
import { setAppState } from './support/native/system';
import { brazilGoal, feed, NOT_FOUND, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';
import { comparable, launchStore } from './support/store';
import { pass, perform, requestsDuring, settle, timesOf } from './support/time';

withStandIn();

const TODAY = '/matches?date=2026-06-24';

let phone;
const launch = async () => (phone = await launchStore());
const refresh = () => perform(() => phone.dispatch(refreshByHand([paths.matches])));
const leaveApp = () => perform(() => setAppState('background'));
const returnToApp = () => perform(() => setAppState('active'));

function brazilsMatch() {
  const { homeScore, awayScore, status } = selectMatch(phone.getState(), 'm49');
  return `${homeScore}–${awayScore} ${status}`;
}

/** Every state that Brazil's match goes through on the phone from now on. */
function followBrazil() {
  const states = [brazilsMatch()];
  phone.subscribe(() => states.at(-1) === brazilsMatch() || states.push(brazilsMatch()));
  return states;
}

async function expectEqualToFeed(...wanted) {
  for (const path of wanted) expect(await phone.shown(path)).toEqual(comparable(await feed.get(path)));
}

/** Polls of `path` get what the feed says now, under the time at which they are asked, until the release. */
async function lagBehind(path) {
  const { headers, body } = await network.transport(path, {});
  network.meddle = (asked, answer) =>
    asked === path ? { status: 200, headers: { ...answer.headers, etag: headers.etag }, body } : undefined;
  return () => (network.meddle = () => {});
}

describe('while it is connected', () => {
  test('it replaces every poll, and the match, the tables and the squads follow it to the minute', async () => {
    await launch();
    await feed.addEvent('m49', { ...brazilGoal, playerId: 'bra-1' });
    await feed.addEvent('m49', { type: 'RED', minute: 38, teamId: 'sco', playerId: 'sco-4' });
    await settle();
    expect(brazilsMatch()).toBe('0–2 LIVE');
    // The red card brings a ban.
    expect(await requestsDuring(() => pass(5.5 * MINUTE, 10 * SECOND))).toEqual([paths.availability]);
    feed.freeze();
    await pass(10 * SECOND);
    await expectEqualToFeed(paths.matches, paths.standings, paths.scorers, paths.match('m49'));
    await expectEqualToFeed(...['bra', 'sco', 'mar'].map(paths.team));
  });

  test('at a whistle, the packs that changed are fetched, and no figure goes back meanwhile', async () => {
    feed.freeze();
    await launch();
    await feed.addEvent('m49', brazilGoal);
    await feed.patch('m49', { status: 'FINISHED' });
    await settle();
    await expectEqualToFeed(paths.team('bra'), paths.match('m49'));
    expect(await requestsDuring(() => pass(5 * SECOND))).toEqual([
      '/packs',
      '/packs/matches-9',
      '/packs/teams-C',
    ]);
    await expectEqualToFeed(paths.team('bra'), paths.match('m49'));
  });

  test('the teams that the bracket would get follow a goal, with no request', async () => {
    feed.freeze();
    await launch();
    const slots = () => selectAnswer(phone.getState(), paths.matches).map((match) => match.homeAsItStands);
    const before = slots();
    const made = await requestsDuring(async () => {
      for (let goal = 0; goal < 2; goal += 1)
        await feed.addEvent('m49', { ...brazilGoal, teamId: 'sco', playerId: 'sco-4' });
      await pass(6 * SECOND);
    });
    expect(slots()).not.toEqual(before);
    expect(made).toEqual([]);
    await expectEqualToFeed(paths.matches);
  });

  test('a list that it says has changed is asked for, and again until it is the version named', async () => {
    travelTo(TOURNAMENT_OVER);
    const [newest] = await feed.get('/headlines');
    travelTo(Date.parse(newest.publishedAt) - 5 * SECOND);
    const release = await lagBehind('/headlines');
    await launch();
    const newestId = () => selectAnswer(phone.getState(), paths.articles)[0].id;
    await pass(20 * SECOND);
    expect(timesOf('/headlines').length).toBeGreaterThan(2);
    expect(newestId()).not.toBe(newest.id);
    release();
    await pass(15 * SECOND);
    expect(newestId()).toBe(newest.id);
  });

  test('a lagging copy does not take back the last goal and the whistle, on a refresh or a return', async () => {
    await launch();
    await lagBehind(paths.matches);
    await feed.addEvent('m49', brazilGoal);
    await feed.patch('m49', { status: 'FINISHED' });
    await settle();
    const states = followBrazil();
    await refresh();
    await leaveApp();
    // The poll is answered before the new stream has opened.
    const lagging = network.meddle;
    network.meddle = (path, answer) =>
      path === paths.live ? new Promise((open) => setTimeout(open, SECOND)) : lagging(path, answer);
    await returnToApp();
    await pass(2 * SECOND);
    await pass(5 * MINUTE, 10 * SECOND);
    expect(states).toEqual(['0–2 FINISHED']);
  });

  test('a fan who returns after the whistle to a lagging copy has the result once that copy does', async () => {
    await launch();
    await leaveApp();
    await pass(MINUTE, MINUTE);
    const release = await lagBehind(paths.matches);
    await feed.finish('m49', 0, 2);
    await returnToApp();
    await pass(3 * SECOND);
    release();
    await pass(4 * SECOND);
    expect(brazilsMatch()).toBe('0–2 FINISHED');
  });

  test('a stream whose version no poll ever brings is given up, so the phone does not stay behind', async () => {
    feed.freeze();
    await launch();
    await leaveApp();
    await feed.finish('m51', 9, 0);
    network.meddle = (path, answer) =>
      path === paths.matches ? { ...answer, headers: { etag: '"of another copy"' } } : undefined;
    await returnToApp();
    expect(selectMatch(phone.getState(), 'm51').homeScore).not.toBe(9);
    await pass(65 * SECOND);
    expect(selectMatch(phone.getState(), 'm51').homeScore).toBe(9);
  });

  test('a 404 from a lagging copy withdraws nothing', async () => {
    await launch();
    await leaveApp();
    network.meddle = (path) =>
      path === paths.jackpot ? new Promise((deliver) => setTimeout(deliver, SECOND, NOT_FOUND)) : undefined;
    await returnToApp();
    await pass(SECOND);
    await expectEqualToFeed(paths.jackpot);
    expect(selectProblem(phone.getState(), paths.jackpot)).toBeUndefined();
  });

  test('it is closed in the background, and opened again on return', async () => {
    await launch();
    await leaveApp();
    expect(isListening()).toBe(false);
    await feed.addEvent('m49', brazilGoal);
    await returnToApp();
    expect(isListening()).toBe(true);
    expect(brazilsMatch()).toBe('0–2 LIVE');
  });
});

describe('when it fails', () => {
  test.each(['absent', 'refused', 'cut', 'buffered'])('%s, the day is polled every 30 s', async (fault) => {
    await feed.breakStream(fault);
    await launch();
    await pass(95 * SECOND, 5 * SECOND);
    expect(timesOf(TODAY)).toEqual([30, 60, 90]);
  });

  test('30 s after its last message the app polls, and what it held back takes no goal away', async () => {
    notifications.permission = { status: 'granted' };
    fixChance(() => 0);
    feed.freeze();
    await launch();
    phone.dispatch(settingsChanged({ alertGoals: true }));
    await perform(() => phone.dispatch(checkPermission()));
    const states = followBrazil();
    await feed.breakStream('buffered');
    await feed.addEvent('m49', brazilGoal);
    await pass(29 * SECOND);
    expect(brazilsMatch()).toBe('0–1 LIVE');
    await pass(SECOND);
    expect(brazilsMatch()).toBe('0–2 LIVE');

    // The next connection's opening is held back too, and is older than a poll by the time that it comes.
    await pass(10 * SECOND);
    await feed.addEvent('m49', brazilGoal);
    await refresh();
    await feed.breakStream();
    await pass(MINUTE, 5 * SECOND);
    expect(phone.isStreaming()).toBe(true);
    expect(states).toEqual(['0–1 LIVE', '0–2 LIVE', '0–3 LIVE']);
    expect(notifications.shown.map(({ title }) => title)).toEqual(Array(2).fill('Goal for Brazil!'));
  });

  test('one that breaks before it is first read is given up, and tried again', async () => {
    network.meddle = (path, answer) => (path === paths.live ? { ...answer, isCutUnread: true } : undefined);
    await launch();
    network.meddle = () => {};
    await pass(50 * SECOND, 5 * SECOND);
    expect(phone.isStreaming()).toBe(true);
  });

  test('after a restart of the feed, phones come back at different times', async () => {
    const returns = [];
    for (const chance of [0.05, 0.95]) {
      fixChance(() => chance);
      network.requests = [];
      await launch();
      await perform(cutOpenBodies);
      await pass(30 * SECOND);
      returns.push(timesOf('/live')[1]);
    }
    expect(returns).toEqual([3, 19]);
  });

  test('it is tried less and less often, and not before Retry-After', async () => {
    fixChance(() => 1);
    await feed.breakStream('cut');
    await launch();
    await pass(130 * SECOND, 5 * SECOND);
    await feed.fault({ retryAfter: 15 });
    await feed.breakStream('refused');
    await pass(45 * SECOND, 5 * SECOND);
    expect(timesOf('/live')).toEqual([0, 20, 60, 140, 170]);
  });

  test.each([
    ['a page', 'text/html', '<html>Buy more data</html>'],
    ['another program’s stream', 'text/event-stream', 'data:{"hello":1}\n\ndata:nonsense\n\n'],
  ])('%s in its place changes nothing', async (_, type, body) => {
    network.meddle = (path) =>
      path === '/live' ? { status: 200, headers: { 'content-type': type }, body } : undefined;
    await launch();
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND, 5 * SECOND);
    expect(brazilsMatch()).toBe('0–2 LIVE');
  });
});
