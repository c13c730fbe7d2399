import type { Ipo } from './ipoSchema';

export type Anchor = Ipo['anchors'][number];

/** Returns the anchor investors, largest first, and those with unknown `shares` last. */
export function listAnchorsBySize(ipo: Ipo): Anchor[] {
  return [...ipo.anchors].sort((first, second) => (second.shares ?? -1) - (first.shares ?? -1));
}
