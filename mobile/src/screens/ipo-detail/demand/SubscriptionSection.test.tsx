import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { setIndiaTime } from '../../../../test/appDriver';
import { renderIpoDetail } from '../../../../test/renderIpoDetail';

const subscribedIpo = buildIpo({
  subscription: { nii: 23.6, sNii: 2209.8, retail: 11.3, total: 12.4 },
  subscriptionDays: [
    { date: '2027-01-11', total: 0.92 },
    { date: '2027-01-12', total: 4.1 },
  ],
  updatedAt: '2027-01-13T05:35:00Z',
});

it.each(['12.40×', '2,209.80×', 'As of 11:05 AM', 'Allotment chance so far', '1 in 12 or better'])(
  'shows "%s" while bidding is open',
  async (expected) => {
    await renderIpoDetail(subscribedIpo);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('omits "so far" when bidding closes, without a refresh', async () => {
  const services = await renderIpoDetail(subscribedIpo);

  await setIndiaTime(services, '2027-01-13 17:00');

  expect(screen.getByText('Allotment chance')).toBeOnTheScreen();
});

it('summarises the day-wise bars in text', async () => {
  await renderIpoDetail(subscribedIpo);

  expect(
    screen.getByLabelText('Subscription by day: 11 Jan 0.92×, 12 Jan 4.10×'),
  ).toBeOnTheScreen();
});

it('shows the categories of an issue that has no overall multiple', async () => {
  await renderIpoDetail(buildIpo({ subscription: { retail: 11.3 } }));

  expect(screen.getByText('11.30×')).toBeOnTheScreen();
});

it('reports missing figures as unavailable after the close', async () => {
  await renderIpoDetail(buildIpo(), { indiaTime: '2027-01-20 12:00' });

  expect(screen.getByText('No subscription figures')).toBeOnTheScreen();
});
