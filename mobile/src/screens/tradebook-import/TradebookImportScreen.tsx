import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function TradebookImportScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Import tradebook" />
    </Screen>
  );
}
