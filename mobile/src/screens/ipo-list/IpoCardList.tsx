import type { IpoListItem } from '@lotbook/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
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
    return <ScrollContent refreshControl={<FeedRefreshControl />}>{emptyState}</ScrollContent>;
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
});
