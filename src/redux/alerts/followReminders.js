// Keeps the phone's reminders in step with the fixtures and the fan's predictions.
import { createReminderScheduler, planReminders } from '../../alerts';
import { isTooLate, lockReason } from '../../pool';
import { MINUTE } from '../../time';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectPermission } from '../device';
import { selectMatches } from '../feed';
import { noticeRaised } from '../notice';
import { observe } from '../observe';
import { selectPredictionsById } from '../pool';
import { selectCalendar, selectSettings, selectWording } from '../settings';
import { shownInApp } from './announcements';

const NONE = [];

// Matches whose teams are not known yet count too: the app may stay closed until they are.
const selectUnpredicted = createStableSelector(
  [selectMatches, selectPredictionsById, selectNow],
  (matches, predictions, now) =>
    matches.filter(
      (match) => match.status === 'SCHEDULED' && !isTooLate(lockReason(match, now)) && !predictions[match.id],
    ),
);

const selectMatchesToRemind = (state) =>
  selectSettings(state).remindPredictions && selectPermission(state) === 'granted'
    ? selectUnpredicted(state)
    : NONE;

const selectClockErrorMinutes = (state) => Math.round(state.clock.offset / MINUTE);

function reminderBody(matches, { t, matchLine, round }) {
  const nameOf = (match) => (match.homeTeamId && match.awayTeamId ? matchLine(match) : null);
  if (!matches.every(nameOf))
    return t('alerts.reminderRound', { round: round(matches[0]), count: matches.length });
  return t('alerts.reminderBody', { match: matches.map(nameOf).join(t('alerts.reminderOr')) });
}

function wantedReminders(state, now) {
  const wording = selectWording(state);
  return planReminders(selectMatchesToRemind(state), now).map(({ kickoff, matches, delay }) => ({
    id: `reminder:${kickoff}`,
    at: Date.now() + delay,
    // The time, and not how long is left, since the system may deliver it late.
    title: wording.t('alerts.reminderTitle', { time: selectCalendar(state).time(kickoff) }),
    body: reminderBody(matches, wording),
    target: matches.length === 1 ? { screen: 'PoolEntry', id: matches[0].id } : { screen: 'Pool' },
  }));
}

export function followReminders(store, { clock, notificationQueue }) {
  const scheduleReminders = createReminderScheduler((reminder) => store.dispatch(shownInApp(reminder)));
  const update = () =>
    scheduleReminders(wantedReminders(store.getState(), clock.now())).catch(() =>
      store.dispatch(noticeRaised('alerts.reminderFailed')),
    );
  const selectors = [
    selectPermission,
    selectMatchesToRemind,
    selectWording,
    selectCalendar,
    selectClockErrorMinutes,
  ];
  // Until the permission is known, pending reminders stay as they are.
  return observe(store, selectors, (permission) => permission && notificationQueue(update));
}
