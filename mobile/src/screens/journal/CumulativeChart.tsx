import {
  addDaysToDate,
  countDaysBetween,
  formatCompactAmount,
  formatCount,
  formatDate,
  formatPnl,
  PAISE_PER_RUPEE,
  type CumulativePoint,
  type IsoDate,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '../../components/charts/LineChart';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

/** The height of `LineChart`, so that the grid below stays still when a month has no trades. */
const PLACEHOLDER_HEIGHT = 154;
/** A longer series labels its axis with months instead of days. */
const MAX_DAY_LABEL_SPAN = 180;

interface CumulativeChartProps {
  series: readonly CumulativePoint[];
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate | null) => void;
}

function describePoint(point: CumulativePoint | undefined): string {
  if (point === undefined) return `Start, ${formatPnl(0)}`;
  const dateText = formatDate(point.date, 'dayMonthYear');
  return `${dateText}, day ${formatPnl(point.netPaise)}, total ${formatPnl(point.cumulativeNetPaise)}`;
}

/** The line starts from zero on the morning of the first day, so point `n + 1` is `series[n]`. */
export function CumulativeChart({
  series,
  selectedDate,
  onSelectDate,
}: CumulativeChartProps): ReactNode {
  const first = series.at(0);
  const last = series.at(-1);
  if (first === undefined || last === undefined) {
    return (
      <View style={styles.placeholder}>
        <Icon name="analytics-outline" size={28} color="textMuted" />
        <Text color="textMuted" align="center">
          Nothing was sold in this range
        </Text>
      </View>
    );
  }

  const startDate = first.date;
  const hasDayLabels = countDaysBetween(startDate, last.date) <= MAX_DAY_LABEL_SPAN;
  const seriesIndex = series.findIndex(({ date }) => date === selectedDate);
  const dayEndPoints = series.map(({ date, cumulativeNetPaise }) => ({
    x: countDaysBetween(startDate, date) + 1,
    y: cumulativeNetPaise,
  }));

  function formatElapsedDays(dayCount: number): string {
    const date = addDaysToDate(startDate, Math.max(Math.ceil(dayCount) - 1, 0));
    return formatDate(date, hasDayLabels ? 'dayMonth' : 'shortMonthYear');
  }

  function selectPoint(index: number | null): void {
    const point = index === null ? undefined : series[Math.max(index - 1, 0)];
    onSelectDate(point?.date ?? null);
  }

  return (
    <LineChart
      points={[{ x: 0, y: 0 }, ...dayEndPoints]}
      color={getSignColor(last.cumulativeNetPaise)}
      summary={`Cumulative net P&L over ${formatCount(series.length, 'trading day')}, ending at ${formatPnl(last.cumulativeNetPaise)}`}
      formatX={formatElapsedDays}
      formatY={(paise) => formatCompactAmount(paise, { prefix: '₹' })}
      minYStep={PAISE_PER_RUPEE}
      describePoint={(index) => describePoint(series[index - 1])}
      selectedIndex={seriesIndex === -1 ? null : seriesIndex + 1}
      onSelectIndex={selectPoint}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    height: PLACEHOLDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
