import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function ExportScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Export" />
    </Screen>
  );
}
