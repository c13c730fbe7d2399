import {
  type TradeFormValues,
  type TradeKind,
  type TradeSide,
  type TradeType,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { FieldRow } from '../../components/form/FieldRow';
import { FormTextField } from '../../components/FormTextField';
import { KIND_OPTIONS, SIDE_OPTIONS, TYPE_OPTIONS } from '../../components/journal/tradeOptions';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { LinkedIpoField } from './LinkedIpoField';
import { LotStepper } from './LotStepper';
import type { TradeForm } from './TradeForm';
import { useLinkedIpo } from './useLinkedIpo';

interface PositionFieldsProps {
  form: TradeForm;
  /** The initial values of a new trade, which linking an IPO may replace. Null for a saved trade. */
  prefill: TradeFormValues | null;
}

/** The kind, symbol, type, side and quantity. Each selection keeps a short an intraday stock trade. */
export function PositionFields({ form, prefill }: PositionFieldsProps): ReactNode {
  const { control, setValue, setFocus } = form;
  const [kind, tradeType, side, ipoId] = useWatch({
    control,
    name: ['kind', 'tradeType', 'side', 'ipoId'],
  });
  const lotSize = useLinkedIpo(ipoId).ipo?.lotSize ?? null;
  const isStock = kind === 'STOCK';

  function selectKind(selectedKind: TradeKind): void {
    if (selectedKind === 'IPO') setValue('side', 'LONG', { shouldDirty: true });
    setValue('kind', selectedKind, { shouldDirty: true });
  }

  function selectTradeType(selectedType: TradeType): void {
    if (selectedType !== 'INTRADAY') setValue('side', 'LONG', { shouldDirty: true });
    setValue('tradeType', selectedType, { shouldDirty: true });
  }

  function selectSide(selectedSide: TradeSide): void {
    if (selectedSide === 'SHORT') setValue('tradeType', 'INTRADAY', { shouldDirty: true });
    setValue('side', selectedSide, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      {(!isStock || ipoId !== null) && (
        <LinkedIpoField form={form} ipoId={ipoId} prefill={prefill} />
      )}
      <FormTextField
        control={control}
        name="symbol"
        label="Symbol or name"
        placeholder={isStock ? 'e.g. INFY' : 'Company name'}
        variant={isStock ? 'figure' : 'bodyMedium'}
        autoCapitalize={isStock ? 'characters' : 'words'}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('qty')}
      />
      <View style={styles.chips}>
        <ChipGroup
          label="Trade type"
          options={TYPE_OPTIONS}
          value={tradeType}
          onChange={selectTradeType}
        />
      </View>
      <FieldRow>
        {isStock && (
          <View style={styles.side}>
            <Text variant="caption" color="textMuted">
              Side
            </Text>
            <SegmentedControl
              label="Side"
              options={SIDE_OPTIONS}
              value={side}
              onChange={selectSide}
            />
          </View>
        )}
        {!isStock && lotSize !== null && <LotStepper form={form} lotSize={lotSize} />}
        <FormTextField
          control={control}
          name="qty"
          label="Quantity"
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('buyPrice')}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill.
  chips: { marginVertical: -SPACING.xs },
  side: { gap: SPACING.xs },
});
