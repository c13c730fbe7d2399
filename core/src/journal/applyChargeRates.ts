import { toIsoTimestamp } from '../time';
import { chargeRatesSchema, getChargeRates, type ChargeSettings } from './chargeSettings';
import { isClosedTrade, type Trade } from './tradeSchema';

const RATE_NAMES = chargeRatesSchema.keyof().options;

/** Returns an updated copy of each closed trade whose stored rates differ from `settings`. */
export function applyChargeRates(
  trades: readonly Trade[],
  settings: ChargeSettings,
  nowMs: number,
): Trade[] {
  const rates = getChargeRates(settings);
  const updatedAt = toIsoTimestamp(nowMs);
  return trades
    .filter(isClosedTrade)
    .filter((trade) => RATE_NAMES.some((name) => trade.chargeSettings[name] !== rates[name]))
    .map((trade) => ({ ...trade, chargeSettings: rates, updatedAt }));
}
