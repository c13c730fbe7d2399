import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { buildWatchItem } from '../../test/buildWatchItem';
import { parseIndiaTime } from '../../test/parseIndiaTime';
import { DEFAULT_PREFS } from '../prefs';
import { listFeedAlerts } from './feedAlerts';

function indexById(ipos) {
  return new Map(ipos.map((ipo) => [ipo.id, ipo]));
}

function listAlerts(previousIpos, ipos, prefs = {}) {
  const sources = {
    watchlist: [buildWatchItem()],
    iposById: indexById(ipos),
    prefs: { ...DEFAULT_PREFS, ...prefs },
  };
  return listFeedAlerts(sources, indexById(previousIpos), parseIndiaTime('2027-01-12 12:00'));
}

describe('a starred issue', () => {
  it.each([
    [{ listingDate: '2027-01-19' }, 'Listing is now Tue, 19 Jan.'],
    [{ priceLow: 450, priceHigh: 470 }, 'Price band is now ₹450–470.'],
    [{ closeDate: '2027-01-15' }, 'Closing is now Fri, 15 Jan. Allotment is now TBA.'],
    [{ issueState: 'WITHDRAWN' }, 'The issue has been withdrawn.'],
    [{ issueState: 'POSTPONED', openDate: null }, 'The issue has been postponed.'],
  ])('that changes to %j raises "%s"', (overrides, expected) => {
    expect(listAlerts([buildIpo()], [buildIpo(overrides)])).toEqual([
      { id: 'kaveri-grid-2027:changed', title: 'Update: Kaveri Grid Systems', body: expected },
    ]);
  });

  it('raises an alert when it is no longer postponed', () => {
    const [alert] = listAlerts([buildIpo({ issueState: 'POSTPONED' })], [buildIpo()]);

    expect(alert.body).toBe('The issue is back on.');
  });

  it('raises nothing for GMP or subscription', () => {
    const ipo = buildIpo({ gmp: 90, subscription: { total: 12 } });

    expect(listAlerts([buildIpo()], [ipo])).toEqual([]);
  });

  it('raises nothing while watchlist alerts are off', () => {
    const ipo = buildIpo({ priceHigh: 510 });

    expect(listAlerts([buildIpo()], [ipo], { alertWatchlist: false })).toEqual([]);
  });
});

it('raises nothing for a change to an unstarred issue', () => {
  expect(listAlerts([buildAnnouncedIpo()], [buildAnnouncedIpo({ priceHigh: 90 })])).toEqual([]);
});

describe('new issues', () => {
  const prefs = { alertNewIpo: true };

  it('raise nothing by default', () => {
    expect(listAlerts([], [buildAnnouncedIpo()])).toEqual([]);
  });

  it('raise an alert that identifies a single issue', () => {
    expect(listAlerts([], [buildAnnouncedIpo()], prefs)).toEqual([
      {
        id: 'tapti-paper:added',
        title: 'New IPO: Tapti Paper Mills',
        body: 'Mainboard · Dates TBA',
      },
    ]);
  });

  it('raise one alert that names the first three of five', () => {
    const ipos = ['A', 'B', 'C', 'D', 'E'].map((name) => buildAnnouncedIpo({ id: name, name }));

    expect(listAlerts([], ipos, prefs)).toEqual([
      { id: 'newIpos', title: '5 new IPOs', body: 'A, B, C and 2 more' },
    ]);
  });

  it.each([{ closeDate: '2027-01-11' }, { issueState: 'WITHDRAWN' }])(
    'raise nothing for an issue with %j',
    (overrides) => {
      expect(listAlerts([], [buildAnnouncedIpo(overrides)], prefs)).toEqual([]);
    },
  );
});
