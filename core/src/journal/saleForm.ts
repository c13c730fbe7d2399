import { z } from 'zod';

import { createNumericFieldSchema, formatNumber, formatNumericField } from '../money';
import type { IsoDate } from '../time';
import { addSaleBrokerage } from './brokerage';
import { getChargeRates, type ChargeSettings } from './chargeSettings';
import { splitForSale, type Sale } from './sellPart';
import { parseTradeLegs, type TradeFigures } from './tradeFigures';
import {
  convertTradeToForm,
  createSellDateSchema,
  formatBrokerageField,
  NUMERIC_FIELD_SCHEMAS,
} from './tradeForm';
import {
  CROSS_FIELD_FORM_CHECKS,
  MAX_LEG_RUPEES,
  tradeFieldsSchema,
  type Trade,
  type TradeLegs,
} from './tradeSchema';

export type SaleFormValues = Record<keyof Sale, string>;

export interface SalePreview {
  /** Its `sellPrice` is null until the form has a valid one. */
  soldPart: TradeFigures;
  /** Null if the sale takes every share. */
  openPart: Trade | null;
}

const PORTION_PERCENTS = [25, 50, 75, 100];

const { shape } = tradeFieldsSchema;
const soldPartSchema = tradeFieldsSchema.check(...CROSS_FIELD_FORM_CHECKS);

function createSplitFieldSchemas(
  position: Trade,
): Record<'qty' | 'brokerage', z.ZodType<number, string>> {
  const heldQty = shape.qty.max(position.qty, `You hold only ${formatNumber(position.qty)}`);
  return {
    qty: createNumericFieldSchema(heldQty),
    brokerage: NUMERIC_FIELD_SCHEMAS.brokerage.refine(
      (brokerage) => position.brokerage + brokerage <= MAX_LEG_RUPEES,
      'Total brokerage can be at most ₹100 crore',
    ),
  };
}

export function createSaleFormSchema(
  position: Trade,
  today: IsoDate,
): z.ZodType<Sale, SaleFormValues> {
  return z
    .object({
      ...createSplitFieldSchemas(position),
      sellPrice: createNumericFieldSchema(shape.sellPrice.unwrap()),
      sellDate: createSellDateSchema(today),
    })
    .superRefine((sale, context) => {
      const issues = soldPartSchema.safeParse({ ...position, ...sale }).error?.issues ?? [];
      for (const { path, message } of issues) context.addIssue({ code: 'custom', path, message });
    });
}

function parseSaleLegs(position: Trade, form: SaleFormValues): TradeLegs | null {
  return parseTradeLegs({ ...convertTradeToForm(position), ...form });
}

/** Returns both parts of a sale that is still being typed, or null if it cannot be split yet. */
export function previewSale(
  position: Trade,
  form: SaleFormValues,
  settings: ChargeSettings,
): SalePreview | null {
  const split = z.object(createSplitFieldSchemas(position)).safeParse(form);
  if (!split.success) return null;
  const [soldPart, openPart] = splitForSale(position, split.data);
  const sellPrice = parseSaleLegs(position, form)?.sellPrice ?? null;
  return {
    soldPart: { ...soldPart, sellPrice, chargeSettings: getChargeRates(settings) },
    openPart,
  };
}

/** Returns the brokerage text that the broker's fees give for the sale in `form`. */
export function suggestSaleBrokerage(
  position: Trade,
  form: SaleFormValues,
  settings: ChargeSettings,
): string {
  const legs = parseSaleLegs(position, form);
  return formatBrokerageField(legs === null ? 0 : addSaleBrokerage(0, legs, settings));
}

/** Returns the quarters of `heldQty` that are a whole number of shares. */
export function listSalePortions(heldQty: number): { percent: number; qtyText: string }[] {
  return PORTION_PERCENTS.filter((percent) => (heldQty * percent) % 100 === 0).map((percent) => ({
    percent,
    qtyText: formatNumericField((heldQty * percent) / 100),
  }));
}
