import { HOUR, kickoffOf } from '../time';
import * as notifications from './notifications';

const LEAD = HOUR;
// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_PENDING = 60;
// Each answer moves the clock's correction a little, which is no reason to schedule everything again.
const TOLERANCE = HOUR / 60;

/** The earliest of `matches`, which are in kickoff order, whose reminder is still ahead. */
export const planReminders = (matches, now) =>
  matches
    .map((match) => ({ match, delay: kickoffOf(match) - LEAD - now }))
    .filter(({ delay }) => delay > 0)
    .slice(0, MAX_PENDING);

const isSame = (a, b) => a.id === b.id && a.body === b.body && Math.abs(a.at - b.at) < TOLERANCE;

/** Makes the phone's pending notifications equal to `wanted`: `{id, at, title, body, target}`, by the phone's clock. */
export async function syncReminders(wanted) {
  const pending = await notifications.listScheduled();
  for (const reminder of pending) {
    if (!wanted.some((other) => isSame(reminder, other))) await notifications.cancel(reminder.id);
  }
  for (const reminder of wanted) {
    if (!pending.some((other) => isSame(reminder, other))) await notifications.schedule(reminder);
  }
}
