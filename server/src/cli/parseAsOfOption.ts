import { INDIA_OFFSET } from '@lotbook/core';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

const OFFSET_SUFFIX = /(?:Z|[+-]\d\d:\d\d)$/;

const timestampSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: -1 }),
]);

/** Returns the instant of an ISO date and time, which is India time unless it has an offset. */
export function parseAsOfOption(text: string): number {
  const offset = OFFSET_SUFFIX.test(text) ? '' : INDIA_OFFSET;
  const timestamp = `${text.replace(' ', 'T')}${offset}`;
  if (timestampSchema.safeParse(timestamp).success) return Date.parse(timestamp);
  throw new InvalidArgumentError(
    'Expected a date and time, such as 2027-01-12T19:00 (IST) or 2027-01-12T13:30:00Z.',
  );
}
