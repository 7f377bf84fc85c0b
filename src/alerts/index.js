export { articleHappenings, createMatchWatcher, isFollowingLive } from './happenings';
export { createLocalPushGateway } from './localPushGateway';
export {
  listScheduled as listReminders,
  openSystemSettings,
  removeAll as removeAllNotifications,
} from './notifications';
export { createReminderKeeper, planReminders } from './reminders';
export { topicsFor } from './topics';
