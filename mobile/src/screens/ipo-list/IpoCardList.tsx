import type { IpoListItem } from '@lotbook/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { VirtualList } from '../../components/VirtualList';
import { SCREEN_PADDING } from '../../theme/metrics';
import { IpoCard } from './IpoCard';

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
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderCard}
      keyExtractor={getIpoId}
      refreshControl={<FeedRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  emptyContent: { flexGrow: 1 },
});
