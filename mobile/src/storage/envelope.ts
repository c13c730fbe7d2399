import { z } from 'zod';

/** Written into every stored value. Raise it, with a migration, when a stored shape changes. */
const STORAGE_SCHEMA_VERSION = 1;

/** A load outcome after which the stored data must not be overwritten. */
export type LoadFailure = 'readFailed' | 'newerVersion';

export type DecodeResult<Value> =
  | { status: 'loaded'; value: Value }
  | { status: 'missing' }
  | { status: 'corrupt'; text: string }
  | { status: 'newerVersion' };

const envelopeSchema = z.compile(z.object({ version: z.int(), value: z.unknown() }));

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: STORAGE_SCHEMA_VERSION, value });
}

export function decodeValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): DecodeResult<Value> {
  if (text === null) return { status: 'missing' };
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > STORAGE_SCHEMA_VERSION) return { status: 'newerVersion' };
    return { status: 'loaded', value: schema.parse(value) };
  } catch {
    return { status: 'corrupt', text };
  }
}

/** Returns the key that preserves the corrupt text of `key` when a valid value replaces it. */
export function getCorruptCopyKey(key: string): string {
  return `corrupt/${key}`;
}
