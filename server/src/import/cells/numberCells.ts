import { CRORE, LAKH, roundToExactDigits } from '@lotbook/core';

import { CellError } from './CellError';

export interface PriceBand {
  priceLow: number;
  priceHigh: number;
}

const CURRENCY_MARKS = /₹|\b(?:rs|re|inr)(?![a-z])\.?|\/-/gi;
/** Digits are ungrouped, or grouped as in 1,200,000 or 12,00,000. */
const DECIMAL_NUMBER =
  /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?|\.\d+)(?:e[+-]?\d\d?)?$/i;
const DECIMAL_COMMA_NUMBER = /^[+-]?[\d.]+,\d+$/;
const POINT_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;
const AMOUNT_UNITS = [
  { pattern: /(?<![a-z])cr(?:ore)?s?\b\.?/i, rupees: CRORE },
  { pattern: /(?<![a-z])la(?:kh|c)s?\b\.?/i, rupees: LAKH },
  { pattern: /(?<![a-z])(?:million|mn)s?\b\.?/i, rupees: 1e6 },
  { pattern: /(?<![a-z])(?:billion|bn)s?\b\.?/i, rupees: 1e9 },
];

/** Parses `numberText`, which is `cellText` without its units. */
function parseDigits(numberText: string, cellText: string): number {
  const signedText = numberText
    .trim()
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^[-−–] */, '-')
    .replace(/^\+ */, '');
  if (DECIMAL_NUMBER.test(signedText)) {
    return roundToExactDigits(Number(signedText.replaceAll(',', '')));
  }
  throw new CellError(
    cellText,
    DECIMAL_COMMA_NUMBER.test(signedText)
      ? 'has a decimal comma; use a decimal point'
      : 'is not a number',
  );
}

/** For rupees and counts, which never have three decimals. */
function parseUnambiguousDigits(numberText: string, cellText: string): number {
  if (POINT_GROUPED_NUMBER.test(numberText.trim())) {
    throw new CellError(cellText, 'is ambiguous; do not separate thousands with a point');
  }
  return parseDigits(numberText, cellText);
}

export function parseRupees(text: string): number {
  return parseUnambiguousDigits(text.replace(CURRENCY_MARKS, ''), text);
}

/** Ignores a trailing percentage, as in "₹12 (12.6%)". */
export function parseGmp(text: string): number {
  return parseRupees(text.replace(/(?<=\d) ?\([-−+\d.]+%\)$/, ''));
}

export function parseCount(text: string): number {
  const count = parseUnambiguousDigits(text.replace(/(?:shares?|lots?)$/i, ''), text);
  if (!Number.isInteger(count)) throw new CellError(text, 'is not a whole number');
  return count;
}

export function parseMultiple(text: string): number {
  return parseDigits(text.replace(/(?:x|×|times)$/i, ''), text);
}

export function parsePercent(text: string): number {
  const percent = parseDigits(text.replace(/%$/, ''), text);
  // A workbook stores a cell that displays 50% as 0.5.
  if (!text.endsWith('%') && percent !== 0 && Math.abs(percent) <= 1) {
    throw new CellError(text, 'is ambiguous; write 50% as the plain number 50, or as text with %');
  }
  return percent;
}

/** Returns crore. The unit is the cell's, else the one in `header`, else crore. */
export function parseCrore(text: string, header: string): number {
  const cellUnit = AMOUNT_UNITS.find(({ pattern }) => pattern.test(text));
  const unit = cellUnit ?? AMOUNT_UNITS.find(({ pattern }) => pattern.test(header));
  const numberText = text.replace(cellUnit?.pattern ?? '', '').replace(CURRENCY_MARKS, '');
  const amount = parseDigits(numberText, text);
  if (unit === undefined && amount >= CRORE) {
    throw new CellError(text, 'is too large for crore; write the amount in crore, not rupees');
  }
  return roundToExactDigits((amount * (unit?.rupees ?? CRORE)) / CRORE);
}

/** Reads two prices joined by "to" or a dash, or one price as a fixed-price band. */
export function parsePriceBand(text: string): PriceBand {
  const priceTexts = text.replace(CURRENCY_MARKS, '').split(/to|[-–—−]/i);
  const [lowText = '', highText = lowText] = priceTexts;
  if (priceTexts.length > 2 || !priceTexts.every((priceText) => /\d/.test(priceText))) {
    throw new CellError(text, 'is not a price band such as "90 to 95"');
  }
  return {
    priceLow: parseUnambiguousDigits(lowText, text),
    priceHigh: parseUnambiguousDigits(highText, text),
  };
}
