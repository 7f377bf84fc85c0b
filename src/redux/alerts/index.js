export {
  announce,
  changeAlerts,
  checkPermission,
  openNotificationSettings,
  selectAreNotificationsBlocked,
  selectMatchesToRemind,
  selectTopics,
  updateReminders,
  watchOpenedAlerts,
} from './alertThunks';
export { alertsSubject } from './subject';
