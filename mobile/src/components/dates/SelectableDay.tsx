import { formatDate, isDateInRange, type DateRange, type IsoDate } from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MARKER_SIZE = 38;

interface SelectableDayProps {
  date: IsoDate;
  selection: DateRange | null;
  isToday: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SelectableDay({
  date,
  selection,
  isToday,
  isDisabled,
  onPress,
}: SelectableDayProps): ReactNode {
  const styles = useStyles();
  const isSelected = selection !== null && isDateInRange(date, selection);
  const isStart = date === selection?.startDate;
  const isEnd = date === selection?.endDate;
  const isEndpoint = isStart || isEnd;

  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekdayDayMonthYear')}${isSelected ? ', selected' : ''}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      {isSelected && (
        <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />
      )}
      <View style={[styles.marker, isToday && styles.today, isEndpoint && styles.endpoint]}>
        <Text
          variant={isEndpoint ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'textInverse' : 'textPrimary'}
          isCompact
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARKER_SIZE,
    backgroundColor: colors.primaryTint,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  today: { borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
