export {
  changeAlerts,
  checkPermission,
  openNotificationSettings,
  selectAreNotificationsBlocked,
  watchOpenedAlerts,
} from './alertThunks';
export { alertsSubject } from './subject';
