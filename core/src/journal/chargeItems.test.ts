import { buildTrade } from '../../test/buildTrade';
import { listChargeItems } from './chargeItems';
import { calculateTradeResult } from './tradeResult';

function listRows(overrides) {
  const trade = buildTrade({ qty: 1000, brokerage: 20, ...overrides });
  return listChargeItems(trade, calculateTradeResult(trade).breakdownPaise).map(Object.values);
}

it('lists every charge of a delivery trade with its rate', () => {
  expect(listRows()).toEqual([
    ['Brokerage', 'Before GST', 2000],
    ['STT', '0.1% of turnover', 21_000],
    ['Exchange charges', '0.00297% of turnover', 624],
    ['SEBI fee', '₹10 per crore of turnover', 21],
    ['Stamp duty', '0.015% of the purchase', 1500],
    ['GST', '18% of brokerage and fees', 476],
  ]);
});

it.each([
  [{ tradeType: 'INTRADAY' }, ['STT', '0.025% of the sale', 2750]],
  [{ kind: 'IPO' }, ['STT', '0.1% of the sale', 11_000]],
  [{ kind: 'IPO' }, ['Stamp duty', 'None on an allotment', 0]],
])('gives a trade with %j the item %j', (overrides, expected) => {
  expect(listRows(overrides)).toContainEqual(expected);
});

it('lists only brokerage beside a tax override', () => {
  expect(listRows({ taxOverride: 0 }).map(([label]) => label)).toEqual([
    'Brokerage',
    'Tax override',
  ]);
});
