import type { Ipo } from '@lotbook/core';

/** Supplies the issues that the HTTP app serves. */
export interface FeedSource {
  /** Returns the issues from memory, or null until the source's first load has succeeded. */
  getIpos(nowMs: number): readonly Ipo[] | null;
  /** Calls `listener` after the issues change. Returns a function that ends the subscription. */
  subscribe(listener: () => void): () => void;
}
