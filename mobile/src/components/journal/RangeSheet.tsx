import { formatDateRange, type DateRange, type IsoDate, type RangeSelection } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { useToday } from '../../stores/storeHooks';
import { Button } from '../Button';
import { CalendarSheet } from '../dates/CalendarSheet';
import { clampDate } from '../dates/dateBounds';
import { RangePresetChips } from './RangePresetChips';

interface RangeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selection: RangeSelection;
  /** The dates that `selection` resolves to. */
  range: DateRange;
  onSelect: (selection: RangeSelection) => void;
}

interface Draft {
  range: DateRange;
  isComplete: boolean;
}

/** The first press starts a range. The second completes it, in either direction. */
function addDateToDraft(draft: Draft | null, date: IsoDate): Draft {
  if (draft === null || draft.isComplete) {
    return { range: { startDate: date, endDate: date }, isComplete: false };
  }
  const changedEnd = date < draft.range.startDate ? 'startDate' : 'endDate';
  return { range: { ...draft.range, [changedEnd]: date }, isComplete: true };
}

export function RangeSheet({
  isOpen,
  onClose,
  selection,
  range,
  onSelect,
}: RangeSheetProps): ReactNode {
  const bounds = { maxDate: useToday() };
  const [draft, setDraft] = useState<Draft | null>(null);
  const shownRange = draft?.range ?? {
    startDate: clampDate(range.startDate, bounds),
    endDate: clampDate(range.endDate, bounds),
  };

  function closeSheet(): void {
    setDraft(null);
    onClose();
  }

  function applySelection(newSelection: RangeSelection): void {
    closeSheet();
    onSelect(newSelection);
  }

  return (
    <CalendarSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Date range"
      subtitle={
        draft?.isComplete === false ? 'Now tap the last day' : 'Tap the first day, then the last'
      }
      shortcuts={
        <RangePresetChips selection={draft?.range ?? selection} onSelect={applySelection} />
      }
      selection={shownRange}
      bounds={bounds}
      onSelectDate={(date) => setDraft(addDateToDraft(draft, date))}
    >
      <Button
        label={`Use ${formatDateRange(shownRange)}`}
        onPress={() => applySelection(shownRange)}
      />
    </CalendarSheet>
  );
}
