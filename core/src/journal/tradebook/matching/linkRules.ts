import { groupBy, sumBy } from '../../../collections';
import { calculateValuePaise } from '../../../money';
import {
  addDaysToDate,
  countDaysBetween,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../../../time';
import { isClosedTrade, type ClosedTrade, type Trade } from '../../tradeSchema';
import type { FillSide } from '../fill';
import { createLeg, getValuePaise, listFillPortions, type FillPortion, type Leg } from './leg';
import { groupIntoLegs, matchFifo, matchIntraday } from './matchLegs';
import { isSameDayTrade } from './newPortions';
import { createPositionLeg, listReferences } from './tradeFills';

/** A date field defaults to the day of entry, which can be some days after the trade. */
const MAX_DATE_ERROR_DAYS = 7;

/** Returns the new shares that may be the manually entered `side` of `trade`, best first. */
export type CandidateFinder = (trade: Trade, side: FillSide) => FillPortion[];

interface LinkContext {
  /** The file's shares that none of `trades` accounts for. */
  portions: readonly FillPortion[];
  trades: readonly Trade[];
  period: DateRange;
}

function isClosedImport(trade: Trade): trade is ClosedTrade {
  return trade.fills.length > 0 && isClosedTrade(trade);
}

/** True if the purchase came from a tradebook and the whole sale was entered manually. */
function hasManualSale(trade: Trade): trade is ClosedTrade {
  return isClosedImport(trade) && listReferences(trade, 'SELL').length === 0;
}

function sortByNearestDate(legs: readonly Leg[], date: IsoDate): Leg[] {
  const getDistance = (leg: Leg): number => Math.abs(countDaysBetween(date, leg.date));
  return [...legs].sort((first, second) => getDistance(first) - getDistance(second));
}

function splitIntoOrders({ date, portions }: Leg): Leg[] {
  const orders = groupBy(portions, (portion) => portion.fill?.orderId).values();
  return Array.from(orders, (order) => createLeg(date, order));
}

/** Returns the days and the orders of `legs` near `date` that have `qty` shares, nearest first. */
function listNearbyLegs(legs: readonly Leg[], date: IsoDate, qty: number): Leg[] {
  const startDate = addDaysToDate(date, -MAX_DATE_ERROR_DAYS);
  const endDate = addDaysToDate(date, MAX_DATE_ERROR_DAYS);
  const nearbyLegs = legs.filter((leg) => isDateInRange(leg.date, { startDate, endDate }));
  return sortByNearestDate(nearbyLegs, date)
    .flatMap((leg) => (leg.qty === qty ? leg : splitIntoOrders(leg)))
    .filter((leg) => leg.qty === qty);
}

/** Finds a day or an order with the entered quantity, and either the entered date or price. */
function createSameQtyFinder({ portions, period }: LinkContext): CandidateFinder {
  const legsBySide = { BUY: groupIntoLegs(portions, 'BUY'), SELL: groupIntoLegs(portions, 'SELL') };
  return (trade, side) => {
    const date = side === 'BUY' ? trade.buyDate : trade.sellDate;
    const price = side === 'BUY' ? trade.buyPrice : trade.sellPrice;
    if (date === null || price === null || date < period.startDate) return [];
    const valuePaise = calculateValuePaise(price, trade.qty);
    const getPriceGapPaise = (leg: Leg): number =>
      Math.floor(Math.abs(getValuePaise(leg.portions) - valuePaise) / leg.qty);
    const legs = listNearbyLegs(legsBySide[side], date, trade.qty)
      .filter((leg) => leg.date === date || getPriceGapPaise(leg) === 0)
      .sort((first, second) => getPriceGapPaise(first) - getPriceGapPaise(second));
    return listFillPortions(legs);
  };
}

/** Finds the shares on the entered date. Too few for a manual sale suggest that its date is wrong. */
function createSameDateFinder({ portions }: LinkContext): CandidateFinder {
  return (trade, side) => {
    const date = side === 'BUY' ? trade.buyDate : trade.sellDate;
    const candidates = portions.filter(({ fill }) => fill.date === date && fill.side === side);
    const isCovered = sumBy(candidates, ({ qty }) => qty) >= trade.qty;
    if (side === 'SELL' && hasManualSale(trade) && !isCovered) return [];
    // `portions` lists a day's intraday shares before its delivery shares.
    return isSameDayTrade(trade) ? candidates : candidates.reverse();
  };
}

/**
 * Finds a manual sale among the file's delivery sales, preferring its quantity. A file that spans
 * the entered date must contain the sale, so its other sales are candidates too.
 */
function createNearestSaleFinder({ portions, period }: LinkContext): CandidateFinder {
  const { sells } = matchIntraday(portions);
  return (trade, side) => {
    if (side === 'BUY' || !hasManualSale(trade) || trade.sellDate < period.startDate) return [];
    const { qty, buyDate, sellDate } = trade;
    const legs = sells.filter((leg) => leg.date >= buyDate);
    const otherLegs = isDateInRange(sellDate, period) ? sortByNearestDate(legs, sellDate) : [];
    return listFillPortions([...listNearbyLegs(legs, sellDate, qty), ...otherLegs]);
  };
}

/** Finds purchases that the file never sells, and sales that exceed every open position. */
function createUnmatchedFinder({ portions, trades }: LinkContext): CandidateFinder {
  const positions = trades.filter((trade) => trade.fills.length > 0 && !isClosedTrade(trade));
  const { buys, sells } = matchFifo(matchIntraday(portions, positions.map(createPositionLeg)));
  return (trade, side) => {
    if (!isClosedImport(trade)) return [];
    return listFillPortions(
      side === 'BUY'
        ? buys.filter((leg) => leg.position === null && leg.date <= trade.sellDate)
        : sells.filter((leg) => leg.date >= trade.buyDate),
    );
  };
}

/** Most certain first. Each rule applies to every trade before the next one does. */
export const LINK_RULES = [
  createSameQtyFinder,
  createSameDateFinder,
  createNearestSaleFinder,
  createUnmatchedFinder,
];
