import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Backup and restore" />
    </Screen>
  );
}
