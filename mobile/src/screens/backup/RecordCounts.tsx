import { formatNumber } from '@lotbook/core';
import type { ReactNode } from 'react';

import { StatGroup } from '../../components/StatGroup';

interface RecordCountsProps {
  tradeCount: number;
  dayNoteCount: number;
  watchItemCount: number;
}

export function RecordCounts({
  tradeCount,
  dayNoteCount,
  watchItemCount,
}: RecordCountsProps): ReactNode {
  return (
    <StatGroup
      stats={[
        { label: 'Trades', value: formatNumber(tradeCount) },
        { label: 'Day notes', value: formatNumber(dayNoteCount) },
        { label: 'Starred IPOs', value: formatNumber(watchItemCount), align: 'right' },
      ]}
    />
  );
}
