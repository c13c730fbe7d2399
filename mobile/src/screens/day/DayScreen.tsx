import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function DayScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Day" />
    </Screen>
  );
}
