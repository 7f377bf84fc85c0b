import { screen } from '@testing-library/react-native';
import { createLocalPushGateway } from '../../src/alerts';
import { selectSettings } from '../../src/redux/settings';
import { HOUR, MINUTE, SECOND } from '../../src/time';
import { restartPhone, startPhone } from './support/alerts';
import {
  currentRoute,
  launch,
  launchWith,
  leaveApp,
  open,
  pass,
  restart,
  returnToApp,
  settle,
  tap,
} from './support/app';
import { network } from './support/native/network';
import { notifications, tapNotification } from './support/native/notifications';
import { system } from './support/native/system';
import { openNewsroom, stories, story } from './support/newsroom';
import { brazilGoal, feed, travelTo, withoutStream, withStandIn, worldTime } from './support/standIn';

withStandIn();

const shown = () => notifications.shown.map(({ title, body }) => `${title} ${body}`);

const nextPoll = () => pass(30 * SECOND, 5 * SECOND);

/** The changes reach the app in one update, as they do after a moment in the background. */
async function inOneUpdate(change) {
  await leaveApp();
  await change();
  await returnToApp();
}

beforeEach(() => void feed.freeze());

describe('alerts', () => {
  test('the gateway has exactly the specified interface, and subscribes to nothing without permission', async () => {
    const { gateway, announce } = createLocalPushGateway();
    expect(Object.keys(gateway).sort()).toEqual([
      'getPermissionState',
      'onNotificationOpened',
      'requestPermission',
      'subscribe',
      'unsubscribe',
    ]);
    const happen = (title) => announce({ topics: ['goals'] }, { title, body: '' });
    await gateway.subscribe(['goals']);
    expect(await gateway.requestPermission()).toBe('granted');
    await happen('before');
    await gateway.subscribe(['goals']);
    await happen('during');
    await gateway.unsubscribe(['goals']);
    await happen('after');
    expect(shown()).toEqual(['during ']);
  });

  test('start off, even with permission', async () => {
    notifications.permission = { status: 'granted' };
    await startPhone();
    await feed.finish('m49', 0, 2);
    await nextPoll();
    expect(shown()).toEqual([]);
  });

  test.each([
    ['heard', ' · Matheus Cunha 38′'],
    ['absent', ''],
  ])(
    'a disallowed goal is corrected with the score, and the next is announced (stream %s)',
    async (state, scorer) => {
      if (state === 'absent') withoutStream();
      await startPhone({ alertGoals: true, followedMatchIds: ['m49'] });
      const disallowed = await feed.addEvent('m49', brazilGoal);
      await nextPoll();
      await feed.removeEvent('m49', disallowed.id);
      await nextPoll();
      await feed.addEvent('m49', brazilGoal);
      await nextPoll();
      await nextPoll();
      const goal = `Goal for Brazil! Scotland 0–2 Brazil${scorer}`;
      expect(shown()).toEqual([goal, 'Correction: no goal for Brazil Scotland 0–1 Brazil', goal]);
    },
  );

  test('two goals in one update give one alert each, in order, each with its own score and scorer', async () => {
    await startPhone({ alertGoals: true });
    // Only the stream names the scorers, so it must come first.
    network.meddle = (path) => (path === '/matches' ? new Promise(() => {}) : undefined);
    await inOneUpdate(async () => {
      await feed.addEvent('m49', brazilGoal);
      await feed.addEvent('m49', { type: 'OWN_GOAL', minute: 39, teamId: 'bra', playerId: 'bra-1' });
    });
    expect(shown()).toEqual([
      'Goal for Brazil! Scotland 0–2 Brazil · Matheus Cunha 38′',
      'Goal for Scotland! Scotland 1–2 Brazil · Alisson 39′ (own goal)',
    ]);
  });

  test('a goal whose minute and scorer are corrected gives none, since the score never moved', async () => {
    await startPhone({ alertGoals: true });
    const [first] = (await feed.get('/matches/m49')).events;
    await inOneUpdate(async () => {
      await feed.removeEvent('m49', first.id);
      await feed.addEvent('m49', brazilGoal);
    });
    await feed.addEvent('m49', { ...brazilGoal, minute: 39 });
    await nextPoll();
    expect(shown()).toEqual(['Goal for Brazil! Scotland 0–2 Brazil · Matheus Cunha 39′']);
  });

  test('an awarded result is announced as that, with no goals', async () => {
    await startPhone({ alertGoals: true, alertResults: true });
    await feed.patch('m49', { status: 'FINISHED', homeScore: 3, awayScore: 0, awarded: true });
    await nextPoll();
    expect(shown()).toEqual(['Result awarded Scotland 3–0 Brazil']);
  });

  test('from scores alone, each goal has its own score, and no order is made up', async () => {
    withoutStream();
    await startPhone({ alertGoals: true });
    await feed.patch('m49', { awayScore: 3 });
    await feed.patch('m50', { homeScore: 1, awayScore: 2 });
    await nextPoll();
    expect(shown()).toEqual([
      'Goal for Brazil! Scotland 0–2 Brazil',
      'Goal for Brazil! Scotland 0–3 Brazil',
      'Goals at both ends! Morocco 1–2 Haiti',
    ]);
  });

  test.each([
    ['that play resumes from', { status: 'LIVE' }, []],
    ['that stays', {}, ['Full time Scotland 0–2 Brazil']],
  ])('a goal after a mistaken full time %s is announced', async (_, mended, ending) => {
    withoutStream();
    await startPhone({ alertGoals: true, alertResults: true });
    await feed.finish('m49', 0, 1);
    await nextPoll();
    await feed.patch('m49', { ...mended, awayScore: 2 });
    await nextPoll();
    expect(shown()).toEqual([
      'Full time Scotland 0–1 Brazil',
      'Goal for Brazil! Scotland 0–2 Brazil',
      ...ending,
    ]);
  });

  test('swapped sides, and a score that goes missing for a moment, are no news', async () => {
    await startPhone({ alertGoals: true });
    await feed.patch('m49', { homeTeamId: 'bra', awayTeamId: 'sco', homeScore: 1, awayScore: 0 });
    await feed.patch('m50', { homeScore: null, awayScore: null });
    await settle();
    await feed.patch('m50', { homeScore: 0, awayScore: 1 });
    await settle();
    expect(shown()).toEqual([]);
  });

  test('a bell gives that match’s goals and result with every toggle off, until it is turned off', async () => {
    await launch();
    await open('Match', { id: 'm49' });
    await tap('Turn on alerts for this match');
    await feed.finish('m49', 1, 1);
    await nextPoll();
    await open('Match', { id: 'm50' });
    await tap('Turn on alerts for this match');
    await tap('Turn off alerts for this match');
    await feed.finish('m50', 4, 2);
    await nextPoll();
    expect(shown()).toEqual(['Goal for Scotland! Scotland 1–1 Brazil', 'Full time Scotland 1–1 Brazil']);
  });

  test('a followed match is dropped once a change to it would be a silent correction', async () => {
    const phone = await startPhone({ alertGoals: true, followedMatchIds: ['m49', 'm50'] });
    const followed = () => selectSettings(phone.getState()).followedMatchIds;
    await feed.finish('m49', 0, 1);
    await pass(9 * MINUTE, 15 * SECOND);
    expect(followed()).toEqual(['m49', 'm50']);
    await pass(3 * MINUTE, 15 * SECOND);
    expect(followed()).toEqual(['m50']);
    await feed.patch('m49', { homeScore: 2 });
    await nextPoll();
    expect(shown()).toEqual(['Full time Scotland 0–1 Brazil']);
  });

  test('a followed match that ends unseen is dropped, but not for a full time entered in its first half', async () => {
    const followedOn = (phone) => selectSettings(phone.getState()).followedMatchIds;
    await startPhone({ followedMatchIds: ['m49', 'm53'] });
    await restartPhone(() => feed.finish('m49', 0, 1));
    expect(followedOn(await restartPhone())).toEqual(['m49', 'm53']);
    expect(followedOn(await restartPhone(() => travelTo(worldTime() + 2 * HOUR)))).toEqual(['m53']);
  });

  test('arrive though the system never has an idle moment', async () => {
    await startPhone({ alertGoals: true });
    const idle = jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation(() => {});
    await restartPhone();
    idle.mockRestore();
    await feed.addEvent('m49', brazilGoal);
    await nextPoll();
    expect(shown()).toHaveLength(1);
  });

  test('there is no backlog at launch or after more than 10 minutes away, but there is after 2', async () => {
    await startPhone({ alertGoals: true, alertResults: true });
    await restartPhone(() => feed.addEvent('m49', brazilGoal));
    for (const [minutesAway, alerts] of [
      [11, 0],
      [2, 1],
    ]) {
      await leaveApp();
      await feed.addEvent('m49', brazilGoal);
      await pass(minutesAway * MINUTE, MINUTE);
      await returnToApp();
      await nextPoll();
      expect(shown()).toHaveLength(alerts);
    }
  });

  test('refusing the prompt shows the notice, and allowing it later in system settings starts the alerts', async () => {
    notifications.answerToPrompt = 'denied';
    await launch();
    await open('Settings');
    expect(screen.queryByText('Notifications are off in system settings')).toBeNull();
    await tap('Goals', 'switch');
    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
    await feed.addEvent('m49', brazilGoal);
    await nextPoll();
    await leaveApp();
    notifications.permission = { status: 'granted' };
    await returnToApp();
    expect(screen.queryByText('Notifications are off in system settings')).toBeNull();
    await feed.addEvent('m49', brazilGoal);
    await nextPoll();
    expect(shown()).toEqual(['Goal for Brazil! Scotland 0–3 Brazil · Matheus Cunha 38′']);
  });

  test('are in Spanish on a Venezuelan phone', async () => {
    await startPhone({ alertGoals: true });
    await restartPhone(() => (system.locale = 'es-VE'));
    await feed.addEvent('m49', brazilGoal);
    await nextPoll();
    expect(shown()).toEqual(['¡Gol de Brasil! Escocia 0–2 Brasil · Matheus Cunha 38′']);
  });
});

