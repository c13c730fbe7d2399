import { countActiveReminders, formatCount } from '@lotbook/core';
import type { ReactNode } from 'react';

import { FeedGuard } from '../../components/ipo/FeedGuard';
import { OfflineBanner } from '../../components/ipo/OfflineBanner';
import { LoadFailureState } from '../../components/LoadFailureState';
import { useReminderBlocker } from '../../components/reminders/useReminderBlocker';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useFeedStore, useTimeSelector, useWatchlistStore } from '../../stores/storeHooks';
import { EmptyWatchlist } from './EmptyWatchlist';
import { WatchlistRows } from './WatchlistRows';

export function WatchlistScreen(): ReactNode {
  const { value: items, loadStatus, isCorrupt, loadValue } = useWatchlistStore((state) => state);
  const iposById = useFeedStore((state) => state.iposById);
  const reminderCount = useTimeSelector((nowMs) => countActiveReminders(items, iposById, nowMs));
  const blocker = useReminderBlocker();

  function getSubtitle(): string {
    if (items.length === 0) return 'Starred IPOs and their reminders';
    const ipoCountText = formatCount(items.length, 'IPO');
    if (reminderCount === 0) return ipoCountText;
    return `${ipoCountText} · ${formatCount(reminderCount, 'reminder')} ${blocker ? 'paused' : 'set'}`;
  }

  function renderContent(): ReactNode {
    if (loadStatus === 'loading') return <Skeleton label="Loading watchlist" />;
    if (loadStatus !== 'loaded') {
      return (
        <LoadFailureState
          failure={loadStatus}
          subject="watchlist"
          onRetry={() => void loadValue()}
        />
      );
    }
    if (items.length === 0) return <EmptyWatchlist isCorrupt={isCorrupt} />;
    return (
      <FeedGuard>{() => <WatchlistRows blocker={reminderCount > 0 ? blocker : null} />}</FeedGuard>
    );
  }

  return (
    <Screen>
      <TabHeader title="Watchlist" subtitle={getSubtitle()} />
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
