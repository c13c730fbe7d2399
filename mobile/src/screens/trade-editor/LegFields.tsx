import { suggestSellDate, type IsoDate, type Trade, type TradeFormValues } from '@lotbook/core';
import type { ReactNode } from 'react';

import { FieldRow } from '../../components/form/FieldRow';
import { FormDateField } from '../../components/form/FormDateField';
import { FormRupeeField } from '../../components/form/FormRupeeField';
import { useFormValues } from '../../components/form/useFormValues';
import { useSuggestedValue } from '../../components/form/useSuggestedValue';
import { useToday } from '../../stores/storeHooks';
import type { TradeForm } from './TradeForm';

interface LegFieldsProps {
  form: TradeForm;
  existingTrade: Trade | null;
  defaultSellDate: IsoDate;
}

function getSellHint({ kind, side, tradeType, buyDate, sellDate }: TradeFormValues): string {
  if (side === 'SHORT') return 'Sold first, and bought back on the same day.';
  if (tradeType === 'INTRADAY') return 'Intraday is bought and sold on the same day.';
  if (kind === 'STOCK' && sellDate === buyDate)
    return 'Sold the same day? Intraday has lower charges.';
  return 'Leave the sell side empty for an open position.';
}

/** The price and date of the purchase and of the sale. */
export function LegFields({ form, existingTrade, defaultSellDate }: LegFieldsProps): ReactNode {
  const { control, setValue, setFocus } = form;
  const today = useToday();
  const values = useFormValues(control);
  const sellDate = useSuggestedValue(
    setValue,
    'sellDate',
    suggestSellDate(values, existingTrade, defaultSellDate),
  );
  return (
    <>
      <FieldRow>
        <FormRupeeField
          control={control}
          name="buyPrice"
          label="Buy price"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('sellPrice')}
        />
        <FormDateField
          control={control}
          name="buyDate"
          label="Buy date"
          // An allotment is dated on its listing day, which can still be ahead.
          maxDate={values.kind === 'IPO' ? undefined : today}
        />
      </FieldRow>
      <FieldRow hint={getSellHint(values)}>
        <FormRupeeField control={control} name="sellPrice" label="Sell price" />
        <FormDateField
          control={control}
          name="sellDate"
          label="Sell date"
          maxDate={today}
          isClearable
          onEdit={sellDate.stopSuggesting}
        />
      </FieldRow>
    </>
  );
}