describe('an important article', () => {
  const big = story(99, { title: 'Big story', important: true });
  const publish = (newsroom, articles) => inOneUpdate(() => (newsroom.articles = articles));

  test('gives one alert, whose tap opens it from a closed app, once, even after its file is renamed', async () => {
    const newsroom = openNewsroom(stories(1));
    await launchWith('Important news');
    await publish(newsroom, [big, story(98), story(0)]);
    await publish(newsroom, [{ ...big, id: 'renamed' }, story(0)]);
    expect(shown()).toEqual(['Important news Big story']);

    await restart(() => tapNotification(notifications.shown[0]));
    expect(screen.getByText('Text of 99.')).toBeOnTheScreen();
    await publish(newsroom, [{ ...big, id: 'renamed-again' }, story(0)]);
    expect(screen.getByText('Text of 99.')).toBeOnTheScreen();
    await restart();
    expect(currentRoute().name).toBe('Live');
  });

  test.each([
    ['is renamed in two steps', [[], [{ ...big, id: 'renamed' }]]],
    ['is copied and then deleted', [[big, { ...big, id: 'renamed' }], [{ ...big, id: 'renamed' }]]],
    [
      'has its title corrected, and is then renamed',
      [[{ ...big, title: 'Bigger' }], [{ ...big, id: 'renamed', title: 'Bigger' }]],
    ],
  ])('gives no second alert when it %s', async (_, versions) => {
    const newsroom = openNewsroom([big, story(0)]);
    await startPhone({ alertNews: true });
    for (const articles of versions) await publish(newsroom, [...articles, story(0)]);
    await publish(newsroom, [story(1, { important: true }), ...newsroom.articles]);
    expect(shown()).toEqual(['Important news Story 1']);
  });

  test('gives one alert when it has the same time as the only other', async () => {
    const newsroom = openNewsroom(stories(1));
    await startPhone({ alertNews: true });
    await publish(newsroom, [story(0), { ...big, publishedAt: story(0).publishedAt }]);
    expect(shown()).toEqual(['Important news Big story']);
  });

  test('gives none when it only moves up into the list, or is over a day old', async () => {
    const listed = stories(50, { imageUrl: null, thumbnailUrl: null });
    const newsroom = openNewsroom([...listed, big]);
    await startPhone({ alertNews: true });
    await publish(newsroom, [...listed.slice(2), big]);
    await publish(newsroom, [
      ...newsroom.articles,
      story(98, { important: true, publishedAt: '2026-06-23T20:00:00Z' }),
    ]);
    await publish(newsroom, [story(97, { important: true }), ...newsroom.articles]);
    expect(shown()).toEqual(['Important news Story 97']);
  });
});
