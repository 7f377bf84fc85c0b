export { createArticleAlerts, storyKeyOf } from './articleAlerts';
export { createLocalPushGateway } from './localPushGateway';
export { createMatchAlerts } from './matchAlerts';
export {
  listScheduled as listReminders,
  openSystemSettings,
  removeAll as removeAllNotifications,
} from './notifications';
export { createReminderScheduler, planReminders } from './reminders';
export { topicsFor } from './topics';
