import type { KeyValueStorage } from '@lotbook/mobile/src/services/Services';
import { createStore, delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';

const store = createStore('keyval-store', 'keyval');

/** Reads the whole key range in two requests. `getMany` sends one per key, which is far slower. */
function readKeyRange(
  requestedKeys: readonly string[],
): Promise<Map<IDBValidKey, string | undefined>> {
  const sortedKeys = requestedKeys.toSorted();
  const range = IDBKeyRange.bound(sortedKeys.at(0), sortedKeys.at(-1));
  return store('readonly', async (objectStore) => {
    const [storedKeys, values] = await Promise.all([
      promisifyRequest(objectStore.getAllKeys(range)),
      promisifyRequest<string[]>(objectStore.getAll(range)),
    ]);
    return new Map(storedKeys.map((key, index) => [key, values[index]]));
  });
}

/** AsyncStorage's own browser build uses localStorage, whose 5 MB cannot hold a large journal. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    const valuesByKey = await readKeyRange(requestedKeys);
    return requestedKeys.map((key) => [key, valuesByKey.get(key) ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
