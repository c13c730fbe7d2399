import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function MoreScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="More" subtitle="" />
    </Screen>
  );
}
