import {
  formatRangeName,
  getMonthRange,
  resolveRange,
  type DateRange,
  type IsoDate,
  type RangeSelection,
} from '@lotbook/core';
import { useCallback, useMemo, useState } from 'react';

import { clampDate } from '../../components/dates/dateBounds';
import { useJournalStore, useToday } from '../../stores/storeHooks';

export interface JournalRange {
  selection: RangeSelection;
  range: DateRange;
  rangeName: string;
  /** A date in the month that the grid shows. */
  month: IsoDate;
  selectRange: (selection: RangeSelection) => void;
  selectMonth: (month: IsoDate) => void;
  /** Undefined when no closed trade can lie outside the range. */
  showAllTime: (() => void) | undefined;
}

/** A new range moves the grid to its latest month. With Month selected, the range follows the grid. */
export function useJournalRange(initialSelection: RangeSelection): JournalRange {
  const today = useToday();
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const [selection, setSelection] = useState(initialSelection);
  const [browsedMonth, setBrowsedMonth] = useState<IsoDate | null>(null);
  const range = useMemo(
    () =>
      selection === 'MONTH'
        ? getMonthRange(browsedMonth ?? today)
        : resolveRange(selection, today, dayIndex),
    [selection, browsedMonth, today, dayIndex],
  );
  const canWidenRange = dayIndex.days.length > 0 && selection !== 'ALL_TIME';

  const selectRange = useCallback((newSelection: RangeSelection) => {
    setSelection(newSelection);
    setBrowsedMonth(null);
  }, []);
  const showAllTime = useCallback(() => selectRange('ALL_TIME'), [selectRange]);

  return {
    selection,
    range,
    rangeName: selection === 'ALL_TIME' ? 'All time' : formatRangeName(range, today),
    month: browsedMonth ?? clampDate(range.endDate, { maxDate: today }),
    selectRange,
    selectMonth: setBrowsedMonth,
    showAllTime: canWidenRange ? showAllTime : undefined,
  };
}
