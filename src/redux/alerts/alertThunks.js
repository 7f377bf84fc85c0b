import { openSystemSettings, topicsFor } from '../../alerts';
import { createStableSelector } from '../createStableSelector';
import { deviceChanged, selectPermission } from '../device';
import { noticeRaised } from '../notice';
import { selectSettings } from '../settings';
import { selectCurrentArticleId } from './renamedArticles';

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

/** Returns the function that stops listening. */
export const watchOpenedAlerts =
  (handler) =>
  (dispatch, getState, { push }) =>
    push.gateway.onNotificationOpened((target) =>
      handler(target?.storyKey ? { ...target, id: selectCurrentArticleId(getState(), target) } : target),
    );
