import type { TradeFilter } from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import type { SelectionOption } from '../../components/SelectionProps';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { FilterChips } from './FilterChips';
import type { EntriesByTab, JournalTab } from './useJournalEntries';

const TAB_OPTIONS: SelectionOption<JournalTab>[] = [
  { value: 'CLOSED', label: 'Closed trades' },
  { value: 'OPEN', label: 'Open positions' },
  { value: 'NOTES', label: 'Notes' },
];

export interface ListToolbarProps {
  tab: JournalTab;
  onTabChange: (tab: JournalTab) => void;
  entriesByTab: EntriesByTab;
  filter: TradeFilter;
  onFilterChange: (filter: TradeFilter) => void;
  onSearchFocus: () => void;
}

export function ListToolbar({
  tab,
  onTabChange,
  entriesByTab,
  filter,
  onFilterChange,
  onSearchFocus,
}: ListToolbarProps): ReactNode {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isTradeTab = tab !== 'NOTES';

  /** Hiding the chips also resets them, so that no invisible filter can hide a trade. */
  function toggleFilter(): void {
    if (isFilterOpen) onFilterChange({ ...filter, kind: null, tradeType: null });
    setIsFilterOpen(!isFilterOpen);
  }

  return (
    <>
      <UnderlineTabs<JournalTab>
        label="Journal entries"
        options={TAB_OPTIONS}
        value={tab}
        onChange={onTabChange}
        getCount={(value) => entriesByTab[value].length}
      />
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchField
              label={isTradeTab ? 'Search by symbol' : 'Search notes'}
              value={filter.query}
              onChangeText={(query) => onFilterChange({ ...filter, query })}
              onFocus={onSearchFocus}
            />
          </View>
          {isTradeTab && (
            <IconButton
              icon={isFilterOpen ? 'funnel' : 'funnel-outline'}
              label={isFilterOpen ? 'Remove filters' : 'Filter trades'}
              color={isFilterOpen ? 'primary' : undefined}
              onPress={toggleFilter}
            />
          )}
        </View>
        {isTradeTab && isFilterOpen && <FilterChips filter={filter} onChange={onFilterChange} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingVertical: SPACING.md },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  search: { flex: 1 },
});
