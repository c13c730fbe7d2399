import {
  TRADE_KIND_LABELS,
  TRADE_KINDS,
  type IsoDate,
  type ManualPurchase,
  type ManualPurchaseFormValues,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormRupeeField } from '../../../components/form/FormRupeeField';
import { SegmentedControl } from '../../../components/SegmentedControl';

const KIND_OPTIONS = TRADE_KINDS.map((kind) => ({ value: kind, label: TRADE_KIND_LABELS[kind] }));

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
