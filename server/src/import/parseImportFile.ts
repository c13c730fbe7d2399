import { extname } from 'node:path';

import type { ImportEntry } from './ImportEntry';
import { readCsv } from './readers/readCsv';
import { readJson } from './readers/readJson';
import { readWorkbook } from './readers/readWorkbook';

const TEXT_READERS = new Map([
  ['.json', readJson],
  ['.csv', readCsv],
  ['.tsv', readCsv],
  ['.txt', readCsv],
]);

/** Chooses the reader by the extension of `fileName`. Invalid input gives `error` entries. */
export async function parseImportFile(bytes: Buffer, fileName: string): Promise<ImportEntry[]> {
  const extension = extname(fileName).toLowerCase();
  if (extension === '.xlsx') return readWorkbook(bytes, fileName);

  const readText = TEXT_READERS.get(extension);
  if (readText === undefined) {
    const message = `unsupported extension "${extension}"; save the file as .csv, .xlsx or .json`;
    return [{ kind: 'error', location: fileName, message }];
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const message = 'the encoding is not UTF-8; save the file as UTF-8 ("CSV UTF-8" in Excel)';
    return [{ kind: 'error', location: fileName, message }];
  }
  return readText(text, fileName);
}
