export {
  changeAlerts,
  checkPermission,
  openNotificationSettings,
  selectAreNotificationsBlocked,
  selectCurrentArticleId,
  watchOpenedAlerts,
} from './alertThunks';
export { goalSeenWithoutAlert } from './announcements';
export { alertsSubject } from './subject';
