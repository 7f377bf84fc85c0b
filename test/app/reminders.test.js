import { Platform } from 'react-native';
import { HOUR, MINUTE } from '../../src/time';
import {
  goOffline,
  launch,
  launchWith,
  currentRoute,
  open,
  perform,
  predict,
  restart,
  settle,
  tap,
} from './support/app';
import { forceStop, latestDeliveryOf, notifications, tapNotification } from './support/native/notifications';
import { feed, travelTo, withStandIn, worldTime } from './support/standIn';

withStandIn();

const M53_KICKOFF = Date.parse('2026-06-25T01:00:00Z');

const reminderFor = (id) => notifications.pending.get(`reminder:${id}`);
const LEAD = Platform.OS === 'android' ? 90 * MINUTE : HOUR;
/** The kickoff that a reminder is timed for, by the phone's clock. */
const kickoffFor = (id) =>
  new Date(Math.round(reminderFor(id).trigger.date / MINUTE) * MINUTE + LEAD).toISOString();

test('reminders are off at first', async () => {
  notifications.permission = { status: 'granted' };
  await launch();
  expect(notifications.pending.size).toBe(0);
});

test('reminders come before kickoff, follow a moved one, and go with a prediction or the switch', async () => {
  await launchWith('Remind me to predict');
  expect(kickoffFor('m53')).toBe('2026-06-25T01:00:00.000Z');
  await feed.patch('m53', { kickoffUtc: '2026-06-25T02:00:00Z' });
  await settle();
  expect(kickoffFor('m53')).toBe('2026-06-25T02:00:00.000Z');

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

test('reminders are set by the phone’s own clock when that is wrong', async () => {
  jest.setSystemTime(worldTime() - 3 * HOUR);
  await launchWith('Remind me to predict');
  expect(kickoffFor('m53')).toBe('2026-06-24T22:00:00.000Z');
});

test('reminders keep to the earliest 60 of the 104 matches', async () => {
  travelTo('2026-06-01T12:00:00Z');
  await launchWith('Remind me to predict');
  const earliest = (await feed.get('/matches'))
    .map(({ kickoffUtc }) => Date.parse(kickoffUtc))
    .sort()
    .slice(0, 60);
  expect([...notifications.pending.keys()].map((key) => Date.parse(kickoffFor(key.split(':')[1])))).toEqual(
    earliest,
  );
});

test('a reminder leaves half an hour to predict even if the system is as late as it may be', async () => {
  await launchWith('Remind me to predict');
  expect(M53_KICKOFF - latestDeliveryOf('reminder:m53')).toBeGreaterThan(29 * MINUTE);
  expect(reminderFor('m53').content).toMatchObject({
    title: 'Kickoff at 21:00',
    body: 'You have no prediction for Czech Republic vs Mexico.',
  });
});

test('opening the app does not cancel a reminder that the system is late with', async () => {
  await launchWith('Remind me to predict');
  await restart(() => travelTo(M53_KICKOFF - 50 * MINUTE));
  expect(latestDeliveryOf('reminder:m53')).toBeDefined();
});

test('reminders come again after a force stop', async () => {
  await launchWith('Remind me to predict');
  const { size } = notifications.alarms;
  await restart(forceStop);
  expect(size).toBeGreaterThan(40);
  expect(notifications.alarms.size).toBe(size);
});

test('a postponed match has no reminder, though its time is unchanged', async () => {
  await launchWith('Remind me to predict');
  expect(reminderFor('m55')).toBeDefined();
  await feed.patch('m55', { status: 'POSTPONED' });
  await settle();
  expect(reminderFor('m55')).toBeUndefined();
});

test('a reminder for undecided teams names the round', async () => {
  await launchWith('Remind me to predict');
  expect(reminderFor('m93').content.body).toBe('Round of 16: you have no prediction for this match.');
});
