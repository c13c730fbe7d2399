import { roundToExactDigits } from '@lotbook/core';
import { unzipSync } from 'fflate';
// The `node` entry streams the archive, and never settles for some damaged files.
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import type { ImportEntry } from '../ImportEntry';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../importLimits';
import { findTable, MISSING_HEADER_MESSAGE } from './findTable';
import { readTable } from './readTable';

/** Sums the sizes in the ZIP directory, without decompressing anything. */
function getUncompressedByteCount(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function formatCell(value: unknown): string {
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  if (typeof value === 'number') return String(roundToExactDigits(value));
  // A date cell has no time zone. The library returns its fields as UTC.
  return value instanceof Date ? value.toISOString().replace(/\.\d+Z$/, '') : '';
}

function readSheets(sheets: readonly Sheet[], fileLocation: string): ImportEntry[] {
  const sheetTables = sheets.map(({ sheet, data }) => {
    const location = sheets.length === 1 ? fileLocation : `${fileLocation}, sheet "${sheet}"`;
    const grid = data.map((row) => row.map(formatCell));
    return { location, table: findTable(grid, location) };
  });
  if (sheetTables.every(({ table }) => table === null)) {
    return [{ kind: 'error', location: fileLocation, message: MISSING_HEADER_MESSAGE }];
  }
  return sheetTables.flatMap(({ location, table }) =>
    table === null
      ? [{ kind: 'note', location, message: 'the sheet has no header row and is ignored' }]
      : readTable(table),
  );
}

/** Reads every sheet of an XLSX workbook that has a header row. */
export async function readWorkbook(bytes: Buffer, location: string): Promise<ImportEntry[]> {
  let sheets: Sheet[];
  try {
    if (getUncompressedByteCount(bytes) > MAX_FILE_BYTES) {
      const message = `exceeds the size limit of ${MAX_FILE_MEGABYTES} MB when uncompressed`;
      return [{ kind: 'error', location, message }];
    }
    sheets = await readXlsxFile(bytes);
  } catch (error) {
    const message = `not a readable XLSX workbook; save it again, without a password (${String(error)})`;
    return [{ kind: 'error', location, message }];
  }
  if (sheets.some(({ data }) => data.length > MAX_ROW_COUNT)) {
    return [{ kind: 'error', location, message: `exceeds the limit of ${MAX_ROW_COUNT} rows` }];
  }
  return readSheets(sheets, location);
}
