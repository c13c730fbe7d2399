import {
  addDaysToDate,
  getIndiaInstantMs,
  getIndiaTime,
  getWeekRange,
  type IsoDate,
} from '@lotbook/core';

// Figures count for an update from its `startTime`, so a late update does not satisfy the next one.
const MORNING_UPDATE = { startTime: '00:00', dueTime: '12:00' };
const EVENING_UPDATE = { startTime: '16:00', dueTime: '20:00' };
const MONDAY_TO_FRIDAY_DAY_COUNT = 4;

export interface ScheduledUpdate {
  startMs: number;
  dueMs: number;
}

/** Returns `date` itself from Monday to Friday, and the preceding Friday on a weekend. */
export function getLatestWeekday(date: IsoDate): IsoDate {
  const friday = addDaysToDate(getWeekRange(date).startDate, MONDAY_TO_FRIDAY_DAY_COUNT);
  return date > friday ? friday : date;
}

/** Returns the start of the morning or evening update to which `instantMs` belongs. */
export function getUpdateStartMs(instantMs: number): number {
  const { date, time } = getIndiaTime(instantMs);
  const update = time < EVENING_UPDATE.startTime ? MORNING_UPDATE : EVENING_UPDATE;
  return getIndiaInstantMs(date, update.startTime);
}

/** Returns the most recent update whose deadline has passed. */
export function getLatestDueUpdate(nowMs: number): ScheduledUpdate {
  const now = getIndiaTime(nowMs);
  const isBeforeFirstDeadline = now.time < MORNING_UPDATE.dueTime;
  const date = getLatestWeekday(isBeforeFirstDeadline ? addDaysToDate(now.date, -1) : now.date);
  const isEveningDue = date < now.date || now.time >= EVENING_UPDATE.dueTime;
  const { startTime, dueTime } = isEveningDue ? EVENING_UPDATE : MORNING_UPDATE;
  return { startMs: getIndiaInstantMs(date, startTime), dueMs: getIndiaInstantMs(date, dueTime) };
}
