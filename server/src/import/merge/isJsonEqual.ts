/** Compares two values as they would be stored. The schema fixes the order of their keys. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
