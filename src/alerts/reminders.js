import { Platform } from 'react-native';
import { HOUR, kickoffOf, MINUTE } from '../time';
import { cancel, listScheduled, schedule } from './notifications';

// Android 14 withholds exact alarms unless the fan allows them, and may then be up to an hour late.
const LEAD = Platform.OS === 'android' ? HOUR + 30 * MINUTE : HOUR;
// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_PENDING = 60;
// Each answer moves the clock's correction a little, which is no reason to schedule everything again.
const TOLERANCE = MINUTE;

/** The earliest of `matches`, which are in kickoff order, with the ms until each one's reminder is due. */
export const planReminders = (matches, now) =>
  matches.slice(0, MAX_PENDING).map((match) => ({ match, delay: kickoffOf(match) - LEAD - now }));

const isSame = (a, b) =>
  a.id === b.id && a.title === b.title && a.body === b.body && Math.abs(a.at - b.at) < TOLERANCE;

/**
 * Gives a function that makes the phone's pending notifications equal to `wanted`: `{id, at, title, body,
 * target}`, by the phone's clock. One that is overdue is left pending, since the system may yet deliver it.
 */
export function createReminderKeeper() {
  // Android's list outlives its alarms, which a force stop deletes, so each launch sets them all again.
  const setSinceLaunch = new Set();

  return async (wanted) => {
    const pending = await listScheduled();
    for (const reminder of pending) {
      if (!wanted.some((other) => isSame(reminder, other))) await cancel(reminder.id);
    }
    for (const reminder of wanted.filter(({ at }) => at > Date.now())) {
      if (setSinceLaunch.has(reminder.id) && pending.some((other) => isSame(reminder, other))) continue;
      await schedule(reminder);
      setSinceLaunch.add(reminder.id);
    }
  };
}
