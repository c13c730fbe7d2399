import {
  BOARD_LABELS,
  formatBiddingDates,
  formatPriceBand,
  getDateAfterClose,
  getIpoStatus,
  isBeforeClose,
  TO_BE_ANNOUNCED,
  type Ipo,
} from '../ipo';
import { formatWeekdayDate, getIndiaDate, type IsoDate } from '../time';
import { buildNotificationId, type NotificationContent } from './notificationContent';
import type { ReminderSources } from './reminderPlan';

const NEW_IPOS_NOTIFICATION_ID = 'newIpos';
const MAX_NAMED_IPO_COUNT = 3;

const STATE_CHANGE_MESSAGES: Record<Ipo['issueState'], string> = {
  ACTIVE: 'The issue is back on.',
  POSTPONED: 'The issue has been postponed.',
  WITHDRAWN: 'The issue has been withdrawn.',
};

/** Returns the text of each term whose change raises an alert, by label. */
function formatTerms(ipo: Ipo, today: IsoDate): Record<string, string> {
  function formatTermDate(date: IsoDate | null): string {
    return date === null ? TO_BE_ANNOUNCED : formatWeekdayDate(date, today);
  }
  return {
    'Price band': formatPriceBand(ipo),
    Opening: formatTermDate(ipo.openDate),
    Closing: formatTermDate(ipo.closeDate),
    Allotment: formatTermDate(getDateAfterClose(ipo, ipo.allotmentDate)),
    Listing: formatTermDate(getDateAfterClose(ipo, ipo.listingDate)),
    'UPI mandate deadline': formatTermDate(ipo.mandateDeadline),
    Refund: formatTermDate(getDateAfterClose(ipo, ipo.refundDate)),
    'Share credit': formatTermDate(getDateAfterClose(ipo, ipo.creditDate)),
  };
}

/** Returns one sentence for each change. The terms of an inactive issue are ignored. */
function describeChanges(previousIpo: Ipo, ipo: Ipo, today: IsoDate): string[] {
  const stateChanges =
    ipo.issueState === previousIpo.issueState ? [] : [STATE_CHANGE_MESSAGES[ipo.issueState]];
  if (ipo.issueState !== 'ACTIVE') return stateChanges;

  const previousTerms = formatTerms(previousIpo, today);
  const termChanges = Object.entries(formatTerms(ipo, today))
    .filter(([label, text]) => text !== previousTerms[label])
    .map(([label, text]) => `${label} is now ${text}.`);
  return [...stateChanges, ...termChanges];
}

function buildChangeAlert(previousIpo: Ipo, ipo: Ipo, today: IsoDate): NotificationContent | null {
  const changes = describeChanges(previousIpo, ipo, today);
  if (changes.length === 0) return null;
  return {
    id: buildNotificationId(ipo.id, 'changed'),
    title: `Update: ${ipo.name}`,
    body: changes.join(' '),
  };
}

function buildNewIpoAlert(ipos: readonly Ipo[], today: IsoDate): NotificationContent | null {
  const [firstIpo] = ipos;
  if (firstIpo === undefined) return null;
  if (ipos.length === 1) {
    const datesText = formatBiddingDates(firstIpo, today) ?? 'Dates TBA';
    return {
      id: buildNotificationId(firstIpo.id, 'added'),
      title: `New IPO: ${firstIpo.name}`,
      body: `${BOARD_LABELS[firstIpo.board]} · ${datesText}`,
    };
  }
  const names = ipos.slice(0, MAX_NAMED_IPO_COUNT).map(({ name }) => name);
  const remainderText = ipos.length > names.length ? ` and ${ipos.length - names.length} more` : '';
  return {
    id: NEW_IPOS_NOTIFICATION_ID,
    title: `${ipos.length} new IPOs`,
    body: `${names.join(', ')}${remainderText}`,
  };
}

/** Returns the alerts for a refresh. `previousIposById` is null on the first sync. */
export function listFeedAlerts(
  { watchlist, iposById, prefs }: ReminderSources,
  previousIposById: ReadonlyMap<string, Ipo> | null,
  nowMs: number,
): NotificationContent[] {
  if (iposById === null || previousIposById === null) return [];
  const today = getIndiaDate(nowMs);

  const changeAlerts = watchlist.map(({ ipoId }) => {
    const previousIpo = previousIposById.get(ipoId);
    const ipo = iposById.get(ipoId);
    return previousIpo && ipo ? buildChangeAlert(previousIpo, ipo, today) : null;
  });
  const newIpos = [...iposById.values()].filter(
    (ipo) => !previousIposById.has(ipo.id) && isBeforeClose(getIpoStatus(ipo, nowMs)),
  );
  return [
    ...(prefs.alertWatchlist ? changeAlerts : []),
    prefs.alertNewIpo ? buildNewIpoAlert(newIpos, today) : null,
  ].filter((alert) => alert !== null);
}
