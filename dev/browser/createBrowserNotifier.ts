import type { Clock } from '@lotbook/mobile/src/services/clock';
import { createStore, get, set } from 'idb-keyval';

import {
  createFakeNotifier,
  type FakeNotifier,
  type NotificationSystemState,
} from '../fakes/createFakeNotifier';
import { showNotificationBanner } from './showNotificationBanner';

const STATE_KEY = 'notificationSystem';

/** Returns the fake notifier, with banners and with state that outlives a reload as a phone's does. */
export async function createBrowserNotifier(
  clock: Clock,
  isPermissionDenied: boolean,
): Promise<FakeNotifier> {
  const notifier = createFakeNotifier(clock);
  const { system } = notifier;
  // A database of its own keeps this state out of the app's storage.
  const database = createStore('notifications', 'state');

  const storedState = await get<NotificationSystemState>(STATE_KEY, database);
  if (storedState) system.setState({ pending: storedState.pending });
  if (storedState?.permission === 'granted') system.setState({ permission: 'granted' });
  if (isPermissionDenied) system.setState({ permission: 'denied' });

  system.subscribe((state, previousState) => {
    void set(STATE_KEY, state, database);
    for (const notification of state.delivered.slice(previousState.delivered.length)) {
      showNotificationBanner(notification, () => notifier.tapNotification(notification.id));
    }
  });
  notifier.deliverDueNotifications();
  return notifier;
}
