import { formatInstant } from '@lotbook/core';
import type { ReactNode } from 'react';

import { useFeedStore, useToday } from '../../stores/storeHooks';
import { Banner } from '../Banner';

/** Renders only while cached data is shown without a connection or after a failed refresh. */
export function OfflineBanner(): ReactNode {
  const today = useToday();
  const lastFetchedAtMs = useFeedStore((state) => state.lastFetchedAtMs);
  const isOffline = useFeedStore((state) => state.hasRefreshFailed || !state.isConnected);
  if (!isOffline || lastFetchedAtMs === null) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`Offline — data as of ${formatInstant(lastFetchedAtMs, today)}`}
      tone="warning"
      variant="fullWidth"
    />
  );
}
