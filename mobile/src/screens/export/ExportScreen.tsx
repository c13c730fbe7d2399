import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { useJournalStore } from '../../stores/storeHooks';
import { ExportForm } from './ExportForm';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactNode {
  const hasTrades = useJournalStore((state) => state.tradesById.size > 0);

  return (
    <Screen>
      <StackHeader title="Export trades" />
      <JournalGuard>
        {hasTrades ? (
          <ExportForm />
        ) : (
          <EmptyState
            icon="document-outline"
            title="Nothing to export"
            hint="Once your journal has a trade, you can share it as a CSV file."
          >
            <Button
              label="Add trade"
              icon="add"
              onPress={() => navigation.navigate('TradeEditor', {})}
            />
          </EmptyState>
        )}
      </JournalGuard>
    </Screen>
  );
}
