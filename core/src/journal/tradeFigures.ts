import { z } from 'zod';

import type { ChargeRates } from './chargeSettings';
import { NUMERIC_FIELD_SCHEMAS, type TradeFormValues } from './tradeForm';
import { hasOversizedLeg, tradeFieldsSchema, type Trade, type TradeLegs } from './tradeSchema';

/** The fields of a trade that determine its P&L. */
export interface TradeFigures extends TradeLegs, Pick<Trade, 'brokerage' | 'taxOverride'> {
  chargeSettings: ChargeRates;
}

const { qty, buyPrice, sellPrice, brokerage, taxOverride } = NUMERIC_FIELD_SCHEMAS;

const legsSchema = tradeFieldsSchema
  .pick({ kind: true, tradeType: true })
  .extend({ qty, buyPrice, sellPrice })
  .refine((legs) => !hasOversizedLeg(legs));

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
