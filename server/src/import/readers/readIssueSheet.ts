import { getCellErrorMessage } from '../cells/CellError';
import { isScheduleMonthFirst } from '../cells/dateCells';
import { isUnknownValue } from '../cells/textCells';
import type { ImportEntry, ImportNotice } from '../ImportEntry';
import { isIpoFields, type IpoFields } from '../IpoFields';
import type { Table, TableRow } from './findTable';
import { findSheetColumns, isDateColumn, type SheetColumn } from './sheetColumns';

interface TableColumn extends SheetColumn {
  index: number;
  header: string;
}

const MONTH_FIRST_FORMAT = /\bmm?[/.-]dd?\b/i;

function buildCellError(row: TableRow, column: TableColumn, message: string): ImportNotice {
  const location = `${row.location}, column ${JSON.stringify(column.header)}`;
  return { kind: 'error', location, message };
}

function listHeaderErrors(header: TableRow, columns: readonly TableColumn[]): ImportNotice[] {
  return columns.flatMap((column) => {
    const firstColumn = columns.find(({ path }) => path === column.path) ?? column;
    if (firstColumn !== column) {
      return buildCellError(
        header,
        column,
        `duplicates column "${firstColumn.header}"; remove one`,
      );
    }
    if (MONTH_FIRST_FORMAT.test(column.header)) {
      return buildCellError(header, column, 'the column is month-first; write it day-first');
    }
    return [];
  });
}

function listUnknownColumns({ header, rows }: Table): ImportNotice[] {
  const names = header.cells.flatMap((text, index) => {
    if (findSheetColumns(text).length > 0) return [];
    if (text !== '') return JSON.stringify(text);
    return rows.some(({ cells }) => cells[index]) ? `column ${index + 1} (no header)` : [];
  });
  if (names.length === 0) return [];
  const message = `unknown columns are ignored: ${names.join(', ')}`;
  return [{ kind: 'note', location: header.location, message }];
}

function listMonthFirstErrors(row: TableRow, columns: readonly TableColumn[]): ImportNotice[] {
  const dateColumns = columns.filter(isDateColumn);
  const dateTexts = dateColumns.map(({ index }) => row.cells[index] ?? '');
  if (!isScheduleMonthFirst(dateTexts)) return [];
  const message = `${dateTexts.join(', ')} are month-first; write them day-first, or as 21-Oct-2026`;
  return dateColumns.slice(0, 1).map((column) => buildCellError(row, column, message));
}

function setField(fields: IpoFields, path: string, value: unknown): void {
  const [key = path, nestedKey] = path.split('.');
  const nestedFields = isIpoFields(fields[key]) ? fields[key] : {};
  fields[key] = nestedKey === undefined ? value : { ...nestedFields, [nestedKey]: value };
}

function readRow(row: TableRow, columns: readonly TableColumn[]): ImportEntry[] {
  const filledColumns = columns.filter(({ index }) => !isUnknownValue(row.cells[index] ?? ''));
  const fields: IpoFields = {};
  const errors: ImportNotice[] = [];
  for (const column of filledColumns) {
    try {
      setField(fields, column.path, column.parseCell(row.cells[column.index] ?? '', column.header));
    } catch (error) {
      errors.push(buildCellError(row, column, getCellErrorMessage(error)));
    }
  }
  errors.push(...listMonthFirstErrors(row, filledColumns));
  if (errors.length > 0) return errors;

  const headersByPath = new Map(columns.map(({ path, header }) => [path, header]));
  return [{ kind: 'record', location: row.location, fields, headersByPath }];
}

/** Reads the operator's own spreadsheet, which has one issue per row. */
export function readIssueSheet(table: Table): ImportEntry[] {
  const headerCells = table.header.cells;
  const columns = headerCells.flatMap((header, index) =>
    findSheetColumns(header).map((column) => ({ ...column, index, header })),
  );
  const headerErrors = listHeaderErrors(table.header, columns);
  if (headerErrors.length > 0) return headerErrors;

  const rowEntries = table.rows.flatMap((row): ImportEntry[] => {
    const { location, cells } = row;
    if (cells.length === headerCells.length) return readRow(row, columns);
    const mismatch = `the row has ${cells.length} cells and the header has ${headerCells.length}`;
    if (cells.length > headerCells.length) {
      const message = `${mismatch}; quote each value that contains the separator, such as "1,200"`;
      return [{ kind: 'error', location, message }];
    }
    const message = `${mismatch}; the last columns are read as empty`;
    return [{ kind: 'note', location, message }, ...readRow(row, columns)];
  });
  return [...listUnknownColumns(table), ...rowEntries];
}
