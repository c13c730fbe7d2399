import { Mutex } from 'async-mutex';

import type { LoadFailure } from '../storage/envelope';
import type { StoreDependencies } from './StoreDependencies';

export type LoadStatus = 'loading' | 'loaded' | LoadFailure;

const WRITE_FAILURE_MESSAGE = 'Could not save. Free up space on your phone and try again.';
const LOAD_FAILURE_MESSAGES: Record<LoadFailure, string> = {
  readFailed:
    'Could not save, because your saved data could not be read. Restart Lotbook and try again.',
  newerVersion: 'Could not save, because your data is from a newer Lotbook. Update the app first.',
};

interface StorageQueueOptions {
  /** Reads storage into the store. Rejects if a read fails. */
  readState: () => Promise<'loaded' | 'newerVersion'>;
  onLoadStatusChange: (loadStatus: LoadStatus) => void;
}

interface StorageQueue {
  /** Reads the stored state unless it is already loaded. */
  runLoad: () => Promise<void>;
  /** Resolves to false, after showing an error toast, if `write` fails or may not run. */
  runWrite: (write: () => Promise<void>) => Promise<boolean>;
}

/** Refuses a write. Unlike that of other errors, its `message` is shown to the user. */
export class WriteRefusedError extends Error {}

/** Serialises one store's reads and writes, and allows no write until a load has succeeded. */
export function createStorageQueue(
  { services, showToast }: StoreDependencies,
  { readState, onLoadStatusChange }: StorageQueueOptions,
): StorageQueue {
  const mutex = new Mutex();
  let isLoaded = false;

  async function ensureLoaded(): Promise<'loaded' | LoadFailure> {
    if (isLoaded) return 'loaded';
    const loadStatus = await readState().catch((error: unknown) => {
      services.logError(error);
      return 'readFailed' as const;
    });
    isLoaded = loadStatus === 'loaded';
    onLoadStatusChange(loadStatus);
    return loadStatus;
  }

  return {
    async runLoad() {
      await mutex.runExclusive(ensureLoaded);
    },
    async runWrite(write) {
      try {
        await mutex.runExclusive(async () => {
          const loadStatus = await ensureLoaded();
          if (loadStatus !== 'loaded')
            throw new WriteRefusedError(LOAD_FAILURE_MESSAGES[loadStatus]);
          await write();
        });
        return true;
      } catch (error) {
        services.logError(error);
        const message = error instanceof WriteRefusedError ? error.message : WRITE_FAILURE_MESSAGE;
        showToast({ message, isError: true });
        return false;
      }
    },
  };
}
