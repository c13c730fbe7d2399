import { usePermissionStore, usePrefsStore } from '../../stores/storeHooks';

export type NotificationBlocker = 'permissionDenied' | 'permissionRequestable' | 'alertsOff';

/** Returns the condition that prevents delivery of enabled reminders, or null. */
export function useReminderBlocker(): NotificationBlocker | null {
  const permissionStatus = usePermissionStore((state) => state.status);
  const hasWatchlistAlerts = usePrefsStore((state) => state.value.alertWatchlist);
  if (permissionStatus === 'denied') return 'permissionDenied';
  if (!hasWatchlistAlerts) return 'alertsOff';
  return permissionStatus === 'requestable' ? 'permissionRequestable' : null;
}
