import {
  addMonthsToDate,
  formatDate,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CalendarHeader } from './CalendarHeader';
import { overlapsBounds, type DateBounds } from './dateBounds';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  month: IsoDate;
  bounds: DateBounds;
  onSelectMonth: (month: IsoDate) => void;
}

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** The twelve months of one year, with a stepper for the year. */
export function MonthPicker({ month, bounds, onSelectMonth }: MonthPickerProps): ReactNode {
  const styles = useStyles();
  const [year, setYear] = useState(Number(formatDate(month, 'year')));
  const selectedStartDate = getMonthRange(month).startDate;
  const startDates = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonthsToDate(getYearRange(year).startDate, index),
  );

  return (
    <>
      <CalendarHeader
        title={String(year)}
        unit="year"
        canStep={(direction) => overlapsBounds(getYearRange(year + direction), bounds)}
        onStep={(direction) => setYear(year + direction)}
        onPressTitle={() => onSelectMonth(month)}
      />
      <View style={styles.grid}>
        {startDates.map((startDate) => {
          const isSelected = startDate === selectedStartDate;
          return (
            <Touchable
              key={startDate}
              aria-label={formatDate(startDate, 'monthYear')}
              disabled={!overlapsBounds(getMonthRange(startDate), bounds)}
              onPress={() => onSelectMonth(startDate)}
              style={[styles.month, isSelected && styles.selectedMonth]}
            >
              <Text
                variant="bodyMedium"
                color={isSelected ? 'textInverse' : 'textPrimary'}
                isCompact
              >
                {formatDate(startDate, 'shortMonth')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceInset,
    borderRadius: RADIUS.md,
  },
  selectedMonth: { backgroundColor: colors.primary },
}));
