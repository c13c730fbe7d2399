import { addMonthsToDate, formatDate, getMonthRange, type IsoDate } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { CalendarHeader } from './CalendarHeader';
import { overlapsBounds, type DateBounds } from './dateBounds';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthPicker } from './MonthPicker';

interface MonthCalendarProps extends MonthGridProps {
  bounds?: DateBounds;
  onMonthChange: (month: IsoDate) => void;
}

/** A month grid with a stepper. Its title opens the month and year jump. */
export function MonthCalendar({
  month,
  bounds = {},
  onMonthChange,
  renderDay,
}: MonthCalendarProps): ReactNode {
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function jumpToMonth(selectedMonth: IsoDate): void {
    setIsPickingMonth(false);
    onMonthChange(selectedMonth);
  }

  if (isPickingMonth)
    return <MonthPicker month={month} bounds={bounds} onSelectMonth={jumpToMonth} />;
  return (
    <>
      <CalendarHeader
        title={formatDate(month, 'monthYear')}
        unit="month"
        canStep={(direction) =>
          overlapsBounds(getMonthRange(addMonthsToDate(month, direction)), bounds)
        }
        onStep={(direction) => onMonthChange(addMonthsToDate(month, direction))}
        onPressTitle={() => setIsPickingMonth(true)}
      />
      <MonthGrid month={month} renderDay={renderDay} />
    </>
  );
}
