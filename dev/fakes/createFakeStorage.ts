import { Buffer } from 'node:buffer';

import type { KeyValueStorage } from '@lotbook/mobile/src/services/Services';

/** Android writes a larger value, but fails every read that includes it. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  shouldFailReads: boolean;
  /** The number of keys that can still be written or removed before every write rejects. */
  remainingWriteCount: number;
}

/** In-memory AsyncStorage with the limits of both platforms. As on iOS, a bulk write is not atomic. */
export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  function checkReadable(): void {
    if (storage.shouldFailReads) throw new Error('Injected read failure');
  }

  function readValue(key: string): string | null {
    checkReadable();
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Value of ${key} exceeds ${MAX_READABLE_VALUE_BYTES} bytes`);
    }
    return value;
  }

  function listKeys(): string[] {
    checkReadable();
    return [...values.keys()];
  }

  function writeValues(entries: (readonly [string, string | null])[]): void {
    if (entries.length === 0) throw new Error('entries must not be empty');
    for (const [key, value] of entries) {
      if (storage.remainingWriteCount <= 0) throw new Error(`Injected write failure at ${key}`);
      storage.remainingWriteCount -= 1;
      if (value === null) values.delete(key);
      // The native modules store UTF-8, which replaces an unpaired surrogate.
      else values.set(key, Buffer.from(value).toString());
    }
  }

  function runAsync<Result>(operation: () => Result): Promise<Result> {
    return Promise.resolve().then(operation);
  }

  const storage: FakeStorage = {
    values,
    shouldFailReads: false,
    remainingWriteCount: Infinity,
    getItem: (key) => runAsync(() => readValue(key)),
    setItem: (key, value) => runAsync(() => writeValues([[key, value]])),
    getAllKeys: () => runAsync(listKeys),
    multiGet: (keys) => runAsync(() => keys.map((key) => [key, readValue(key)] as const)),
    multiSet: (entries) => runAsync(() => writeValues(entries)),
    multiRemove: (keys) => runAsync(() => writeValues(keys.map((key) => [key, null]))),
  };
  return storage;
}
