import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function ChargeSettingsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Charge settings" />
    </Screen>
  );
}
