import { z } from 'zod';

import { MAX_PRICE_DECIMALS } from './paise';

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^([1-9]\d?(,\d\d)*|[1-9]\d{0,2}(,\d{3})*),\d{3}(\.\d*)?$/;
// iOS's decimal pad offers only a comma in some regions.
const DECIMAL_COMMA_NUMBER = /^\d*,\d{1,2}$/;

function toPlainNumberText(text: string): string | null {
  if (PLAIN_NUMBER.test(text)) return text;
  if (GROUPED_NUMBER.test(text)) return text.replaceAll(',', '');
  if (DECIMAL_COMMA_NUMBER.test(text)) return text.replace(',', '.');
  return null;
}

/** Parses "1,00,000", "100,000", "₹ 1500.50" or "99,5". Returns null for any other form of `text`. */
export function parseNumericField(text: string): number | null {
  const plainText = toPlainNumberText(text.trim().replace(/^₹\s*/, ''));
  if (plainText === null) return null;
  const value = Number(plainText);
  return Number.isFinite(value) ? value : null;
}

/** Returns the text that `parseNumericField` reads as `value`, or "" for null. */
export function formatNumericField(value: number | null): string {
  if (value === null) return '';
  // `String` gives a tiny value an exponent, and `toFixed` shows a large one's representation error.
  return value < 1 ? value.toFixed(MAX_PRICE_DECIMALS).replace(/\.?0+$/, '') : String(value);
}

/** As `formatNumericField`, with a single decimal padded to paise: "95", "99.50", "333.333". */
export function formatRupeeField(rupees: number | null): string {
  return formatNumericField(rupees).replace(/\.\d$/, (decimals) => `${decimals}0`);
}

const numericTextSchema = z.string().transform((text, context) => {
  const value = parseNumericField(text);
  if (value === null && text.trim() !== '') context.addIssue('Enter a number, like 1,500 or 99.50');
  return value;
});

/** Returns the schema of a text field whose number `valueSchema` validates. Blank text is null. */
export function createNumericFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return numericTextSchema.transform((value): unknown => value).pipe(valueSchema);
}
