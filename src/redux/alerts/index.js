export {
  changeAlerts,
  checkPermission,
  openNotificationSettings,
  selectAreNotificationsBlocked,
  watchOpenedAlerts,
} from './alertThunks';
export { goalSeenWithoutAlert } from './announcements';
export { selectCurrentArticleId, selectStoryKey } from './renamedArticles';
export { alertsFeature } from './feature';
