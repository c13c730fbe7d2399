import { formatNumber, formatPrice, formatShortDate, type Trade } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { StatGroup } from '../../components/StatGroup';
import { Text } from '../../components/Text';
import { useToday } from '../../stores/storeHooks';

export function PositionCard({ position }: { position: Trade }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Text variant="heading">{position.symbol}</Text>
      <StatGroup
        stats={[
          { label: 'Shares held', value: formatNumber(position.qty) },
          { label: 'Buy price', value: formatPrice(position.buyPrice, { minDecimals: 2 }) },
          { label: 'Buy date', value: formatShortDate(position.buyDate, today), align: 'right' },
        ]}
      />
    </Card>
  );
}
