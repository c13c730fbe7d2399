import type { Trade } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { useJournalStore } from '../../stores/storeHooks';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface TradeGuardProps {
  tradeId: string;
  children: (trade: Trade) => ReactNode;
}

/** Renders `children` with the trade. One that is deleted stays rendered while its screen closes. */
export function TradeGuard({ tradeId, children }: TradeGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const storedTrade = useJournalStore((state) => state.tradesById.get(tradeId));
  const [initialTrade] = useState(storedTrade);
  const trade = storedTrade ?? initialTrade;
  if (trade !== undefined) return children(trade);
  return (
    <EmptyState
      icon="document-outline"
      title="Trade not found"
      hint="It is no longer in your journal."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
