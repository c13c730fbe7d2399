/** Shown in place of a figure that the feed does not have. */
export const UNKNOWN_FIGURE = '—';

const MINUS_SIGN = '−';
const MAX_EXACT_SIGNIFICANT_DIGITS = 15;

export interface NumberFormatOptions {
  minDecimals?: number;
  /** Defaults to `minDecimals`. Trailing zeros beyond `minDecimals` are dropped. */
  maxDecimals?: number;
  /** Inserted between the sign and the digits. */
  prefix?: string;
  hasPlusSign?: boolean;
}

/** Removes binary representation error, so that 1.005 × 100 is 100.5 as it is in decimal. */
export function roundToExactDigits(value: number): number {
  return Number(value.toPrecision(MAX_EXACT_SIGNIFICANT_DIGITS));
}

/** Groups the last three digits, then every two: 1,23,45,678. */
function groupIndianDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

function getSign(value: number, hasPlusSign: boolean): string {
  if (value < 0) return MINUS_SIGN;
  return hasPlusSign ? '+' : '';
}

/** Formats with Indian digit grouping and a true minus sign. A value that rounds to 0 has no sign. */
export function formatNumber(value: number, options: NumberFormatOptions = {}): string {
  const { minDecimals = 0, maxDecimals = minDecimals, prefix = '', hasPlusSign = false } = options;
  const scaledValue = Math.round(roundToExactDigits(Math.abs(value) * 10 ** maxDecimals));
  const digits = String(scaledValue).padStart(maxDecimals + 1, '0');
  const integerLength = digits.length - maxDecimals;
  const integerPart = groupIndianDigits(digits.slice(0, integerLength));
  const decimals = digits.slice(integerLength).replace(/0+$/, '').padEnd(minDecimals, '0');
  const sign = scaledValue === 0 ? '' : getSign(value, hasPlusSign);
  return `${sign}${prefix}${integerPart}${decimals === '' ? '' : `.${decimals}`}`;
}

/** Returns "1 trade" or "1,200 trades". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns a subscription multiple, such as "12.40×". */
export function formatMultiple(multiple: number): string {
  return `${formatNumber(multiple, { minDecimals: 2 })}×`;
}

export function formatPercent(percent: number, options: NumberFormatOptions = {}): string {
  return `${formatNumber(percent, { minDecimals: 1, ...options })}%`;
}

/** Applies `formatValue`, or returns `UNKNOWN_FIGURE` if `value` is null. */
export function formatNullable(
  value: number | null,
  formatValue: (value: number) => string,
): string {
  return value === null ? UNKNOWN_FIGURE : formatValue(value);
}
