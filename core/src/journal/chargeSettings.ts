import { z } from 'zod';

import { formatPrice, hasMaxDecimals } from '../money';

const MAX_FEE_RUPEES = 10_000;

const percent = z
  .number('Enter a rate, or 0')
  .min(0, 'A rate can’t be negative')
  .max(100, 'A rate can be at most 100%')
  .refine((value) => hasMaxDecimals(value, 6), 'Use at most 6 decimals');

const fee = z
  .number('Enter an amount, or 0')
  .min(0, 'An amount can’t be negative')
  .max(MAX_FEE_RUPEES, `An amount can be at most ${formatPrice(MAX_FEE_RUPEES)}`)
  .refine((value) => hasMaxDecimals(value, 2), 'Use at most 2 decimals');

/** The statutory rates, which a trade stores when it closes. */
export const chargeRatesSchema = z.object({
  sttDeliveryPct: percent,
  sttIntradaySellPct: percent,
  exchangePct: percent,
  gstPct: percent,
  stampDeliveryPct: percent,
  stampIntradayPct: percent,
  sebiPerCr: fee,
});

/** The rates and the broker's fees. Fees are rupees before GST, and a cap of 0 means no cap. */
export const chargeSettingsSchema = chargeRatesSchema.extend({
  deliveryBrokeragePct: percent,
  deliveryBrokerageCap: fee,
  intradayBrokeragePct: percent,
  intradayBrokerageCap: fee,
  dpCharge: fee,
});

export type ChargeRates = z.infer<typeof chargeRatesSchema>;
export type ChargeSettings = z.infer<typeof chargeSettingsSchema>;

export const DEFAULT_CHARGE_SETTINGS: ChargeSettings = {
  sttDeliveryPct: 0.1,
  sttIntradaySellPct: 0.025,
  exchangePct: 0.00297,
  gstPct: 18,
  stampDeliveryPct: 0.015,
  stampIntradayPct: 0.003,
  sebiPerCr: 10,
  deliveryBrokeragePct: 0,
  deliveryBrokerageCap: 0,
  intradayBrokeragePct: 0,
  intradayBrokerageCap: 0,
  dpCharge: 0,
};

/** Returns `settings` without the broker's fees, which a trade holds as its `brokerage`. */
export function getChargeRates(settings: ChargeSettings): ChargeRates {
  return chargeRatesSchema.parse(settings);
}
