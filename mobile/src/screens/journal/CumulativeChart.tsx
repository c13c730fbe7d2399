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

import { LineChart } from '../../components/charts/LineChart';
import { getSignColor } from '../../theme/colors';

/** A longer series labels its axis with months instead of days. */
const MAX_DAY_LABEL_SPAN = 180;

interface CumulativeChartProps {
  series: readonly CumulativePoint[];
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate | null) => void;
  emptyState: ReactNode;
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
  emptyState,
}: CumulativeChartProps): ReactNode {
  const first = series.at(0);
  const last = series.at(-1);
  if (first === undefined || last === undefined) return emptyState;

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
