import { z } from 'zod';

import { OperatorError } from './OperatorError';

type Environment = Partial<Record<string, string>>;

export interface ServerConfig {
  host: string;
  port: number;
  historyDayCount: number;
  isGmpIncluded: boolean;
}

const MAX_PORT = 65_535;
const MAX_HISTORY_DAY_COUNT = 100_000;

function defineIntegerVariable(maximum: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from 0 to ${maximum}`).int().min(0).max(maximum);
}

const serverEnvironmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: defineIntegerVariable(MAX_PORT).default(4000),
  FEED_HISTORY_DAYS: defineIntegerVariable(MAX_HISTORY_DAY_COUNT).default(180),
  FEED_INCLUDE_GMP: z.stringbool('must be true or false').default(true),
});

/** Throws an `OperatorError` that names every invalid variable. An empty variable counts as unset. */
export function parseServerConfig(environment: Environment): ServerConfig {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim() !== '');
  const { data, error } = serverEnvironmentSchema.safeParse(Object.fromEntries(setVariables));
  if (error !== undefined) {
    const messages = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${message}, received ${JSON.stringify(environment[name])}`;
    });
    throw new OperatorError(messages.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    historyDayCount: data.FEED_HISTORY_DAYS,
    isGmpIncluded: data.FEED_INCLUDE_GMP,
  };
}

/** The error omits the value, which can contain a password. */
export function parseDatabaseUrl({ DATABASE_URL = '' }: Environment): string {
  if (/^postgres(ql)?:\/\//.test(DATABASE_URL)) return DATABASE_URL;
  throw new OperatorError(
    'DATABASE_URL must be set to a PostgreSQL URL, such as postgres://user@localhost:5432/lotbook',
  );
}
