import type { TradeFilter } from '@lotbook/core';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { JournalTab } from './useJournalEntries';

const MESSAGES: Record<JournalTab | 'NO_MATCH', ComponentProps<typeof EmptyState>> = {
  CLOSED: {
    icon: 'receipt-outline',
    title: 'No closed trades in this range',
    hint: 'A trade counts on the day that it is sold.',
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
    hint: 'Check the spelling, or widen your search.',
  },
};

interface EmptyListStateProps {
  tab: JournalTab;
  filter: TradeFilter;
  onClearFilter: () => void;
  /** Absent when no closed trade can lie outside the range. */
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
    <EmptyState {...MESSAGES[isFiltered ? 'NO_MATCH' : tab]} tone="neutral">
      {tab === 'CLOSED' && onShowAllTime && (
        <Button label="Show all time" variant="secondary" onPress={onShowAllTime} />
      )}
      {isFiltered && (
        <Button label="Clear search and filters" variant="plain" onPress={onClearFilter} />
      )}
    </EmptyState>
  );
}
