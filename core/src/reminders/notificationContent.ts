import type { IpoEventType } from '../ipo';

export interface NotificationContent {
  /** A second notification with the same `id` replaces the first. */
  id: string;
  title: string;
  body: string;
}

const ID_SEPARATOR = ':';

export function buildNotificationId(
  ipoId: string,
  topic: IpoEventType | 'added' | 'changed',
): string {
  return `${ipoId}${ID_SEPARATOR}${topic}`;
}

/** Returns null if the notification is not about exactly one issue. */
export function getNotificationIpoId(notificationId: string): string | null {
  const separatorIndex = notificationId.lastIndexOf(ID_SEPARATOR);
  return separatorIndex === -1 ? null : notificationId.slice(0, separatorIndex);
}
