import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation, type TabParamList } from '../../navigation/routes';
import { useJournalStore } from '../../stores/storeHooks';
import { EmptyJournal } from './EmptyJournal';
import { TradeJournal } from './TradeJournal';

export function JournalScreen({ route }: BottomTabScreenProps<TabParamList, 'Journal'>): ReactNode {
  const importedAtMs = route.params?.importedAtMs;
  const navigation = useAppNavigation();
  const hasTrades = useJournalStore((state) => state.tradesById.size > 0);

  return (
    <Screen>
      <TabHeader title="Journal" subtitle="Stays on this phone">
        <IconButton
          icon="download-outline"
          label="Import tradebook"
          onPress={() => navigation.navigate('TradebookImport')}
        />
        <IconButton
          icon="share-outline"
          label="Export"
          onPress={() => navigation.navigate('Export')}
        />
      </TabHeader>
      <JournalGuard>
        {hasTrades ? (
          <TradeJournal
            key={importedAtMs}
            initialSelection={importedAtMs === undefined ? 'MONTH' : 'ALL_TIME'}
          />
        ) : (
          <EmptyJournal />
        )}
      </JournalGuard>
    </Screen>
  );
}
