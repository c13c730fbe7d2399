import { buildTrade } from '../../test/buildTrade';
import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';
import { buildDayIndex } from './dayIndex';
import { omitPaidDpCharge } from './omitPaidDpCharge';

const settings = { ...DEFAULT_CHARGE_SETTINGS, dpCharge: 13 };
const index = buildDayIndex([
  buildTrade(),
  buildTrade({ id: 'trade-2', symbol: 'SBIN', tradeType: 'INTRADAY', buyDate: '2027-01-13' }),
]);

it.each([
  ['a second sale of the symbol on that day', { symbol: ' tatapower' }, 0],
  ['a sale on another day', { sellDate: '2027-01-14' }, 13],
  ['a symbol that was only traded intraday', { symbol: 'SBIN' }, 13],
  ['the saved sale itself', { tradeId: 'trade-1' }, 13],
])('gives %s (%j) a DP charge of %d', (_description, overrides, expected) => {
  const sale = { symbol: 'TATAPOWER', sellDate: '2027-01-13', ...overrides };

  expect(omitPaidDpCharge(settings, index, sale).dpCharge).toBe(expected);
});
