import { listMonthWeeks, type IsoDate } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export interface MonthGridProps {
  /** Any date in the month to show. */
  month: IsoDate;
  renderDay: (date: IsoDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactNode {
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            color="textMuted"
            align="center"
            isCompact
            style={styles.cell}
          >
            {initial}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date !== null && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  cell: { flex: 1 },
});
