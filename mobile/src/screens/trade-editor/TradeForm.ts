import type { TradeFields, TradeFormValues } from '@lotbook/core';
import type { UseFormReturn } from 'react-hook-form';

export type TradeForm = UseFormReturn<TradeFormValues, unknown, TradeFields>;
