import { suggestBrokerage, type Trade } from '@lotbook/core';
import type { ReactNode } from 'react';

import { FieldRow } from '../../components/form/FieldRow';
import { FormRupeeField } from '../../components/form/FormRupeeField';
import { useFormValues } from '../../components/form/useFormValues';
import { useSuggestedValue } from '../../components/form/useSuggestedValue';
import { useBrokerFees } from '../../components/journal/useBrokerFees';
import type { TradeForm } from './TradeForm';

interface ChargeFieldsProps {
  form: TradeForm;
  existingTrade: Trade | null;
}

export function ChargeFields({ form, existingTrade }: ChargeFieldsProps): ReactNode {
  const { control, setValue } = form;
  const values = useFormValues(control);
  const { symbol, sellDate } = values;
  const fees = useBrokerFees({ symbol, sellDate, tradeId: existingTrade?.id });
  const suggestion = suggestBrokerage(values, existingTrade, fees);
  const brokerage = useSuggestedValue(setValue, 'brokerage', suggestion);
  const isFromBrokerFees =
    brokerage.isSuggesting && suggestion !== form.formState.defaultValues?.brokerage;
  return (
    <FieldRow>
      <FormRupeeField
        control={control}
        name="brokerage"
        label="Brokerage"
        placeholder="0"
        hint={isFromBrokerFees ? 'From your broker’s fees' : 'Both legs, before GST'}
        onEdit={brokerage.stopSuggesting}
      />
      <FormRupeeField
        control={control}
        name="taxOverride"
        label="Tax override"
        hint="Replaces other charges"
      />
    </FieldRow>
  );
}
