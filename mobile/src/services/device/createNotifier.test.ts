import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { flushPromises } from '../../../test/launchStores';
import { createNotifier } from './createNotifier';

// The real module throws on import under the Android preset.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP_RESPONSE = { notification: { request: { identifier: 'acme:close' } } };
const FIRE_AT_MS = Date.parse('2027-01-13T03:30:00Z');
const UTC_COMPONENTS = { year: 2027, month: 1, day: 13, hour: 3, minute: 30, second: 0 };

function createNotifierOn(platform = Platform.OS) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotifier(jest.fn());
}

afterEach(() => jest.clearAllMocks());

it.each([
  ['ios', FIRE_AT_MS, { type: 'calendar', timezone: 'UTC', ...UTC_COMPONENTS }],
  ['ios', null, null],
  ['android', FIRE_AT_MS, { type: 'date', date: FIRE_AT_MS, channelId: 'reminders' }],
  ['android', null, { channelId: 'alerts' }],
])('on %s, schedules fireAtMs %s with the trigger %j', async (platform, fireAtMs, trigger) => {
  await createNotifierOn(platform).schedule('acme:close', fireAtMs, 'Title', 'Body');

  expect(Notifications.scheduleNotificationAsync.mock.calls).toStrictEqual([
    [{ identifier: 'acme:close', content: { title: 'Title', body: 'Body', sound: true }, trigger }],
  ]);
});

it('creates both channels on Android', async () => {
  createNotifierOn('android');
  await flushPromises();

  const importance = Notifications.AndroidImportance.HIGH;
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['reminders', { name: 'Reminders', importance }],
    ['alerts', { name: 'New and changed IPOs', importance }],
  ]);
});

it('does not ask for permission on Android before the channels exist', async () => {
  Notifications.setNotificationChannelAsync.mockReturnValueOnce(new Promise(() => undefined));

  void createNotifierOn('android').requestPermission();
  await flushPromises();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('still asks for permission when channel creation rejects', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Injected failure'));

  expect(await createNotifierOn('android').requestPermission()).toBe('granted');
});

it('asks iOS for alerts and sound only', async () => {
  await createNotifierOn('ios').requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it.each([
  ['undetermined', true, 'denied'],
  ['denied', true, 'denied'],
  ['denied', false, 'denied'],
  ['granted', true, 'granted'],
])('reads status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
  const granted = status === 'granted';
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status, granted, canAskAgain });

  expect(await createNotifierOn().getPermission()).toEqual({ status: expected, canAskAgain });
});

it.each([
  ['android', 33, true],
  ['android', 34, false],
  ['ios', '26.0', true],
])('on %s %s, isDeliveryExact is %s', (platform, version, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createNotifierOn(platform).isDeliveryExact).toBe(expected);
});

it('shows a notification that comes due in the foreground', async () => {
  createNotifierOn();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('lists the pending identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'a:open' }]);

  expect(await createNotifierOn().listScheduledIds()).toEqual(['a:open']);
});

it('cancels by identifier', async () => {
  await createNotifierOn().cancel('acme:close');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('acme:close');
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifierOn().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([['acme:close']]);
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  createNotifierOn().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['acme:close']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
