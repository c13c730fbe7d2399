import type { z } from 'zod';

import type { KeyValueStorage } from '../services/Services';
import { decodeValue, encodeValue, getCorruptCopyKey, type DecodeResult } from './envelope';

export interface ValueRepository<Value> {
  /** Rejects if the read fails. */
  loadValue: () => Promise<DecodeResult<Value>>;
  saveValue: (value: Value) => Promise<void>;
}

/** Stores one small value under `key`. */
export function createValueRepository<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): ValueRepository<Value> {
  let corruptText: string | null = null;

  return {
    async loadValue() {
      const result = decodeValue(await storage.getItem(key), schema);
      corruptText = result.status === 'corrupt' ? result.text : null;
      return result;
    },
    async saveValue(value) {
      if (corruptText !== null) await storage.setItem(getCorruptCopyKey(key), corruptText);
      await storage.setItem(key, encodeValue(value));
      corruptText = null;
    },
  };
}
