import { formatDate, type IsoDate } from '../../../time';
import { readCsvChunks, type CsvRow } from './csvChunks';
import {
  dependsOnDateOrder,
  detectDateOrder,
  parseDateText,
  removeTime,
  type DateOrder,
} from './dateCells';
import { createCellError, RowError } from './RowError';
import { getCell, isDataRow, type TradebookTable } from './tradebookTable';

const DATE_ORDERS: DateOrder[] = ['DAY_FIRST', 'MONTH_FIRST'];
const EARLIEST_DATE = '2000-01-01';

/** A spreadsheet rewrites Zerodha's date but not its ISO timestamp, which then proves the order. */
function detectRowDateOrder(table: TradebookTable, row: CsvRow): DateOrder | null {
  const dateText = removeTime(getCell(table, row, 'date'));
  if (!isDataRow(table, row) || !dependsOnDateOrder(dateText)) return null;
  const timestampDate = removeTime(getCell(table, row, 'time'));
  const provenOrder = DATE_ORDERS.find((order) => parseDateText(dateText, order) === timestampDate);
  return provenOrder ?? detectDateOrder(dateText);
}

function detectTableDateOrder(table: TradebookTable): DateOrder | null {
  // A spreadsheet that misreads 05-02 as 2 May writes it as 5/2, so the day stays first.
  if (table.layout.isDayFirst) return 'DAY_FIRST';
  for (const rows of readCsvChunks(table.text, table.delimiter)) {
    for (const row of rows) {
      const order = detectRowDateOrder(table, row);
      if (order !== null) return order;
    }
  }
  return null;
}

/** Returns a memoized function that reads the date of a row of `table`, or throws a `RowError`. */
export function createDateReader(table: TradebookTable, today: IsoDate): (row: CsvRow) => IsoDate {
  const datesByText = new Map<string, IsoDate>();
  let order: DateOrder | null = null;

  function parseDate(row: CsvRow, text: string): IsoDate {
    if (dependsOnDateOrder(text)) {
      order ??= detectTableDateOrder(table);
      if (order === null) {
        throw new RowError(
          row,
          `has the date “${text}”, which could be day first or month first`,
          'Import the file as you downloaded it, without saving it in a spreadsheet.',
        );
      }
    }
    const date = parseDateText(text, order ?? 'DAY_FIRST');
    if (date === null || date < EARLIEST_DATE) throw createCellError(row, text, 'a date');
    if (date > today) {
      throw new RowError(row, `is dated ${formatDate(date, 'dayMonthYear')}, in the future`);
    }
    return date;
  }

  return (row) => {
    const text = removeTime(getCell(table, row, 'date'));
    const date = datesByText.get(text) ?? parseDate(row, text);
    datesByText.set(text, date);
    return date;
  };
}
