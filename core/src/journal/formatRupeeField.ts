import { formatNumericField } from './numericField';

/** As `formatNumericField`, with a single decimal padded to paise: "95", "99.50", "333.333333". */
export function formatRupeeField(rupees: number | null): string {
  return formatNumericField(rupees).replace(/\.\d$/, (decimals) => `${decimals}0`);
}
