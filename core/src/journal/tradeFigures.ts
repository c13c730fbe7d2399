import { z } from 'zod';

import type { ChargeRates } from './chargeSettings';
import { NUMERIC_FIELD_SCHEMAS, type TradeFormValues } from './tradeForm';
import { MAX_LEG_RUPEES, tradeFieldsSchema, type Trade } from './tradeSchema';

export type TradeLegs = Pick<Trade, 'kind' | 'tradeType' | 'qty' | 'buyPrice' | 'sellPrice'>;

/** The fields of a trade that determine its P&L. */
export interface TradeFigures extends TradeLegs, Pick<Trade, 'brokerage' | 'taxOverride'> {
  chargeSettings: ChargeRates;
}

const { qty, buyPrice, sellPrice, brokerage, taxOverride } = NUMERIC_FIELD_SCHEMAS;

const legsSchema = tradeFieldsSchema
  .pick({ kind: true, tradeType: true })
  .extend({ qty, buyPrice, sellPrice })
  .refine((legs) => Math.max(legs.buyPrice, legs.sellPrice ?? 0) * legs.qty <= MAX_LEG_RUPEES);

const chargesSchema = z.object({ brokerage, taxOverride });

/** Returns null while the quantity or a price in `form` is invalid. */
export function parseTradeLegs(form: TradeFormValues): TradeLegs | null {
  return legsSchema.safeParse(form).data ?? null;
}

/** Reads a form that is still being typed. Returns null while one of its numbers is invalid. */
export function parseTradeFigures(form: TradeFormValues, rates: ChargeRates): TradeFigures | null {
  const legs = parseTradeLegs(form);
  const charges = chargesSchema.safeParse(form);
  if (legs === null || !charges.success) return null;
  return { ...legs, ...charges.data, chargeSettings: rates };
}
