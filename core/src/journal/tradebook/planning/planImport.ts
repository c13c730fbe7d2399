import { groupBy } from '../../../collections';
import { toIsoTimestamp } from '../../../time';
import { getChargeRates } from '../../chargeSettings';
import type { TradeChanges } from '../../dayIndex';
import type { TradeContext } from '../../tradeForm';
import { calculateTradeResult, type TradeResult } from '../../tradeResult';
import type { Trade } from '../../tradeSchema';
import type { ImportFailure } from '../importFailure';
import type { IncrementalTask } from '../incrementalTask';
import type { Tradebook } from '../parsing/parseTradebook';
import type { EtfTrade, ImportChoices, UnmatchedSale } from './importChoices';
import { findLimitFailure } from './importLimits';
import { buildJournalLookup } from './journalLookup';
import { planSymbol, type SymbolPlan } from './planSymbol';

type PnlChange = Omit<TradeResult, 'breakdownPaise'>;

export interface ImportPlan {
  status: 'planned';
  /** The closed trades and open positions that the import adds, or whose shares it changes. */
  trades: Trade[];
  /** The change to the journal's all-time totals. */
  pnlChange: PnlChange;
  /** Manually entered trades that only gain references to their fills. */
  linkedTradeCount: number;
  alreadyImportedFillCount: number;
  unmatchedSales: UnmatchedSale[];
  etfTrades: EtfTrade[];
  changes: TradeChanges;
  /** Applied directly after `changes`, restores the journal exactly. */
  undoChanges: TradeChanges;
}

function addResults(pnlChange: PnlChange, trades: readonly Trade[], sign: 1 | -1): void {
  for (const trade of trades) {
    const result = calculateTradeResult(trade);
    if (result === null) continue;
    pnlChange.grossPaise += sign * result.grossPaise;
    pnlChange.chargesPaise += sign * result.chargesPaise;
    pnlChange.netPaise += sign * result.netPaise;
  }
}

/** Computes, one symbol per step, what importing `tradebook` would change. Writes nothing. */
export function* planImport(
  tradebook: Tradebook,
  journalTrades: readonly Trade[],
  choices: ImportChoices,
  { chargeSettings, nowMs, createId }: TradeContext,
): IncrementalTask<ImportPlan | ImportFailure> {
  const journal = buildJournalLookup(journalTrades, tradebook.broker);
  yield 0;
  const rates = getChargeRates(chargeSettings);
  const timestamp = toIsoTimestamp(nowMs);
  const listStoredVersions = (trades: readonly Trade[]): Trade[] =>
    trades.map(({ id }) => journal.tradesById.get(id)).filter((trade) => trade !== undefined);

  const plans: SymbolPlan[] = [];
  const pnlChange = { grossPaise: 0, chargesPaise: 0, netPaise: 0 };
  const unusedAllotments = new Set(journal.openAllotments);
  let plannedFillCount = 0;
  let newFillCount = 0;
  for (const [symbol, fills] of groupBy(tradebook.fills, (fill) => fill.symbol)) {
    const otherBrokerPositions = journal.otherBrokerPositions.get(symbol.toUpperCase()) ?? [];
    const plan = planSymbol({
      fills,
      isEtf: tradebook.etfSymbols.has(symbol),
      period: tradebook.period,
      trades: journal.tradesBySymbol.get(symbol.toUpperCase()) ?? [],
      otherPositions: [...otherBrokerPositions, ...unusedAllotments],
      settings: chargeSettings,
      choices,
      template: { symbol, rates, timestamp, createId },
    });
    const supersededTrades = [...listStoredVersions(plan.matchedTrades), ...plan.deletedTrades];
    for (const trade of supersededTrades) unusedAllotments.delete(trade);
    addResults(pnlChange, plan.matchedTrades, 1);
    addResults(pnlChange, supersededTrades, -1);
    plans.push(plan);
    plannedFillCount += fills.length;
    newFillCount += plan.newFillCount;
    yield plannedFillCount / tradebook.fills.length;
  }

  const trades = plans.flatMap((plan) => plan.matchedTrades);
  const savedTrades = trades.concat(plans.flatMap((plan) => plan.linkedTrades));
  const deletedTrades = plans.flatMap((plan) => plan.deletedTrades);
  const addedIds = savedTrades.map(({ id }) => id).filter((id) => !journal.tradesById.has(id));
  const finalTradeCount = journalTrades.length + addedIds.length - deletedTrades.length;
  return (
    findLimitFailure(savedTrades, finalTradeCount) ?? {
      status: 'planned',
      trades,
      pnlChange,
      linkedTradeCount: savedTrades.length - trades.length,
      alreadyImportedFillCount: tradebook.fills.length - newFillCount,
      unmatchedSales: plans.flatMap((plan) => plan.unmatchedSales),
      etfTrades: plans.flatMap((plan) => plan.etfTrades),
      changes: { savedTrades, deletedTradeIds: deletedTrades.map(({ id }) => id) },
      undoChanges: {
        savedTrades: [...listStoredVersions(savedTrades), ...deletedTrades],
        deletedTradeIds: addedIds,
      },
    }
  );
}
