import { createImportFailure, WORKBOOK_FAILURE, type ImportFailure } from '@lotbook/core';

import type { Services } from '../../services/Services';

export const MAX_FILE_SIZE_MB = 10;
const BYTES_PER_MB = 1024 * 1024;
const WORKBOOK_FILE_NAME = /\.xlsx?$/i;

export interface TradebookFile {
  status: 'read';
  text: string;
}

/** Resolves to null if the user cancels. The file's name holds a client code, so it is dropped. */
export async function pickTradebookFile({
  filePicker,
  logError,
}: Services): Promise<TradebookFile | ImportFailure | null> {
  try {
    const file = await filePicker.pickFile();
    if (file === null) return null;
    // iOS cannot read a workbook as text, so its content cannot identify it.
    if (WORKBOOK_FILE_NAME.test(file.name)) return WORKBOOK_FAILURE;
    if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
      return createImportFailure(
        `This file is larger than ${MAX_FILE_SIZE_MB} MB. Download shorter periods and import them one at a time.`,
      );
    }
    return { status: 'read', text: await file.readText() };
  } catch (error) {
    logError(error);
    return createImportFailure(
      'This file could not be opened. Save it on this phone as CSV (UTF-8) and choose it again.',
    );
  }
}
