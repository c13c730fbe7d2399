import { inspect } from 'node:util';

import { z } from 'zod';

import { OperatorError } from './OperatorError';

const UNREACHABLE_MESSAGE = 'Cannot reach PostgreSQL. Start it, or correct DATABASE_URL.';
const LOGIN_MESSAGE =
  'PostgreSQL refused the login. Correct the user and password in DATABASE_URL.';

// Keyed by SQLSTATE or system error code. The original messages can contain an IP address.
const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  '42P01': 'The database is not migrated. Run: npm run feed -- migrate',
  '3D000': 'The database in DATABASE_URL does not exist. Create it with createdb.',
  '42501': 'The user in DATABASE_URL lacks a privilege. Connect as the owner of the database.',
  '25006': 'The database in DATABASE_URL is read-only. Connect to the primary.',
  '28000': LOGIN_MESSAGE,
  '28P01': LOGIN_MESSAGE,
  '57P01': UNREACHABLE_MESSAGE,
  '57P03': UNREACHABLE_MESSAGE,
  ERR_INVALID_URL: 'DATABASE_URL is not a valid URL. Percent-encode the user and password.',
  EAI_AGAIN: UNREACHABLE_MESSAGE,
  ECONNREFUSED: UNREACHABLE_MESSAGE,
  ECONNRESET: UNREACHABLE_MESSAGE,
  ENOTFOUND: UNREACHABLE_MESSAGE,
  ETIMEDOUT: UNREACHABLE_MESSAGE,
};

// pg raises these without a code.
const LOST_CONNECTION = /^(Connection terminated|Query read timeout|Client has encountered)/;
const MISSING_PASSWORD = /^SASL:/;

const errorSchema = z.object({ code: z.string(), syscall: z.string(), message: z.string() });

/** Returns one line of advice for an expected failure, and the stack trace for any other. */
export function describeError(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  const { code = '', syscall, message = '' } = errorSchema.partial().safeParse(error).data ?? {};
  if (syscall === 'connect' || LOST_CONNECTION.test(message)) return UNREACHABLE_MESSAGE;
  if (MISSING_PASSWORD.test(message)) return LOGIN_MESSAGE;
  return MESSAGES_BY_CODE[code] ?? inspect(error);
}
