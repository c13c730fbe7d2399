import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, Services } from '../Services';

const REMINDER_CHANNEL_ID = 'reminders';
const ALERT_CHANNEL_ID = 'alerts';
/** From this API level, `SCHEDULE_EXACT_ALARM` is denied by default. */
const ANDROID_14_API_LEVEL = 34;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
  await setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'New and changed IPOs',
    importance: AndroidImportance.HIGH,
  });
}

function buildAndroidTrigger(fireAtMs: number | null): NotificationTriggerInput {
  if (fireAtMs === null) return { channelId: ALERT_CHANNEL_ID };
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: fireAtMs,
    channelId: REMINDER_CHANNEL_ID,
  };
}

/** iOS turns a DATE trigger into a relative interval, which does not follow a change of the clock. */
function buildIosTrigger(fireAtMs: number | null): NotificationTriggerInput {
  if (fireAtMs === null) return null;
  const fireAt = new Date(fireAtMs);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    timezone: 'UTC',
    year: fireAt.getUTCFullYear(),
    month: fireAt.getUTCMonth() + 1,
    day: fireAt.getUTCDate(),
    hour: fireAt.getUTCHours(),
    minute: fireAt.getUTCMinutes(),
    second: fireAt.getUTCSeconds(),
  };
}

export function createNotifier(logError: Services['logError']): Notifier {
  const buildTrigger = Platform.OS === 'android' ? buildAndroidTrigger : buildIosTrigger;
  // Without a handler, a notification that comes due in the foreground is dropped.
  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  // This can reject in Expo Go, where notifications then use the library's fallback channel.
  const channelCreation = createAndroidChannels().catch(logError);

  return {
    isDeliveryExact: Platform.OS !== 'android' || Platform.Version < ANDROID_14_API_LEVEL,
    async getPermission() {
      const { granted, canAskAgain } = await getPermissionsAsync();
      return { status: granted ? 'granted' : 'denied', canAskAgain };
    },
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await channelCreation;
      const { granted } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
    async schedule(id, fireAtMs, title, body) {
      await channelCreation;
      return scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: buildTrigger(fireAtMs),
      });
    },
    cancel: cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    subscribeToTaps(listener) {
      function reportTap(response: NotificationResponse): void {
        clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const subscription = addNotificationResponseReceivedListener(reportTap);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
