import { sumBy } from '../collections';
import type { Ipo } from './ipoSchema';

const RESERVED_CATEGORIES = ['qib', 'nii', 'retail'] as const;

interface ReservationSplit {
  portions: { category: (typeof RESERVED_CATEGORIES)[number]; percent: number }[];
  /** The part of the offer that `portions` does not account for. */
  remainingPercent: number;
}

/** Returns the categories that have a known, non-zero share of the offer. */
export function getReservationSplit({ reservation }: Ipo): ReservationSplit {
  const portions = RESERVED_CATEGORIES.map((category) => ({
    category,
    percent: reservation[`${category}Pct`] ?? 0,
  })).filter(({ percent }) => percent > 0);
  const totalPercent = sumBy(portions, ({ percent }) => percent);
  return { portions, remainingPercent: Math.max(Math.round(100 - totalPercent), 0) };
}
