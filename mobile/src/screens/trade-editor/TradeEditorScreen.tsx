import {
  convertTradeToForm,
  createEmptyTradeForm,
  createIpoTradeForm,
  createLinkedTradeForm,
  type TradeFormValues,
} from '@lotbook/core';
import type { ReactNode } from 'react';

import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { TradeGuard } from '../../components/trade/TradeGuard';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { useToday } from '../../stores/storeHooks';
import { TradeEditor } from './TradeEditor';
import { useLinkedIpo } from './useLinkedIpo';

function NewTradeEditor({ ipoId, date }: RootStackParamList['TradeEditor']): ReactNode {
  const today = useToday();
  const { ipo, name } = useLinkedIpo(ipoId ?? null);
  const defaultDate = date !== undefined && date < today ? date : today;

  function createInitialValues(): TradeFormValues {
    if (ipo !== undefined) return createIpoTradeForm(ipo, today);
    if (ipoId !== undefined) return createLinkedTradeForm({ id: ipoId, name: name ?? '' }, today);
    return createEmptyTradeForm(defaultDate);
  }

  return (
    <TradeEditor
      existingTrade={null}
      initialValues={createInitialValues()}
      defaultSellDate={defaultDate}
    />
  );
}

export function TradeEditorScreen({ route }: RootScreenProps<'TradeEditor'>): ReactNode {
  const { tradeId } = route.params;
  const today = useToday();
  return (
    <Screen>
      <StackHeader
        title={tradeId === undefined ? 'New trade' : 'Edit trade'}
        dismissButton="close"
      />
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
              />
            )}
          </TradeGuard>
        )}
      </JournalGuard>
    </Screen>
  );
}
