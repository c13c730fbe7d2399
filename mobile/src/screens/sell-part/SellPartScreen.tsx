import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function SellPartScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Sell part" />
    </Screen>
  );
}
