import {
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDatesInRange,
  type IsoDate,
} from './calendarDate';

const DAYS_PER_WEEK = 7;

/** Returns the Monday-to-Sunday rows of the month of `date`, with null for a day of another month. */
export function listMonthWeeks(date: IsoDate): (IsoDate | null)[][] {
  const month = getMonthRange(date);
  const cells = listDatesInRange({
    startDate: getWeekRange(month.startDate).startDate,
    endDate: getWeekRange(month.endDate).endDate,
  }).map((cellDate) => (isDateInRange(cellDate, month) ? cellDate : null));
  return Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    cells.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}
