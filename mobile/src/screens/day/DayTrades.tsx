import { findJournalDay, formatPnl, formatRupeesAndPaise, type IsoDate } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EmptyCard } from '../../components/EmptyCard';
import { FigureRow } from '../../components/journal/FigureRow';
import { NetHeadline } from '../../components/journal/NetHeadline';
import { useJournalStore } from '../../stores/storeHooks';
import { TradeSection } from './TradeSection';

/** The result of the trades sold on `date`, those trades, and the open positions bought on it. */
export function DayTrades({ date, isFuture }: { date: IsoDate; isFuture: boolean }): ReactNode {
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const day = findJournalDay(dayIndex, date);
  const openPositions = dayIndex.openPositions.filter(({ buyDate }) => buyDate === date);
  if (day === null && openPositions.length === 0) {
    const hint = isFuture
      ? 'Write down your plan for it below.'
      : 'Tap + to log one, or write a note.';
    return <EmptyCard icon="receipt-outline" title="No trades on this day" hint={hint} />;
  }

  return (
    <>
      {day && (
        <>
          <Card>
            <NetHeadline label="Net P&L" netPaise={day.netPaise} />
            <FigureRow label="Gross" value={formatPnl(day.grossPaise)} />
            <FigureRow label="Estimated charges" value={formatRupeesAndPaise(day.chargesPaise)} />
          </Card>
          <TradeSection title="Trades" trades={day.trades} />
        </>
      )}
      {openPositions.length > 0 && (
        <TradeSection title="Bought, still open" trades={openPositions} />
      )}
    </>
  );
}
