import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createValueRepository } from '../storage/valueRepository';
import { createStorageQueue, type LoadStatus } from './storageQueue';
import type { StoreDependencies } from './StoreDependencies';

export interface ValueState<Value> {
  /** The default value until `loadStatus` is `loaded`. */
  value: Value;
  loadStatus: LoadStatus;
  /** True while the default value replaces a stored one that is corrupt. */
  isCorrupt: boolean;
  loadValue: () => Promise<void>;
  /** Stores the result of `update`, then publishes it. Resolves to whether it was saved. */
  updateValue: (update: (value: Value) => Value) => Promise<boolean>;
}

interface ValueStoreOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Creates the store of one small persisted value. */
export function createValueStore<Value>(
  dependencies: StoreDependencies,
  { key, schema, defaultValue }: ValueStoreOptions<Value>,
): StoreApi<ValueState<Value>> {
  const repository = createValueRepository(dependencies.services.storage, key, schema);

  return createStore((set, get) => {
    const queue = createStorageQueue(dependencies, {
      async readState() {
        const result = await repository.loadValue();
        if (result.status === 'newerVersion') return result.status;
        if (result.status === 'corrupt') set({ isCorrupt: true });
        if (result.status === 'loaded') set({ value: result.value });
        return 'loaded';
      },
      onLoadStatusChange: (loadStatus) => set({ loadStatus }),
    });

    return {
      value: defaultValue,
      loadStatus: 'loading',
      isCorrupt: false,
      loadValue: queue.runLoad,
      updateValue: (update) =>
        queue.runWrite(async () => {
          const value = update(get().value);
          await repository.saveValue(value);
          set({ value, isCorrupt: false });
        }),
    };
  });
}
