import { formatNumber, formatPrice, formatShortDate, type Trade } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useToday } from '../../stores/storeHooks';

export function PositionCard({ position }: { position: Trade }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Text variant="heading">{position.symbol}</Text>
      <StatRow>
        <Stat label="Shares held" value={formatNumber(position.qty)} />
        <Stat label="Buy price" value={formatPrice(position.buyPrice, { minDecimals: 2 })} />
        <Stat label="Buy date" value={formatShortDate(position.buyDate, today)} align="right" />
      </StatRow>
    </Card>
  );
}
