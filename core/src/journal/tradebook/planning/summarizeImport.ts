import { compareDates } from '../../../time';
import { isClosedTrade, type Trade } from '../../tradeSchema';
import type { ImportPlan } from './planImport';

export interface ImportSummary {
  /** Newest first, like `openPositions`. */
  closedTrades: Trade[];
  openPositions: Trade[];
  leftOutSaleCount: number;
  leftOutEtfCount: number;
}

export function summarizeImport(plan: ImportPlan): ImportSummary {
  return {
    closedTrades: plan.trades
      .filter(isClosedTrade)
      .sort((first, second) => compareDates(second.sellDate, first.sellDate)),
    openPositions: plan.trades
      .filter((trade) => !isClosedTrade(trade))
      .sort((first, second) => compareDates(second.buyDate, first.buyDate)),
    leftOutSaleCount: plan.unmatchedSales.filter((sale) => sale.leftOutQty > 0).length,
    leftOutEtfCount: plan.etfTrades.filter((trade) => trade.taxOverride === null).length,
  };
}
