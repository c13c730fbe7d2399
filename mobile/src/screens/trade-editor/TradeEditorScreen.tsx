import { convertTradeToForm, createEmptyTradeForm, createIpoTradeForm } from '@lotbook/core';
import { useRef, type ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TradeGuard } from '../../components/journal/TradeGuard';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { useJournalStore, useToday } from '../../stores/storeHooks';
import { TradeEditor } from './TradeEditor';
import { useLinkedIpo } from './useLinkedIpo';
import type { TradeActions } from './useTradeActions';

function NewTradeEditor({ ipoId, date }: RootStackParamList['TradeEditor']): ReactNode {
  const today = useToday();
  const { ipo } = useLinkedIpo(ipoId ?? null);
  const defaultDate = date !== undefined && date < today ? date : today;
  const initialValues =
    ipo === undefined ? createEmptyTradeForm(defaultDate) : createIpoTradeForm(ipo, today);
  return (
    <TradeEditor existingTrade={null} initialValues={initialValues} defaultSellDate={defaultDate} />
  );
}

export function TradeEditorScreen({ route }: RootScreenProps<'TradeEditor'>): ReactNode {
  const { tradeId } = route.params;
  const today = useToday();
  const storedTrade = useJournalStore((state) =>
    tradeId === undefined ? undefined : state.tradesById.get(tradeId),
  );
  const actionsRef = useRef<TradeActions>(null);
  return (
    <Screen>
      <StackHeader title={tradeId === undefined ? 'New trade' : 'Edit trade'} dismissButton="close">
        {storedTrade !== undefined && (
          <IconButton
            icon="trash-outline"
            label="Delete trade"
            color="negative"
            onPress={() => void actionsRef.current?.deleteTrade(storedTrade)}
          />
        )}
      </StackHeader>
      <JournalGuard>
        {tradeId === undefined ? (
          <NewTradeEditor {...route.params} />
        ) : (
          <TradeGuard key={tradeId} tradeId={tradeId}>
            {(trade) => (
              <TradeEditor
                existingTrade={trade}
                initialValues={convertTradeToForm(trade)}
                defaultSellDate={today}
                actionsRef={actionsRef}
              />
            )}
          </TradeGuard>
        )}
      </JournalGuard>
    </Screen>
  );
}
