import { groupBy } from '../../../collections';
import { compareDates } from '../../../time';
import { compareFillTimes, type FillSide } from '../fill';
import { createLeg, splitLeg, type FillPortion, type Leg } from './leg';

/** The shares of one trade. `sell` is null for an open position. */
export interface Match {
  buy: Leg;
  sell: Leg | null;
  isIntraday: boolean;
}

interface ClosedMatch extends Match {
  sell: Leg;
}

/** `buys` and `sells` are the legs that remain unmatched, oldest first. */
export interface MatchResult {
  matches: ClosedMatch[];
  buys: Leg[];
  sells: Leg[];
}

/** Matches earliest shares first. Both lists are oldest first. */
function matchLegs(buys: readonly Leg[], sells: readonly Leg[], isIntraday: boolean): MatchResult {
  const result: MatchResult = { matches: [], buys: [], sells: [] };
  let buyIndex = 0;
  let sellIndex = 0;
  let buy = buys[buyIndex];
  let sell = sells[sellIndex];
  while (buy !== undefined && sell !== undefined) {
    if (sell.date < buy.date) {
      result.sells.push(sell);
      sell = sells[++sellIndex];
    } else if (isIntraday && buy.date !== sell.date) {
      result.buys.push(buy);
      buy = buys[++buyIndex];
    } else {
      const qty = Math.min(buy.qty, sell.qty);
      const bought = splitLeg(buy, qty);
      const sold = splitLeg(sell, qty);
      result.matches.push({ buy: bought.first, sell: sold.first, isIntraday });
      buy = bought.rest ?? buys[++buyIndex];
      sell = sold.rest ?? sells[++sellIndex];
    }
  }
  if (buy !== undefined) result.buys.push(buy, ...buys.slice(buyIndex + 1));
  if (sell !== undefined) result.sells.push(sell, ...sells.slice(sellIndex + 1));
  return result;
}

/** Returns one leg for each date with shares on `side`, oldest first. */
export function groupIntoLegs(portions: readonly FillPortion[], side: FillSide): Leg[] {
  const sortedPortions = portions
    .filter((portion) => portion.fill.side === side)
    .sort((first, second) => compareFillTimes(first.fill, second.fill));
  const portionsByDate = groupBy(sortedPortions, (portion) => portion.fill.date);
  return Array.from(portionsByDate, ([date, dayPortions]) => createLeg(date, dayPortions));
}

/** Nets the purchases and sales of each day. `positionLegs` count as purchases. */
export function matchIntraday(
  portions: readonly FillPortion[],
  positionLegs: readonly Leg[] = [],
): MatchResult {
  const buys = [...positionLegs, ...groupIntoLegs(portions, 'BUY')].sort((first, second) =>
    compareDates(first.date, second.date),
  );
  return matchLegs(buys, groupIntoLegs(portions, 'SELL'), true);
}

/** Extends `matches` by matching each remaining sale with the oldest purchases up to its date. */
export function matchFifo({ matches, buys, sells }: MatchResult): MatchResult {
  const delivery = matchLegs(buys, sells, false);
  return { ...delivery, matches: matches.concat(delivery.matches) };
}
