import { getIndiaInstantMs, getListingGain, groupIpos, isFixedPrice } from '@lotbook/core';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { createSampleIpos } from './createSampleIpos';

const MS_PER_HOUR = 3_600_000;
const DESIGN_TIME_MS = parseIndiaTime('2027-01-13 11:20');
const WEEK_DATES = [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`);

function listIncompleteGroups(ipos, nowMs) {
  return Object.entries(groupIpos(ipos, nowMs))
    .filter(([, items]) => new Set(items.map(({ ipo }) => ipo.board)).size < 2)
    .map(([group]) => `${group} at ${new Date(nowMs).toISOString()}`);
}

describe.each(WEEK_DATES)('createSampleIpos at every hour of %s', (date) => {
  const midnightMs = parseIndiaTime(`${date} 00:00`);
  const feeds = Array.from({ length: 24 }, (_, hour) => {
    const nowMs = midnightMs + hour * MS_PER_HOUR;
    return { nowMs, ipos: createSampleIpos(nowMs) };
  });

  function listMatchingIds(predicate) {
    return feeds.flatMap(({ ipos, nowMs }) =>
      ipos.filter((ipo) => predicate(ipo, nowMs)).map((ipo) => ipo.id),
    );
  }

  it('puts both boards in all four groups', () => {
    expect(feeds.flatMap(({ ipos, nowMs }) => listIncompleteGroups(ipos, nowMs))).toEqual([]);
  });

  it('keeps both boards in all four groups when created at midnight', () => {
    const ipos = createSampleIpos(midnightMs);

    expect(feeds.flatMap(({ nowMs }) => listIncompleteGroups(ipos, nowMs))).toEqual([]);
  });

  it('has no subscription before bidding opens', () => {
    const ids = listMatchingIds(
      (ipo, nowMs) =>
        ipo.subscription.total !== null && nowMs < getIndiaInstantMs(ipo.openDate, '10:00'),
    );

    expect(ids).toEqual([]);
  });

  it('has no listingPrice before the listing', () => {
    const ids = listMatchingIds(
      (ipo, nowMs) =>
        ipo.listingPrice !== null && nowMs < getIndiaInstantMs(ipo.listingDate, '10:00'),
    );

    expect(ids).toEqual([]);
  });

  it('has no timestamp in the future', () => {
    const ids = listMatchingIds((ipo, nowMs) =>
      [ipo.updatedAt, ...ipo.gmpHistory.map(({ at }) => at)].some((at) => Date.parse(at) > nowMs),
    );

    expect(ids).toEqual([]);
  });

  it('weights the total subscription by the reservation', () => {
    const ids = listMatchingIds(({ subscription, reservation }) => {
      const weightedSum =
        subscription.qib * reservation.qibPct +
        subscription.nii * reservation.niiPct +
        subscription.retail * reservation.retailPct;
      return Math.abs(weightedSum / 100 - subscription.total) > 0.01;
    });

    expect(ids).toEqual([]);
  });

  it('ends subscriptionDays with the total subscription', () => {
    const ids = listMatchingIds(
      (ipo) => (ipo.subscriptionDays.at(-1)?.total ?? null) !== ipo.subscription.total,
    );

    expect(ids).toEqual([]);
  });

  it('ends gmpHistory with gmp', () => {
    expect(listMatchingIds((ipo) => (ipo.gmpHistory.at(-1)?.gmp ?? null) !== ipo.gmp)).toEqual([]);
  });

  it('schedules no event on a weekend', () => {
    const ids = listMatchingIds((ipo) =>
      [ipo.openDate, ipo.closeDate, ipo.allotmentDate, ipo.refundDate, ipo.listingDate].some(
        (eventDate) => eventDate !== null && [0, 6].includes(new Date(eventDate).getUTCDay()),
      ),
    );

    expect(ids).toEqual([]);
  });
});

describe('createSampleIpos on Wed 2027-01-13 at 11:20', () => {
  const ipos = createSampleIpos(DESIGN_TIME_MS);

  it('returns equal data for the same instant', () => {
    expect(createSampleIpos(DESIGN_TIME_MS)).toEqual(ipos);
  });

  it('gives each issue its own ID', () => {
    expect(new Set(ipos.map(({ id }) => id)).size).toBe(29);
  });

  it('uses the same IDs in another year', () => {
    const laterIpos = createSampleIpos(parseIndiaTime('2028-08-20 23:00'));

    expect(laterIpos.map(({ id }) => id)).toEqual(ipos.map(({ id }) => id));
  });

  it.each([
    ['kaveri-grid-systems', { closeDate: '2027-01-13', gmp: 86, subscription: { total: 12.4 } }],
    ['nilgiri-cold-chain', { closeDate: '2027-01-14', gmp: -3, subscription: { total: 0.84 } }],
    ['sahyadri-diagnostics', { openDate: '2027-01-13', gmp: 14 }],
    ['vindhya-renewables', { openDate: '2027-01-14', lotSize: 50, priceHigh: 200 }],
    ['konkan-logistics', { allotmentDate: '2027-01-12', issuePrice: 390 }],
    ['malwa-agro-foods', { listingDate: '2027-01-13', listingPrice: 99.5 }],
    ['kanchan-textiles', { listingDate: '2027-01-06' }],
  ])('gives %s the fields %j', (id, expectedFields) => {
    expect(ipos.find((ipo) => ipo.id === id)).toMatchObject(expectedFields);
  });

  it.each([
    ['dates and price TBA', (ipo) => ipo.about && !ipo.openDate && !ipo.priceHigh],
    ['only a name', (ipo) => !ipo.about && ipo.financials.length === 0],
    ['a fixed price', isFixedPrice],
    ['a zero GMP', (ipo) => ipo.gmp === 0],
    ['a price and a null GMP', (ipo) => ipo.priceHigh && ipo.gmp === null],
    ['the state WITHDRAWN', (ipo) => ipo.issueState === 'WITHDRAWN'],
    ['the state POSTPONED', (ipo) => ipo.issueState === 'POSTPONED'],
    ['a listing gain', (ipo) => getListingGain(ipo)?.gainPaise > 0],
    ['a listing loss', (ipo) => getListingGain(ipo)?.gainPaise < 0],
    ['a 59-character name', (ipo) => ipo.name.length === 59],
    ['98 distinct anchors', (ipo) => new Set(ipo.anchors.map(({ name }) => name)).size === 98],
    ['a subscription of 2,209.80 times', (ipo) => ipo.subscription.total === 2209.8],
  ])('includes an issue with %s', (_description, predicate) => {
    expect(ipos.some(predicate)).toBe(true);
  });
});
