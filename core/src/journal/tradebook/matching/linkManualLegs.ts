import type { DateRange } from '../../../time';
import type { FillReference, Trade } from '../../tradeSchema';
import type { FillSide } from '../fill';
import type { FillPortion } from './leg';
import { LINK_RULES, type CandidateFinder } from './linkRules';
import type { MatchResult } from './matchLegs';
import { listNewPortions } from './newPortions';
import { countUnlinkedShares } from './tradeFills';

function hasManualLeg(trade: Trade, side: FillSide): boolean {
  const isAllotment = side === 'BUY' && trade.kind === 'IPO';
  return !isAllotment && countUnlinkedShares(trade, side) > 0;
}

function hasAnyManualLeg(trade: Trade): boolean {
  return hasManualLeg(trade, 'BUY') || hasManualLeg(trade, 'SELL');
}

function linkTrades(trades: readonly Trade[], findCandidates: CandidateFinder): Trade[] {
  const linkedQtys = new Map<FillPortion, number>();

  function takeReferences(trade: Trade, side: FillSide): FillReference[] {
    if (!hasManualLeg(trade, side)) return [];
    const references: FillReference[] = [];
    let unlinkedQty = countUnlinkedShares(trade, side);
    for (const portion of findCandidates(trade, side)) {
      const linkedQty = linkedQtys.get(portion) ?? 0;
      const qty = Math.min(unlinkedQty, portion.qty - linkedQty);
      if (qty > 0) references.push({ key: portion.fill.key, qty });
      linkedQtys.set(portion, linkedQty + qty);
      unlinkedQty -= qty;
    }
    return references;
  }

  return trades.map((trade) => {
    const fills = [
      ...takeReferences(trade, 'BUY'),
      ...trade.fills,
      ...takeReferences(trade, 'SELL'),
    ];
    return fills.length === trade.fills.length ? trade : { ...trade, fills };
  });
}

/**
 * Returns `trades` with references to the fills of `file` that the user had already entered
 * manually, so that those shares are not imported a second time. No entered figure changes.
 */
export function linkManualLegs(
  file: MatchResult,
  trades: readonly Trade[],
  period: DateRange,
): readonly Trade[] {
  let linkedTrades = trades;
  for (const createFinder of LINK_RULES) {
    if (!linkedTrades.some(hasAnyManualLeg)) break;
    const portions = listNewPortions(file, linkedTrades);
    linkedTrades = linkTrades(
      linkedTrades,
      createFinder({ portions, trades: linkedTrades, period }),
    );
  }
  return linkedTrades;
}
