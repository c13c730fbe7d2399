import type { PropsWithChildren, ReactNode } from 'react';

import { useChargeSettingsStore, useJournalStore } from '../stores/storeHooks';
import { LoadFailureState } from './LoadFailureState';
import { Skeleton } from './Skeleton';

/** Renders `children` once the journal and the charge settings that price it have loaded. */
export function JournalGuard({ children }: PropsWithChildren): ReactNode {
  const journalStatus = useJournalStore((state) => state.loadStatus);
  const loadJournal = useJournalStore((state) => state.loadJournal);
  const settingsStatus = useChargeSettingsStore((state) => state.loadStatus);
  const loadSettings = useChargeSettingsStore((state) => state.loadValue);
  const loadStatus = journalStatus === 'loaded' ? settingsStatus : journalStatus;

  function retryLoad(): void {
    void loadJournal();
    void loadSettings();
  }

  if (loadStatus === 'loaded') return children;
  if (loadStatus === 'loading') return <Skeleton label="Loading journal" />;
  return <LoadFailureState failure={loadStatus} subject="journal" onRetry={retryLoad} />;
}
