import { z } from 'zod';

import { createNumericFieldSchema, formatNumericField, formatRupeeField, LAKH } from '../money';
import { estimateBrokerage } from './brokerage';
import { chargeSettingsSchema, type ChargeSettings } from './chargeSettings';
import { calculateTradeResult } from './tradeResult';
import type { TradeType } from './tradeSchema';

export type ChargeSettingsFormValues = Record<keyof ChargeSettings, string>;

export const EXAMPLE_LEG_RUPEES = LAKH;

const { shape } = chargeSettingsSchema;

export const chargeSettingsFormSchema: z.ZodType<ChargeSettings, ChargeSettingsFormValues> =
  z.object({
    sttDeliveryPct: createNumericFieldSchema(shape.sttDeliveryPct),
    sttIntradaySellPct: createNumericFieldSchema(shape.sttIntradaySellPct),
    exchangePct: createNumericFieldSchema(shape.exchangePct),
    gstPct: createNumericFieldSchema(shape.gstPct),
    stampDeliveryPct: createNumericFieldSchema(shape.stampDeliveryPct),
    stampIntradayPct: createNumericFieldSchema(shape.stampIntradayPct),
    sebiPerCr: createNumericFieldSchema(shape.sebiPerCr),
    deliveryBrokeragePct: createNumericFieldSchema(shape.deliveryBrokeragePct),
    deliveryBrokerageCap: createNumericFieldSchema(shape.deliveryBrokerageCap),
    intradayBrokeragePct: createNumericFieldSchema(shape.intradayBrokeragePct),
    intradayBrokerageCap: createNumericFieldSchema(shape.intradayBrokerageCap),
    dpCharge: createNumericFieldSchema(shape.dpCharge),
  });

export function convertChargeSettingsToForm(settings: ChargeSettings): ChargeSettingsFormValues {
  return {
    sttDeliveryPct: formatNumericField(settings.sttDeliveryPct),
    sttIntradaySellPct: formatNumericField(settings.sttIntradaySellPct),
    exchangePct: formatNumericField(settings.exchangePct),
    gstPct: formatNumericField(settings.gstPct),
    stampDeliveryPct: formatNumericField(settings.stampDeliveryPct),
    stampIntradayPct: formatNumericField(settings.stampIntradayPct),
    sebiPerCr: formatRupeeField(settings.sebiPerCr),
    deliveryBrokeragePct: formatNumericField(settings.deliveryBrokeragePct),
    deliveryBrokerageCap: formatRupeeField(settings.deliveryBrokerageCap),
    intradayBrokeragePct: formatNumericField(settings.intradayBrokeragePct),
    intradayBrokerageCap: formatRupeeField(settings.intradayBrokerageCap),
    dpCharge: formatRupeeField(settings.dpCharge),
  };
}

/** Returns the total charges under `settings` on buying and selling `EXAMPLE_LEG_RUPEES` of a stock. */
export function calculateExampleChargesPaise(
  tradeType: TradeType,
  settings: ChargeSettings,
): number {
  const legs = {
    kind: 'STOCK',
    tradeType,
    qty: 1,
    buyPrice: EXAMPLE_LEG_RUPEES,
    sellPrice: EXAMPLE_LEG_RUPEES,
  } as const;
  const brokerage = estimateBrokerage(legs, settings);
  const trade = { ...legs, brokerage, taxOverride: null, chargeSettings: settings };
  return calculateTradeResult(trade).chargesPaise;
}
