import type { CsvRow } from './csvChunks';

const MAX_QUOTED_LENGTH = 40;

/** Aborts parsing. `parseTradebook` returns its message as an `ImportFailure`. */
export class RowError extends Error {
  constructor(row: CsvRow, problem: string, remedy = 'Fix the row or download the file again.') {
    super(`Row ${row.rowNumber} ${problem}. ${remedy}`);
  }
}

/** `expected` completes the sentence "Row 2 has “x” where … should be". */
export function createCellError(row: CsvRow, cell: string, expected: string): RowError {
  const found = cell === '' ? 'nothing' : `“${cell.slice(0, MAX_QUOTED_LENGTH)}”`;
  return new RowError(row, `has ${found} where ${expected} should be`);
}
