import {
  calculatePercentPaise,
  calculateValuePaise,
  convertRupeesToPaise,
  CRORE,
  PAISE_PER_RUPEE,
  scaleInteger,
} from '../money';
import type { ChargeRates } from './chargeSettings';
import type { ClosedTrade, Trade, TradeLegs } from './tradeSchema';

type ResultField = keyof TradeLegs | 'brokerage' | 'taxOverride' | 'chargeSettings';

type EstimatedCharges = Record<'brokerage' | 'stt' | 'exchange' | 'sebi' | 'stamp' | 'gst', number>;
type OverriddenCharges = Record<'brokerage' | 'taxOverride', number>;
export type ChargeBreakdown = EstimatedCharges | OverriddenCharges;

export interface TradeResult {
  grossPaise: number;
  chargesPaise: number;
  netPaise: number;
  /** Adds up to `chargesPaise` exactly. */
  breakdownPaise: ChargeBreakdown;
}

/** An IPO allotment is delivered before it is sold, whatever its `tradeType`. */
export function hasIntradayRates(trade: Pick<Trade, 'kind' | 'tradeType'>): boolean {
  return trade.kind === 'STOCK' && trade.tradeType === 'INTRADAY';
}

function estimateCharges(
  trade: Pick<Trade, ResultField>,
  rates: ChargeRates,
  buyPaise: number,
  sellPaise: number,
): EstimatedCharges {
  const isIntraday = hasIntradayRates(trade);
  // An IPO allotment is not an exchange purchase.
  const chargedBuyPaise = trade.kind === 'IPO' ? 0 : buyPaise;
  const turnoverPaise = chargedBuyPaise + sellPaise;

  const brokerage = convertRupeesToPaise(trade.brokerage);
  const stt = isIntraday
    ? calculatePercentPaise(sellPaise, rates.sttIntradaySellPct)
    : calculatePercentPaise(turnoverPaise, rates.sttDeliveryPct);
  const exchange = calculatePercentPaise(turnoverPaise, rates.exchangePct);
  const sebiPaisePerCr = convertRupeesToPaise(rates.sebiPerCr);
  const sebi = scaleInteger(turnoverPaise, sebiPaisePerCr, CRORE * PAISE_PER_RUPEE);
  const stampPct = isIntraday ? rates.stampIntradayPct : rates.stampDeliveryPct;
  const stamp = calculatePercentPaise(chargedBuyPaise, stampPct);
  const gst = calculatePercentPaise(brokerage + exchange + sebi, rates.gstPct);
  return { brokerage, stt, exchange, sebi, stamp, gst };
}

function sumCharges(breakdown: ChargeBreakdown): number {
  if ('taxOverride' in breakdown) return breakdown.brokerage + breakdown.taxOverride;
  const { brokerage, stt, exchange, sebi, stamp, gst } = breakdown;
  return brokerage + stt + exchange + sebi + stamp + gst;
}

/** Returns the P&L of `trade` at its own `chargeSettings`, or null if it is open. */
export function calculateTradeResult(trade: Pick<ClosedTrade, ResultField>): TradeResult;
export function calculateTradeResult(trade: Pick<Trade, ResultField>): TradeResult | null;
export function calculateTradeResult(trade: Pick<Trade, ResultField>): TradeResult | null {
  if (trade.sellPrice === null || trade.chargeSettings === null) return null;

  const buyPaise = calculateValuePaise(trade.buyPrice, trade.qty);
  const sellPaise = calculateValuePaise(trade.sellPrice, trade.qty);
  const breakdownPaise: ChargeBreakdown =
    trade.taxOverride === null
      ? estimateCharges(trade, trade.chargeSettings, buyPaise, sellPaise)
      : {
          brokerage: convertRupeesToPaise(trade.brokerage),
          taxOverride: convertRupeesToPaise(trade.taxOverride),
        };
  const grossPaise = sellPaise - buyPaise;
  const chargesPaise = sumCharges(breakdownPaise);
  return { grossPaise, chargesPaise, netPaise: grossPaise - chargesPaise, breakdownPaise };
}
