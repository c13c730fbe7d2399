import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function JournalScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Journal" subtitle="" />
    </Screen>
  );
}
