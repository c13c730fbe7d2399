import { z } from 'zod';

import { formatNumber } from '../money';
import { toIsoTimestamp, type IsoDate } from '../time';
import { getChargeRates } from './chargeSettings';
import { createNumericFieldSchema } from './numericField';
import { splitPosition } from './splitPosition';
import { createSellDateSchema, type TradeContext } from './tradeForm';
import {
  CROSS_FIELD_TRADE_RULES,
  tradeFieldsSchema,
  type ClosedTrade,
  type Trade,
} from './tradeSchema';

export interface Sale {
  qty: number;
  sellPrice: number;
  sellDate: IsoDate;
}

export type SaleFormValues = Record<keyof Sale, string>;

export interface SellPartResult {
  closedTrade: ClosedTrade;
  /** Null if the sale took every share. */
  openTrade: Trade | null;
}

const { shape } = tradeFieldsSchema;
const soldPartSchema = tradeFieldsSchema.check(...CROSS_FIELD_TRADE_RULES);

export function createSaleFormSchema(
  position: Trade,
  today: IsoDate,
): z.ZodType<Sale, SaleFormValues> {
  const heldQty = shape.qty.max(position.qty, `You hold only ${formatNumber(position.qty)}`);
  return z
    .object({
      qty: createNumericFieldSchema(heldQty),
      sellPrice: createNumericFieldSchema(shape.sellPrice.unwrap()),
      sellDate: createSellDateSchema(today),
    })
    .superRefine((sale, context) => {
      const issues = soldPartSchema.safeParse({ ...position, ...sale }).error?.issues ?? [];
      for (const { path, message } of issues) context.addIssue({ code: 'custom', path, message });
    });
}

/** Sells `sale.qty` shares of `position`. The open part keeps the ID, which restore relies on. */
export function sellPart(
  position: Trade,
  sale: Sale,
  { chargeSettings, nowMs, createId }: TradeContext,
): SellPartResult {
  const updatedAt = toIsoTimestamp(nowMs);
  const sellLeg = { ...sale, chargeSettings: getChargeRates(chargeSettings), updatedAt };
  if (sale.qty === position.qty) {
    return { closedTrade: { ...position, ...sellLeg }, openTrade: null };
  }
  const [soldPart, openPart] = splitPosition(position, sale.qty);
  return {
    closedTrade: { ...soldPart, ...sellLeg, id: createId(), createdAt: updatedAt },
    openTrade: { ...openPart, updatedAt },
  };
}
