import { getNotificationIpoId } from './notificationContent';

it.each([
  ['acme-2025:open', 'acme-2025'],
  ['nse:acme:changed', 'nse:acme'],
  ['newIpos', null],
])('maps the notification ID %s to the issue ID %s', (notificationId, expected) => {
  expect(getNotificationIpoId(notificationId)).toBe(expected);
});
