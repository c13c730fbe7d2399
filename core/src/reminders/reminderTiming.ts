import { getEventDate, IPO_EVENT_TYPES, type Ipo, type IpoEventType } from '../ipo';
import { addDaysToDate, getIndiaDate, getIndiaInstantMs, type ClockTime } from '../time';
import { listEnabledEventTypes, type WatchItem } from '../watchlist';

/** When each reminder fires, in India time, relative to its event. */
export const REMINDER_SCHEDULE: Record<IpoEventType, { daysBefore: number; time: ClockTime }> = {
  open: { daysBefore: 0, time: '09:00' },
  close: { daysBefore: 0, time: '09:00' },
  allotment: { daysBefore: 0, time: '09:00' },
  listing: { daysBefore: 1, time: '19:00' },
};

export type ReminderTiming =
  { status: 'upcoming'; fireAtMs: number } | { status: 'awaitingDate' | 'passed' | 'withdrawn' };

/** Returns null if the event has no date. */
export function getReminderInstantMs(ipo: Ipo, eventType: IpoEventType): number | null {
  const eventDate = getEventDate(ipo, eventType);
  if (eventDate === null) return null;
  const { daysBefore, time } = REMINDER_SCHEDULE[eventType];
  return getIndiaInstantMs(addDaysToDate(eventDate, -daysBefore), time);
}

function hasLaterEventOccurred(ipo: Ipo, eventType: IpoEventType, nowMs: number): boolean {
  return IPO_EVENT_TYPES.slice(IPO_EVENT_TYPES.indexOf(eventType) + 1)
    .map((laterEventType) => getEventDate(ipo, laterEventType))
    .some((date) => date !== null && date <= getIndiaDate(nowMs));
}

export function getReminderTiming(
  ipo: Ipo,
  eventType: IpoEventType,
  nowMs: number,
): ReminderTiming {
  if (ipo.issueState === 'WITHDRAWN') return { status: 'withdrawn' };
  const fireAtMs = getReminderInstantMs(ipo, eventType);
  if (fireAtMs === null) {
    return { status: hasLaterEventOccurred(ipo, eventType, nowMs) ? 'passed' : 'awaitingDate' };
  }
  return fireAtMs > nowMs ? { status: 'upcoming', fireAtMs } : { status: 'passed' };
}

/** Returns whether a reminder with this timing can still fire. */
export function isReminderAvailable({ status }: ReminderTiming): boolean {
  return status === 'upcoming' || status === 'awaitingDate';
}

/** Returns the timing of each enabled reminder that can still fire, in event order. */
export function listActiveReminders(item: WatchItem, ipo: Ipo, nowMs: number): ReminderTiming[] {
  return listEnabledEventTypes(item)
    .map((eventType) => getReminderTiming(ipo, eventType, nowMs))
    .filter(isReminderAvailable);
}

export function countActiveReminders(
  items: readonly WatchItem[],
  iposById: ReadonlyMap<string, Ipo>,
  nowMs: number,
): number {
  return items.flatMap((item) => {
    const ipo = iposById.get(item.ipoId);
    return ipo ? listActiveReminders(item, ipo, nowMs) : [];
  }).length;
}
