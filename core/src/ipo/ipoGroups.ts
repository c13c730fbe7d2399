import { compareDates, getIndiaTime } from '../time';
import { getCountdown, type Countdown } from './countdown';
import { getEventDate } from './ipoEvents';
import type { Ipo } from './ipoSchema';
import { getIpoStatusAt, type IpoStatus } from './ipoStatus';

export type IpoGroup = 'ONGOING' | 'UPCOMING' | 'ALLOTTED' | 'CLOSED';

/** An issue with the values that depend on the current time. */
export interface IpoListItem {
  ipo: Ipo;
  status: IpoStatus;
  countdown: Countdown | null;
}

function isAwaitingAllotment({ ipo, status }: IpoListItem): boolean {
  return status === 'CLOSED' && ipo.issueState === 'ACTIVE';
}

function compareNewestFirst(first: IpoListItem, second: IpoListItem): number {
  // The empty string precedes every date, so an unknown `closeDate` sorts last.
  return compareDates(second.ipo.closeDate ?? '', first.ipo.closeDate ?? '');
}

function sortClosedItems(items: IpoListItem[]): IpoListItem[] {
  items.sort(compareNewestFirst);
  return [
    ...items.filter(isAwaitingAllotment),
    ...items.filter((item) => !isAwaitingAllotment(item)),
  ];
}

/** Splits `ipos` into the list's four tabs, each in display order. LISTED belongs to CLOSED. */
export function groupIpos(ipos: readonly Ipo[], nowMs: number): Record<IpoGroup, IpoListItem[]> {
  const now = getIndiaTime(nowMs);
  const groups: Record<IpoGroup, IpoListItem[]> = {
    ONGOING: [],
    UPCOMING: [],
    ALLOTTED: [],
    CLOSED: [],
  };
  for (const ipo of ipos) {
    const status = getIpoStatusAt(ipo, now);
    const group = status === 'LISTED' ? 'CLOSED' : status;
    groups[group].push({ ipo, status, countdown: getCountdown(ipo, now) });
  }
  return {
    ONGOING: groups.ONGOING.sort((first, second) =>
      compareDates(first.ipo.closeDate, second.ipo.closeDate),
    ),
    UPCOMING: groups.UPCOMING.sort((first, second) =>
      compareDates(getEventDate(first.ipo, 'open'), getEventDate(second.ipo, 'open')),
    ),
    ALLOTTED: groups.ALLOTTED.sort((first, second) =>
      compareDates(getEventDate(first.ipo, 'listing'), getEventDate(second.ipo, 'listing')),
    ),
    CLOSED: sortClosedItems(groups.CLOSED),
  };
}
