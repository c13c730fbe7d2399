import { createImportFailure, type ImportFailure } from '../importFailure';
import { matchHeader, type Field, type HeaderMatch } from './brokerLayouts';
import { readCsvChunks, type CsvRow } from './csvChunks';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_REPORTED_MISSING_COLUMNS = 2;
const FOOTER_START = /^((grand )?totals?:?$|notes?\s*:)/i;

/** A CSV text whose header has been recognised. */
export interface TradebookTable extends HeaderMatch {
  status: 'found';
  text: string;
  delimiter: string;
  headerRow: CsvRow;
}

/** Finds a broker's header below any preamble. */
export function findTable(text: string): TradebookTable | ImportFailure {
  for (const delimiter of DELIMITERS) {
    const [firstRows = []] = readCsvChunks(text, delimiter);
    for (const headerRow of firstRows.slice(0, MAX_HEADER_ROW_NUMBER)) {
      const match = matchHeader(headerRow.cells).find(
        ({ missingColumns }) => missingColumns.length <= MAX_REPORTED_MISSING_COLUMNS,
      );
      if (match === undefined) continue;
      if (match.missingColumns.length === 0) {
        return { ...match, status: 'found', text, delimiter, headerRow };
      }
      return createImportFailure(
        `This looks like a ${match.layout.broker} file, but it has no “${match.missingColumns.join('” or “')}” column. Download it again and import it unchanged.`,
      );
    }
  }
  return createImportFailure(
    'The columns in this file don’t match a Zerodha tradebook, Dhan transactions or Groww order history. Check that it is the right report, saved as CSV.',
  );
}

/** Returns "" if the row is too short or the broker has no column for `field`. */
export function getCell(table: TradebookTable, row: CsvRow, field: Field): string {
  const columnIndex = table.columnIndexes[field];
  return columnIndex === undefined ? '' : (row.cells[columnIndex]?.trim() ?? '');
}

/** False for the preamble, the header and its repeats, blank rows, and totals or notes. */
export function isDataRow(table: TradebookTable, row: CsvRow): boolean {
  if (row.rowNumber <= table.headerRow.rowNumber) return false;
  const side = getCell(table, row, 'side');
  if (side !== '') return side !== getCell(table, table.headerRow, 'side');
  const firstText = row.cells.find((cell) => cell.trim() !== '');
  return firstText !== undefined && !FOOTER_START.test(firstText.trim());
}
