import type { z } from 'zod';

import type { KeyValueStorage } from '../services/Services';
import { decodeValue, encodeValue, getCorruptCopyKey } from './envelope';
import { listKeysWithPrefix } from './listKeysWithPrefix';

/** `multiGet` is quadratic in its key count, and each page lets the UI render in between. */
const READ_PAGE_SIZE = 250;

type RecordsLoadResult<StoredRecord> =
  { status: 'loaded'; recordsById: Map<string, StoredRecord> } | { status: 'newerVersion' };

interface RecordRepository<StoredRecord> {
  /** Rejects if a read fails. A corrupt record is counted and stays in storage. */
  loadRecords: () => Promise<RecordsLoadResult<StoredRecord>>;
  /** Not atomic for more than one record. */
  saveRecords: (records: readonly StoredRecord[]) => Promise<void>;
  removeRecords: (ids: readonly string[]) => Promise<void>;
  countCorruptRecords: () => number;
}

interface RecordRepositoryOptions<StoredRecord> {
  keyPrefix: string;
  schema: z.ZodType<StoredRecord>;
  getId: (record: StoredRecord) => string;
}

/** Stores a collection with one key per record, so that one corrupt value affects no other. */
export function createRecordRepository<StoredRecord>(
  storage: KeyValueStorage,
  { keyPrefix, schema, getId }: RecordRepositoryOptions<StoredRecord>,
): RecordRepository<StoredRecord> {
  const corruptTextByKey = new Map<string, string>();

  return {
    async loadRecords() {
      corruptTextByKey.clear();
      const keys = await listKeysWithPrefix(storage, keyPrefix);
      const recordsById = new Map<string, StoredRecord>();
      for (let offset = 0; offset < keys.length; offset += READ_PAGE_SIZE) {
        const entries = await storage.multiGet(keys.slice(offset, offset + READ_PAGE_SIZE));
        for (const [key, text] of entries) {
          const result = decodeValue(text, schema);
          if (result.status === 'newerVersion') return result;
          if (result.status === 'corrupt') corruptTextByKey.set(key, result.text);
          if (result.status === 'loaded') recordsById.set(getId(result.value), result.value);
        }
      }
      return { status: 'loaded', recordsById };
    },
    async saveRecords(records) {
      const entries: [string, string][] = [];
      for (const record of records) {
        const key = keyPrefix + getId(record);
        const corruptText = corruptTextByKey.get(key);
        if (corruptText !== undefined) entries.push([getCorruptCopyKey(key), corruptText]);
        entries.push([key, encodeValue(record)]);
      }
      if (entries.length > 0) await storage.multiSet(entries);
      for (const [key] of entries) corruptTextByKey.delete(key);
    },
    async removeRecords(ids) {
      if (ids.length > 0) await storage.multiRemove(ids.map((id) => keyPrefix + id));
    },
    countCorruptRecords: () => corruptTextByKey.size,
  };
}
