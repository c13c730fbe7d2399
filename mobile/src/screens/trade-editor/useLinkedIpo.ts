import type { Ipo } from '@lotbook/core';

import { useFeedStore, useWatchlistStore } from '../../stores/storeHooks';

interface LinkedIpo {
  ipo: Ipo | undefined;
  /** Comes from the watchlist once the issue has left the feed. */
  name: string | undefined;
}

export function useLinkedIpo(ipoId: string | null): LinkedIpo {
  const ipo = useFeedStore((state) => (ipoId === null ? undefined : state.iposById.get(ipoId)));
  const watchItem = useWatchlistStore((state) => state.value.find((item) => item.ipoId === ipoId));
  return { ipo, name: ipo?.name ?? watchItem?.name };
}
