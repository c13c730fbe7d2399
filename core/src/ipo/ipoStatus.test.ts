import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { parseIndiaTime } from '../../test/parseIndiaTime';
import { getIpoStatus } from './ipoStatus';

it.each([
  ['2027-01-11 09:59', 'UPCOMING'],
  ['2027-01-11 10:00', 'ONGOING'],
  ['2027-01-13 16:59', 'ONGOING'],
  ['2027-01-13 17:00', 'CLOSED'],
  ['2027-01-14 00:00', 'ALLOTTED'],
  ['2027-01-17 23:59', 'ALLOTTED'],
  ['2027-01-18 00:00', 'LISTED'],
])('at %s IST returns %s', (indiaTime, expected) => {
  expect(getIpoStatus(buildIpo(), parseIndiaTime(indiaTime))).toBe(expected);
});

it('keeps an SME issue ONGOING after its bids end at 16:00', () => {
  const ipo = buildIpo({ board: 'SME', bidEndTime: '16:00' });

  expect(getIpoStatus(ipo, parseIndiaTime('2027-01-13 16:30'))).toBe('ONGOING');
});

it('returns UPCOMING for an issue with no dates', () => {
  expect(getIpoStatus(buildAnnouncedIpo(), parseIndiaTime('2027-01-13 12:00'))).toBe('UPCOMING');
});

it('stays CLOSED while allotmentDate and listingDate are null', () => {
  const ipo = buildIpo({ allotmentDate: null, listingDate: null });

  expect(getIpoStatus(ipo, parseIndiaTime('2027-03-01 12:00'))).toBe('CLOSED');
});

it('ignores allotment and listing dates that an extension has overtaken', () => {
  const ipo = buildIpo({ closeDate: '2027-01-18' });

  expect(getIpoStatus(ipo, parseIndiaTime('2027-01-18 12:00'))).toBe('ONGOING');
});

it.each([
  ['WITHDRAWN', 'CLOSED'],
  ['POSTPONED', 'UPCOMING'],
])('maps issueState %s to %s whatever the dates', (issueState, expected) => {
  expect(getIpoStatus(buildIpo({ issueState }), parseIndiaTime('2027-02-01 12:00'))).toBe(expected);
});
