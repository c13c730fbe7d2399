import { summarizeRange, type DateRange, type IsoDate } from '@lotbook/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJournalStore } from '../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { CorruptRecordsBanner } from './CorruptRecordsBanner';
import { PnlCalendar } from './PnlCalendar';
import { SummaryCard } from './SummaryCard';
import { SummaryTiles } from './SummaryTiles';

interface RangeOverviewProps {
  range: DateRange;
  rangeName: string;
  month: IsoDate;
  onMonthChange: (month: IsoDate) => void;
  onShowAllTime?: () => void;
}

/** Memoised, so that a keystroke in the search field redraws neither the chart nor the grid. */
export const RangeOverview = memo(function RangeOverview({
  range,
  rangeName,
  month,
  onMonthChange,
  onShowAllTime,
}: RangeOverviewProps): ReactNode {
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const summary = summarizeRange(dayIndex, range);

  return (
    <View style={styles.overview}>
      <CorruptRecordsBanner />
      <SummaryCard summary={summary} rangeName={rangeName} onShowAllTime={onShowAllTime} />
      <SummaryTiles summary={summary} range={range} />
      <PnlCalendar month={month} onMonthChange={onMonthChange} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
