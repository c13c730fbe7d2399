import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { enterText, pressByRole } from '../../../../test/appDriver';
import { renderIpoDetail } from '../../../../test/renderIpoDetail';

const smeIpo = buildIpo({ board: 'SME', priceLow: 85, priceHigh: 90, lotSize: 1600 });

function expectResult(shares, amount, category = '') {
  expect(screen.getByRole('status')).toHaveTextContent(`Shares${shares}Amount${amount}${category}`);
}

it('acceptance check 4: 3 lots of 50 at ₹200 are 150 shares and ₹30,000 in Retail', async () => {
  await renderIpoDetail(buildIpo({ priceLow: 190, priceHigh: 200, lotSize: 50 }));

  await pressByRole('button', 'Increase lots');
  await pressByRole('button', 'Increase lots');

  expectResult('150', '₹30,000', 'Retail');
});

it('reprices and reclassifies at the lower band', async () => {
  await renderIpoDetail();
  await enterText('Number of lots', '14');

  await pressByRole('radio', /Lower.*₹475/);

  expectResult('420', '₹1,99,500', 'Retail');
});

it('jumps to a category limit', async () => {
  await renderIpoDetail();

  await pressByRole('button', 'bNII min');

  expectResult('2,010', '₹10,05,000', 'bNII');
});

it('notes that UPI cannot be used above ₹5,00,000', async () => {
  await renderIpoDetail();

  await enterText('Number of lots', '34');

  expect(screen.getByText(/UPI cannot be used above ₹5,00,000/)).toBeOnTheScreen();
});

it('starts an SME issue at its two-lot minimum', async () => {
  await renderIpoDetail(smeIpo);

  expectResult('3,200', '₹2,88,000', 'Individual');
});

it('labels one SME lot as below the minimum', async () => {
  await renderIpoDetail(smeIpo);

  await pressByRole('button', 'Decrease lots');

  expectResult('1,600', '₹1,44,000', 'Below minimum');
});

it.each([
  ['1', 'Decrease lots'],
  ['9999', 'Increase lots'],
])('at %s lots disables "%s"', async (text, name) => {
  await renderIpoDetail();

  await enterText('Number of lots', text);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('shows a message and no amount for an invalid lot count', async () => {
  await renderIpoDetail();

  await enterText('Number of lots', '10000');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 9,999 whole lots');
  expectResult('—', '—');
});

it('steps from an empty field to the minimum bid', async () => {
  await renderIpoDetail(smeIpo);
  await enterText('Number of lots', '');

  await pressByRole('button', 'Increase lots');

  expect(screen.getByLabelText('Number of lots')).toHaveDisplayValue('2');
});

it.each([500, null])('shows one price and no band toggle when priceLow is %s', async (priceLow) => {
  await renderIpoDetail(buildIpo({ priceLow }));

  expect(screen.getByText('₹500 per share')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('shows the empty card when the issue has a band but no lot size', async () => {
  await renderIpoDetail(buildIpo({ lotSize: null }));

  expect(screen.getByText('Price band or lot size TBA')).toBeOnTheScreen();
});

it('shows the category table', async () => {
  await renderIpoDetail();

  expect(
    screen.getByLabelText('Retail max: Lots 13, Shares 390, Amount ₹1,95,000'),
  ).toBeOnTheScreen();
});
