import {
  createTradeFormSchema,
  getEffectiveRates,
  isClosedTrade,
  parseTradeFigures,
  type IsoDate,
  type Trade,
  type TradeFormValues,
} from '@lotbook/core';
import { useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useFormValues } from '../../components/form/useFormValues';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FormTextField } from '../../components/FormTextField';
import { ScrollContent } from '../../components/ScrollContent';
import { TradeFormFooter } from '../../components/journal/TradeFormFooter';
import { useChargeSettingsStore, useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { ChargeFields } from './ChargeFields';
import { LegFields } from './LegFields';
import { PositionFields } from './PositionFields';
import type { TradeForm } from './TradeForm';
import { useTradeActions, type TradeActions } from './useTradeActions';

interface TradeEditorProps {
  /** Null for a new trade. */
  existingTrade: Trade | null;
  initialValues: TradeFormValues;
  /** Fills the sell date once a sell price is typed. */
  defaultSellDate: IsoDate;
  /** Exposes the actions to the screen's header. */
  actionsRef?: Ref<TradeActions>;
}

interface EditorFooterProps {
  form: TradeForm;
  existingTrade: Trade | null;
  actions: TradeActions;
}

function EditorFooter({ form, existingTrade, actions }: EditorFooterProps): ReactNode {
  const values = useFormValues(form.control);
  const settings = useChargeSettingsStore((state) => state.value);
  // With a sell price typed, saving closes the trade and leaves nothing to split.
  const isOpenPosition =
    existingTrade !== null && !isClosedTrade(existingTrade) && values.sellPrice.trim() === '';
  return (
    <TradeFormFooter
      trade={parseTradeFigures(values, getEffectiveRates(existingTrade, settings))}
      primaryButton={
        <Button
          label="Save"
          isBusy={form.formState.isSubmitting}
          onPress={() => void actions.saveTrade()}
        />
      }
      secondaryButton={
        isOpenPosition && (
          <Button
            label="Sell part"
            variant="secondary"
            onPress={() => void actions.openSellPart(existingTrade)}
          />
        )
      }
    />
  );
}

export function TradeEditor({
  existingTrade,
  initialValues,
  defaultSellDate,
  actionsRef,
}: TradeEditorProps): ReactNode {
  const today = useToday();
  const schema = useMemo(() => createTradeFormSchema(today), [today]);
  const form = useSchemaForm(schema, initialValues);
  const actions = useTradeActions(form, existingTrade);
  useImperativeHandle(actionsRef, () => actions);
  return (
    <ScrollContent
      contentStyle={styles.content}
      footer={<EditorFooter form={form} existingTrade={existingTrade} actions={actions} />}
    >
      <PositionFields form={form} prefill={existingTrade === null ? initialValues : null} />
      <LegFields form={form} existingTrade={existingTrade} defaultSellDate={defaultSellDate} />
      <ChargeFields form={form} existingTrade={existingTrade} />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Why did you take this trade?"
        multiline
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
