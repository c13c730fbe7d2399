import {
  formatDate,
  formatPnl,
  formatRupeesAndPaise,
  type IsoDate,
  type RangeSummary,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { NetHeadline } from '../../components/journal/NetHeadline';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { CumulativeChart } from './CumulativeChart';

interface SummaryCardProps {
  summary: RangeSummary;
  rangeName: string;
}

/** While the chart is scrubbed, the headline shows the total up to the selected day. */
export function SummaryCard({ summary, rangeName }: SummaryCardProps): ReactNode {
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
      />
      <Card variant="inset">
        <StatRow>
          <Stat label="Gross" value={formatPnl(summary.grossPaise)} />
          <Stat
            label="Estimated charges"
            value={formatRupeesAndPaise(summary.chargesPaise)}
            align="right"
          />
        </StatRow>
      </Card>
      <Text variant="caption" color="textMuted">
        Net P&L is before income tax.
      </Text>
    </Card>
  );
}
