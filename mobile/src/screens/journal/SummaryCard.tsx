import {
  formatDate,
  formatPnl,
  formatRupeesAndPaise,
  type IsoDate,
  type RangeSummary,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NetHeadline } from '../../components/journal/NetHeadline';
import { StatGroup } from '../../components/StatGroup';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { CumulativeChart } from './CumulativeChart';

/** The height of `LineChart`, so that the grid below stays still when a month has no trades. */
const EMPTY_CHART_HEIGHT = 154;

interface SummaryCardProps {
  summary: RangeSummary;
  rangeName: string;
  onShowAllTime?: () => void;
}

function EmptyChart({ onShowAllTime }: Pick<SummaryCardProps, 'onShowAllTime'>): ReactNode {
  return (
    <View style={styles.emptyChart}>
      <Icon name="analytics-outline" size={28} color="textMuted" />
      <Text color="textMuted" align="center">
        Nothing was sold in this range
      </Text>
      {onShowAllTime && <Button label="Show all time" variant="plain" onPress={onShowAllTime} />}
    </View>
  );
}

/** While the chart is scrubbed, the headline shows the total up to the selected day. */
export function SummaryCard({ summary, rangeName, onShowAllTime }: SummaryCardProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const point = summary.cumulativeSeries.find(({ date }) => date === selectedDate);
  const periodName = point ? `Up to ${formatDate(point.date, 'weekdayDayMonthYear')}` : rangeName;

  return (
    <Card>
      <NetHeadline
        label={`Net P&L · ${periodName}`}
        netPaise={point?.cumulativeNetPaise ?? summary.netPaise}
      />
      <CumulativeChart
        series={summary.cumulativeSeries}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        emptyState={<EmptyChart onShowAllTime={onShowAllTime} />}
      />
      <Card variant="inset">
        <StatGroup
          stats={[
            { label: 'Gross', value: formatPnl(summary.grossPaise) },
            {
              label: 'Est. charges',
              value: formatRupeesAndPaise(summary.chargesPaise),
              align: 'right',
              style: styles.charges,
            },
          ]}
        />
      </Card>
      <Text variant="caption" color="textMuted">
        Net P&L is before income tax.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyChart: {
    minHeight: EMPTY_CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  charges: { marginLeft: 'auto' },
});
