import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function WatchlistScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Watchlist" subtitle="" />
    </Screen>
  );
}
