import Papa from 'papaparse';

const CHUNK_LENGTH = 32_768;

export interface CsvRow {
  cells: string[];
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  hasInvalidQuotes: boolean;
  /** The offset in the text at which the next row starts. */
  endOffset: number;
}

/** Yields the rows of `text` a few hundred at a time. `text` has LF line ends and no BOM. */
export function* readCsvChunks(text: string, delimiter: string): Generator<CsvRow[], void, void> {
  let offset = 0;
  let rowCount = 0;
  while (offset < text.length) {
    const rows: CsvRow[] = [];
    Papa.parse<string[]>(text.slice(offset, offset + CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }) => {
        rows.push({
          cells: data,
          rowNumber: rowCount + rows.length + 1,
          hasInvalidQuotes: errors.length > 0,
          endOffset: offset + meta.cursor,
        });
      },
    });
    // The chunk boundary truncates the last row, so the next chunk starts with that row.
    if (offset + CHUNK_LENGTH < text.length && rows.length > 1) rows.pop();
    yield rows;
    offset = rows.at(-1)?.endOffset ?? text.length;
    rowCount += rows.length;
  }
}
