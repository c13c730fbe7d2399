import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Search" />
    </Screen>
  );
}
