import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { createHaptics } from './createHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(),
  selectionAsync: jest.fn().mockResolvedValue(),
}));

it.each([
  ['ios', 'playSelection', 'selectionAsync', []],
  ['ios', 'playSuccess', 'notificationAsync', ['success']],
  ['android', 'playSelection', 'performAndroidHapticsAsync', ['clock-tick']],
  ['android', 'playSuccess', 'performAndroidHapticsAsync', ['virtual-key']],
])('on %s, %s calls %s with %j', (platform, methodName, functionName, expectedArguments) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createHaptics(jest.fn())[methodName]();

  expect(Haptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});

it('logs a rejected effect', async () => {
  const error = new Error('ReactContextLost');
  const logError = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  Haptics.performAndroidHapticsAsync.mockRejectedValueOnce(error);

  createHaptics(logError).playSelection();
  await new Promise(setImmediate);

  expect(logError).toHaveBeenCalledWith(error);
});
