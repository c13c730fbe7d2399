import type { KeyValueStorage } from '@lotbook/mobile/src/services/Services';
import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage's own browser build uses localStorage, whose 5 MB cannot hold a large journal. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
