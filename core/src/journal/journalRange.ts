import {
  formatDate,
  formatDateRange,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type IsoDate,
} from '../time';
import type { DayIndex } from './dayIndex';

export type RangePreset =
  'TODAY' | 'WEEK' | 'MONTH' | 'THIS_FINANCIAL_YEAR' | 'LAST_FINANCIAL_YEAR' | 'ALL_TIME';

/** A preset follows the clock and the journal; a `DateRange` is fixed. */
export type RangeSelection = RangePreset | DateRange;

const FINANCIAL_YEAR_START = '04-01';
const FINANCIAL_YEAR_END = '03-31';

function getFinancialStartYear(date: IsoDate): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= FINANCIAL_YEAR_START ? year : year - 1;
}

function getFinancialYearRange(startYear: number): DateRange {
  return {
    startDate: `${startYear}-${FINANCIAL_YEAR_START}`,
    endDate: `${startYear + 1}-${FINANCIAL_YEAR_END}`,
  };
}

/** Returns the April-to-March year that contains `date`, such as "FY 2026-27". */
export function formatFinancialYear(date: IsoDate): string {
  const startYear = getFinancialStartYear(date);
  return `FY ${startYear}-${String(startYear + 1).slice(-2)}`;
}

/** Spans `today`, every sell date and every open position's buy date. */
function getAllTimeRange(index: DayIndex, today: IsoDate): DateRange {
  const range = { startDate: today, endDate: today };
  const sellDates = index.days.map((day) => day.date);
  const buyDates = index.openPositions.map((position) => position.buyDate);
  for (const date of [...sellDates, ...buyDates]) {
    if (date < range.startDate) range.startDate = date;
    if (date > range.endDate) range.endDate = date;
  }
  return range;
}

export function getPresetRange(preset: RangePreset, today: IsoDate, index: DayIndex): DateRange {
  switch (preset) {
    case 'TODAY':
      return { startDate: today, endDate: today };
    case 'WEEK':
      return getWeekRange(today);
    case 'MONTH':
      return getMonthRange(today);
    case 'THIS_FINANCIAL_YEAR':
      return getFinancialYearRange(getFinancialStartYear(today));
    case 'LAST_FINANCIAL_YEAR':
      return getFinancialYearRange(getFinancialStartYear(today) - 1);
    case 'ALL_TIME':
      return getAllTimeRange(index, today);
  }
}

export function resolveRange(
  selection: RangeSelection,
  today: IsoDate,
  index: DayIndex,
): DateRange {
  return typeof selection === 'string' ? getPresetRange(selection, today, index) : selection;
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** Returns "Today", "January" or "FY 2026-27" if `range` is exactly that period, or else its dates. */
export function formatRangeName(range: DateRange, today: IsoDate): string {
  const { startDate } = range;
  if (isSameRange(range, { startDate: today, endDate: today })) return 'Today';
  if (isSameRange(range, getMonthRange(today))) return formatDate(today, 'month');
  if (isSameRange(range, getMonthRange(startDate))) return formatDate(startDate, 'monthYear');
  const financialYear = getFinancialYearRange(getFinancialStartYear(startDate));
  if (isSameRange(range, financialYear)) return formatFinancialYear(startDate);
  return formatDateRange(range, today);
}
