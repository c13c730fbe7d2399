import { usePermissionStore, usePrefsStore } from '../../stores/storeHooks';

export type NotificationBlocker = 'permissionDenied' | 'permissionRequestable' | 'alertsOff';

/** Returns what keeps an enabled reminder from being delivered, or null if nothing does. */
export function useReminderBlocker(): NotificationBlocker | null {
  const permissionStatus = usePermissionStore((state) => state.status);
  const hasWatchlistAlerts = usePrefsStore((state) => state.value.alertWatchlist);
  if (permissionStatus === 'denied') return 'permissionDenied';
  if (!hasWatchlistAlerts) return 'alertsOff';
  return permissionStatus === 'requestable' ? 'permissionRequestable' : null;
}
