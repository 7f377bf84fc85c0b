import { openSystemSettings, planReminders, syncReminders, topicsFor } from '../../alerts';
import { isUpcoming } from '../../pool';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { deviceChanged, selectPermission } from '../device';
import { selectMatches } from '../feed';
import { noticeRaised } from '../notice';
import { selectPredictionsById } from '../pool';
import { selectSettings, selectWording } from '../settings';

export const selectTopics = createStableSelector([selectSettings], topicsFor);

const selectWantedCount = (state) =>
  selectTopics(state).length + Number(selectSettings(state).remindPredictions);

/** Android reports one refusal as "may ask again", so wanting alerts without permission counts too. */
export const selectAreNotificationsBlocked = (state) =>
  selectPermission(state) === 'denied' ||
  (selectPermission(state) === 'undetermined' && selectWantedCount(state) > 0);

export const checkPermission =
  () =>
  async (dispatch, getState, { push }) =>
    dispatch(deviceChanged({ permission: await push.gateway.getPermissionState() }));

/** Changes a setting, and asks for permission if that turned an alert on. */
export const changeAlerts =
  (action) =>
  async (dispatch, getState, { push }) => {
    const before = selectWantedCount(getState());
    dispatch(action);
    if (selectWantedCount(getState()) <= before || selectPermission(getState()) === 'granted') return;
    const permission = await push.gateway.requestPermission();
    dispatch(deviceChanged({ permission }));
    if (permission !== 'granted') dispatch(noticeRaised('alerts.blockedNotice'));
  };

export const openNotificationSettings = () => async (dispatch) => {
  if (!(await openSystemSettings())) dispatch(noticeRaised('alerts.useBrowserSettings'));
};

function wordHappening({ kind, match, side, article }, wording) {
  const { t } = wording;
  if (kind === 'article') return { title: t('alerts.news'), body: article.title };
  const title = kind === 'goal' ? t('alerts.goal', { team: wording.side(match, side) }) : t('alerts.result');
  return { title, body: wording.matchLine(match) };
}

export const announce =
  (happenings) =>
  (dispatch, getState, { push }) => {
    for (const happening of happenings) {
      const message = wordHappening(happening, selectWording(getState()));
      // Where the system will not show it, the snackbar does.
      push
        .announce(happening, message)
        .catch(() => dispatch(noticeRaised('alerts.inApp', { values: message })));
    }
  };

// Matches whose teams are not known yet count too: the app may stay closed until they are.
export const selectMatchesToRemind = createStableSelector(
  [
    (state) => selectSettings(state).remindPredictions && selectPermission(state) === 'granted',
    selectMatches,
    selectPredictionsById,
    selectNow,
  ],
  (isOn, matches, predictions, now) =>
    isOn ? matches.filter((match) => isUpcoming(match, now) && !predictions[match.id]) : [],
);

export const updateReminders =
  () =>
  (dispatch, getState, { clock, notificationChanges }) =>
    notificationChanges(() => {
      const wording = selectWording(getState());
      const wanted = planReminders(selectMatchesToRemind(getState()), clock.now()).map(
        ({ match, delay }) => ({
          id: `reminder:${match.id}`,
          at: Date.now() + delay,
          title: wording.t('alerts.reminderTitle'),
          body: wording.t('alerts.reminderBody', { match: wording.matchLine(match) }),
          target: { screen: 'PoolEntry', id: match.id },
        }),
      );
      return syncReminders(wanted).catch(() => dispatch(noticeRaised('alerts.reminderFailed')));
    });

/** Returns the function that stops listening. */
export const watchOpenedAlerts =
  (handler) =>
  (dispatch, getState, { push }) =>
    push.gateway.onNotificationOpened(handler);
