import { parseNumericField } from '../money';
import { MAX_LOT_COUNT } from './ipoSchema';

/** Returns null unless `text` is an integer from 1 to `MAX_LOT_COUNT`. */
export function parseLotCount(text: string): number | null {
  const value = parseNumericField(text);
  if (value === null || !Number.isInteger(value)) return null;
  return value >= 1 && value <= MAX_LOT_COUNT ? value : null;
}
