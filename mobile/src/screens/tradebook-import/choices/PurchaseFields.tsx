import type { IsoDate, ManualPurchase, ManualPurchaseFormValues } from '@lotbook/core';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormRupeeField } from '../../../components/form/FormRupeeField';
import { KIND_OPTIONS } from '../../../components/journal/tradeOptions';
import { SegmentedControl } from '../../../components/SegmentedControl';

interface PurchaseFieldsProps {
  control: Control<ManualPurchaseFormValues, unknown, ManualPurchase>;
  sellDate: IsoDate;
}

export function PurchaseFields({ control, sellDate }: PurchaseFieldsProps): ReactNode {
  return (
    <Card>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label="Kind"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldRow>
        <FormRupeeField control={control} name="buyPrice" label="Buy price" />
        <FormDateField control={control} name="buyDate" label="Buy date" maxDate={sellDate} />
      </FieldRow>
    </Card>
  );
}
