import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES, parseBackup, type Backup } from '@lotbook/core';

import type { PickedFile } from '../../services/Services';

type BackupReadResult =
  { status: 'parsed'; backup: Backup } | { status: 'failed'; message: string };

const FAILURE_MESSAGES = {
  tooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, so it is not a Lotbook backup.`,
  notBackup: 'This is not a Lotbook backup. Choose a file whose name starts with “lotbook-backup”.',
  truncated: 'This backup is incomplete or damaged. Download or copy it again.',
  newerVersion: 'This backup was made by a newer Lotbook. Update the app, then restore it.',
};

/** Rejects if `file` cannot be read. */
export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES)
    return { status: 'failed', message: FAILURE_MESSAGES.tooLarge };
  const result = parseBackup(await file.readText());
  if (result.status === 'parsed') return result;
  const message =
    result.status === 'invalidField'
      ? `This backup is damaged at “${result.fieldPath}”. Choose another copy.`
      : FAILURE_MESSAGES[result.status];
  return { status: 'failed', message };
}
