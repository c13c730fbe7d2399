import { findJournalDay, formatPnl, formatRupeesAndPaise, type IsoDate } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { FigureRow } from '../../components/journal/FigureRow';
import { NetHeadline } from '../../components/journal/NetHeadline';
import { Text } from '../../components/Text';
import { useJournalStore } from '../../stores/storeHooks';
import { TradeSection } from './TradeSection';

function NoTradesCard({ isFuture }: { isFuture: boolean }): ReactNode {
  return (
    <Card style={styles.emptyCard}>
      <IconTile icon="receipt-outline" tone="neutral" />
      <View style={styles.emptyText}>
        <Text variant="bodyStrong">No trades on this day</Text>
        <Text variant="caption" color="textMuted">
          {isFuture
            ? 'Write down your plan for it below.'
            : 'Tap + to log one, or leave a note below.'}
        </Text>
      </View>
    </Card>
  );
}

/** The result of the trades sold on `date`, those trades, and the open positions bought on it. */
export function DayTrades({ date, isFuture }: { date: IsoDate; isFuture: boolean }): ReactNode {
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const day = findJournalDay(dayIndex, date);
  const openPositions = dayIndex.openPositions.filter(({ buyDate }) => buyDate === date);
  if (day === null && openPositions.length === 0) return <NoTradesCard isFuture={isFuture} />;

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

const styles = StyleSheet.create({
  emptyCard: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { flex: 1 },
});
