import { normalizeCellText } from '../cells/textCells';
import { findSheetColumns } from './sheetColumns';

export interface TableRow {
  /** The file and the row number that a spreadsheet program shows. */
  location: string;
  cells: string[];
}

export interface Table {
  header: TableRow;
  rows: TableRow[];
}

export const HEADER_SEARCH_ROW_COUNT = 50;
export const MISSING_HEADER_MESSAGE =
  'no header row was found; expected Company, Symbol or ID and at least one other known column';

const IDENTIFYING_PATHS = ['id', 'symbol', 'name'];

function isHeaderRow(cells: readonly string[]): boolean {
  const columns = cells.flatMap(findSheetColumns);
  return columns.length > 1 && columns.some(({ path }) => IDENTIFYING_PATHS.includes(path));
}

/** Returns the header and the rows below it, without titles, empty rows and repeated headers. */
export function findTable(grid: readonly string[][], location: string): Table | null {
  const rows = grid.map((cells, index) => ({
    location: `${location}, row ${index + 1}`,
    cells: cells.map(normalizeCellText),
  }));
  const header = rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(({ cells }) => isHeaderRow(cells));
  if (header === undefined) return null;
  return {
    header,
    rows: rows
      .slice(rows.indexOf(header) + 1)
      .filter(({ cells }) =>
        cells.some((text, index) => text !== '' && text !== header.cells[index]),
      ),
  };
}
