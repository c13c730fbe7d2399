import { countDaysBetween, type IndiaTime, type IsoDate } from '../time';
import { getEventDate, IPO_EVENT_LABELS, IPO_EVENT_TYPES, type IpoEventType } from './ipoEvents';
import type { Ipo } from './ipoSchema';
import { ISSUE_CLOSE_TIME } from './ipoStatus';

export interface Countdown {
  eventType: IpoEventType;
  /** Calendar days from today to the event. */
  dayCount: number;
}

const MAX_COUNTDOWN_DAY_COUNT = 7;

function hasEventEnded(ipo: Ipo, eventType: IpoEventType, date: IsoDate, now: IndiaTime): boolean {
  if (date !== now.date) return date < now.date;
  if (eventType === 'open') return ipo.closeDate === date && now.time >= ipo.bidStartTime;
  if (eventType === 'close') return now.time >= ISSUE_CLOSE_TIME;
  return false;
}

/** Returns the nearest event that has not ended, or null if there is none within 7 days. */
export function getCountdown(ipo: Ipo, now: IndiaTime): Countdown | null {
  for (const eventType of IPO_EVENT_TYPES) {
    const date = getEventDate(ipo, eventType);
    if (date === null || hasEventEnded(ipo, eventType, date, now)) continue;
    const dayCount = countDaysBetween(now.date, date);
    return dayCount <= MAX_COUNTDOWN_DAY_COUNT ? { eventType, dayCount } : null;
  }
  return null;
}

export function formatCountdown({ eventType, dayCount }: Countdown): string {
  const label = IPO_EVENT_LABELS[eventType];
  if (dayCount === 0) return `${label} today`;
  if (dayCount === 1) return `${label} tomorrow`;
  return `${label} in ${dayCount} days`;
}
