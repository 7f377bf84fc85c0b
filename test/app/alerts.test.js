import { screen } from '@testing-library/react-native';
import { createLocalPushGateway } from '../../src/alerts';
import { HOUR, MINUTE, SECOND } from '../../src/time';
import {
  back,
  currentRoute,
  goOffline,
  launch,
  leaveApp,
  open,
  pass,
  perform,
  predict,
  restart,
  returnToApp,
  rewriteAnswers,
  tap,
} from './support/app';
import { notifications, tapNotification } from './support/native/notifications';
import { system } from './support/native/system';
import { brazilGoal, feed, travelTo, withStandIn, worldTime } from './support/standIn';

withStandIn();

const shown = () => notifications.shown.map(({ title, body }) => `${title} ${body}`);

async function launchWith(...switches) {
  await launch();
  await open('Settings');
  for (const name of switches) await tap(name, 'switch');
  await back();
}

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

  test('a goal, its removal and a real goal move the timeline and give one alert for each goal', async () => {
    await launchWith('Goals');
    await open('Match', { id: 'm49' });
    await tap('Turn on alerts for this match');
    const eventsAfterPoll = () => pass(MINUTE).then(() => screen.getAllByTestId('event').length);

    const disallowed = await feed.addEvent('m49', brazilGoal);
    expect([await eventsAfterPoll(), shown().length]).toEqual([2, 1]);
    await feed.removeEvent('m49', disallowed.id);
    expect([await eventsAfterPoll(), shown().length]).toEqual([1, 1]);
    await feed.addEvent('m49', brazilGoal);
    expect([await eventsAfterPoll(), shown().length]).toEqual([2, 2]);
    await pass(5 * MINUTE);
    expect(shown()).toEqual(Array(2).fill('Goal for Brazil! Scotland 0–2 Brazil'));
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
      await pass(minutesAway * MINUTE);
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
    await pass(10 * MINUTE);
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
    expect(shown()).toEqual(['Goal for Brazil! Scotland 0–3 Brazil']);
  });

  test('are in Spanish on a Venezuelan phone', async () => {
    await launchWith('Goals');
    await restart(() => (system.locale = 'es-VE'));
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND);
    expect(shown()).toEqual(['¡Gol de Brasil! Escocia 0–2 Brasil']);
  });
});

describe('reminders', () => {
  const reminderFor = (id) => notifications.pending.get(`reminder:${id}`);
  const minuteOf = (id) => new Date(Math.round(reminderFor(id).trigger.date / MINUTE) * MINUTE).toISOString();

  test('are off at first', async () => {
    notifications.permission = { status: 'granted' };
    await launch();
    expect(notifications.pending.size).toBe(0);
  });

  test('come an hour before kickoff, follow a moved one, and go with a prediction or the switch', async () => {
    await launchWith('Remind me to predict');
    expect(minuteOf('m53')).toBe('2026-06-25T00:00:00.000Z');
    await feed.patch('m53', { kickoffUtc: '2026-06-25T02:00:00Z' });
    await pass(5 * MINUTE);
    expect(minuteOf('m53')).toBe('2026-06-25T01:00:00.000Z');

    await perform(() => tapNotification(reminderFor('m53').content));
    expect(currentRoute()).toMatchObject({ name: 'PoolEntry', params: { id: 'm53' } });
    await predict('m53', 1, 0);
    expect(reminderFor('m53')).toBeUndefined();
    await tap(/^Delete /);
    expect(reminderFor('m53')).toBeDefined();

    const count = notifications.pending.size;
    await goOffline();
    await restart();
    expect(notifications.pending.size).toBe(count);
    await open('Settings');
    await tap('Remind me to predict', 'switch');
    expect(notifications.pending.size).toBe(0);
  });

  test('are set by the phone’s own clock when that is wrong', async () => {
    jest.setSystemTime(worldTime() - 3 * HOUR);
    await launchWith('Remind me to predict');
    expect(minuteOf('m53')).toBe('2026-06-24T21:00:00.000Z');
  });

  test('keep to the earliest 60 of the 104 matches', async () => {
    travelTo('2026-06-01T12:00:00Z');
    await launchWith('Remind me to predict');
    const earliest = (await feed.get('/matches'))
      .map(({ kickoffUtc }) => Date.parse(kickoffUtc))
      .sort()
      .slice(0, 60);
    expect(
      [...notifications.pending.keys()].map((key) => Date.parse(minuteOf(key.split(':')[1])) + HOUR),
    ).toEqual(earliest);
  });
});
