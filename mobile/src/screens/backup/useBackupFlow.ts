import {
  getIndiaDate,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  planRestore,
  serializeBackup,
  type Backup,
  type RestorePlan,
} from '@lotbook/core';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { collectBackup, restoreBackup } from '../../stores/backupActions';
import { useStores, useToastStore } from '../../stores/storeHooks';
import { readBackupFile } from './readBackupFile';

type Operation = 'share' | 'open' | 'restore';

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

interface BackupFlow {
  activeOperation: Operation | null;
  errorMessage: string | null;
  preview: RestorePreview | null;
  shareBackup: () => void;
  openBackup: () => void;
  confirmRestore: (backup: Backup, shouldReplaceSettings: boolean) => void;
  cancelRestore: () => void;
}

const UNREADABLE_DATA_MESSAGE =
  'Some of your data could not be read. Restart Lotbook and try again.';
const OVERSIZED_BACKUP_MESSAGE = `Your journal is larger than the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. Export older trades as CSV and delete them.`;
const REJECTION_MESSAGES: Record<Operation, string> = {
  share: 'Could not create the backup. Free up space on your phone and try again.',
  open: 'Could not read that file. Choose a Lotbook backup that is saved on this phone.',
  restore: 'Could not finish the restore. Try again.',
};

/** Ends an operation. Its `message` is shown to the user. */
class BackupError extends Error {}

export function useBackupFlow(): BackupFlow {
  const stores = useStores();
  const { clock, filePicker, fileSharer, haptics, logError } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  function startOperation(operation: Operation, runOperation: () => Promise<void>): void {
    if (activeOperation !== null) return;
    setActiveOperation(operation);
    setErrorMessage(null);
    runOperation()
      .catch((error: unknown) => {
        logError(error);
        setErrorMessage(
          error instanceof BackupError ? error.message : REJECTION_MESSAGES[operation],
        );
      })
      .finally(() => setActiveOperation(null));
  }

  async function shareBackup(): Promise<void> {
    const nowMs = clock.getNowMs();
    const backup = await collectBackup(stores, nowMs);
    if (backup === null) throw new BackupError(UNREADABLE_DATA_MESSAGE);
    const text = serializeBackup(backup);
    // `readBackupFile` rejects a larger file, so it could never be restored.
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES)
      throw new BackupError(OVERSIZED_BACKUP_MESSAGE);
    const name = `lotbook-backup-${getIndiaDate(nowMs)}.json`;
    await fileSharer.shareFile({ name, mimeType: 'application/json', text });
  }

  async function openBackup(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file === null) return;
    const result = await readBackupFile(file);
    if (result.status === 'failed') throw new BackupError(`${result.message} Nothing was changed.`);
    const deviceRecords = await collectBackup(stores, clock.getNowMs());
    if (deviceRecords === null) throw new BackupError(UNREADABLE_DATA_MESSAGE);
    setPreview({ backup: result.backup, plan: planRestore(result.backup, deviceRecords) });
  }

  async function confirmRestore(backup: Backup, shouldReplaceSettings: boolean): Promise<void> {
    if (!(await restoreBackup(stores, backup, { shouldReplaceSettings }))) return;
    haptics.playSuccess();
    showToast({ message: 'Backup restored' });
    setPreview(null);
  }

  return {
    activeOperation,
    errorMessage,
    preview,
    shareBackup: () => startOperation('share', shareBackup),
    openBackup: () => startOperation('open', openBackup),
    confirmRestore: (backup, shouldReplaceSettings) =>
      startOperation('restore', () => confirmRestore(backup, shouldReplaceSettings)),
    cancelRestore: () => setPreview(null),
  };
}
