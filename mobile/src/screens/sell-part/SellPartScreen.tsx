import type { ReactNode } from 'react';

import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TradeGuard } from '../../components/journal/TradeGuard';
import type { RootScreenProps } from '../../navigation/routes';
import { SaleEditor } from './SaleEditor';

export function SellPartScreen({ route }: RootScreenProps<'SellPart'>): ReactNode {
  return (
    <Screen>
      <StackHeader title="Sell part" dismissButton="close" />
      <JournalGuard>
        <TradeGuard tradeId={route.params.tradeId}>
          {(position) => <SaleEditor initialPosition={position} />}
        </TradeGuard>
      </JournalGuard>
    </Screen>
  );
}
