import type { WatchItem } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FeedGuard } from '../../components/ipo/FeedGuard';
import { OfflineBanner } from '../../components/ipo/OfflineBanner';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useAppNavigation } from '../../navigation/routes';
import { useFeedStore, useWatchItem } from '../../stores/storeHooks';
import { useWatchlistActions } from '../../stores/useWatchlistActions';

function RemovedIpoState({ watchItem }: { watchItem: WatchItem | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const { isRefreshing, refreshFeed } = useFeedStore((state) => state);
  const { removeWatchItem } = useWatchlistActions();

  function removeAndGoBack(item: WatchItem): void {
    void removeWatchItem(item);
    navigation.goBack();
  }

  // The issue may be newer than the cached feed.
  if (isRefreshing) return <Skeleton label="Loading IPOs" />;
  return (
    <ScrollContent>
      <EmptyState
        icon="archive-outline"
        title="This IPO is no longer tracked"
        hint="Issues are removed some months after they close. Trades you logged stay in your journal."
      >
        {watchItem && (
          <Button label="Remove from watchlist" onPress={() => removeAndGoBack(watchItem)} />
        )}
        <Button label="Check again" variant="secondary" onPress={() => void refreshFeed()} />
      </EmptyState>
    </ScrollContent>
  );
}

/** Shown while the feed has not loaded, or does not contain `ipoId`. */
export function MissingIpo({ ipoId }: { ipoId: string }): ReactNode {
  const watchItem = useWatchItem(ipoId);
  return (
    <>
      <StackHeader title={watchItem?.name ?? 'IPO'} />
      <OfflineBanner />
      <FeedGuard>{() => <RemovedIpoState watchItem={watchItem} />}</FeedGuard>
    </>
  );
}
