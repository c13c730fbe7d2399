import { getIndiaDate, type Ipo, type IsoDate, type WatchItem } from '@lotbook/core';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Stores } from './createStores';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

export const StoresContext = createContext<Stores | null>(null);

/** For reading state inside an event handler. To render state, use a selector hook. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

const useClockStore = createStoreHook((stores) => stores.clock);
export const useChargeSettingsStore = createStoreHook((stores) => stores.chargeSettings);
export const useFeedStore = createStoreHook((stores) => stores.feed);
export const useJournalStore = createStoreHook((stores) => stores.journal);
export const usePermissionStore = createStoreHook((stores) => stores.permission);
export const usePrefsStore = createStoreHook((stores) => stores.prefs);
export const useToastStore = createStoreHook((stores) => stores.toast);
export const useWatchlistStore = createStoreHook((stores) => stores.watchlist);

/** Re-renders once a minute. A record's timestamp comes from `services.clock` instead. */
export function useNowMs(): number {
  return useClockStore((state) => state.nowMs);
}

/** Returns a value derived from the time, and re-renders only when it changes, compared shallowly. */
export function useTimeSelector<Selection>(selector: (nowMs: number) => Selection): Selection {
  return useClockStore(useShallow((state) => selector(state.nowMs)));
}

export function useToday(): IsoDate {
  return useClockStore((state) => getIndiaDate(state.nowMs));
}

export function useIpo(ipoId: string): Ipo | undefined {
  return useFeedStore((state) => state.iposById.get(ipoId));
}

export function useIsGmpIncluded(): boolean {
  return useFeedStore((state) => state.feed?.isGmpIncluded ?? true);
}

export function useWatchItem(ipoId: string): WatchItem | undefined {
  return useWatchlistStore((state) => state.value.find((item) => item.ipoId === ipoId));
}
