import type { DateRange, IsoDate } from '@lotbook/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../stores/storeHooks';
import { Sheet } from '../Sheet';
import { clampDate, isWithinBounds, type DateBounds } from './dateBounds';
import { MonthCalendar } from './MonthCalendar';
import { SelectableDay } from './SelectableDay';

/** The height of a six-week month, so that the stepper does not move between months. */
const CALENDAR_HEIGHT = 332;

interface DatePickerProps {
  /** A single date is a range of one day. */
  selection: DateRange | null;
  bounds: DateBounds;
  onSelectDate: (date: IsoDate) => void;
}

interface CalendarSheetProps extends DatePickerProps, ComponentProps<typeof Sheet> {
  /** Shown above the calendar. `children` are shown below it. */
  shortcuts?: ReactNode;
}

function DatePicker({ selection, bounds, onSelectDate }: DatePickerProps): ReactNode {
  const { haptics } = useServices();
  const today = useToday();
  const [month, setMonth] = useState(clampDate(selection?.endDate ?? today, bounds));

  function selectDate(date: IsoDate): void {
    haptics.playSelection();
    onSelectDate(date);
  }

  return (
    <View style={styles.calendar}>
      <MonthCalendar
        month={month}
        bounds={bounds}
        onMonthChange={setMonth}
        renderDay={(date) => (
          <SelectableDay
            date={date}
            selection={selection}
            isToday={date === today}
            isDisabled={!isWithinBounds(date, bounds)}
            onPress={() => selectDate(date)}
          />
        )}
      />
    </View>
  );
}

/** The sheet in which a date or a range is picked. It opens at the month of `selection`. */
export function CalendarSheet({
  selection,
  bounds,
  onSelectDate,
  shortcuts,
  children,
  ...sheetProps
}: CalendarSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {shortcuts}
      <DatePicker selection={selection} bounds={bounds} onSelectDate={onSelectDate} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { minHeight: CALENDAR_HEIGHT },
});
