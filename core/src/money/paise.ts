export const PAISE_PER_RUPEE = 100;
export const LAKH = 100_000;
export const CRORE = 100 * LAKH;

/** Enough for the average price of 1 crore shares to give their exact value. */
export const MAX_PRICE_DECIMALS = 9;

const NANO_RUPEES_PER_RUPEE = 10 ** MAX_PRICE_DECIMALS;
const NANO_RUPEES_PER_PAISA = NANO_RUPEES_PER_RUPEE / PAISE_PER_RUPEE;
const PERCENT_SCALE = 1_000_000;

/**
 * Returns `value × numerator / denominator` exactly, with a half rounded away from zero.
 * All arguments are integers, and `numerator` and `denominator` are not negative.
 */
export function scaleInteger(value: number, numerator: number, denominator: number): number {
  if (value < 0) return 0 - scaleInteger(-value, numerator, denominator);
  const product = value * numerator;
  if (product > Number.MAX_SAFE_INTEGER) {
    const divisor = BigInt(denominator);
    return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
  }
  const remainder = product % denominator;
  const quotient = (product - remainder) / denominator;
  return 2 * remainder >= denominator ? quotient + 1 : quotient;
}

/** Returns the value of `shareCount` shares at `priceRupees`, rounded half-up to the paisa. */
export function calculateValuePaise(priceRupees: number, shareCount: number): number {
  const priceNanoRupees = Math.round(priceRupees * NANO_RUPEES_PER_RUPEE);
  return scaleInteger(priceNanoRupees, shareCount, NANO_RUPEES_PER_PAISA);
}

export function convertRupeesToPaise(rupees: number): number {
  return calculateValuePaise(rupees, 1);
}

export function convertPaiseToRupees(paise: number): number {
  return paise / PAISE_PER_RUPEE;
}

/** Returns the price in rupees from which `calculateValuePaise` gives exactly `valuePaise`. */
export function calculateAveragePrice(valuePaise: number, shareCount: number): number {
  // A scale of at least `shareCount` keeps the rounding error of all the shares below half a paisa.
  let scale = 1;
  while (scale < shareCount) scale *= 10;
  return scaleInteger(valuePaise, scale, shareCount) / (scale * PAISE_PER_RUPEE);
}

/** Returns `percent` (at most 6 decimals) of `paise`, rounded half-up to the paisa. */
export function calculatePercentPaise(paise: number, percent: number): number {
  return scaleInteger(paise, Math.round(percent * PERCENT_SCALE), 100 * PERCENT_SCALE);
}

export function hasMaxDecimals(value: number, decimalCount: number): boolean {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale === value;
}
