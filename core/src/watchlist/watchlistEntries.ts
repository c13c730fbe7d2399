import { getEventDate, getIpoStatus, isBeforeClose, type Ipo } from '../ipo';
import { compareDates, type IsoDate } from '../time';
import type { WatchItem } from './watchItem';

export type WatchlistSortOrder = 'recentlyAdded' | 'closingDate';

export interface WatchlistEntry {
  item: WatchItem;
  /** Null if the issue has left the feed. */
  ipo: Ipo | null;
}

function getCloseDate({ ipo }: WatchlistEntry): IsoDate | null {
  return ipo && getEventDate(ipo, 'close');
}

/** Issues still to close come first, soonest first; then closed ones, newest first; then the rest. */
function sortByClosingDate(entries: readonly WatchlistEntry[], nowMs: number): WatchlistEntry[] {
  const closingEntries: WatchlistEntry[] = [];
  const closedEntries: WatchlistEntry[] = [];
  for (const entry of entries) {
    const isClosing = entry.ipo !== null && isBeforeClose(getIpoStatus(entry.ipo, nowMs));
    (isClosing ? closingEntries : closedEntries).push(entry);
  }
  closingEntries.sort((first, second) => compareDates(getCloseDate(first), getCloseDate(second)));
  // The empty string precedes every date, so an unknown date sorts last.
  closedEntries.sort((first, second) =>
    compareDates(getCloseDate(second) ?? '', getCloseDate(first) ?? ''),
  );
  return [...closingEntries, ...closedEntries];
}

/** Joins `items` to their issues, in display order. */
export function listWatchlistEntries(
  items: readonly WatchItem[],
  iposById: ReadonlyMap<string, Ipo>,
  sortOrder: WatchlistSortOrder,
  nowMs: number,
): WatchlistEntry[] {
  const entries = items
    .map((item) => ({ item, ipo: iposById.get(item.ipoId) ?? null }))
    // `items` is in insertion order, which breaks a tie on `addedAt`.
    .reverse()
    .sort((first, second) => Date.parse(second.item.addedAt) - Date.parse(first.item.addedAt));
  return sortOrder === 'closingDate' ? sortByClosingDate(entries, nowMs) : entries;
}
