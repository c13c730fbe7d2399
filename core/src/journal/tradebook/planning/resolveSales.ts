import { calculateAveragePrice, calculateValuePaise } from '../../../money';
import type { Trade, TradeKind } from '../../tradeSchema';
import { createLeg, getValuePaise, type Leg } from '../matching/leg';
import { matchFifo, type Match } from '../matching/matchLegs';
import { createPositionLeg } from '../matching/tradeFills';
import type { ImportChoices, ManualPurchase, UnmatchedSale } from './importChoices';

const MIN_SUGGESTION_PREFIX_LENGTH = 3;

export interface ResolvedMatch extends Match {
  /** Set for a purchase that the user entered in the preview. */
  kind?: TradeKind;
  /** Set for an ETF trade. */
  taxOverride?: number;
}

interface ResolvedSales {
  /** The resolved sales, and the unsold remainder of each position that they reduce. */
  matches: ResolvedMatch[];
  unmatchedSales: UnmatchedSale[];
}

function normalizeName(name: string): string {
  return name.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** An allotment is logged under the company's name, which usually starts like its symbol. */
function countCommonPrefix(firstName: string, secondName: string): number {
  const [first, second] = [normalizeName(firstName), normalizeName(secondName)];
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

function matchManualPurchase(sell: Leg, purchase: ManualPurchase): ResolvedMatch {
  const valuePaise = calculateValuePaise(purchase.buyPrice, sell.qty);
  const buy = createLeg(purchase.buyDate, [{ fill: null, qty: sell.qty, valuePaise, feePaise: 0 }]);
  return { buy, sell, isIntraday: false, kind: purchase.kind };
}

/** Applies the user's `resolutions` to the `sells` of `symbol` that have no purchase. */
export function resolveSales(
  symbol: string,
  sells: readonly Leg[],
  positions: readonly Trade[],
  resolutions: ImportChoices['saleResolutions'],
): ResolvedSales {
  const matches: ResolvedMatch[] = [];
  const unsoldLegs = new Map<Trade, Leg[]>();
  const getSimilarity = (position: Trade): number => countCommonPrefix(symbol, position.symbol);

  function listCandidates(sell: Leg): Trade[] {
    return positions
      .filter((position) => position.buyDate <= sell.date && unsoldLegs.get(position)?.length !== 0)
      .sort((first, second) => getSimilarity(second) - getSimilarity(first));
  }

  /** Returns the quantity of `sell` that `position` cannot cover. */
  function sellFromPosition(sell: Leg, position: Trade): number {
    const buys = unsoldLegs.get(position) ?? [createPositionLeg(position)];
    const result = matchFifo({ matches: [], buys, sells: [sell] });
    matches.push(...result.matches);
    unsoldLegs.set(position, result.buys);
    return result.sells[0]?.qty ?? 0;
  }

  const unmatchedSales = sells.map((sell) => {
    const { date: sellDate, qty } = sell;
    const id = `${symbol} ${sellDate}`;
    const resolution = resolutions[id];
    const candidatePositions = listCandidates(sell);
    let leftOutQty = qty;
    if (resolution?.type === 'MANUAL') {
      matches.push(matchManualPurchase(sell, resolution));
      leftOutQty = 0;
    } else {
      const position = candidatePositions.find((candidate) => candidate.id === resolution?.tradeId);
      if (position !== undefined) leftOutQty = sellFromPosition(sell, position);
    }
    const sellPrice = calculateAveragePrice(getValuePaise(sell.portions), qty);
    const suggestion = candidatePositions.find(
      (position) => getSimilarity(position) >= MIN_SUGGESTION_PREFIX_LENGTH,
    );
    const suggestedPositionId = suggestion?.id ?? null;
    return {
      id,
      symbol,
      sellDate,
      qty,
      sellPrice,
      leftOutQty,
      candidatePositions,
      suggestedPositionId,
    };
  });

  for (const buy of [...unsoldLegs.values()].flat()) {
    matches.push({ buy, sell: null, isIntraday: false });
  }
  return { matches, unmatchedSales };
}
