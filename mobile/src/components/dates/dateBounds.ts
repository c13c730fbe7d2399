import type { DateRange, IsoDate } from '@lotbook/core';

/** The first and last selectable dates. */
export interface DateBounds {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function overlapsBounds(range: DateRange, { minDate, maxDate }: DateBounds): boolean {
  const isTooEarly = minDate !== undefined && range.endDate < minDate;
  const isTooLate = maxDate !== undefined && range.startDate > maxDate;
  return !isTooEarly && !isTooLate;
}

export function clampDate(date: IsoDate, { minDate, maxDate }: DateBounds): IsoDate {
  if (minDate !== undefined && date < minDate) return minDate;
  if (maxDate !== undefined && date > maxDate) return maxDate;
  return date;
}

export function isWithinBounds(date: IsoDate, bounds: DateBounds): boolean {
  return clampDate(date, bounds) === date;
}
