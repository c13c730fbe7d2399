import { formatCount } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useJournalStore } from '../../stores/storeHooks';

export function CorruptRecordsBanner(): ReactNode {
  const corruptCount = useJournalStore((state) => state.corruptCount);
  if (corruptCount === 0) return null;
  return (
    <Banner
      icon="warning-outline"
      tone="warning"
      message={`${formatCount(corruptCount, 'record')} could not be read, so totals may be incomplete. Nothing was deleted. If you have a backup, restore it from More.`}
    />
  );
}
