import { buildIpo } from '../../test/buildIpo';
import { getGmpPercent, getListingGain } from './pricing';

it('getGmpPercent divides by the upper band', () => {
  expect(getGmpPercent(buildIpo({ priceHigh: 500, issuePrice: 480 }), 125)).toBe(25);
});

describe('getListingGain', () => {
  it('measures from issuePrice when it is known', () => {
    const ipo = buildIpo({ priceHigh: 500, issuePrice: 480, listingPrice: 600 });

    expect(getListingGain(ipo)).toEqual({ listingPrice: 600, gainPaise: 12_000, gainPercent: 25 });
  });

  it('measures from the upper band otherwise', () => {
    const ipo = buildIpo({ priceHigh: 500, listingPrice: 450 });

    expect(getListingGain(ipo)).toEqual({ listingPrice: 450, gainPaise: -5000, gainPercent: -10 });
  });

  it('is null without listingPrice', () => {
    expect(getListingGain(buildIpo())).toBeNull();
  });
});
