import { listWatchlistEntries, type WatchlistEntry, type WatchlistSortOrder } from '@lotbook/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { NotificationNotice } from '../../components/reminders/NotificationNotice';
import type { NotificationBlocker } from '../../components/reminders/useReminderBlocker';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SelectionOption } from '../../components/SelectionProps';
import { VirtualList } from '../../components/VirtualList';
import { useFeedStore, useNowMs, useWatchlistStore } from '../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { WatchlistRow } from './WatchlistRow';

const SORT_OPTIONS: SelectionOption<WatchlistSortOrder>[] = [
  { value: 'recentlyAdded', label: 'Recently added' },
  { value: 'closingDate', label: 'Closing date' },
];

function renderRow({ item: entry }: { item: WatchlistEntry }): ReactElement {
  return <WatchlistRow {...entry} />;
}

function getIpoId({ item }: WatchlistEntry): string {
  return item.ipoId;
}

/** The sort control and the list. `blocker` adds a notice between them. */
export function WatchlistRows({ blocker }: { blocker: NotificationBlocker | null }): ReactNode {
  const [sortOrder, setSortOrder] = useState<WatchlistSortOrder>('recentlyAdded');
  const items = useWatchlistStore((state) => state.value);
  const iposById = useFeedStore((state) => state.iposById);
  const nowMs = useNowMs();
  const entries = useMemo(
    () => listWatchlistEntries(items, iposById, sortOrder, nowMs),
    [items, iposById, sortOrder, nowMs],
  );
  const listRef = useRef<FlashListRef<WatchlistEntry>>(null);
  useScrollToTop(listRef);

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={sortOrder}
          onChange={setSortOrder}
        />
        {blocker && <NotificationNotice blocker={blocker} />}
      </View>
      <VirtualList
        // A new key resets the scroll position.
        key={sortOrder}
        ref={listRef}
        data={entries}
        renderItem={renderRow}
        keyExtractor={getIpoId}
        refreshControl={<FeedRefreshControl />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
});
