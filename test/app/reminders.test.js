import { Platform } from 'react-native';
import { HOUR, MINUTE, SECOND } from '../../src/time';
import { changeSettings, restartPhone, startPhone } from './support/alerts';
import { currentRoute, goOffline, launchWith, pass, perform, predict, tap } from './support/app';
import { forceStop, latestDeliveryOf, notifications, tapNotification } from './support/native/notifications';
import { feed, travelTo, withStandIn, worldTime } from './support/standIn';

withStandIn();

// Czech Republic vs Mexico (m53) and South Africa vs South Korea (m54).
const KICKOFF = Date.parse('2026-06-25T01:00:00Z');
const LEAD = Platform.OS === 'android' ? 90 * MINUTE : HOUR;

const startReminding = () => startPhone({ remindPredictions: true });

/** The kickoff that a reminder is timed for, by the phone's clock. */
const kickoffOf = ({ trigger }) => Math.round(trigger.date / MINUTE) * MINUTE + LEAD;
const pending = () => [...notifications.pending.values()];
const remindersFor = (kickoff) => pending().filter((reminder) => kickoffOf(reminder) === kickoff);
const bodiesFor = (kickoff) => remindersFor(kickoff).map(({ content }) => content.body);

async function changeMatch(id, fields) {
  await feed.patch(id, fields);
  await pass(6 * SECOND);
}

test('reminders are off at first', async () => {
  notifications.permission = { status: 'granted' };
  await startPhone();
  expect(pending()).toEqual([]);
});

test('matches that kick off together share one reminder, which shrinks as they are predicted', async () => {
  await launchWith('Remind me to predict');
  const tapReminder = () => perform(() => tapNotification(remindersFor(KICKOFF)[0].content));
  expect(bodiesFor(KICKOFF)).toEqual([
    'You have no prediction for Czech Republic vs Mexico or for South Africa vs South Korea.',
  ]);
  await tapReminder();
  expect(currentRoute().name).toBe('Pool');

  await predict('m53', 1, 0);
  expect(bodiesFor(KICKOFF)).toEqual(['You have no prediction for South Africa vs South Korea.']);
  await tapReminder();
  expect(currentRoute()).toMatchObject({ name: 'PoolEntry', params: { id: 'm54' } });

  await predict('m54', 1, 0);
  expect(bodiesFor(KICKOFF)).toEqual([]);
  await tap(/^Delete /);
  expect(bodiesFor(KICKOFF)).toHaveLength(1);
});

test('a reminder follows a moved kickoff, and a postponed match has none', async () => {
  await startReminding();
  await changeMatch('m53', { kickoffUtc: '2026-06-25T02:00:00Z' });
  await changeMatch('m54', { status: 'POSTPONED' });
  expect(bodiesFor(KICKOFF)).toEqual([]);
  expect(bodiesFor(KICKOFF + HOUR)).toEqual(['You have no prediction for Czech Republic vs Mexico.']);
});

test('reminders outlast a force stop and a launch offline, and go with the switch', async () => {
  await startReminding();
  const { size } = notifications.alarms;
  expect(size).toBeGreaterThan(30);
  await goOffline();
  await restartPhone(forceStop);
  expect(notifications.alarms.size).toBe(size);
  await changeSettings({ remindPredictions: false });
  expect(pending()).toEqual([]);
});

test('a reminder that release 1.1.0 set for one match is replaced', async () => {
  await startReminding();
  const [reminder] = remindersFor(KICKOFF);
  await restartPhone(() =>
    notifications.pending.set('reminder:m53', { ...reminder, identifier: 'reminder:m53' }),
  );
  expect(remindersFor(KICKOFF)).toHaveLength(1);
});

test('reminders are set by the phone’s own clock when that is wrong', async () => {
  jest.setSystemTime(worldTime() - 3 * HOUR);
  await startReminding();
  expect(bodiesFor(KICKOFF - 3 * HOUR)).toEqual([expect.stringContaining('Mexico')]);
});

test('reminders keep to the earliest 60 kickoff times', async () => {
  travelTo('2026-06-01T12:00:00Z');
  await startReminding();
  const kickoffs = new Set((await feed.get('/matches')).map(({ kickoffUtc }) => Date.parse(kickoffUtc)));
  expect(pending().map(kickoffOf).sort()).toEqual([...kickoffs].sort().slice(0, 60));
});

test('a reminder leaves half an hour to predict even if the system is as late as it may be', async () => {
  await startReminding();
  const [{ identifier, content }] = remindersFor(KICKOFF);
  expect(KICKOFF - latestDeliveryOf(identifier)).toBeGreaterThan(29 * MINUTE);
  expect(content.title).toBe('Kickoff at 21:00');
});

test('a reminder that the system is late with stays until both of its matches are predicted', async () => {
  await startReminding();
  const [{ identifier }] = remindersFor(KICKOFF);
  const phone = await restartPhone(() => travelTo(KICKOFF - 50 * MINUTE));
  await perform(() => phone.save('m53', 1, 0));
  expect(latestDeliveryOf(identifier)).toBeDefined();
  await perform(() => phone.save('m54', 1, 0));
  expect(latestDeliveryOf(identifier)).toBeUndefined();
});

test('a reminder for undecided teams names the round', async () => {
  await startReminding();
  const { match } = await feed.get('/matches/m93');
  expect(bodiesFor(Date.parse(match.kickoffUtc))).toEqual([
    'Round of 16: you have no prediction for this match.',
  ]);
});
