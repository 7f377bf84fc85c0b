// Keeps the phone's reminders in step with the fixtures and the fan's predictions.
import { createReminderKeeper, planReminders } from '../../alerts';
import { kickoffOf, MINUTE } from '../../time';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectPermission } from '../device';
import { selectMatches } from '../feed';
import { noticeRaised } from '../notice';
import { observe } from '../observe';
import { selectPredictionsById } from '../pool';
import { selectCalendar, selectSettings, selectWording } from '../settings';

const NONE = [];

// Matches whose teams are not known yet count too: the app may stay closed until they are.
const selectUnpredicted = createStableSelector(
  [selectMatches, selectPredictionsById, selectNow],
  (matches, predictions, now) =>
    matches.filter(
      (match) => match.status === 'SCHEDULED' && kickoffOf(match) > now && !predictions[match.id],
    ),
);

const selectMatchesToRemind = (state) =>
  selectSettings(state).remindPredictions && selectPermission(state) === 'granted'
    ? selectUnpredicted(state)
    : NONE;

const selectClockErrorMinutes = (state) => Math.round(state.clock.offset / MINUTE);

function wantedReminders(state, now) {
  const { t, matchLine, round } = selectWording(state);
  return planReminders(selectMatchesToRemind(state), now).map(({ match, delay }) => ({
    id: `reminder:${match.id}`,
    at: Date.now() + delay,
    // The time, and not how long is left, since the system may deliver it late.
    title: t('alerts.reminderTitle', { time: selectCalendar(state).time(match.kickoffUtc) }),
    body:
      match.homeTeamId && match.awayTeamId
        ? t('alerts.reminderBody', { match: matchLine(match) })
        : t('alerts.reminderRound', { round: round(match) }),
    target: { screen: 'PoolEntry', id: match.id },
  }));
}

export function followReminders(store, { clock, notificationChanges }) {
  const keepReminders = createReminderKeeper();
  const update = () =>
    keepReminders(wantedReminders(store.getState(), clock.now())).catch(() =>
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
  return observe(store, selectors, (permission) => permission && notificationChanges(update));
}
