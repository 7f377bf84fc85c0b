import { screen } from '@testing-library/react-native';
import { createLocalPushGateway } from '../../src/alerts';
import { MINUTE, SECOND } from '../../src/time';
import {
  currentRoute,
  launch,
  launchWith,
  leaveApp,
  open,
  pass,
  requestsDuring,
  restart,
  returnToApp,
  rewriteAnswers,
  settle,
  tap,
} from './support/app';
import { network } from './support/native/network';
import { notifications, tapNotification } from './support/native/notifications';
import { system } from './support/native/system';
import { brazilGoal, feed, withoutStream, withStandIn, worldTime } from './support/standIn';

withStandIn();

const shown = () => notifications.shown.map(({ title, body }) => `${title} ${body}`);

describe('alerts', () => {
  beforeEach(() => void feed.freeze());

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
    await launch();
    await feed.finish('m49', 0, 2);
    await pass(30 * SECOND);
    expect(shown()).toEqual([]);
  });

  test.each([
    ['heard', ' · Matheus Cunha 38′'],
    ['absent', ''],
  ])(
    'a disallowed goal is corrected with the score, and the next is announced (stream %s)',
    async (state, scorer) => {
      if (state === 'absent') withoutStream();
      await launchWith('Goals');
      await open('Match', { id: 'm49' });
      await tap('Turn on alerts for this match');
      const eventsAfterPoll = () => pass(30 * SECOND).then(() => screen.getAllByTestId('event').length);

      const disallowed = await feed.addEvent('m49', brazilGoal);
      expect(await eventsAfterPoll()).toBe(2);
      await feed.removeEvent('m49', disallowed.id);
      expect(await eventsAfterPoll()).toBe(1);
      await feed.addEvent('m49', brazilGoal);
      expect(await eventsAfterPoll()).toBe(2);
      await pass(MINUTE);
      const goal = `Goal for Brazil! Scotland 0–2 Brazil${scorer}`;
      expect(shown()).toEqual([goal, 'Correction: no goal for Brazil Scotland 0–1 Brazil', goal]);
    },
  );

  /** The changes reach the app in one update, as they do after a moment in the background. */
  async function inOneUpdate(change) {
    await leaveApp();
    await change();
    network.meddle = (path) => (path === '/matches' ? new Promise(() => {}) : undefined);
    await returnToApp();
  }

  test('two goals in one update give one alert each, in order, each with its own score and scorer', async () => {
    await launchWith('Goals');
    await inOneUpdate(async () => {
      await feed.addEvent('m49', brazilGoal);
      await feed.addEvent('m49', { type: 'OWN_GOAL', minute: 39, teamId: 'bra', playerId: 'bra-1' });
    });
    expect(shown()).toEqual([
      'Goal for Brazil! Scotland 0–2 Brazil · Matheus Cunha 38′',
      'Goal for Scotland! Scotland 1–2 Brazil · Alisson 39′ (own goal)',
    ]);
  });

  test('a goal that is disallowed and replaced within one update is not missed', async () => {
    await launchWith('Goals');
    const [first] = (await feed.get('/matches/m49')).events;
    await inOneUpdate(async () => {
      await feed.removeEvent('m49', first.id);
      await feed.addEvent('m49', brazilGoal);
    });
    expect(shown()).toEqual([
      'Correction: no goal for Brazil Scotland 0–0 Brazil',
      'Goal for Brazil! Scotland 0–1 Brazil · Matheus Cunha 38′',
    ]);
  });

  test('from scores alone, each goal has its own score, and no order is made up', async () => {
    withoutStream();
    await launchWith('Goals');
    await feed.patch('m49', { awayScore: 3 });
    await feed.patch('m50', { homeScore: 1, awayScore: 2 });
    await pass(30 * SECOND);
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
    await launchWith('Goals', 'Final results');
    await feed.finish('m49', 0, 1);
    await pass(30 * SECOND);
    await feed.patch('m49', { ...mended, awayScore: 2 });
    await pass(30 * SECOND);
    expect(shown()).toEqual([
      'Full time Scotland 0–1 Brazil',
      'Goal for Brazil! Scotland 0–2 Brazil',
      ...ending,
    ]);
  });

  test('swapped sides, and a score that goes missing for a moment, are no news', async () => {
    await launchWith('Goals');
    await feed.patch('m49', { homeTeamId: 'bra', awayTeamId: 'sco', homeScore: 1, awayScore: 0 });
    await feed.patch('m50', { homeScore: null, awayScore: null });
    await settle();
    await feed.patch('m50', { homeScore: 0, awayScore: 1 });
    await settle();
    expect(shown()).toEqual([]);
  });

  test('an old important story that moves up into the list gives no alert', async () => {
    const stories = Array.from({ length: 51 }, (_, age) => ({
      id: `story-${age}`,
      important: age === 50,
      publishedAt: new Date(worldTime() - (age + 1) * MINUTE).toISOString(),
    }));
    rewriteAnswers(/^\/articles$/, ([article]) =>
      stories.slice(0, 50).map((story) => ({ ...article, ...story })),
    );
    await launchWith('Important news');
    stories.splice(3, 1);
    await leaveApp();
    expect(await requestsDuring(returnToApp)).toContain('/articles');
    expect(shown()).toEqual([]);
  });

  test('a bell gives that match’s goals and result with every toggle off, until it is turned off', async () => {
    await launch();
    await open('Match', { id: 'm49' });
    await tap('Turn on alerts for this match');
    await feed.finish('m49', 1, 1);
    await pass(30 * SECOND);
    await open('Match', { id: 'm50' });
    await tap('Turn on alerts for this match');
    await tap('Turn off alerts for this match');
    await feed.finish('m50', 4, 2);
    await pass(11 * MINUTE, 5 * SECOND);
    // By now a change is a correction.
    await feed.patch('m49', { homeScore: 2 });
    await pass(MINUTE);
    expect(shown()).toEqual(['Goal for Scotland! Scotland 1–1 Brazil', 'Full time Scotland 1–1 Brazil']);
  });

  test('there is no backlog at launch or after more than 10 minutes away, but there is after 2', async () => {
    await launchWith('Goals', 'Final results');
    await restart(() => feed.addEvent('m49', brazilGoal));
    for (const [minutesAway, alerts] of [
      [11, 0],
      [2, 1],
    ]) {
      await leaveApp();
      await feed.addEvent('m49', brazilGoal);
      await pass(minutesAway * MINUTE, MINUTE);
      await returnToApp();
      await pass(MINUTE);
      expect(shown()).toHaveLength(alerts);
    }
  });

  test('an important article gives one alert, whose tap opens it from a closed app, once', async () => {
    await launchWith('Important news');
    rewriteAnswers(/^\/articles$/, (articles) => [
      { ...articles[0], id: 'big', title: 'Big story', important: true },
      { ...articles[0], id: 'small', important: false },
      ...articles,
    ]);
    await pass(6 * MINUTE, 5 * SECOND);
    expect(shown()).toEqual(['Important news Big story']);
    await restart(() => tapNotification(notifications.shown[0]));
    expect(screen.getByRole('heading', { name: 'Big story' })).toBeOnTheScreen();
    await restart();
    expect(currentRoute().name).toBe('Live');
  });

  test('refusing the prompt shows the notice, and allowing it later in system settings starts the alerts', async () => {
    notifications.answerToPrompt = 'denied';
    await launch();
    await open('Settings');
    expect(screen.queryByText('Notifications are off in system settings')).toBeNull();
    await tap('Goals', 'switch');
    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND);
    await leaveApp();
    notifications.permission = { status: 'granted' };
    await returnToApp();
    expect(screen.queryByText('Notifications are off in system settings')).toBeNull();
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND);
    expect(shown()).toEqual(['Goal for Brazil! Scotland 0–3 Brazil · Matheus Cunha 38′']);
  });

  test('are in Spanish on a Venezuelan phone', async () => {
    await launchWith('Goals');
    await restart(() => (system.locale = 'es-VE'));
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND);
    expect(shown()).toEqual(['¡Gol de Brasil! Escocia 0–2 Brasil · Matheus Cunha 38′']);
  });
});
