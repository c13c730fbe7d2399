import { sumBy } from '../../../collections';
import { calculateValuePaise, convertRupeesToPaise, scaleInteger } from '../../../money';
import type { FillReference, Trade } from '../../tradeSchema';
import { getFillKeySide, parseFillKey, type FillSide } from '../fill';
import { createAllocator, createLeg, type FillPortion, type Leg } from './leg';

export function listReferences(trade: Trade, side: FillSide): FillReference[] {
  return trade.fills.filter(({ key }) => getFillKeySide(key) === side);
}

/** Returns the shares on `side` that no fill accounts for. Negative if the user lowered `qty`. */
export function countUnlinkedShares(trade: Trade, side: FillSide): number {
  if (side === 'SELL' && trade.sellDate === null) return 0;
  return trade.qty - sumBy(listReferences(trade, side), (reference) => reference.qty);
}

/**
 * Returns the shares of each fill on `side`, scaled to the trade's own value. `brokerage` goes to
 * the sale, or to the purchase while the trade is open.
 */
export function restorePortions(trade: Trade, side: FillSide): FillPortion[] {
  const shares = listReferences(trade, side).map(({ key, qty }) => {
    const fill = parseFillKey(key);
    return { fill, qty, weight: scaleInteger(fill.valuePaise, qty, fill.qty) };
  });
  const price = side === 'BUY' ? trade.buyPrice : (trade.sellPrice ?? 0);
  const totalWeight = sumBy(shares, ({ weight }) => weight);
  const allocateValue = createAllocator(calculateValuePaise(price, trade.qty), totalWeight);
  const hasFee = side === 'SELL' || trade.sellDate === null;
  const allocateFee = createAllocator(
    hasFee ? convertRupeesToPaise(trade.brokerage) : 0,
    totalWeight,
  );
  return shares.map(({ fill, qty, weight }) => ({
    fill,
    qty,
    valuePaise: allocateValue(weight),
    feePaise: allocateFee(weight),
  }));
}

export function createPositionLeg(position: Trade): Leg {
  const { qty, buyDate, buyPrice, brokerage } = position;
  if (countUnlinkedShares(position, 'BUY') === 0) {
    return createLeg(buyDate, restorePortions(position, 'BUY'), position);
  }
  const valuePaise = calculateValuePaise(buyPrice, qty);
  const portion = { fill: null, qty, valuePaise, feePaise: convertRupeesToPaise(brokerage) };
  return createLeg(buyDate, [portion], position);
}
