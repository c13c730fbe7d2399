import { listDatesInRange, type DateRange, type IsoDate } from '../time';
import { getEventDate, IPO_EVENT_TYPES, type IpoEventType } from './ipoEvents';
import type { Ipo } from './ipoSchema';

export interface CalendarEvent {
  ipo: Ipo;
  eventType: IpoEventType;
}

export interface CalendarDay {
  date: IsoDate;
  /** Openings, then closings, allotments and listings. */
  events: CalendarEvent[];
}

/** Returns every day of `range`, including those without events. */
export function listCalendarDays(ipos: readonly Ipo[], range: DateRange): CalendarDay[] {
  const days = listDatesInRange(range).map((date): CalendarDay => ({ date, events: [] }));
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  for (const eventType of IPO_EVENT_TYPES) {
    for (const ipo of ipos) {
      const date = getEventDate(ipo, eventType);
      if (date !== null) daysByDate.get(date)?.events.push({ ipo, eventType });
    }
  }
  return days;
}
