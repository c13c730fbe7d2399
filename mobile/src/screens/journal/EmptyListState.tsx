import type { TradeFilter } from '@lotbook/core';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyCard } from '../../components/EmptyCard';
import { SCREEN_PADDING } from '../../theme/metrics';
import type { JournalTab } from './useJournalEntries';

const MESSAGES: Record<JournalTab | 'NO_MATCH', ComponentProps<typeof EmptyCard>> = {
  CLOSED: {
    icon: 'receipt-outline',
    title: 'No closed trades in this range',
    hint: 'A trade counts on the day it is sold. Try a wider range.',
  },
  OPEN: {
    icon: 'briefcase-outline',
    title: 'No open positions',
    hint: 'A trade saved without a sell price stays here until you sell it.',
  },
  NOTES: {
    icon: 'document-text-outline',
    title: 'No day notes yet',
    hint: 'Tap any day in the calendar to write one.',
  },
  NO_MATCH: {
    icon: 'search-outline',
    title: 'Nothing matches',
    hint: 'Check the spelling and the filters.',
  },
};

interface EmptyListStateProps {
  tab: JournalTab;
  filter: TradeFilter;
  onClearFilter: () => void;
  onShowAllTime?: () => void;
}

export function EmptyListState({
  tab,
  filter,
  onClearFilter,
  onShowAllTime,
}: EmptyListStateProps): ReactNode {
  const hasChipFilter = tab !== 'NOTES' && (filter.kind !== null || filter.tradeType !== null);
  const isFiltered = hasChipFilter || filter.query.trim() !== '';

  return (
    <View style={styles.container}>
      <EmptyCard {...MESSAGES[isFiltered ? 'NO_MATCH' : tab]}>
        {isFiltered && tab === 'CLOSED' && onShowAllTime && (
          <Button label="Search all time" variant="secondary" onPress={onShowAllTime} />
        )}
        {isFiltered && (
          <Button label="Clear search and filters" variant="plain" onPress={onClearFilter} />
        )}
      </EmptyCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING },
});
