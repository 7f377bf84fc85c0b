export * from './happenings';
export * from './localPushGateway';
export {
  listScheduled as listReminders,
  openSystemSettings,
  removeAll as removeAllNotifications,
} from './notifications';
export * from './reminders';
export * from './topics';
