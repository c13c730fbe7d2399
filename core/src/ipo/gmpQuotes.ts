import type { Ipo } from './ipoSchema';

export interface GmpQuote {
  atMs: number;
  gmp: number;
}

/** Returns `ipo.gmpHistory`, oldest first. */
export function listGmpQuotes(ipo: Ipo): GmpQuote[] {
  return ipo.gmpHistory
    .map(({ at, gmp }) => ({ atMs: Date.parse(at), gmp }))
    .sort((first, second) => first.atMs - second.atMs);
}
