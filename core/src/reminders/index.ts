export * from './feedAlerts';
export { getNotificationIpoId, type NotificationContent } from './notificationContent';
export * from './reminderFormat';
export * from './reminderPlan';
export * from './reminderTiming';
