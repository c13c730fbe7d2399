import { buildOpenTrade } from '../../test/buildTrade';
import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';
import {
  createSaleFormSchema,
  listSalePortions,
  previewSale,
  suggestSaleBrokerage,
} from './saleForm';

const position = buildOpenTrade({ brokerage: 10 });

function buildForm(overrides = {}) {
  return { qty: '4', sellPrice: '110', sellDate: '2027-01-13', brokerage: '', ...overrides };
}

it.each([
  [{ qty: '11' }, 'qty', 'You hold only 10'],
  [{ sellPrice: '' }, 'sellPrice', 'Enter a price'],
  [{ sellDate: '2027-01-10' }, 'sellDate', 'Sell date can’t be before the buy date'],
  [{ sellDate: '2027-01-16' }, 'sellDate', 'Sell date can’t be in the future'],
  [{ brokerage: '1000000000' }, 'brokerage', 'Total brokerage can be at most ₹100 crore'],
])('rejects a sale form with %j', (overrides, field, message) => {
  const { error } = createSaleFormSchema(position, '2027-01-15').safeParse(buildForm(overrides));

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

it('previews both parts before a price is typed', () => {
  const preview = previewSale(position, buildForm({ sellPrice: '' }), DEFAULT_CHARGE_SETTINGS);

  expect(preview).toMatchObject({
    soldPart: { qty: 4, brokerage: 4, sellPrice: null },
    openPart: { qty: 6, brokerage: 6 },
  });
});

it.each(['', '0', '1.5', '11'])('has no preview for a quantity of "%s"', (qty) => {
  expect(previewSale(position, buildForm({ qty }), DEFAULT_CHARGE_SETTINGS)).toBeNull();
});

it('suggests the fee on the sell order plus the DP charge', () => {
  const settings = { ...DEFAULT_CHARGE_SETTINGS, deliveryBrokeragePct: 0.5, dpCharge: 13 };

  expect(suggestSaleBrokerage(position, buildForm(), settings)).toBe('15.20');
});

it('offers only the portions that are whole shares', () => {
  expect(listSalePortions(38)).toEqual([
    { percent: 50, qtyText: '19' },
    { percent: 100, qtyText: '38' },
  ]);
});
