import {
  addDaysToDate,
  DEFAULT_CHARGE_SETTINGS,
  estimateBrokerage,
  getChargeRates,
  getIndiaDate,
  getIndiaInstantMs,
  toIsoTimestamp,
  type DayNote,
  type IsoDate,
  type Trade,
  type TradeType,
} from '@lotbook/core';

import { roundToDecimals } from '../ipos/roundToDecimals';
import { addWeekdays } from '../ipos/schedule';
import { HISTORY_STOCKS, NOTE_SEEDS, TRADE_SEEDS, type TradeSeed } from './journalSeeds';

const MAX_SWING_AGE = 10;
const HISTORY_START_AGE = 10;
const HISTORY_ROUND_COUNT = 26;
const HISTORY_WEEKDAYS_PER_TRADE = 1.6;
const HISTORY_HOLDING_PERIODS = [0, 3, 0, 18, 5];
const POSITION_SIZE_RUPEES = 60_000;
const BROKER_SETTINGS = {
  ...DEFAULT_CHARGE_SETTINGS,
  intradayBrokeragePct: 0.03,
  intradayBrokerageCap: 20,
  dpCharge: 13,
};

/** Returns over a year of older trades. A sine of the index stands in for a random return. */
function createHistorySeeds(): TradeSeed[] {
  const stocks = Array.from({ length: HISTORY_ROUND_COUNT }, () => HISTORY_STOCKS).flat();
  return stocks.map(({ symbol, price }, index) => {
    const sellAge = HISTORY_START_AGE + Math.floor(index * HISTORY_WEEKDAYS_PER_TRADE);
    const holdingPeriod = HISTORY_HOLDING_PERIODS[index % HISTORY_HOLDING_PERIODS.length] ?? 0;
    const buyPrice = roundToDecimals(price * (1 + 0.06 * Math.sin(index / 9)), 1);
    const returnPct = (Math.sin(index ** 2) + 0.25) * (holdingPeriod === 0 ? 1.2 : 4);
    return {
      symbol,
      qty: Math.round(POSITION_SIZE_RUPEES / price),
      buy: [sellAge + holdingPeriod, buyPrice],
      sell: [sellAge, roundToDecimals(buyPrice * (1 + returnPct / 100), 1)],
    };
  });
}

function getTradeType({ kind, buy, sell }: TradeSeed): TradeType {
  if (sell === undefined || buy[0] - sell[0] > MAX_SWING_AGE) return 'POSITIONAL';
  return kind !== 'IPO' && buy[0] === sell[0] ? 'INTRADAY' : 'SWING';
}

function getTimestamp(date: IsoDate): string {
  return toIsoTimestamp(getIndiaInstantMs(date, '00:00'));
}

/** Returns a fictional journal that ends on the last weekday at or before `nowMs`. */
export function createSampleJournal(nowMs: number): { trades: Trade[]; dayNotes: DayNote[] } {
  const tomorrow = addDaysToDate(getIndiaDate(nowMs), 1);
  const getDate = (age: number): IsoDate => addWeekdays(tomorrow, -(age + 1));

  function buildTrade(seed: TradeSeed, index: number): Trade {
    const { symbol, qty, buy, sell, kind = 'STOCK', side = 'LONG', note = '' } = seed;
    const terms = {
      kind,
      tradeType: getTradeType(seed),
      qty,
      buyPrice: buy[1],
      sellPrice: sell ? sell[1] : null,
    };
    const buyDate = getDate(buy[0]);
    const sellDate = sell ? getDate(sell[0]) : null;
    return {
      ...terms,
      id: `sample-${index}`,
      symbol,
      side,
      note,
      ipoId: null,
      buyDate,
      sellDate,
      brokerage: estimateBrokerage(terms, BROKER_SETTINGS),
      taxOverride: null,
      chargeSettings: sell ? getChargeRates(BROKER_SETTINGS) : null,
      fills: [],
      createdAt: getTimestamp(buyDate),
      updatedAt: getTimestamp(sellDate ?? buyDate),
    };
  }

  return {
    trades: [...TRADE_SEEDS, ...createHistorySeeds()].map(buildTrade),
    dayNotes: NOTE_SEEDS.map(({ age, text }) => ({
      date: getDate(age),
      text,
      updatedAt: getTimestamp(getDate(age)),
    })),
  };
}
