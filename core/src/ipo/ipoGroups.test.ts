import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { parseIndiaTime } from '../../test/parseIndiaTime';
import { groupIpos } from './ipoGroups';

function listGroupIds(group, ipos, indiaTime) {
  return groupIpos(ipos, parseIndiaTime(indiaTime))[group].map((item) => item.ipo.id);
}

it('orders ONGOING by close date', () => {
  const ipos = [buildIpo({ id: 'later' }), buildIpo({ id: 'earlier', closeDate: '2027-01-12' })];

  expect(listGroupIds('ONGOING', ipos, '2027-01-12 12:00')).toEqual(['earlier', 'later']);
});

it('orders UPCOMING by open date with unknown dates last', () => {
  const ipos = [
    buildAnnouncedIpo({ id: 'announced' }),
    buildIpo({ id: 'postponed', issueState: 'POSTPONED', openDate: '2026-12-01' }),
    buildIpo({ id: 'later' }),
    buildIpo({ id: 'earlier', openDate: '2027-01-08' }),
  ];

  expect(listGroupIds('UPCOMING', ipos, '2027-01-01 12:00')).toEqual([
    'earlier',
    'later',
    'announced',
    'postponed',
  ]);
});

it('orders ALLOTTED by listing date', () => {
  const ipos = [buildIpo({ id: 'later' }), buildIpo({ id: 'earlier', listingDate: '2027-01-15' })];

  expect(listGroupIds('ALLOTTED', ipos, '2027-01-14 12:00')).toEqual(['earlier', 'later']);
});

it('orders CLOSED newest first', () => {
  const ipos = [
    buildAnnouncedIpo({ id: 'undated', issueState: 'WITHDRAWN' }),
    buildIpo({ id: 'older', closeDate: '2027-01-12', issueState: 'WITHDRAWN' }),
    buildIpo({ id: 'newer' }),
  ];

  expect(listGroupIds('CLOSED', ipos, '2027-02-01 12:00')).toEqual(['newer', 'older', 'undated']);
});

it('orders an issue awaiting allotment above a newer listed issue', () => {
  const ipos = [
    buildIpo({ id: 'listed' }),
    buildIpo({ id: 'awaiting', closeDate: '2027-01-12', allotmentDate: null, listingDate: null }),
  ];

  expect(listGroupIds('CLOSED', ipos, '2027-02-01 12:00')).toEqual(['awaiting', 'listed']);
});
