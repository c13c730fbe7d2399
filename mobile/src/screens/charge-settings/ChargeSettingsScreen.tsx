import type { ReactNode } from 'react';

import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { ChargeSettingsEditor } from './ChargeSettingsEditor';

export function ChargeSettingsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Charge settings" />
      <JournalGuard>
        <ChargeSettingsEditor />
      </JournalGuard>
    </Screen>
  );
}
