import { buildIpo } from '../../test/buildIpo';
import { listCategorySubscriptions, listSubscriptionDays } from './subscription';

it('keeps a zero multiple and omits an unknown one', () => {
  const ipo = buildIpo({ subscription: { retail: 1.5, qib: 0, total: 0.5 } });

  expect(listCategorySubscriptions(ipo)).toEqual([
    { category: 'qib', multiple: 0 },
    { category: 'retail', multiple: 1.5 },
  ]);
});

describe('an issue that opens on Thursday 7 January', () => {
  function listDays(dates) {
    const subscriptionDays = dates.map((date) => ({ date, total: 1 }));
    return listSubscriptionDays(buildIpo({ openDate: '2027-01-07', subscriptionDays }));
  }

  it.each([
    ['spans a weekend', ['2027-01-07', '2027-01-08', '2027-01-11'], [1, 2, 3]],
    ['lacks the opening day', ['2027-01-08', '2027-01-11'], [null, null]],
    ['skips a weekday', ['2027-01-07', '2027-01-11'], [null, null]],
  ])('numbers a series that %s', (_, dates, expected) => {
    expect(listDays(dates).map(({ dayNumber }) => dayNumber)).toEqual(expected);
  });

  it('orders the days by date', () => {
    const days = listDays(['2027-01-08', '2027-01-07']);

    expect(days.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-08']);
  });
});
