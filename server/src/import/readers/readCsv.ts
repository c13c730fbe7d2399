import Papa from 'papaparse';

import type { ImportEntry } from '../ImportEntry';
import { MAX_ROW_COUNT } from '../importLimits';
import { findTable, HEADER_SEARCH_ROW_COUNT, MISSING_HEADER_MESSAGE } from './findTable';
import { readTable } from './readTable';

const DELIMITERS = [',', ';', '\t', '|'];

function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowCount });
}

export function readCsv(fileText: string, location: string): ImportEntry[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  // Papa Parse guesses from cell counts, which a title row or "1,200" between semicolons defeats.
  const delimiter = DELIMITERS.find(
    (candidate) =>
      findTable(parseRows(text, candidate, HEADER_SEARCH_ROW_COUNT).data, location) !== null,
  );
  const { data: grid, errors } = parseRows(text, delimiter ?? ',', MAX_ROW_COUNT + 1);
  if (grid.length > MAX_ROW_COUNT) {
    return [{ kind: 'error', location, message: `exceeds the limit of ${MAX_ROW_COUNT} rows` }];
  }
  const table = findTable(grid, location);
  if (table === null) return [{ kind: 'error', location, message: MISSING_HEADER_MESSAGE }];
  if (errors.length === 0) return readTable(table);
  return errors.map(({ row = 0, message }) => ({
    kind: 'error',
    location: `${location}, row ${row + 1}`,
    message,
  }));
}
