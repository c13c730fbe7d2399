import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { createIpoTradeForm, getLotSteps, listPrefillableFields } from './ipoPrefill';

const TODAY = '2027-01-20';

it('prefills the name, minimum quantity, issue price and listing date', () => {
  const ipo = buildIpo({ board: 'SME', lotSize: 1200, issuePrice: 490 });

  expect(createIpoTradeForm(ipo, TODAY)).toMatchObject({
    kind: 'IPO',
    ipoId: 'kaveri-grid-2027',
    symbol: 'Kaveri Grid Systems',
    qty: '2400',
    buyPrice: '490',
    buyDate: '2027-01-18',
  });
});

it('leaves unknown figures empty and defaults the date to today', () => {
  const form = createIpoTradeForm(buildAnnouncedIpo(), TODAY);

  expect(form).toMatchObject({ qty: '', buyPrice: '', buyDate: TODAY });
});

it('truncates the name to 60 characters', () => {
  expect(createIpoTradeForm(buildIpo({ name: 'A'.repeat(70) }), TODAY).symbol).toHaveLength(60);
});

describe('listPrefillableFields', () => {
  const prefill = createIpoTradeForm(buildIpo(), TODAY);

  it('omits a field that was edited since the previous prefill', () => {
    const fieldNames = listPrefillableFields({ ...prefill, qty: '90' }, prefill);

    expect(fieldNames).toEqual(['symbol', 'buyPrice', 'buyDate']);
  });

  it('lists only the blank fields of a saved trade', () => {
    expect(listPrefillableFields({ ...prefill, symbol: ' ' }, null)).toEqual(['symbol']);
  });
});

it.each([
  ['2,400', { lotCount: 2, previousQty: '1200', nextQty: '3600' }],
  ['1200', { lotCount: 1, previousQty: null, nextQty: '2400' }],
  ['1800', { lotCount: 1.5, previousQty: '1200', nextQty: '2400' }],
  ['9999600', { lotCount: 8333, previousQty: '9998400', nextQty: null }],
  ['', { lotCount: null, previousQty: null, nextQty: '1200' }],
])('steps a quantity of "%s" in lots of 1,200', (qtyText, expected) => {
  expect(getLotSteps(qtyText, 1200)).toEqual(expected);
});
