import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function IpoDetailScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="IPO" />
    </Screen>
  );
}
