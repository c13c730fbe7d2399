import {
  calculateAveragePrice,
  calculateValuePaise,
  convertPaiseToRupees,
  convertRupeesToPaise,
  scaleInteger,
} from '../money';
import type { FillReference, Trade } from './tradeSchema';

type Split<Value> = [first: Value, rest: Value];

function splitCharge(rupees: number, firstQty: number, totalQty: number): Split<number> {
  const totalPaise = convertRupeesToPaise(rupees);
  const firstPaise = scaleInteger(totalPaise, firstQty, totalQty);
  return [convertPaiseToRupees(firstPaise), convertPaiseToRupees(totalPaise - firstPaise)];
}

/** Returns `price`, adjusted only if rounding the two parts separately would gain or lose a paisa. */
function calculateRestPrice(price: number, firstQty: number, totalQty: number): number {
  const restQty = totalQty - firstQty;
  const restPaise = calculateValuePaise(price, totalQty) - calculateValuePaise(price, firstQty);
  const shouldKeepPrice = restPaise === 0 || calculateValuePaise(price, restQty) === restPaise;
  return shouldKeepPrice ? price : calculateAveragePrice(restPaise, restQty);
}

function splitFills(fills: readonly FillReference[], firstQty: number): Split<FillReference[]> {
  const first: FillReference[] = [];
  const rest: FillReference[] = [];
  let unassignedQty = firstQty;
  for (const { key, qty } of fills) {
    const assignedQty = Math.min(qty, unassignedQty);
    if (assignedQty > 0) first.push({ key, qty: assignedQty });
    if (assignedQty < qty) rest.push({ key, qty: qty - assignedQty });
    unassignedQty -= assignedQty;
  }
  return [first, rest];
}

/**
 * Splits an open `position` into its first `firstQty` shares and the rest, both with its `id`.
 * Their buy values, brokerage and tax override add up to those of `position`.
 */
export function splitPosition(position: Trade, firstQty: number): Split<Trade> {
  const { qty, buyPrice, brokerage, taxOverride, fills } = position;
  if (!Number.isInteger(firstQty) || firstQty < 1 || firstQty >= qty) {
    throw new RangeError(`firstQty must be an integer from 1 to ${qty - 1}, received ${firstQty}`);
  }
  const [firstBrokerage, restBrokerage] = splitCharge(brokerage, firstQty, qty);
  const [firstTaxOverride, restTaxOverride] =
    taxOverride === null ? [null, null] : splitCharge(taxOverride, firstQty, qty);
  const [firstFills, restFills] = splitFills(fills, firstQty);
  return [
    {
      ...position,
      qty: firstQty,
      brokerage: firstBrokerage,
      taxOverride: firstTaxOverride,
      fills: firstFills,
    },
    {
      ...position,
      qty: qty - firstQty,
      buyPrice: calculateRestPrice(buyPrice, firstQty, qty),
      brokerage: restBrokerage,
      taxOverride: restTaxOverride,
      fills: restFills,
    },
  ];
}
