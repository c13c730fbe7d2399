import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { createIpoTradeForm } from './ipoPrefill';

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
