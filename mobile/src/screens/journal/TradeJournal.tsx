import { EMPTY_TRADE_FILTER, type RangeSelection } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { AddTradeButton } from '../../components/journal/AddTradeButton';
import { useJournalStore } from '../../stores/storeHooks';
import { EmptyListState } from './EmptyListState';
import { JournalList } from './JournalList';
import { RangeOverview } from './RangeOverview';
import { RangeSelector } from './RangeSelector';
import { useJournalEntries, type JournalTab } from './useJournalEntries';
import { useJournalRange } from './useJournalRange';

/** The journal once it holds a trade. */
export function TradeJournal({
  initialSelection,
}: {
  initialSelection: RangeSelection;
}): ReactNode {
  const { selection, range, rangeName, month, selectRange, selectMonth, showAllTime } =
    useJournalRange(initialSelection);
  const hasClosedTrades = useJournalStore((state) => state.dayIndex.days.length > 0);
  const [selectedTab, setSelectedTab] = useState<JournalTab | null>(null);
  const [filter, setFilter] = useState(EMPTY_TRADE_FILTER);
  const entriesByTab = useJournalEntries(range, filter);
  const tab = selectedTab ?? (hasClosedTrades ? 'CLOSED' : 'OPEN');

  return (
    <>
      <RangeSelector selection={selection} range={range} onSelect={selectRange} />
      <JournalList
        entries={entriesByTab[tab]}
        scrollResetKey={rangeName}
        overview={
          <RangeOverview
            range={range}
            rangeName={rangeName}
            month={month}
            onMonthChange={selectMonth}
            onShowAllTime={showAllTime}
          />
        }
        toolbarProps={{
          tab,
          onTabChange: setSelectedTab,
          entriesByTab,
          filter,
          onFilterChange: setFilter,
        }}
        emptyState={
          <EmptyListState
            tab={tab}
            filter={filter}
            onClearFilter={() => setFilter(EMPTY_TRADE_FILTER)}
            onShowAllTime={showAllTime}
          />
        }
      />
      <AddTradeButton />
    </>
  );
}
