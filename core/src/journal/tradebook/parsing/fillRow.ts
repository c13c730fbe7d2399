import { convertRupeesToPaise, PAISE_PER_RUPEE, parseNumericField } from '../../../money';
import type { IsoDate } from '../../../time';
import {
  MAX_LEG_RUPEES,
  MAX_SYMBOL_LENGTH,
  MAX_TRADE_PRICE_RUPEES,
  MAX_TRADE_QTY,
} from '../../tradeSchema';
import type { FillSide, UnkeyedFill } from '../fill';
import type { CsvRow } from './csvChunks';
import { parseTimeCell } from './dateCells';
import { createCellError, RowError } from './RowError';
import { getCell, type TradebookTable } from './tradebookTable';

const EQUITY_SEGMENT = /^(EQ|Equity)$/i;
const EXECUTED_STATUS = /^(Traded|Executed)$/i;
// Any other segment or status is skipped, so a damaged one must not pass as another label.
const LABEL = /^[a-z][a-z &/_-]*$/i;
const DERIVATIVE_SYMBOL = /\d ?(CE|PE|CALL|PUT)$|FUT$/i;
const FUND_ISIN = /^INF/i;
const FUND_NAME = /(ETF|BEES)\b/i;
const SCIENTIFIC_NOTATION = /E\+/i;

export type SkipReason = 'NOT_EQUITY' | 'NOT_EXECUTED';

/** A stray quote or delimiter shifts the cells, so that the row would be misread or skipped. */
export function assertRowStructure(table: TradebookTable, row: CsvRow): void {
  if (row.hasInvalidQuotes) throw new RowError(row, 'has a misplaced quotation mark');
  const extraCells = row.cells.slice(table.headerRow.cells.length);
  if (extraCells.some((cell) => cell.trim() !== '')) {
    throw new RowError(row, 'has more cells than the header');
  }
}

function isEquityRow(table: TradebookTable, row: CsvRow): boolean {
  if (table.layout.columns.segment === undefined) {
    const hasIsin = getCell(table, row, 'isin').startsWith('IN');
    return hasIsin || !DERIVATIVE_SYMBOL.test(getCell(table, row, 'symbol'));
  }
  const segment = getCell(table, row, 'segment');
  if (!LABEL.test(segment)) throw createCellError(row, segment, 'the segment');
  return EQUITY_SEGMENT.test(segment);
}

function isExecutedRow(table: TradebookTable, row: CsvRow): boolean {
  if (table.layout.columns.status === undefined) return true;
  const status = getCell(table, row, 'status');
  if (!LABEL.test(status)) throw createCellError(row, status, 'the order’s status');
  return EXECUTED_STATUS.test(status);
}

export function getSkipReason(table: TradebookTable, row: CsvRow): SkipReason | null {
  if (!isEquityRow(table, row)) return 'NOT_EQUITY';
  return isExecutedRow(table, row) ? null : 'NOT_EXECUTED';
}

/** Dhan's file has no ISIN, so there the name decides. */
export function isEtfRow(table: TradebookTable, row: CsvRow): boolean {
  const isin = getCell(table, row, 'isin');
  return isin === '' ? FUND_NAME.test(getCell(table, row, 'symbol')) : FUND_ISIN.test(isin);
}

function readSymbol(table: TradebookTable, row: CsvRow): string {
  const symbol = getCell(table, row, 'symbol').replace(/\s+/g, ' ');
  if (symbol === '') throw createCellError(row, symbol, 'a symbol');
  return symbol.slice(0, MAX_SYMBOL_LENGTH).trim();
}

function readSide(table: TradebookTable, row: CsvRow): FillSide {
  const cell = getCell(table, row, 'side');
  const side = cell.toUpperCase();
  if (side === 'BUY') return 'BUY';
  if (side === 'SELL') return 'SELL';
  throw createCellError(row, cell, 'buy or sell');
}

function readTime(table: TradebookTable, row: CsvRow): string {
  const cell = getCell(table, row, 'time');
  const time = parseTimeCell(cell);
  if (time === null) throw createCellError(row, cell, 'a time');
  return time;
}

function readQty(table: TradebookTable, row: CsvRow): number {
  const cell = getCell(table, row, 'qty');
  const qty = parseNumericField(cell) ?? 0;
  if (!Number.isInteger(qty) || qty < 1 || qty > MAX_TRADE_QTY) {
    throw createCellError(row, cell, 'a whole quantity from 1 to 1 crore');
  }
  return qty;
}

function readValuePaise(table: TradebookTable, row: CsvRow, qty: number): number {
  const field = table.layout.columns.value === undefined ? 'price' : 'value';
  const cell = getCell(table, row, field);
  const rupees = parseNumericField(cell);
  if (rupees === null || rupees > MAX_LEG_RUPEES) throw createCellError(row, cell, `a ${field}`);

  // Zerodha writes ₹700.60 as 700.599976, so a price is rounded before it is multiplied.
  const valuePaise = convertRupeesToPaise(rupees) * (field === 'price' ? qty : 1);
  const pricePaise = valuePaise / qty;
  if (pricePaise < 1 || pricePaise > MAX_TRADE_PRICE_RUPEES * PAISE_PER_RUPEE) {
    throw createCellError(row, cell, `a ${field} of ₹0.01 to ₹10 lakh a share`);
  }
  return valuePaise;
}

function readOrderId(table: TradebookTable, row: CsvRow, time: string): string {
  const cell = getCell(table, row, 'orderId');
  if (cell === '') return `row ${row.rowNumber}`;
  // A spreadsheet rounds every long ID to the same 1.1E+15. An order mostly fills in one second.
  return SCIENTIFIC_NOTATION.test(cell) ? time : cell;
}

/** Throws a `RowError` for the first invalid cell of `row`. */
export function readFill(table: TradebookTable, row: CsvRow, date: IsoDate): UnkeyedFill {
  const symbol = readSymbol(table, row);
  const side = readSide(table, row);
  const qty = readQty(table, row);
  const valuePaise = readValuePaise(table, row, qty);
  const time = readTime(table, row);
  const orderId = readOrderId(table, row, time);
  return { broker: table.layout.broker, symbol, side, date, time, qty, valuePaise, orderId };
}
