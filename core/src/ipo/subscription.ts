import { addDaysToDate, compareDates, countDaysBetween, getWeekRange, type IsoDate } from '../time';
import type { InvestorCategory } from './categoryLots';
import type { Ipo } from './ipoSchema';

const CATEGORY_ORDER: InvestorCategory[] = ['qib', 'nii', 'sNii', 'bNii', 'retail', 'employee'];
const WEEKEND_DAY_COUNT = 2;

export interface CategorySubscription {
  category: InvestorCategory;
  multiple: number;
}

export interface SubscriptionDay {
  date: IsoDate;
  total: number | null;
  /** The day of bidding, from 1. Null if the series has a gap, which may or may not be a holiday. */
  dayNumber: number | null;
}

/** Returns the categories whose multiple is known, in the exchanges' order. */
export function listCategorySubscriptions(ipo: Ipo): CategorySubscription[] {
  return CATEGORY_ORDER.flatMap((category) => {
    const multiple = ipo.subscription[category];
    return multiple === null ? [] : [{ category, multiple }];
  });
}

function getNextWeekday(date: IsoDate): IsoDate {
  const sunday = getWeekRange(date).endDate;
  const isBeforeFriday = countDaysBetween(date, sunday) > WEEKEND_DAY_COUNT;
  return addDaysToDate(isBeforeFriday ? date : sunday, 1);
}

export function listSubscriptionDays(ipo: Ipo): SubscriptionDay[] {
  const days = [...ipo.subscriptionDays].sort((first, second) =>
    compareDates(first.date, second.date),
  );
  const isContiguous = days.every(({ date }, index) => {
    const previousDay = days[index - 1];
    return date === (previousDay ? getNextWeekday(previousDay.date) : ipo.openDate);
  });
  return days.map((day, index) => ({ ...day, dayNumber: isContiguous ? index + 1 : null }));
}
