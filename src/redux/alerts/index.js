export {
  changeAlerts,
  checkPermission,
  openNotificationSettings,
  selectAreNotificationsBlocked,
  selectTopics,
  watchOpenedAlerts,
} from './alertThunks';
export { alertsSubject } from './subject';
