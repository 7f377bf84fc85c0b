import { Platform } from 'react-native';
import { HOUR, kickoffOf, MINUTE } from '../time';
import { cancel, listScheduled, schedule } from './notifications';

// Android 14 withholds exact alarms unless the fan allows them, and may then be up to an hour late.
const LEAD = Platform.OS === 'android' ? HOUR + 30 * MINUTE : HOUR;
// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_PENDING = 60;
// Each answer moves the clock's correction a little, which is no reason to schedule everything again.
const TOLERANCE = MINUTE;

/**
 * Takes matches in kickoff order, and gives `{kickoff, matches, delay}` for the earliest kickoff times, with the
 * ms until each is due. Matches that start together share one, since Android may allow only one alarm an hour.
 */
export function planReminders(matches, now) {
  const kickoffs = [...new Set(matches.map(kickoffOf))].slice(0, MAX_PENDING);
  const plans = new Map(
    kickoffs.map((kickoff) => [kickoff, { kickoff, matches: [], delay: kickoff - LEAD - now }]),
  );
  for (const match of matches) plans.get(kickoffOf(match))?.matches.push(match);
  return [...plans.values()];
}

const isSameAlarm = (a, b) => a.id === b.id && Math.abs(a.at - b.at) < TOLERANCE;
const isSame = (a, b) => isSameAlarm(a, b) && a.title === b.title && a.body === b.body;

/**
 * Gives a function that makes the phone's pending notifications equal to `wanted`: `{id, at, title, body,
 * target}`, by the phone's clock. One that is overdue is left pending, since the system may yet deliver it.
 */
export function createReminderScheduler(onUndelivered) {
  // Android's list outlives its alarms, which a force stop deletes, so each launch sets them all again.
  const setSinceLaunch = new Set();

  return async (wanted) => {
    const pending = await listScheduled();
    for (const reminder of pending) {
      if (!wanted.some((other) => isSameAlarm(reminder, other))) await cancel(reminder.id);
    }
    for (const reminder of wanted.filter(({ at }) => at > Date.now())) {
      if (setSinceLaunch.has(reminder.id) && pending.some((other) => isSame(reminder, other))) continue;
      await schedule(reminder, onUndelivered);
      setSinceLaunch.add(reminder.id);
    }
  };
}
