import { z } from 'zod';

import { chargeSettingsSchema, dayNoteSchema, MAX_TRADE_COUNT, tradeSchema } from '../journal';
import { prefsSchema } from '../prefs';
import { watchItemSchema } from '../watchlist';

const BACKUP_FORMAT = 'lotbook-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

function isUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = z.object({
  exportedAt: z.iso.datetime(),
  trades: z
    .array(tradeSchema)
    .max(MAX_TRADE_COUNT)
    .refine((trades) => isUnique(trades.map(({ id }) => id))),
  dayNotes: z.array(dayNoteSchema).refine((notes) => isUnique(notes.map(({ date }) => date))),
  watchlist: z.array(watchItemSchema).refine((items) => isUnique(items.map(({ ipoId }) => ipoId))),
  chargeSettings: chargeSettingsSchema,
  prefs: prefsSchema,
});

export type Backup = z.output<typeof backupSchema>;

export type BackupParseResult =
  | { status: 'parsed'; backup: Backup }
  | { status: 'notBackup' | 'truncated' | 'newerVersion' }
  | { status: 'invalidField'; fieldPath: string };

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** Validates the whole file. One invalid record rejects it, so that a restore is never partial. */
export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    // `trim` also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { status: text.includes(BACKUP_FORMAT) ? 'truncated' : 'notBackup' };
  }
  const header = headerSchema.safeParse(json).data;
  if (header === undefined) return { status: 'notBackup' };
  if (header.version > BACKUP_VERSION) return { status: 'newerVersion' };

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error)
    return { status: 'invalidField', fieldPath: z.core.toDotPath(error.issues[0]?.path ?? []) };
  return { status: 'parsed', backup };
}
