import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';
import { convertTradeToForm } from './tradeForm';
import { suggestBrokerage, suggestSellDate } from './tradeSuggestions';

function buildForm(overrides = {}) {
  return { ...convertTradeToForm(buildTrade()), ...overrides };
}

describe('suggestBrokerage', () => {
  const settings = { ...DEFAULT_CHARGE_SETTINGS, deliveryBrokeragePct: 0.5, dpCharge: 13 };

  it('adds both orders and the DP charge for a new trade', () => {
    expect(suggestBrokerage(buildForm(), null, settings)).toBe('23.50');
  });

  it('is blank until the quantity is valid', () => {
    expect(suggestBrokerage(buildForm({ qty: '' }), null, settings)).toBe('');
  });

  it('recalculates a saved amount that came from the fees', () => {
    const trade = buildTrade({ brokerage: 23.5 });

    expect(suggestBrokerage(buildForm({ qty: '20' }), trade, settings)).toBe('34');
  });

  it.each(['20', ''])('keeps any other amount of a closed trade at a quantity of "%s"', (qty) => {
    expect(suggestBrokerage(buildForm({ qty }), buildTrade({ brokerage: 7 }), settings)).toBe('7');
  });

  it('adds the fees on the sale to any other amount of an open position', () => {
    expect(suggestBrokerage(buildForm(), buildOpenTrade({ brokerage: 7 }), settings)).toBe('25.50');
  });
});

describe('suggestSellDate', () => {
  it.each([
    [{ sellPrice: '' }, null],
    [{ tradeType: 'SWING' }, '2027-01-15'],
    [{ tradeType: 'INTRADAY' }, '2027-01-11'],
  ])('gives a new trade with %j the date %s', (overrides, expected) => {
    expect(suggestSellDate(buildForm(overrides), null, '2027-01-15')).toBe(expected);
  });

  it('keeps a saved date while the sell price is retyped', () => {
    const sellDate = suggestSellDate(buildForm({ sellPrice: '' }), buildTrade(), '2027-01-15');

    expect(sellDate).toBe('2027-01-13');
  });
});
