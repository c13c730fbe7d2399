import { formatPercent, formatPrice } from '../money';
import type { TradeFigures } from './tradeFigures';
import { hasIntradayRates, type ChargeBreakdown } from './tradeResult';

export interface ChargeItem {
  label: string;
  /** The rate and the amount that it applies to, such as "0.1% of turnover". */
  basis: string;
  amountPaise: number;
}

function formatBasis(percent: number, baseName: string): string {
  return `${formatPercent(percent, { minDecimals: 0, maxDecimals: 6 })} of ${baseName}`;
}

/** Returns one labelled item for each charge in `breakdown`, which is that of `trade`. */
export function listChargeItems(trade: TradeFigures, breakdown: ChargeBreakdown): ChargeItem[] {
  const brokerage = { label: 'Brokerage', basis: 'Before GST', amountPaise: breakdown.brokerage };
  if ('taxOverride' in breakdown) {
    const basis = 'Replaces every other charge';
    return [brokerage, { label: 'Tax override', basis, amountPaise: breakdown.taxOverride }];
  }

  const rates = trade.chargeSettings;
  const isIpo = trade.kind === 'IPO';
  const isIntraday = hasIntradayRates(trade);
  const turnoverName = isIpo ? 'the sale' : 'turnover';
  const sttBasis = isIntraday
    ? formatBasis(rates.sttIntradaySellPct, 'the sale')
    : formatBasis(rates.sttDeliveryPct, turnoverName);
  const exchangeBasis = formatBasis(rates.exchangePct, turnoverName);
  const sebiBasis = `${formatPrice(rates.sebiPerCr)} per crore of ${turnoverName}`;
  const stampPct = isIntraday ? rates.stampIntradayPct : rates.stampDeliveryPct;
  const stampBasis = isIpo ? 'None on an allotment' : formatBasis(stampPct, 'the purchase');
  const gstBasis = formatBasis(rates.gstPct, 'brokerage and fees');
  return [
    brokerage,
    { label: 'STT', basis: sttBasis, amountPaise: breakdown.stt },
    { label: 'Exchange charges', basis: exchangeBasis, amountPaise: breakdown.exchange },
    { label: 'SEBI fee', basis: sebiBasis, amountPaise: breakdown.sebi },
    { label: 'Stamp duty', basis: stampBasis, amountPaise: breakdown.stamp },
    { label: 'GST', basis: gstBasis, amountPaise: breakdown.gst },
  ];
}
