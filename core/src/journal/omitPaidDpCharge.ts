import type { ChargeSettings } from './chargeSettings';
import { findJournalDay, type DayIndex } from './dayIndex';
import { hasIntradayRates } from './tradeResult';
import type { Trade } from './tradeSchema';

export interface SaleKey extends Pick<Trade, 'symbol' | 'sellDate'> {
  /** The saved trade that is being edited, which does not count as another sale. */
  tradeId?: string;
}

/**
 * The DP charge is due once per symbol per sell day. Returns `settings` with a `dpCharge` of 0 if
 * `index` has another delivery sale of `symbol` on `sellDate`.
 */
export function omitPaidDpCharge(
  settings: ChargeSettings,
  index: DayIndex,
  { symbol, sellDate, tradeId }: SaleKey,
): ChargeSettings {
  if (sellDate === null) return settings;
  const normalizedSymbol = symbol.trim().toUpperCase();
  const isPaid = findJournalDay(index, sellDate)?.trades.some(
    (trade) =>
      trade.id !== tradeId &&
      !hasIntradayRates(trade) &&
      trade.symbol.toUpperCase() === normalizedSymbol,
  );
  return isPaid ? { ...settings, dpCharge: 0 } : settings;
}
