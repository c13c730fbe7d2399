import { formatCount, formatNumber, type Trade } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { TradeRow } from '../../components/journal/TradeRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

const PAGE_SIZE = 20;

/** Lists `trades` a page at a time, so that the note stays within reach on a busy day. */
export function TradeSection({
  title,
  trades,
}: {
  title: string;
  trades: readonly Trade[];
}): ReactNode {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  return (
    <Section title={`${title} · ${formatNumber(trades.length)}`}>
      <RowGroup>
        {trades.slice(0, rowLimit).map((trade) => (
          <TradeRow key={trade.id} trade={trade} detail={formatCount(trade.qty, 'share')} />
        ))}
        {trades.length > rowLimit && (
          <Button
            label="Show more"
            variant="plain"
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
