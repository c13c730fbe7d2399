import {
  chargeSettingsSchema,
  DEFAULT_CHARGE_SETTINGS,
  DEFAULT_PREFS,
  prefsSchema,
  watchItemSchema,
  type ChargeSettings,
  type Prefs,
  type WatchItem,
} from '@lotbook/core';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../services/Services';
import { createFeedStore, type FeedState } from './feedStore';
import { createJournalStore, type JournalState } from './journalStore';
import { createPermissionStore, type PermissionState } from './permissionStore';
import { createToastStore, type ToastState } from './toastStore';
import { createValueStore, type ValueState } from './valueStore';

export interface Stores {
  chargeSettings: StoreApi<ValueState<ChargeSettings>>;
  /** Advances on each minute boundary and on return to the foreground. */
  clock: StoreApi<{ nowMs: number }>;
  feed: StoreApi<FeedState>;
  journal: StoreApi<JournalState>;
  permission: StoreApi<PermissionState>;
  prefs: StoreApi<ValueState<Prefs>>;
  toast: StoreApi<ToastState>;
  watchlist: StoreApi<ValueState<WatchItem[]>>;
}

export function createStores(services: Services): Stores {
  const toast = createToastStore();
  const dependencies = { services, showToast: toast.getState().showToast };
  return {
    chargeSettings: createValueStore(dependencies, {
      key: 'chargeSettings',
      schema: chargeSettingsSchema,
      defaultValue: DEFAULT_CHARGE_SETTINGS,
    }),
    clock: createStore(() => ({ nowMs: services.clock.getNowMs() })),
    feed: createFeedStore(dependencies),
    journal: createJournalStore(dependencies),
    permission: createPermissionStore(dependencies),
    prefs: createValueStore(dependencies, {
      key: 'prefs',
      schema: prefsSchema,
      defaultValue: DEFAULT_PREFS,
    }),
    toast,
    watchlist: createValueStore(dependencies, {
      key: 'watchlist',
      schema: watchItemSchema.array(),
      defaultValue: [],
    }),
  };
}
