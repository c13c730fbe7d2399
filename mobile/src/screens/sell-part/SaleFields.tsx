import {
  listSalePortions,
  suggestSaleBrokerage,
  type Sale,
  type SaleFormValues,
  type Trade,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { FieldRow } from '../../components/form/FieldRow';
import { FormDateField } from '../../components/form/FormDateField';
import { FormRupeeField } from '../../components/form/FormRupeeField';
import { useFormValues } from '../../components/form/useFormValues';
import { useSuggestedValue } from '../../components/form/useSuggestedValue';
import { FormTextField } from '../../components/FormTextField';
import { useBrokerFees } from '../../components/journal/useBrokerFees';
import { Text } from '../../components/Text';
import { useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';

interface SaleFieldsProps {
  form: UseFormReturn<SaleFormValues, unknown, Sale>;
  position: Trade;
}

export function SaleFields({ form, position }: SaleFieldsProps): ReactNode {
  const { control, setValue, setFocus } = form;
  const today = useToday();
  const values = useFormValues(control);
  const fees = useBrokerFees({ symbol: position.symbol, sellDate: values.sellDate });
  const brokerage = useSuggestedValue(
    setValue,
    'brokerage',
    suggestSaleBrokerage(position, values, fees),
  );
  const portionOptions = listSalePortions(position.qty).map(({ percent, qtyText }) => ({
    value: qtyText,
    label: percent === 100 ? 'All' : `${percent}%`,
  }));
  return (
    <View style={styles.fields}>
      <View>
        <Text variant="caption" color="textMuted">
          Portion to sell
        </Text>
        <ChipGroup
          label="Portion to sell"
          options={portionOptions}
          value={values.qty}
          onChange={(qty) => setValue('qty', qty, { shouldDirty: true })}
        />
      </View>
      <FieldRow>
        <FormTextField
          control={control}
          name="qty"
          label="Quantity to sell"
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('sellPrice')}
        />
        <FormRupeeField control={control} name="sellPrice" label="Sell price" />
      </FieldRow>
      <FieldRow>
        <FormDateField
          control={control}
          name="sellDate"
          label="Sell date"
          minDate={position.buyDate}
          maxDate={today}
        />
        <FormRupeeField
          control={control}
          name="brokerage"
          label="Brokerage"
          placeholder="0"
          hint="This sale, before GST"
          onEdit={brokerage.stopSuggesting}
        />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
