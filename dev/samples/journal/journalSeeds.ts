import type { TradeFields } from '@lotbook/core';

/** Ages count weekdays before today. A seed without `sell` is an open position. */
export interface TradeSeed
  extends
    Pick<TradeFields, 'symbol' | 'qty'>,
    Partial<Pick<TradeFields, 'kind' | 'side' | 'note'>> {
  buy: [age: number, price: number];
  sell?: [age: number, price: number];
}

export const TRADE_SEEDS: TradeSeed[] = [
  { symbol: 'Konkan Logistics', kind: 'IPO', qty: 38, buy: [1, 390] },
  { symbol: 'INFY', qty: 25, buy: [7, 1542], note: 'Hold through the quarterly results.' },
  { symbol: 'ITC', qty: 120, buy: [46, 408.35] },
  { symbol: 'Malwa Agro Foods', kind: 'IPO', qty: 1200, buy: [0, 95], sell: [0, 99.5] },
  { symbol: 'TATAPOWER', qty: 60, buy: [2, 392.4], sell: [0, 398.15] },
  { symbol: 'SBIN', qty: 40, buy: [0, 812], sell: [0, 803], note: 'Entered before the retest.' },
  { symbol: 'HDFCBANK', qty: 50, buy: [1, 984.5], sell: [1, 977.6] },
  { symbol: 'WIPRO', side: 'SHORT', qty: 300, buy: [2, 248.2], sell: [2, 250.9] },
  { symbol: 'Vindhya Solar Glass', kind: 'IPO', qty: 64, buy: [3, 232], sell: [3, 351.4] },
  { symbol: 'BEL', qty: 150, buy: [8, 401.1], sell: [3, 415.6] },
  { symbol: 'TATASTEEL', qty: 400, buy: [7, 171.8], sell: [4, 167.9], note: 'Stop loss hit.' },
  { symbol: 'AXISBANK', side: 'SHORT', qty: 60, buy: [4, 1236], sell: [4, 1228.4] },
  { symbol: 'RELIANCE', qty: 45, buy: [10, 1478], sell: [5, 1529.3] },
  { symbol: 'LT', qty: 12, buy: [41, 3712], sell: [6, 3968.5] },
  { symbol: 'ICICIBANK', qty: 70, buy: [6, 1371.2], sell: [6, 1379] },
  { symbol: 'NTPC', qty: 200, buy: [7, 334.6], sell: [7, 330.65] },
  { symbol: 'SUNPHARMA', qty: 30, buy: [12, 1716], sell: [8, 1761.5] },
  { symbol: 'Chambal Agritech', kind: 'IPO', qty: 53, buy: [14, 280], sell: [13, 258.5] },
  { symbol: 'Deccan Diagnostics', kind: 'IPO', qty: 20, buy: [31, 750], sell: [31, 1042] },
  { symbol: 'Aravalli Wires', kind: 'IPO', qty: 2400, buy: [88, 84], sell: [86, 90.3] },
];

/** The stocks of the generated history, with a typical price for each. */
export const HISTORY_STOCKS = [
  { symbol: 'BHARTIARTL', price: 1940 },
  { symbol: 'COALINDIA', price: 386 },
  { symbol: 'HINDALCO', price: 742 },
  { symbol: 'M&M', price: 3420 },
  { symbol: 'SBIN', price: 806 },
  { symbol: 'TATAPOWER', price: 388 },
  { symbol: 'TCS', price: 3150 },
];

export const NOTE_SEEDS = [
  {
    age: 0,
    text: 'Sold the allotment in the first ten minutes, as planned. The SBIN entry was early: wait for the retest next time.',
  },
  {
    age: 4,
    text: 'Two losses before noon, so I stopped for the day. Metals were weak from the open.',
  },
  { age: 9, text: 'Thin volumes and no setup. Stayed out.' },
  {
    age: 13,
    text: 'Listed at a discount and I held a day hoping. Sell on listing day, either way.',
  },
];
