import { listFeedAlerts, type ReminderSources } from '@lotbook/core';

import type { Services, Unsubscribe } from '../services/Services';
import type { Stores } from './createStores';
import type { FeedState } from './feedStore';
import { createReminderScheduler } from './reminderScheduler';

function selectLoadedIpos({ feed, iposById }: FeedState): ReminderSources['iposById'] {
  return feed === null ? null : iposById;
}

/** Synchronises the scheduled reminders with the stores, and raises the alerts of each refresh. */
export function startNotificationSync(stores: Stores, services: Services): Unsubscribe {
  const { appLifecycle, clock, logError, notifier } = services;
  const { reconcileReminders } = createReminderScheduler(services);

  function readSources(): ReminderSources {
    return {
      watchlist: stores.watchlist.getState().value,
      iposById: selectLoadedIpos(stores.feed.getState()),
      prefs: stores.prefs.getState().value,
    };
  }

  /** False while `prefs` or `watchlist` holds a default value instead of the stored one. */
  function hasReliableSources(): boolean {
    const prefs = stores.prefs.getState();
    const watchlist = stores.watchlist.getState();
    const hasWatchlist = watchlist.loadStatus === 'loaded' && !watchlist.isCorrupt;
    return prefs.loadStatus === 'loaded' && (hasWatchlist || !prefs.value.alertWatchlist);
  }

  function syncReminders(): void {
    if (hasReliableSources()) void reconcileReminders(readSources());
  }

  function syncFeedChange(state: FeedState, previousState: FeedState): void {
    const hasRefreshEnded = previousState.isRefreshing && !state.isRefreshing;
    const hasFeedChanged = state.feed !== previousState.feed;
    if (hasFeedChanged || hasRefreshEnded) syncReminders();
    if (!hasFeedChanged) return;

    const alerts = listFeedAlerts(readSources(), selectLoadedIpos(previousState), clock.getNowMs());
    for (const { id, title, body } of alerts) {
      notifier.schedule(id, null, title, body).catch(logError);
    }
  }

  function syncPermission(): void {
    void stores.permission.getState().refreshPermission();
  }

  syncPermission();
  const subscriptions = [
    appLifecycle.subscribeToForeground(syncPermission),
    appLifecycle.subscribeToForeground(syncReminders),
    stores.feed.subscribe(syncFeedChange),
    stores.permission.subscribe(syncReminders),
    stores.prefs.subscribe(syncReminders),
    stores.watchlist.subscribe(syncReminders),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
