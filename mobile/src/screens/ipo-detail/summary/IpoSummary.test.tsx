import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { pressByRole } from '../../../../test/appDriver';
import { renderIpoDetail } from '../../../../test/renderIpoDetail';

const links = { registrar: 'https://example.com/status' };

it('opens the registrar from the allotment date', async () => {
  const services = await renderIpoDetail(buildIpo({ links }), { indiaTime: '2027-01-14 00:00' });

  await pressByRole('button', 'Check allotment');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com/status');
});

it.each([
  ['before the allotment date', { links }, '2027-01-13 23:59'],
  ['without a registrar link', {}, '2027-01-14 12:00'],
  ['for a withdrawn issue', { links, issueState: 'WITHDRAWN' }, '2027-01-14 12:00'],
])('has no "Check allotment" %s', async (_, overrides, indiaTime) => {
  await renderIpoDetail(buildIpo(overrides), { indiaTime });

  expect(screen.queryByRole('button', { name: 'Check allotment' })).toBeNull();
});

it.each([
  [{ listingPrice: 600, issuePrice: 480 }, 'Listing gain', '+25.0%'],
  [{ listingPrice: 450 }, 'Listing loss', '−10.0%'],
])('a listed issue with %j shows "%s" of %s', async (overrides, label, percent) => {
  await renderIpoDetail(buildIpo(overrides), { indiaTime: '2027-01-18 12:00' });

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByText(percent)).toBeOnTheScreen();
});
