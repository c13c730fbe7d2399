import {
  addWatchItem,
  applyReminderSetting,
  createWatchItem,
  type Ipo,
  type ReminderSetting,
  type WatchItem,
} from '@lotbook/core';

import { useServices } from '../services/ServicesContext';
import { useToastStore, useWatchlistStore } from './storeHooks';

interface WatchlistActions {
  starIpo: (ipo: Ipo) => Promise<void>;
  /** Offers Undo, which restores the item with its reminders. */
  removeWatchItem: (item: WatchItem) => Promise<void>;
  saveReminderSetting: (setting: ReminderSetting) => Promise<boolean>;
}

export function useWatchlistActions(): WatchlistActions {
  const { clock } = useServices();
  const updateWatchlist = useWatchlistStore((state) => state.updateValue);
  const showToast = useToastStore((state) => state.showToast);

  async function saveWatchItem(item: WatchItem): Promise<void> {
    await updateWatchlist((items) => addWatchItem(items, item));
  }

  return {
    starIpo: (ipo) => saveWatchItem(createWatchItem(ipo, clock.getNowMs())),
    async removeWatchItem(item) {
      const isSaved = await updateWatchlist((items) =>
        items.filter(({ ipoId }) => ipoId !== item.ipoId),
      );
      if (!isSaved) return;
      showToast({
        message: 'Removed from watchlist',
        action: { label: 'Undo', onPress: () => void saveWatchItem(item) },
      });
    },
    saveReminderSetting: (setting) =>
      updateWatchlist((items) => applyReminderSetting(items, setting, clock.getNowMs())),
  };
}
