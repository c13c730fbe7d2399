import type { DateRange, IsoDate } from '../../../time';
import { compareFillTimes, createFillKeyGenerator, type Fill } from '../fill';
import { createImportFailure, WORKBOOK_FAILURE, type ImportFailure } from '../importFailure';
import type { IncrementalTask } from '../incrementalTask';
import type { Broker } from './brokerLayouts';
import { readCsvChunks } from './csvChunks';
import { createDateReader } from './dateReader';
import { assertRowStructure, getSkipReason, isEtfRow, readFill, type SkipReason } from './fillRow';
import { RowError } from './RowError';
import { findTable, isDataRow, type TradebookTable } from './tradebookTable';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** Holds nothing from the file's preamble, where brokers put the client's name and code. */
export interface Tradebook {
  status: 'parsed';
  broker: Broker;
  /** In file order, reversed if the file lists its newest row first. */
  fills: Fill[];
  period: DateRange;
  etfSymbols: Set<string>;
  skippedRowCounts: Record<SkipReason, number>;
}

function describeEmptyTradebook(skippedRowCounts: Tradebook['skippedRowCounts']): string {
  return skippedRowCounts.NOT_EQUITY > 0
    ? 'This file has no share trades, only derivatives or other segments. Download the report for the equity segment.'
    : 'This file has no executed trades. Download it again for dates on which you traded.';
}

/** Returns a function that maps symbols differing only in case to their first spelling. */
function createSymbolInterner(): (symbol: string) => string {
  const spellings = new Map<string, string>();
  return (symbol) => {
    const upperCaseSymbol = symbol.toUpperCase();
    const spelling = spellings.get(upperCaseSymbol) ?? symbol;
    spellings.set(upperCaseSymbol, spelling);
    return spelling;
  };
}

function* readTable(
  table: TradebookTable,
  today: IsoDate,
): IncrementalTask<Tradebook | ImportFailure> {
  const readDate = createDateReader(table, today);
  const generateKey = createFillKeyGenerator();
  const getFirstSpelling = createSymbolInterner();
  const fills: Fill[] = [];
  const etfSymbols = new Set<string>();
  const skippedRowCounts = { NOT_EQUITY: 0, NOT_EXECUTED: 0 };
  const period = { startDate: today, endDate: '' };

  for (const rows of readCsvChunks(table.text, table.delimiter)) {
    for (const row of rows) {
      if (!isDataRow(table, row)) continue;
      assertRowStructure(table, row);
      const skipReason = getSkipReason(table, row);
      if (skipReason !== null) {
        skippedRowCounts[skipReason] += 1;
        continue;
      }
      const fill = readFill(table, row, readDate(row));
      fill.symbol = getFirstSpelling(fill.symbol);
      fills.push(Object.assign(fill, { key: generateKey(fill) }));
      if (isEtfRow(table, row)) etfSymbols.add(fill.symbol);
      if (fill.date < period.startDate) period.startDate = fill.date;
      if (fill.date > period.endDate) period.endDate = fill.date;
    }
    yield (rows.at(-1)?.endOffset ?? 0) / table.text.length;
  }

  const [firstFill, lastFill] = [fills.at(0), fills.at(-1)];
  if (firstFill === undefined || lastFill === undefined) {
    return createImportFailure(describeEmptyTradebook(skippedRowCounts));
  }
  if (compareFillTimes(firstFill, lastFill) > 0) fills.reverse();
  const { broker } = table.layout;
  return { status: 'parsed', broker, fills, period, etfSymbols, skippedRowCounts };
}

/** Parses a broker's CSV. One invalid row fails the whole file, so that no fill is lost silently. */
export function* parseTradebook(
  fileText: string,
  today: IsoDate,
): IncrementalTask<Tradebook | ImportFailure> {
  if (fileText.startsWith(ZIP_SIGNATURE)) return WORKBOOK_FAILURE;
  const text = fileText.replaceAll('\uFEFF', '').replace(/\r\n?/g, '\n');
  if (text.trim() === '') return createImportFailure('This file is empty. Download it again.');

  const table = findTable(text);
  if (table.status === 'failed') return table;
  try {
    return yield* readTable(table, today);
  } catch (error) {
    if (error instanceof RowError) return createImportFailure(error.message);
    throw error;
  }
}
