import type { IpoListItem } from '@lotbook/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { SCREEN_PADDING } from '../../theme/metrics';
import { IpoCard } from './IpoCard';

/** By default FlashList would scroll a newly added first card out of view. */
const SCROLL_ANCHORING = { disabled: true };

interface IpoCardListProps {
  items: readonly IpoListItem[];
  emptyState: ReactNode;
}

function renderCard({ item }: { item: IpoListItem }): ReactElement {
  return <IpoCard {...item} />;
}

function getIpoId(item: IpoListItem): string {
  return item.ipo.id;
}

export function IpoCardList({ items, emptyState }: IpoCardListProps): ReactNode {
  const listRef = useRef<FlashListRef<IpoListItem>>(null);
  useScrollToTop(listRef);

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={<FeedRefreshControl />}
        contentContainerStyle={styles.emptyContent}
      >
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCard}
      keyExtractor={getIpoId}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={<FeedRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  emptyContent: { flexGrow: 1 },
});
