import { groupBy, sumBy } from '../../../collections';
import { calculateAveragePrice, convertPaiseToRupees } from '../../../money';
import type { IsoDate } from '../../../time';
import type { ChargeRates } from '../../chargeSettings';
import { splitPosition } from '../../splitPosition';
import type { FillReference, Trade } from '../../tradeSchema';
import { inferDeliveryType } from '../matching/inferDeliveryType';
import { getValuePaise, type Leg, type Portion } from '../matching/leg';
import type { Match } from '../matching/matchLegs';
import { countUnlinkedShares } from '../matching/tradeFills';
import type { ResolvedMatch } from './resolveSales';

/** The values that every trade of one symbol's import shares. */
export interface TradeTemplate {
  symbol: string;
  rates: ChargeRates;
  timestamp: string;
  createId: () => string;
}

function getAveragePrice(leg: Leg): number {
  return calculateAveragePrice(getValuePaise(leg.portions), leg.qty);
}

function isShort({ buy, sell, isIntraday }: Match): boolean {
  const buyTime = buy.portions[0]?.fill?.time;
  const sellTime = sell?.portions[0]?.fill?.time;
  return isIntraday && buyTime !== undefined && sellTime !== undefined && sellTime < buyTime;
}

function buildReferences(portions: readonly Portion[]): FillReference[] {
  const references: FillReference[] = [];
  let previous: FillReference | undefined;
  for (const { fill, qty } of portions) {
    if (fill === null) continue;
    if (previous?.key === fill.key) {
      previous.qty += qty;
    } else {
      previous = { key: fill.key, qty };
      references.push(previous);
    }
  }
  return references;
}

function buildTrade(match: ResolvedMatch, id: string, template: TradeTemplate): Trade {
  const { buy, sell } = match;
  const sellDate = sell?.date ?? null;
  const portions = sell === null ? buy.portions : buy.portions.concat(sell.portions);
  return {
    id,
    kind: match.kind ?? 'STOCK',
    tradeType: match.isIntraday ? 'INTRADAY' : inferDeliveryType(buy.date, sellDate),
    side: isShort(match) ? 'SHORT' : 'LONG',
    symbol: template.symbol,
    ipoId: null,
    qty: buy.qty,
    buyPrice: getAveragePrice(buy),
    buyDate: buy.date,
    sellPrice: sell && getAveragePrice(sell),
    sellDate,
    brokerage: convertPaiseToRupees(sumBy(portions, (portion) => portion.feePaise)),
    taxOverride: match.taxOverride ?? null,
    note: '',
    chargeSettings: sell && template.rates,
    fills: buildReferences(portions),
    createdAt: template.timestamp,
    updatedAt: template.timestamp,
  };
}

/** Splits `position` as "Sell part" does: every part inherits its fields, and the last keeps its ID. */
function buildPositionTrades(
  position: Trade,
  matches: readonly ResolvedMatch[],
  template: TradeTemplate,
): Trade[] {
  const isPricedByFills = countUnlinkedShares(position, 'BUY') === 0;
  let unsold = position;
  return matches.map((match) => {
    if (match.sell === null && match.buy.qty === position.qty) return position;
    const isLast = match.buy.qty === unsold.qty;
    const [part, rest] = isLast ? [unsold, unsold] : splitPosition(unsold, match.buy.qty);
    unsold = rest;
    const trade = buildTrade(match, isLast ? position.id : template.createId(), template);
    return {
      ...trade,
      kind: part.kind,
      tradeType: trade.tradeType === 'SWING' ? part.tradeType : trade.tradeType,
      side: part.side,
      symbol: part.symbol,
      ipoId: part.ipoId,
      buyPrice: isPricedByFills ? trade.buyPrice : part.buyPrice,
      taxOverride: trade.taxOverride ?? part.taxOverride,
      note: part.note,
      fills: isPricedByFills ? trade.fills : [...part.fills, ...trade.fills],
      splitFromId: isLast ? position.splitFromId : position.id,
      createdAt: isLast ? position.createdAt : trade.createdAt,
    };
  });
}

function formatDatePair(buyDate: IsoDate, sellDate: IsoDate | null | undefined): string {
  return `${buyDate} ${sellDate ?? 'open'}`;
}

/**
 * Reuses the ID of every replaced trade, on the same dates where possible. Restore merges by ID,
 * so an older backup would bring back a trade whose ID had been dropped, doubling its shares.
 */
function buildReplacements(
  matches: readonly ResolvedMatch[],
  replacedTrades: readonly Trade[],
  template: TradeTemplate,
): Trade[] {
  const tradesByDates = groupBy(replacedTrades, (trade) =>
    formatDatePair(trade.buyDate, trade.sellDate),
  );
  const predecessors = matches.map(({ buy, sell }) =>
    tradesByDates.get(formatDatePair(buy.date, sell?.date))?.shift(),
  );
  const unusedIds = [...tradesByDates.values()].flat().map((trade) => trade.id);
  const storedRates = new Map(
    replacedTrades.map((trade) => [trade.sellDate, trade.chargeSettings]),
  );
  return matches.map((match, index) => {
    const predecessor = predecessors[index];
    const id = predecessor?.id ?? unusedIds.shift() ?? template.createId();
    const trade = buildTrade(match, id, template);
    trade.chargeSettings = storedRates.get(trade.sellDate) ?? trade.chargeSettings;
    // Keys omit seconds, so restored fills cannot always tell which side came first.
    return predecessor === undefined
      ? trade
      : { ...trade, side: predecessor.side, createdAt: predecessor.createdAt };
  });
}

export function buildTrades(
  matches: readonly ResolvedMatch[],
  replacedTrades: readonly Trade[],
  template: TradeTemplate,
): Trade[] {
  return [...groupBy(matches, (match) => match.buy.position)].flatMap(([position, group]) =>
    position === null
      ? buildReplacements(group, replacedTrades, template)
      : buildPositionTrades(position, group, template),
  );
}
