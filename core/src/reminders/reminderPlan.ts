import { formatCountdown, getEventTime, type Ipo, type IpoEventType } from '../ipo';
import type { Prefs } from '../prefs';
import { formatClockTime, getIndiaDate } from '../time';
import { listEnabledEventTypes, type WatchItem } from '../watchlist';
import { buildNotificationId, type NotificationContent } from './notificationContent';
import { getReminderInstantMs, REMINDER_SCHEDULE } from './reminderTiming';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

const EVENT_DESCRIPTIONS: Record<IpoEventType, string> = {
  open: 'Bidding starts',
  close: 'Bidding ends',
  allotment: 'The registrar usually publishes the result by late evening',
  listing: 'Trading starts',
};

export interface Reminder extends NotificationContent {
  fireAtMs: number;
}

export interface ReminderSources {
  watchlist: readonly WatchItem[];
  /** Null while there is no feed. */
  iposById: ReadonlyMap<string, Ipo> | null;
  prefs: Prefs;
}

interface ReminderPlan {
  /** The reminders that must be pending, soonest first. */
  reminders: Reminder[];
  /** The reminders that must be neither scheduled nor cancelled. */
  retainedIds: string[];
}

function buildReminder(ipo: Ipo, eventType: IpoEventType): Reminder | null {
  const fireAtMs = getReminderInstantMs(ipo, eventType);
  if (fireAtMs === null) return null;
  const countdown = { eventType, dayCount: REMINDER_SCHEDULE[eventType].daysBefore };
  const eventTime = getEventTime(ipo, eventType);
  const timeText = eventTime === null ? '' : ` at ${formatClockTime(eventTime)} IST`;
  return {
    id: buildNotificationId(ipo.id, eventType),
    fireAtMs,
    // The name comes last, because the system truncates a long title.
    title: `${formatCountdown(countdown)}: ${ipo.name}`,
    body: `${EVENT_DESCRIPTIONS[eventType]}${timeText}.`,
  };
}

function listDatedReminders(item: WatchItem, ipo: Ipo | undefined): Reminder[] {
  if (ipo === undefined) return [];
  return listEnabledEventTypes(item).flatMap((eventType) => buildReminder(ipo, eventType) ?? []);
}

function listReminderIds(item: WatchItem): string[] {
  return listEnabledEventTypes(item).map((eventType) => buildNotificationId(item.ipoId, eventType));
}

export function planReminders(
  { watchlist, iposById, prefs }: ReminderSources,
  nowMs: number,
): ReminderPlan {
  if (!prefs.alertWatchlist) return { reminders: [], retainedIds: [] };
  if (iposById === null) return { reminders: [], retainedIds: watchlist.flatMap(listReminderIds) };

  const reminders = watchlist.flatMap((item) => listDatedReminders(item, iposById.get(item.ipoId)));
  const today = getIndiaDate(nowMs);
  return {
    reminders: reminders
      .filter(({ fireAtMs }) => fireAtMs > nowMs)
      .sort((first, second) => first.fireAtMs - second.fireAtMs)
      .slice(0, MAX_SCHEDULED_REMINDER_COUNT),
    // Android may still be about to deliver a reminder that came due earlier today.
    retainedIds: reminders
      .filter(({ fireAtMs }) => fireAtMs <= nowMs && getIndiaDate(fireAtMs) === today)
      .map(({ id }) => id),
  };
}
