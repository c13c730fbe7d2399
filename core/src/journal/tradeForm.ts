import type { z } from 'zod';

import { createNumericFieldSchema, formatNumericField, formatRupeeField } from '../money';
import { toIsoTimestamp, type IsoDate } from '../time';
import { getChargeRates, type ChargeRates, type ChargeSettings } from './chargeSettings';
import { getFillKeySide } from './tradebook/fill';
import {
  CROSS_FIELD_FORM_CHECKS,
  tradeFieldsSchema,
  type Trade,
  type TradeFields,
} from './tradeSchema';

type NumericFieldName = 'qty' | 'buyPrice' | 'sellPrice' | 'brokerage' | 'taxOverride';

/** `TradeFields` with each number as the text that the user typed. */
export type TradeFormValues = Omit<TradeFields, NumericFieldName> &
  Record<NumericFieldName, string>;

/** The inputs that core cannot produce itself when it creates or changes a trade. */
export interface TradeContext {
  chargeSettings: ChargeSettings;
  nowMs: number;
  createId: () => string;
}

const { shape } = tradeFieldsSchema;

export const NUMERIC_FIELD_SCHEMAS = {
  qty: createNumericFieldSchema(shape.qty),
  buyPrice: createNumericFieldSchema(shape.buyPrice),
  sellPrice: createNumericFieldSchema(shape.sellPrice),
  brokerage: createNumericFieldSchema(shape.brokerage.nullable().transform((fee) => fee ?? 0)),
  taxOverride: createNumericFieldSchema(shape.taxOverride),
};

/** Only forms compare with `today`: a stored trade stays valid if the device clock moves back. */
export function createSellDateSchema(today: IsoDate): z.ZodType<IsoDate, IsoDate> {
  return shape.sellDate
    .unwrap()
    .refine((date) => date <= today, 'Sell date can’t be in the future');
}

export function createTradeFormSchema(today: IsoDate): z.ZodType<TradeFields, TradeFormValues> {
  return tradeFieldsSchema
    .extend({ ...NUMERIC_FIELD_SCHEMAS, sellDate: createSellDateSchema(today).nullable() })
    .check(...CROSS_FIELD_FORM_CHECKS);
}

/** Returns "" for 0, which is how a blank brokerage field is read. */
export function formatBrokerageField(rupees: number): string {
  return rupees === 0 ? '' : formatRupeeField(rupees);
}

export function createEmptyTradeForm(buyDate: IsoDate): TradeFormValues {
  return {
    kind: 'STOCK',
    tradeType: 'SWING',
    side: 'LONG',
    symbol: '',
    ipoId: null,
    qty: '',
    buyPrice: '',
    buyDate,
    sellPrice: '',
    sellDate: null,
    brokerage: '',
    taxOverride: '',
    note: '',
  };
}

export function convertTradeToForm(trade: Trade): TradeFormValues {
  return {
    kind: trade.kind,
    tradeType: trade.tradeType,
    side: trade.side,
    symbol: trade.symbol,
    ipoId: trade.ipoId,
    qty: formatNumericField(trade.qty),
    buyPrice: formatRupeeField(trade.buyPrice),
    buyDate: trade.buyDate,
    sellPrice: formatRupeeField(trade.sellPrice),
    sellDate: trade.sellDate,
    brokerage: formatBrokerageField(trade.brokerage),
    taxOverride: formatRupeeField(trade.taxOverride),
    note: trade.note,
  };
}

/** Returns the rates stored on `existingTrade` if it is closed, and otherwise the current ones. */
export function getEffectiveRates(
  existingTrade: Trade | null,
  settings: ChargeSettings,
): ChargeRates {
  return existingTrade?.chargeSettings ?? getChargeRates(settings);
}

/** Returns the trade to save for the validated `fields`. `existingTrade` is null for a new one. */
export function convertFormToTrade(
  fields: TradeFields,
  existingTrade: Trade | null,
  { chargeSettings, nowMs, createId }: TradeContext,
): Trade {
  const updatedAt = toIsoTimestamp(nowMs);
  const isOpen = fields.sellDate === null;
  const fills = existingTrade?.fills ?? [];
  return {
    ...existingTrade,
    ...fields,
    id: existingTrade?.id ?? createId(),
    chargeSettings: isOpen ? null : getEffectiveRates(existingTrade, chargeSettings),
    // A reopened trade releases its sales, which a later import may assign to another trade.
    fills: isOpen ? fills.filter(({ key }) => getFillKeySide(key) === 'BUY') : fills,
    createdAt: existingTrade?.createdAt ?? updatedAt,
    updatedAt,
  };
}
