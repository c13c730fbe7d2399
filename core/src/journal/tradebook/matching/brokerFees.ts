import { groupBy } from '../../../collections';
import { convertRupeesToPaise } from '../../../money';
import { calculateOrderBrokeragePaise } from '../../brokerage';
import type { ChargeSettings } from '../../chargeSettings';
import type { Fill } from '../fill';
import { createAllocator, getValuePaise, type Leg, type Portion } from './leg';
import { matchIntraday, type MatchResult } from './matchLegs';

function addFee(portions: readonly Portion[], feePaise: number): void {
  if (feePaise === 0) return;
  const allocateFee = createAllocator(feePaise, getValuePaise(portions));
  for (const portion of portions) portion.feePaise += allocateFee(portion.valuePaise);
}

function addOrderBrokerage(leg: Leg, isIntraday: boolean, settings: ChargeSettings): void {
  for (const order of groupBy(leg.portions, (portion) => portion.fill?.orderId).values()) {
    addFee(order, calculateOrderBrokeragePaise(getValuePaise(order), isIntraday, settings));
  }
}

/**
 * Nets the `fills` of one symbol by day, then spreads the broker's fees over their shares, so that
 * an order or a DP charge is paid once however many trades it is split into.
 */
export function matchIntradayWithFees(
  fills: readonly Fill[],
  settings: ChargeSettings,
): MatchResult {
  const result = matchIntraday(
    fills.map((fill) => ({ fill, qty: fill.qty, valuePaise: fill.valuePaise, feePaise: 0 })),
  );
  for (const { buy, sell } of result.matches) {
    addOrderBrokerage(buy, true, settings);
    addOrderBrokerage(sell, true, settings);
  }
  for (const buy of result.buys) addOrderBrokerage(buy, false, settings);
  for (const sell of result.sells) {
    addOrderBrokerage(sell, false, settings);
    addFee(sell.portions, convertRupeesToPaise(settings.dpCharge));
  }
  return result;
}
