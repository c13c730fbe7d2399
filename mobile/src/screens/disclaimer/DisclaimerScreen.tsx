import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function DisclaimerScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Disclaimer" />
    </Screen>
  );
}
