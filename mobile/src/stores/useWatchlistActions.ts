import { createWatchItem, type Ipo, type WatchItem } from '@lotbook/core';

import { useServices } from '../services/ServicesContext';
import { useToastStore, useWatchlistStore } from './storeHooks';

interface WatchlistActions {
  starIpo: (ipo: Ipo) => Promise<void>;
  /** Offers Undo, which restores the item with its reminders. */
  removeWatchItem: (item: WatchItem) => Promise<void>;
}

export function useWatchlistActions(): WatchlistActions {
  const { clock } = useServices();
  const updateWatchlist = useWatchlistStore((state) => state.updateValue);
  const showToast = useToastStore((state) => state.showToast);

  async function addWatchItem(item: WatchItem): Promise<void> {
    await updateWatchlist((items) =>
      items.some(({ ipoId }) => ipoId === item.ipoId) ? items : [...items, item],
    );
  }

  return {
    starIpo: (ipo) => addWatchItem(createWatchItem(ipo, clock.getNowMs())),
    async removeWatchItem(item) {
      const isSaved = await updateWatchlist((items) =>
        items.filter(({ ipoId }) => ipoId !== item.ipoId),
      );
      if (!isSaved) return;
      showToast({
        message: 'Removed from watchlist',
        action: { label: 'Undo', onPress: () => void addWatchItem(item) },
      });
    },
  };
}
