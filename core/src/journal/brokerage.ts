import {
  calculatePercentPaise,
  calculateValuePaise,
  convertPaiseToRupees,
  convertRupeesToPaise,
} from '../money';
import type { ChargeSettings } from './chargeSettings';
import { hasIntradayRates } from './tradeResult';
import type { TradeLegs } from './tradeSchema';

/** Returns the brokerage on one order of `valuePaise`, before GST. */
export function calculateOrderBrokeragePaise(
  valuePaise: number,
  isIntraday: boolean,
  settings: ChargeSettings,
): number {
  const percent = isIntraday ? settings.intradayBrokeragePct : settings.deliveryBrokeragePct;
  const capRupees = isIntraday ? settings.intradayBrokerageCap : settings.deliveryBrokerageCap;
  const uncappedPaise = calculatePercentPaise(valuePaise, percent);
  return capRupees === 0 ? uncappedPaise : Math.min(uncappedPaise, convertRupeesToPaise(capRupees));
}

function estimateOrderPaise(
  priceRupees: number,
  legs: TradeLegs,
  settings: ChargeSettings,
): number {
  const valuePaise = calculateValuePaise(priceRupees, legs.qty);
  return calculateOrderBrokeragePaise(valuePaise, hasIntradayRates(legs), settings);
}

/** Returns `paidRupees` plus the fees on the sale of `legs`: one order, and any DP charge. */
export function addSaleBrokerage(
  paidRupees: number,
  legs: TradeLegs,
  settings: ChargeSettings,
): number {
  if (legs.sellPrice === null) return paidRupees;
  const orderPaise = estimateOrderPaise(legs.sellPrice, legs, settings);
  const dpChargePaise = hasIntradayRates(legs) ? 0 : convertRupeesToPaise(settings.dpCharge);
  return convertPaiseToRupees(convertRupeesToPaise(paidRupees) + orderPaise + dpChargePaise);
}

/** Returns the broker's fees on both `legs` in rupees. An IPO allotment has no buy order. */
export function estimateBrokerage(legs: TradeLegs, settings: ChargeSettings): number {
  const buyPaise = legs.kind === 'IPO' ? 0 : estimateOrderPaise(legs.buyPrice, legs, settings);
  return addSaleBrokerage(convertPaiseToRupees(buyPaise), legs, settings);
}
