import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function TradeEditorScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="New trade" />
    </Screen>
  );
}
