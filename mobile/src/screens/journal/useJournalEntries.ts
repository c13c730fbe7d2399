import {
  filterTrades,
  listClosedTrades,
  searchDayNotes,
  type DateRange,
  type DayNote,
  type Trade,
  type TradeFilter,
} from '@lotbook/core';
import { useMemo } from 'react';

import { useJournalStore } from '../../stores/storeHooks';

export type JournalTab = 'CLOSED' | 'OPEN' | 'NOTES';
export type JournalEntry = Trade | DayNote;
export type EntriesByTab = Record<JournalTab, readonly JournalEntry[]>;

/** `range` limits only the closed trades. Open positions and notes are always listed in full. */
export function useJournalEntries(range: DateRange, filter: TradeFilter): EntriesByTab {
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const dayNotesByDate = useJournalStore((state) => state.dayNotesByDate);
  return useMemo(
    () => ({
      CLOSED: filterTrades(listClosedTrades(dayIndex, range), filter),
      OPEN: filterTrades(dayIndex.openPositions, filter),
      NOTES: searchDayNotes(dayNotesByDate.values(), filter.query),
    }),
    [dayIndex, dayNotesByDate, range, filter],
  );
}
