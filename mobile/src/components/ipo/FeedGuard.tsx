import type { Feed } from '@lotbook/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFeedStore } from '../../stores/storeHooks';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

/** Renders `children` with the feed, or the loading or never-connected state until there is one. */
export function FeedGuard({ children }: { children: (feed: Feed) => ReactNode }): ReactNode {
  const feed = useFeedStore((state) => state.feed);
  return feed === null ? <MissingFeedState /> : children(feed);
}

function MissingFeedState(): ReactNode {
  const { hasRefreshFailed, isRefreshing, refreshFeed } = useFeedStore((state) => state);
  if (!hasRefreshFailed) return <Skeleton label="Loading IPOs" />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="cloud-offline-outline"
        title="Connect once to load IPOs"
        hint="After that, the list works offline. Your journal is ready to use now."
      >
        <Button label="Retry" isBusy={isRefreshing} onPress={() => void refreshFeed()} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
