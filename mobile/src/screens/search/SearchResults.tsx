import { formatCount, searchIpos, type Ipo, type IpoSearchResult } from '@lotbook/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../components/useBottomInset';
import { VirtualList } from '../../components/VirtualList';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  ipos: readonly Ipo[];
  query: string;
  onOpenResult: () => void;
  onClear: () => void;
}

export function SearchResults({
  ipos,
  query,
  onOpenResult,
  onClear,
}: SearchResultsProps): ReactNode {
  const bottomInset = useBottomInset();
  const results = useMemo(() => searchIpos(ipos, query), [ipos, query]);
  const listRef = useRef<FlashListRef<IpoSearchResult>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  if (results.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="search-outline"
          title="No IPOs found"
          hint={`Nothing matches “${query}”. Check the spelling or try fewer letters.`}
        >
          <Button label="New search" onPress={onClear} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={results}
      keyExtractor={({ ipo }) => ipo.id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow result={item} onOpen={onOpenResult} />
        </CardRow>
      )}
      ListHeaderComponent={
        <Text
          role="heading"
          aria-live="polite"
          variant="overline"
          color="textMuted"
          style={styles.count}
        >
          {formatCount(results.length, 'result')}
        </Text>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: SPACING.sm },
});
