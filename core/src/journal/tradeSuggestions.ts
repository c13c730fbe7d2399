import type { IsoDate } from '../time';
import { addSaleBrokerage, estimateBrokerage } from './brokerage';
import type { ChargeSettings } from './chargeSettings';
import { parseTradeLegs } from './tradeFigures';
import { formatBrokerageField, type TradeFormValues } from './tradeForm';
import type { Trade, TradeLegs } from './tradeSchema';

function calculateSuggestedBrokerage(
  legs: TradeLegs | null,
  existingTrade: Trade | null,
  settings: ChargeSettings,
): number {
  if (legs === null) return existingTrade?.brokerage ?? 0;
  if (existingTrade === null) return estimateBrokerage(legs, settings);
  const { brokerage, sellPrice } = existingTrade;
  const wasEstimated = brokerage === estimateBrokerage(existingTrade, settings);
  if (wasEstimated) return estimateBrokerage(legs, settings);
  return sellPrice === null ? addSaleBrokerage(brokerage, legs, settings) : brokerage;
}

/**
 * Returns the brokerage text that the broker's fees give for `form`. A saved amount that those fees
 * do not explain is kept, and closing such a position adds only the fees on the sale.
 */
export function suggestBrokerage(
  form: TradeFormValues,
  existingTrade: Trade | null,
  settings: ChargeSettings,
): string {
  const legs = parseTradeLegs(form);
  return formatBrokerageField(calculateSuggestedBrokerage(legs, existingTrade, settings));
}

/** Returns the sell date that goes with the sell price in `form`. A saved date is never replaced. */
export function suggestSellDate(
  form: TradeFormValues,
  existingTrade: Trade | null,
  defaultDate: IsoDate,
): IsoDate | null {
  if (existingTrade?.sellDate) return existingTrade.sellDate;
  if (form.sellPrice.trim() === '') return null;
  return form.tradeType === 'INTRADAY' ? form.buyDate : defaultDate;
}
