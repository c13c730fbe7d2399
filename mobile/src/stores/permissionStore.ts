import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../services/Services';
import type { StoreDependencies } from './StoreDependencies';

/** The permission to show notifications. */
export interface PermissionState {
  /** `requestable` can show the system prompt, while `denied` needs the system settings. */
  status: 'unknown' | 'requestable' | 'granted' | 'denied';
  refreshPermission: () => Promise<void>;
  /** Shows the system prompt unless the user has answered it. Resolves to whether it is granted. */
  ensurePermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export function createPermissionStore({
  services,
  showToast,
}: StoreDependencies & { services: Services }): StoreApi<PermissionState> {
  const { linkOpener, logError, notifier } = services;
  let pendingRequest: Promise<void> | null = null;
  // Android still reports `canAskAgain` on the foreground event that follows its first refusal.
  let hasUserRefused = false;

  function reportFailure(error: unknown, message: string): void {
    logError(error);
    showToast({ message, isError: true });
  }

  return createStore((set, get) => {
    async function readPermission(): Promise<void> {
      const { status, canAskAgain } = await notifier.getPermission();
      const isRequestable = status === 'denied' && canAskAgain && !hasUserRefused;
      set({ status: isRequestable ? 'requestable' : status });
    }

    async function requestPermission(): Promise<void> {
      try {
        const status = await notifier.requestPermission();
        hasUserRefused = status === 'denied';
        set({ status });
      } catch (error) {
        reportFailure(error, 'Could not turn on notifications. Try again.');
      }
    }

    return {
      status: 'unknown',
      refreshPermission: () => readPermission().catch(logError),
      async ensurePermission() {
        const { status } = get();
        if (status === 'unknown' || status === 'requestable') {
          pendingRequest ??= requestPermission();
          await pendingRequest;
          pendingRequest = null;
        }
        return get().status === 'granted';
      },
      openSettings: () =>
        linkOpener.openSettings().catch((error: unknown) => {
          reportFailure(error, 'Could not open Settings. Open it yourself and choose Lotbook.');
        }),
    };
  });
}
