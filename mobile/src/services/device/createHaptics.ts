import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics, Services } from '../Services';

export function createHaptics(logError: Services['logError']): Haptics {
  // On Android, `selectionAsync` and `notificationAsync` drive the vibrator directly. These two
  // effects use the system's touch feedback, and exist on every API level.
  if (Platform.OS === 'android') {
    return {
      playSelection: () =>
        void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(logError),
      playSuccess: () =>
        void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(logError),
    };
  }
  return {
    playSelection: () => void selectionAsync().catch(logError),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logError),
  };
}
