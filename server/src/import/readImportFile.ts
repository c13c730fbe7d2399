import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { ImportEntry } from './ImportEntry';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from './importLimits';
import { parseImportFile } from './parseImportFile';

/** Resolves `path` from `baseDirectory`. An unreadable or oversized file gives an `error` entry. */
export async function readImportFile(path: string, baseDirectory: string): Promise<ImportEntry[]> {
  const absolutePath = resolve(baseDirectory, path);
  let bytes: Buffer;
  try {
    const { size } = await stat(absolutePath);
    if (size > MAX_FILE_BYTES) {
      const message = `exceeds the size limit of ${MAX_FILE_MEGABYTES} MB`;
      return [{ kind: 'error', location: path, message }];
    }
    bytes = await readFile(absolutePath);
  } catch (error) {
    return [{ kind: 'error', location: path, message: `cannot read the file (${String(error)})` }];
  }
  return parseImportFile(bytes, path);
}
