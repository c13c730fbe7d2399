import {
  calculatePercentPaise,
  calculateValuePaise,
  convertPaiseToRupees,
  convertRupeesToPaise,
} from '../money';
import type { ChargeSettings } from './chargeSettings';
import { hasIntradayRates } from './tradeResult';
import type { Trade } from './tradeSchema';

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

/**
 * Returns the `brokerage` of `trade` in rupees: one order per leg, plus the DP charge on a delivery
 * sale. An IPO allotment has no buy order.
 */
export function estimateBrokerage(
  trade: Pick<Trade, 'kind' | 'tradeType' | 'qty' | 'buyPrice' | 'sellPrice'>,
  settings: ChargeSettings,
): number {
  const isIntraday = hasIntradayRates(trade);
  const calculateLegFeePaise = (priceRupees: number): number =>
    calculateOrderBrokeragePaise(calculateValuePaise(priceRupees, trade.qty), isIntraday, settings);

  const buyFeePaise = trade.kind === 'IPO' ? 0 : calculateLegFeePaise(trade.buyPrice);
  if (trade.sellPrice === null) return convertPaiseToRupees(buyFeePaise);
  const dpChargePaise = isIntraday ? 0 : convertRupeesToPaise(settings.dpCharge);
  return convertPaiseToRupees(buyFeePaise + calculateLegFeePaise(trade.sellPrice) + dpChargePaise);
}
