import type { Ipo } from '@lotbook/core';

import type { IpoFields } from '../IpoFields';
import { hasValue } from './mergeFields';

export interface FieldError {
  /** The field path, or an empty string if the error concerns the whole record. */
  path: string;
  message: string;
}

const POST_CLOSE_FIELDS = ['allotmentDate', 'refundDate', 'creditDate', 'listingDate'] as const;
const SCHEDULE_FIELDS = ['openDate', 'closeDate', ...POST_CLOSE_FIELDS] as const;
const STORABLE_ID = /^\P{C}{1,200}$/u;
const EARLIEST_DATE = '1990-01-01';

type ClearableField = (typeof POST_CLOSE_FIELDS)[number] | 'mandateDeadline';

/** Returns the stored dates that a later `closeDate` overtakes and that `fields` does not replace. */
export function listOvertakenFields(
  storedIpo: Ipo,
  mergedIpo: Ipo,
  fields: IpoFields,
): ClearableField[] {
  const { closeDate, mandateDeadline } = mergedIpo;
  if (closeDate === null || storedIpo.closeDate === null || closeDate <= storedIpo.closeDate) {
    return [];
  }

  const overtakenFields: ClearableField[] = [];
  if (
    mandateDeadline !== null &&
    mandateDeadline < closeDate &&
    !hasValue(fields.mandateDeadline)
  ) {
    overtakenFields.push('mandateDeadline');
  }
  let latestNewDate = closeDate;
  for (const field of POST_CLOSE_FIELDS) {
    const date = mergedIpo[field];
    if (date === null) continue;
    if (hasValue(fields[field])) latestNewDate = date;
    else if (date <= closeDate || date < latestNewDate) overtakenFields.push(field);
  }
  return overtakenFields;
}

function listScheduleErrors(ipo: Ipo, fields: IpoFields): FieldError[] {
  const schedule = SCHEDULE_FIELDS.flatMap((field) => {
    const date = ipo[field];
    return date === null ? [] : [{ field, date }];
  });
  return schedule.flatMap(({ field, date }, index) => {
    if (date < EARLIEST_DATE) {
      return { path: field, message: `${field} ${date} must be on or after ${EARLIEST_DATE}` };
    }
    const previous = schedule[index - 1];
    if (previous === undefined) return [];
    const isSameDayAllowed = previous.field !== 'closeDate';
    if (date > previous.date || (isSameDayAllowed && date === previous.date)) return [];
    const relation = isSameDayAllowed ? 'on or after' : 'after';
    return {
      path: hasValue(fields[field]) ? field : previous.field,
      message: `${field} ${date} must be ${relation} ${previous.field} ${previous.date}`,
    };
  });
}

/** Checks the ID and the order of the band and dates. Each error points at a value from `fields`. */
export function listConsistencyErrors(ipo: Ipo, fields: IpoFields): FieldError[] {
  const errors = listScheduleErrors(ipo, fields);
  if (ipo.priceLow !== null && ipo.priceHigh !== null && ipo.priceLow > ipo.priceHigh) {
    errors.push({
      path: hasValue(fields.priceLow) ? 'priceLow' : 'priceHigh',
      message: `priceLow ${ipo.priceLow} must not exceed priceHigh ${ipo.priceHigh}`,
    });
  }
  if (!STORABLE_ID.test(ipo.id)) {
    errors.push({ path: 'id', message: 'id must have at most 200 characters, all printable' });
  }
  return errors;
}
