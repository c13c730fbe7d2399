import { z } from 'zod';

import type { Services } from '../services/Services';
import { decodeValue, encodeValue } from './envelope';
import { listKeysWithPrefix } from './listKeysWithPrefix';
import type { ValueRepository } from './valueRepository';

/** At 3 UTF-8 bytes per code unit, a chunk stays below the 2 MB that Android can read back. */
const CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

const pointerSchema = z.object({ chunkKeys: z.array(z.string()).min(1) });

export type StorageServices = Pick<Services, 'storage' | 'generateUuid' | 'logError'>;

interface ChunkedRepository<Value> extends ValueRepository<Value> {
  removeValue: () => Promise<void>;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the native conversion to UTF-8.
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) endIndex += 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/**
 * Stores one value of any size atomically. The chunks are written under a new generation, and one
 * write of the pointer at `key` commits them.
 */
export function createChunkedRepository<Value>(
  { storage, generateUuid, logError }: StorageServices,
  key: string,
  schema: z.ZodType<Value>,
): ChunkedRepository<Value> {
  const chunkKeyPrefix = `${key}/`;

  async function removeChunksExcept(currentKeys: string[]): Promise<void> {
    const chunkKeys = await listKeysWithPrefix(storage, chunkKeyPrefix);
    const staleKeys = chunkKeys.filter((chunkKey) => !currentKeys.includes(chunkKey));
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
  }

  return {
    async loadValue() {
      const pointer = decodeValue(await storage.getItem(key), pointerSchema);
      if (pointer.status !== 'loaded') return pointer;
      const chunks = await Promise.all(
        pointer.value.chunkKeys.map((chunkKey) => storage.getItem(chunkKey)),
      );
      const text = chunks.join('');
      return chunks.includes(null) ? { status: 'corrupt', text } : decodeValue(text, schema);
    },
    async saveValue(value) {
      const generation = generateUuid();
      const entries = splitIntoChunks(encodeValue(value)).map((chunk, index): [string, string] => [
        `${chunkKeyPrefix}${generation}/${index}`,
        chunk,
      ]);
      const chunkKeys = entries.map(([chunkKey]) => chunkKey);
      await storage.multiSet(entries);
      await storage.setItem(key, encodeValue({ chunkKeys }));
      // The value is committed, so a failed cleanup must not fail the save. The next one repeats it.
      await removeChunksExcept(chunkKeys).catch(logError);
    },
    async removeValue() {
      await storage.multiRemove([key]);
      await removeChunksExcept([]).catch(logError);
    },
  };
}
