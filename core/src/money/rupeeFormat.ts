import { formatNumber, type NumberFormatOptions } from './numberFormat';
import { convertPaiseToRupees, CRORE, LAKH, MAX_PRICE_DECIMALS } from './paise';

// Each threshold is the amount from which the next smaller unit would round up to this unit.
const COMPACT_UNITS = [
  { suffix: 'Cr', unitRupees: CRORE, thresholdRupees: 99.5 * LAKH },
  { suffix: 'L', unitRupees: LAKH, thresholdRupees: 99_500 },
  { suffix: 'k', unitRupees: 1000, thresholdRupees: 999.5 },
];

/** Returns a per-share price: "₹95", "₹99.50" or "₹333.333333". */
export function formatPrice(rupees: number, options: NumberFormatOptions = {}): string {
  return formatNumber(rupees, {
    prefix: '₹',
    minDecimals: Number.isInteger(rupees) ? 0 : 2,
    maxDecimals: MAX_PRICE_DECIMALS,
    ...options,
  });
}

/** Returns "₹2,28,000", with paise only if there are any. */
export function formatRupees(paise: number): string {
  return formatPrice(convertPaiseToRupees(paise), { maxDecimals: 2 });
}

/** Returns "₹1,241.60", always with paise. */
export function formatRupeesAndPaise(paise: number): string {
  return formatNumber(convertPaiseToRupees(paise), { prefix: '₹', minDecimals: 2 });
}

/** Returns a signed profit or loss: "+₹75.00", "−₹417.55" or "₹0.00". */
export function formatPnl(paise: number): string {
  return formatNumber(convertPaiseToRupees(paise), {
    prefix: '₹',
    minDecimals: 2,
    hasPlusSign: true,
  });
}

/** Returns a short approximation for a chart axis or a calendar cell: "860", "1.2k", "34L", "2Cr". */
export function formatCompactAmount(
  paise: number,
  options: Pick<NumberFormatOptions, 'prefix' | 'hasPlusSign'> = {},
): string {
  const rupees = convertPaiseToRupees(paise);
  const unit = COMPACT_UNITS.find(({ thresholdRupees }) => Math.abs(rupees) >= thresholdRupees);
  if (unit === undefined) {
    return formatNumber(rupees, { ...options, maxDecimals: Math.abs(rupees) < 1 ? 2 : 0 });
  }
  const unitCount = rupees / unit.unitRupees;
  const maxDecimals = Math.abs(unitCount) < 10 ? 1 : 0;
  return `${formatNumber(unitCount, { ...options, maxDecimals })}${unit.suffix}`;
}

/** Returns an amount given in crore, such as "₹30,187.65 Cr". */
export function formatCrore(amountCr: number): string {
  return `${formatNumber(amountCr, { prefix: '₹', maxDecimals: 2 })} Cr`;
}
