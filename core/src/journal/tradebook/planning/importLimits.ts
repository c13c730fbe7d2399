import { formatNumber } from '../../../money';
import { formatDate } from '../../../time';
import { hasOversizedLeg, MAX_TRADE_COUNT, MAX_TRADE_QTY, type Trade } from '../../tradeSchema';
import { createImportFailure, type ImportFailure } from '../importFailure';

/** Keeps a stored trade well below the 2 MB that Android can read back. */
const MAX_FILLS_PER_TRADE = 5000;

function isTooLarge(trade: Trade): boolean {
  return (
    trade.qty > MAX_TRADE_QTY || hasOversizedLeg(trade) || trade.fills.length > MAX_FILLS_PER_TRADE
  );
}

/** Valid fills can still merge into a trade, or add up to a journal, that exceeds a limit. */
export function findLimitFailure(
  savedTrades: readonly Trade[],
  finalTradeCount: number,
): ImportFailure | null {
  const trade = savedTrades.find(isTooLarge);
  if (trade !== undefined) {
    return createImportFailure(
      `The ${trade.symbol} trade of ${formatDate(trade.buyDate, 'dayMonthYear')} is too large. A trade can have at most 1 crore shares, ₹100 crore a side and ${formatNumber(MAX_FILLS_PER_TRADE)} rows.`,
    );
  }
  if (finalTradeCount > MAX_TRADE_COUNT) {
    return createImportFailure(
      `This file would take your journal to ${formatNumber(finalTradeCount)} trades, and it holds at most ${formatNumber(MAX_TRADE_COUNT)}. Import a shorter period.`,
    );
  }
  return null;
}
