import { sumBy } from '../../../collections';
import { scaleInteger } from '../../../money';
import type { IsoDate } from '../../../time';
import type { Trade } from '../../tradeSchema';
import type { Fill } from '../fill';

/** Some shares with their part of the value and of the broker's fees. */
export interface Portion {
  /** Null for shares that the user entered. */
  fill: Fill | null;
  qty: number;
  valuePaise: number;
  feePaise: number;
}

export interface FillPortion extends Portion {
  fill: Fill;
}

/** Shares of one symbol that were all bought, or all sold, on one date. */
export interface Leg {
  date: IsoDate;
  qty: number;
  /** In time order. */
  portions: readonly Portion[];
  /** The open position that holds these shares, if its own fields must carry over to a sale. */
  position: Trade | null;
}

export function createLeg(
  date: IsoDate,
  portions: readonly Portion[],
  position: Trade | null = null,
): Leg {
  return { date, qty: sumBy(portions, (portion) => portion.qty), portions, position };
}

export function getValuePaise(portions: readonly Portion[]): number {
  return sumBy(portions, (portion) => portion.valuePaise);
}

export function listFillPortions(legs: readonly Leg[]): FillPortion[] {
  return legs
    .flatMap((leg) => leg.portions)
    .filter((portion): portion is FillPortion => portion.fill !== null);
}

/**
 * Returns a function that allocates `totalPaise` in proportion to the weight of each call. Once the
 * weights reach `totalWeight`, the results add up to `totalPaise` exactly.
 */
export function createAllocator(
  totalPaise: number,
  totalWeight: number,
): (weight: number) => number {
  let remainingPaise = totalPaise;
  let remainingWeight = totalWeight;
  return (weight) => {
    const paise = scaleInteger(remainingPaise, weight, remainingWeight);
    remainingPaise -= paise;
    remainingWeight -= weight;
    return paise;
  };
}

export function splitPortion(portion: Portion, firstQty: number): [first: Portion, rest: Portion] {
  const { fill, qty, valuePaise, feePaise } = portion;
  const firstValuePaise = scaleInteger(valuePaise, firstQty, qty);
  const firstFeePaise = scaleInteger(feePaise, firstQty, qty);
  return [
    { fill, qty: firstQty, valuePaise: firstValuePaise, feePaise: firstFeePaise },
    {
      fill,
      qty: qty - firstQty,
      valuePaise: valuePaise - firstValuePaise,
      feePaise: feePaise - firstFeePaise,
    },
  ];
}

/** Splits off the earliest `firstQty` shares. `rest` is null if that is all of them. */
export function splitLeg(leg: Leg, firstQty: number): { first: Leg; rest: Leg | null } {
  if (firstQty === leg.qty) return { first: leg, rest: null };
  const firstPortions: Portion[] = [];
  const restPortions: Portion[] = [];
  let unassignedQty = firstQty;
  for (const portion of leg.portions) {
    if (unassignedQty >= portion.qty) {
      firstPortions.push(portion);
    } else if (unassignedQty <= 0) {
      restPortions.push(portion);
    } else {
      const [first, rest] = splitPortion(portion, unassignedQty);
      firstPortions.push(first);
      restPortions.push(rest);
    }
    unassignedQty -= portion.qty;
  }
  const { date, qty, position } = leg;
  return {
    first: { date, qty: firstQty, portions: firstPortions, position },
    rest: { date, qty: qty - firstQty, portions: restPortions, position },
  };
}
