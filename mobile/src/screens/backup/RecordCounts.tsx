import { formatNumber } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Stat, StatRow } from '../../components/Stat';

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
    <StatRow>
      <Stat label="Trades" value={formatNumber(tradeCount)} />
      <Stat label="Day notes" value={formatNumber(dayNoteCount)} />
      <Stat label="Starred IPOs" value={formatNumber(watchItemCount)} align="right" />
    </StatRow>
  );
}
