import { calculateValuePaise } from '../../../money';
import { isClosedTrade, type Trade } from '../../tradeSchema';
import { mergeWithJournal, type SymbolHistory } from '../matching/mergeWithJournal';
import { applyEtfOverrides } from './applyEtfOverrides';
import { buildTrades, type TradeTemplate } from './buildTrades';
import type { EtfTrade, ImportChoices, UnmatchedSale } from './importChoices';
import { resolveSales } from './resolveSales';

interface SymbolInput extends SymbolHistory {
  /** Other open positions that may be offered for a sale without a purchase. */
  otherPositions: readonly Trade[];
  choices: ImportChoices;
  template: TradeTemplate;
}

export interface SymbolPlan {
  /** New trades, and trades whose shares changed. */
  matchedTrades: Trade[];
  /** Manually entered trades that only gained fill references. */
  linkedTrades: Trade[];
  deletedTrades: Trade[];
  newFillCount: number;
  unmatchedSales: UnmatchedSale[];
  etfTrades: EtfTrade[];
}

function hasSameValue(firstPrice: number | null, secondPrice: number | null, qty: number): boolean {
  return calculateValuePaise(firstPrice ?? 0, qty) === calculateValuePaise(secondPrice ?? 0, qty);
}

/** Matching again can move value and fees between trades that share a fill. */
function hasSameFigures(first: Trade, second: Trade | undefined): boolean {
  return (
    first.qty === second?.qty &&
    first.sellDate === second.sellDate &&
    hasSameValue(first.buyPrice, second.buyPrice, first.qty) &&
    hasSameValue(first.sellPrice, second.sellPrice, first.qty) &&
    first.brokerage === second.brokerage &&
    first.fills.length === second.fills.length &&
    first.fills.every(({ key, qty }, index) => {
      const reference = second.fills[index];
      return reference?.key === key && reference.qty === qty;
    })
  );
}

export function planSymbol(input: SymbolInput): SymbolPlan {
  const { isEtf, trades, otherPositions, choices, template } = input;
  const { result, replacedTrades, linkedTrades, newFillCount } = mergeWithJournal(input);

  const manualPositions = linkedTrades.filter(
    (trade) => trade.fills.length === 0 && !isClosedTrade(trade),
  );
  const positions = [...manualPositions, ...otherPositions];
  const resolved = resolveSales(template.symbol, result.sells, positions, choices.saleResolutions);
  const openMatches = result.buys.map((buy) => ({ buy, sell: null, isIntraday: false }));
  const allMatches = [...result.matches, ...openMatches, ...resolved.matches];
  const { matches, etfTrades } = isEtf
    ? applyEtfOverrides(template.symbol, allMatches, choices.etfTaxOverrides)
    : { matches: allMatches, etfTrades: [] };

  const builtTrades = buildTrades(matches, replacedTrades, template);
  const builtIds = new Set(builtTrades.map((trade) => trade.id));
  const storedTrades = new Map(trades.map((trade) => [trade.id, trade]));
  const currentTrades = new Map(linkedTrades.map((trade) => [trade.id, trade]));
  const matchedTrades = builtTrades.filter(
    (trade) => !hasSameFigures(trade, currentTrades.get(trade.id)),
  );
  const deletedTrades = replacedTrades.filter((trade) => !builtIds.has(trade.id));
  for (const trade of [...matchedTrades, ...deletedTrades]) currentTrades.delete(trade.id);
  return {
    matchedTrades,
    linkedTrades: [...currentTrades.values()].filter(
      (trade) => trade !== storedTrades.get(trade.id),
    ),
    deletedTrades,
    newFillCount,
    unmatchedSales: resolved.unmatchedSales,
    etfTrades,
  };
}
