import {
  buildClockTime,
  buildIsoDate,
  getIndiaDate,
  MONTHS_PER_YEAR,
  type ClockTime,
  type IsoDate,
} from '@lotbook/core';
import { z } from 'zod';

import { CellError } from './CellError';

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_SUFFIX = /(?:T|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?$/i;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/i;
// These patterns apply to text whose separators have become single spaces.
const DATE_FORMATS = [
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?)$/,
  /^(?<day>\d\d?) (?<month>\d\d?|[a-z]{3,}) (?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?) (?<year>\d{4}|\d\d)$/,
];
const NUMERIC_DATE = /^(?<first>\d\d?) (?<second>\d\d?) \d+$/;
const DATE_WITHOUT_YEAR = /^(?:\d\d? (?:\d\d?|[a-z]{3,})|[a-z]{3,} \d\d?)$/;
const SERIAL_DATE = /^\d{5}(?: \d+)?$/;

/** A spreadsheet program with a month-first locale swaps these two numbers as they are typed. */
const WORKBOOK_DATE = /^\d{4}-(?<second>\d\d)-(?<first>\d\d)T00:00:00$/;
/** A workbook's time cell is read with a placeholder date. */
const TIME_OF_DAY =
  /^(?:[\d-]{10}T)?(?<hour>\d\d?)(?:[:.](?<minute>[0-5]\d)(?::\d\d)?)? ?(?:(?<meridiem>[ap])\.?m\.?)?$/i;

const timestampSchema = z.iso.datetime({ offset: true });

function normalizeDateText(text: string): string {
  return text
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(/[\s,./–-]+/g, ' ')
    .toLowerCase();
}

/** Reads an ISO date, a date with a month name, or a day-first numeric date. */
export function parseDate(text: string): IsoDate {
  if (timestampSchema.safeParse(text).success) return getIndiaDate(Date.parse(text));
  const dateText = normalizeDateText(text);
  if (DATE_WITHOUT_YEAR.test(dateText)) {
    throw new CellError(text, 'has no year; write a date such as 21-Oct-2026');
  }
  if (SERIAL_DATE.test(dateText)) {
    throw new CellError(text, 'is a spreadsheet serial number; format the column as dates');
  }

  const parts = DATE_FORMATS.find((format) => format.test(dateText))?.exec(dateText)?.groups;
  const { year, month, day } = parts ?? {};
  const date = buildIsoDate(year, month, day);
  if (date !== null) return date;
  const isMonthFirst = NUMERIC_DATE.test(dateText) && buildIsoDate(year, day, month) !== null;
  throw new CellError(
    text,
    isMonthFirst
      ? 'is month-first; write every date in the column day-first, or as 21-Oct-2026'
      : 'is not a date such as 21-Oct-2026',
  );
}

/**
 * Detects month-first dates that are each valid day-first too. The dates of one issue are days
 * apart, so 01/05/2027 and 01/07/2027 are not 1 May and 1 July.
 */
export function isScheduleMonthFirst(dateTexts: readonly string[]): boolean {
  const dates = dateTexts
    .map((text) => (WORKBOOK_DATE.exec(text) ?? NUMERIC_DATE.exec(normalizeDateText(text)))?.groups)
    .filter((groups) => groups !== undefined);
  const firstNumbers = new Set(dates.map(({ first }) => Number(first)));
  const secondNumbers = new Set(dates.map(({ second }) => Number(second)));
  const isFirstNumberMonth = Number(dates[0]?.first) <= MONTHS_PER_YEAR;
  return isFirstNumberMonth && firstNumbers.size === 1 && secondNumbers.size > 1;
}

export function parseClockTime(text: string): ClockTime {
  const { hour, minute, meridiem } = TIME_OF_DAY.exec(text)?.groups ?? {};
  const time = buildClockTime(Number(hour), minute ?? '00', meridiem);
  // A bare "5" could be 05:00 or 17:00.
  if (time !== null && (minute !== undefined || meridiem !== undefined)) return time;
  throw new CellError(text, 'is not a time such as 17:00 or 5 PM');
}
