import { formatDate, type IsoDate } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { useToday } from '../../stores/storeHooks';
import { Button } from '../Button';
import type { FieldFrameProps } from '../FieldFrame';
import { ButtonRow } from '../form/ButtonRow';
import { CalendarField } from './CalendarField';
import { CalendarSheet } from './CalendarSheet';
import { isWithinBounds, type DateBounds } from './dateBounds';

interface DateFieldProps extends FieldFrameProps, DateBounds {
  value: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
  /** Adds a "Clear date" button to the sheet, which passes null to `onChange`. */
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  isClearable = false,
  ...frameProps
}: DateFieldProps): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const bounds = { minDate, maxDate };

  function selectDate(date: IsoDate | null): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <CalendarField
        {...frameProps}
        valueText={value === null ? null : formatDate(value, 'dayMonthYear')}
        isFocused={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <CalendarSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={frameProps.label}
        selection={value === null ? null : { startDate: value, endDate: value }}
        bounds={bounds}
        onSelectDate={selectDate}
      >
        <ButtonRow>
          {isClearable && value !== null && (
            <Button label="Clear date" variant="secondary" onPress={() => selectDate(null)} />
          )}
          <Button
            label="Today"
            variant="secondary"
            isDisabled={!isWithinBounds(today, bounds)}
            onPress={() => selectDate(today)}
          />
        </ButtonRow>
      </CalendarSheet>
    </>
  );
}
