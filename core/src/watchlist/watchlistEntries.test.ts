import { buildAnnouncedIpo } from '../../test/buildIpo';
import { buildWatchItem } from '../../test/buildWatchItem';
import { parseIndiaTime } from '../../test/parseIndiaTime';
import { listWatchlistEntries } from './watchlistEntries';

function listSortedIds(items, ipos, sortOrder) {
  const iposById = new Map(ipos.map((ipo) => [ipo.id, ipo]));
  const nowMs = parseIndiaTime('2027-01-13 11:20');
  return listWatchlistEntries(items, iposById, sortOrder, nowMs).map(({ item }) => item.ipoId);
}

it('sorts the most recently added first', () => {
  const items = [
    buildWatchItem({ ipoId: 'second', addedAt: '2027-01-02T00:00:00Z' }),
    buildWatchItem({ ipoId: 'third', addedAt: '2027-01-03T00:00:00Z' }),
    buildWatchItem({ ipoId: 'first', addedAt: '2027-01-01T00:00:00Z' }),
  ];

  expect(listSortedIds(items, [], 'recentlyAdded')).toEqual(['third', 'second', 'first']);
});

it('sorts by closing date: soonest, then TBA, then closed, then missing from the feed', () => {
  const closeDates = {
    lastWeek: '2027-01-06',
    today: '2027-01-13',
    tba: null,
    yesterday: '2027-01-12',
    nextWeek: '2027-01-20',
  };
  const ipos = Object.entries(closeDates).map(([id, closeDate]) =>
    buildAnnouncedIpo({ id, closeDate }),
  );
  const items = [...Object.keys(closeDates), 'missing'].map((ipoId) => buildWatchItem({ ipoId }));

  const ids = listSortedIds(items, ipos, 'closingDate');

  expect(ids).toEqual(['today', 'nextWeek', 'tba', 'yesterday', 'lastWeek', 'missing']);
});
