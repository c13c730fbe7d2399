import {
  createSaleFormSchema,
  formatNumber,
  formatShortDate,
  previewSale,
  sellPart,
  type Sale,
  type Trade,
} from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormValues } from '../../components/form/useFormValues';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { ScrollContent } from '../../components/ScrollContent';
import { TradeFormFooter } from '../../components/journal/TradeFormFooter';
import { useTradeContext } from '../../components/journal/useTradeContext';
import { useFormExit } from '../../navigation/useFormExit';
import { useServices } from '../../services/ServicesContext';
import {
  useChargeSettingsStore,
  useJournalStore,
  useToastStore,
  useToday,
} from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { PositionCard } from './PositionCard';
import { SaleFields } from './SaleFields';
import { SplitPreview } from './SplitPreview';

export function SaleEditor({ initialPosition }: { initialPosition: Trade }): ReactNode {
  // Saving shrinks the stored position, which must not change the figures of the closing screen.
  const [position] = useState(initialPosition);
  const today = useToday();
  const { haptics } = useServices();
  const settings = useChargeSettingsStore((state) => state.value);
  const applyTradeBatch = useJournalStore((state) => state.applyTradeBatch);
  const showToast = useToastStore((state) => state.showToast);
  const getTradeContext = useTradeContext();
  const schema = useMemo(() => createSaleFormSchema(position, today), [position, today]);
  const form = useSchemaForm(schema, { qty: '', sellPrice: '', sellDate: today, brokerage: '' });
  const exitAfterWrite = useFormExit(form.formState.isDirty);
  const preview = previewSale(position, useFormValues(form.control), settings);

  async function writeSale(sale: Sale): Promise<boolean> {
    const { closedTrade, openTrade } = sellPart(position, sale, getTradeContext());
    const savedTrades = openTrade === null ? [closedTrade] : [closedTrade, openTrade];
    if (!(await applyTradeBatch({ savedTrades, deletedTradeIds: [] }))) return false;
    haptics.playSuccess();
    const remainder =
      openTrade === null ? 'Position closed' : `${formatNumber(openTrade.qty)} still open`;
    showToast({ message: `Sale saved. ${remainder}.` });
    return true;
  }

  const submitSale = form.handleSubmit((sale) => exitAfterWrite(() => writeSale(sale)));

  return (
    <ScrollContent
      contentStyle={styles.content}
      footer={
        <TradeFormFooter
          trade={preview === null || preview.soldPart.sellPrice === null ? null : preview.soldPart}
          primaryButton={
            <Button
              label="Save sale"
              isBusy={form.formState.isSubmitting}
              onPress={() => void submitSale()}
            />
          }
        />
      }
    >
      <PositionCard position={position} />
      {position.buyDate > today && (
        <Banner
          icon="time-outline"
          tone="warning"
          message={`These shares can be sold from ${formatShortDate(position.buyDate, today)}.`}
        />
      )}
      <SaleFields form={form} position={position} />
      <SplitPreview preview={preview} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
