import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';
import { parseTradeFigures } from './tradeFigures';
import { createEmptyTradeForm } from './tradeForm';

function parseForm(overrides = {}) {
  const form = { ...createEmptyTradeForm('2027-01-15'), qty: '10', buyPrice: '100', ...overrides };
  return parseTradeFigures(form, DEFAULT_CHARGE_SETTINGS);
}

it('reads the numbers of a form that has no symbol or sell date', () => {
  expect(parseForm({ sellPrice: '1,100' })).toMatchObject({ qty: 10, sellPrice: 1100 });
});

it.each([
  { buyPrice: '' },
  { sellPrice: 'abc' },
  { taxOverride: '1.005' },
  { qty: '10000000', sellPrice: '101' },
])('returns null for %j', (overrides) => {
  expect(parseForm(overrides)).toBeNull();
});
