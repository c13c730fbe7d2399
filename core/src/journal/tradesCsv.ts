import Papa from 'papaparse';

import { convertPaiseToRupees, formatNumericField } from '../money';
import { compareDates, isDateInRange, type DateRange, type IsoDate } from '../time';
import type { DayIndex } from './dayIndex';
import { listClosedTrades } from './rangeSummary';
import { calculateTradeResult } from './tradeResult';
import type { Trade } from './tradeSchema';

const HEADER = 'date,symbol,kind,type,qty,buy,sell,gross,charges,net,note'.split(',');
const LINE_END = '\r\n';
// Without a byte order mark, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;

/** Papa's `escapeFormulae` option applies to every cell, so it would also escape a negative amount. */
function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function formatAmount(paise: number | undefined): string {
  return paise === undefined ? '' : convertPaiseToRupees(paise).toFixed(2);
}

function getExportDate(trade: Trade): IsoDate {
  return trade.sellDate ?? trade.buyDate;
}

function buildRow(trade: Trade): string[] {
  const result = calculateTradeResult(trade);
  return [
    getExportDate(trade),
    escapeFormula(trade.symbol),
    trade.kind,
    trade.tradeType,
    formatNumericField(trade.qty),
    formatNumericField(trade.buyPrice),
    formatNumericField(trade.sellPrice),
    formatAmount(result?.grossPaise),
    formatAmount(result?.chargesPaise),
    formatAmount(result?.netPaise),
    escapeFormula(trade.note),
  ];
}

/** Returns the trades sold in `range` and the open positions bought in it, oldest first. */
export function listTradesForExport(index: DayIndex, range: DateRange): Trade[] {
  const openPositions = index.openPositions.filter(({ buyDate }) => isDateInRange(buyDate, range));
  return [...openPositions, ...listClosedTrades(index, range)]
    .reverse()
    .sort((first, second) => compareDates(getExportDate(first), getExportDate(second)));
}

export function buildTradesCsv(trades: readonly Trade[]): string {
  const table = Papa.unparse([HEADER, ...trades.map(buildRow)], { newline: LINE_END });
  return `${BYTE_ORDER_MARK}${table}${LINE_END}`;
}

export function getCsvFileName({ startDate, endDate }: DateRange): string {
  return `lotbook-trades-${startDate}-to-${endDate}.csv`;
}
