import {
  addDaysToDate,
  buildClockTime,
  buildIsoDate,
  MONTHS_PER_YEAR,
  type IsoDate,
} from '../../../time';

const TIME = /(?:^|[T\s])(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s*([AP]M)?$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/. ](\d{1,2}|[a-z]{3,9})[-/. ](\d{4}|\d{2})$/i;
// Spreadsheets write month-first dates only with slashes.
const SLASH_DATE = /^(\d{1,2})\/(\d{1,2})\//;
const SERIAL_DATE = /^\d{5}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

export type DateOrder = 'DAY_FIRST' | 'MONTH_FIRST';

/** Returns the order that a slash date such as 25/02/2026 proves, or null if it proves none. */
export function detectDateOrder(cell: string): DateOrder | null {
  const [, first, second] = SLASH_DATE.exec(cell) ?? [];
  if (Number(first) > MONTHS_PER_YEAR) return 'DAY_FIRST';
  return Number(second) > MONTHS_PER_YEAR ? 'MONTH_FIRST' : null;
}

export function dependsOnDateOrder(cell: string): boolean {
  const [, first = 0, second = 0] = SLASH_DATE.exec(cell) ?? [];
  return Number(first) !== Number(second);
}

export function removeTime(cell: string): string {
  return cell.replace(TIME, '').trim();
}

/** Parses "2026-02-05", "05-02-2026", "05-Feb-26", "46058" or, in the given `order`, "5/2/26". */
export function parseDateText(text: string, order: DateOrder): IsoDate | null {
  if (SERIAL_DATE.test(text)) return addDaysToDate(SERIAL_DATE_EPOCH, Number(text));
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst !== null) return buildIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first, second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  const isMonthFirst = order === 'MONTH_FIRST' && SLASH_DATE.test(text);
  return isMonthFirst ? buildIsoDate(year, first, second) : buildIsoDate(year, second, first);
}

/** Returns the 12-hour or 24-hour time at the end of `cell` as `HH:mm:ss`. */
export function parseTimeCell(cell: string): string | null {
  const match = TIME.exec(cell);
  if (match === null) return null;
  const [, hour, minute = '', second = '00', meridiem] = match;
  const time = buildClockTime(Number(hour), minute, meridiem);
  return time === null ? null : `${time}:${second}`;
}
