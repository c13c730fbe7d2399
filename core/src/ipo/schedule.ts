import {
  formatClockTime,
  formatWeekdayDate,
  type ClockTime,
  type IndiaTime,
  type IsoDate,
} from '../time';
import { UNKNOWN_FIGURE } from '../money';
import { getDateAfterClose, getEventDate, getEventTime, type IpoEventType } from './ipoEvents';
import { TO_BE_ANNOUNCED } from './ipoFormat';
import type { Ipo } from './ipoSchema';
import { hasReached } from './ipoStatus';

const MANDATE_DEADLINE_TIME = '17:00';
/** A step without a time lasts its whole day. */
const END_OF_DAY = '24:00';

interface Milestone {
  label: string;
  date: IsoDate | null;
  time: ClockTime | null;
}

export interface ScheduleStep extends Milestone {
  state: 'done' | 'next' | 'pending';
}

function buildEventMilestone(ipo: Ipo, eventType: IpoEventType, label: string): Milestone {
  return { label, date: getEventDate(ipo, eventType), time: getEventTime(ipo, eventType) };
}

/** Returns null for a deadline that an extension of `closeDate` has overtaken. */
function getMandateDate({ mandateDeadline, closeDate }: Ipo): IsoDate | null {
  const isOvertaken = mandateDeadline !== null && closeDate !== null && mandateDeadline < closeDate;
  return isOvertaken ? null : mandateDeadline;
}

function listMilestones(ipo: Ipo): Milestone[] {
  return [
    buildEventMilestone(ipo, 'open', 'Opens'),
    buildEventMilestone(ipo, 'close', 'Closes'),
    { label: 'UPI mandate deadline', date: getMandateDate(ipo), time: MANDATE_DEADLINE_TIME },
    buildEventMilestone(ipo, 'allotment', 'Allotment'),
    { label: 'Refunds', date: getDateAfterClose(ipo, ipo.refundDate), time: null },
    { label: 'Shares credited', date: getDateAfterClose(ipo, ipo.creditDate), time: null },
    buildEventMilestone(ipo, 'listing', 'Listing'),
  ];
}

/**
 * Returns the seven steps, or none if the issue has no date or is withdrawn or postponed.
 * A step without a date is done once a later step is.
 */
export function listScheduleSteps(ipo: Ipo, now: IndiaTime): ScheduleStep[] {
  const milestones = listMilestones(ipo);
  if (ipo.issueState !== 'ACTIVE' || milestones.every(({ date }) => date === null)) return [];

  const hasEnded = ({ date, time }: Milestone): boolean =>
    hasReached(now, date, time ?? END_OF_DAY);
  const nextMilestone = milestones.find(
    (milestone) => milestone.date !== null && !hasEnded(milestone),
  );
  return milestones.map((milestone, index) => {
    if (milestone === nextMilestone) return { ...milestone, state: 'next' };
    const isDone =
      milestone.date === null ? milestones.slice(index).some(hasEnded) : hasEnded(milestone);
    return { ...milestone, state: isDone ? 'done' : 'pending' };
  });
}

/** Returns "Wed, 13 Jan · 5 PM". An unknown date is "TBA" until its step is done. */
export function formatStepDate({ date, time, state }: ScheduleStep, today: IsoDate): string {
  if (date === null) return state === 'done' ? UNKNOWN_FIGURE : TO_BE_ANNOUNCED;
  const dateText = formatWeekdayDate(date, today);
  return time === null ? dateText : `${dateText} · ${formatClockTime(time)}`;
}
