import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="About Lotbook" />
    </Screen>
  );
}
