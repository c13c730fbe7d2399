import type { Services, Unsubscribe } from '../services/Services';
import type { Stores } from './createStores';
import { startNotificationSync } from './startNotificationSync';

/** Loads every store and keeps the clock, the feed and the notifications current. */
export function startStores(stores: Stores, services: Services): Unsubscribe {
  const { appLifecycle, clock, connectivity, logError } = services;
  const { loadCache, refreshFeedIfStale, setIsConnected } = stores.feed.getState();

  function updateClock(): void {
    stores.clock.setState({ nowMs: clock.getNowMs() });
  }

  function syncFeed(): void {
    connectivity.checkIsConnected().then(setIsConnected, logError);
    void refreshFeedIfStale();
  }

  async function loadStores(): Promise<void> {
    await Promise.all([
      stores.prefs.getState().loadValue(),
      stores.watchlist.getState().loadValue(),
      stores.chargeSettings.getState().loadValue(),
      loadCache(),
    ]);
    syncFeed();
    // The journal loads last, so that its size cannot delay the first screen.
    await stores.journal.getState().loadJournal();
  }

  void loadStores();
  const subscriptions = [
    clock.subscribeToMinutes(updateClock),
    appLifecycle.subscribeToForeground(updateClock),
    appLifecycle.subscribeToForeground(syncFeed),
    connectivity.subscribeToChanges(setIsConnected),
    startNotificationSync(stores, services),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
