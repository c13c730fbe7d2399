import { buildIpo } from '../../test/buildIpo';
import { formatCountdown, getCountdown } from './countdown';

it.each([
  ['2027-01-04', '23:59', 'Opens in 7 days'],
  ['2027-01-10', '00:00', 'Opens tomorrow'],
  ['2027-01-11', '23:59', 'Opens today'],
  ['2027-01-12', '12:00', 'Closes tomorrow'],
  ['2027-01-13', '16:59', 'Closes today'],
  ['2027-01-13', '17:00', 'Allotment tomorrow'],
  ['2027-01-14', '23:59', 'Allotment today'],
  ['2027-01-15', '00:00', 'Lists in 3 days'],
  ['2027-01-18', '23:59', 'Lists today'],
])('on %s at %s reads "%s"', (date, time, expected) => {
  expect(formatCountdown(getCountdown(buildIpo(), { date, time }))).toBe(expected);
});

it.each(['2027-01-03', '2027-01-19'])('is null on %s, with no event within 7 days', (date) => {
  expect(getCountdown(buildIpo(), { date, time: '12:00' })).toBeNull();
});

it.each([
  ['09:59', 'Opens today'],
  ['10:00', 'Closes today'],
])('for a one-day issue at %s reads "%s"', (time, expected) => {
  const ipo = buildIpo({ openDate: '2027-01-13' });

  expect(formatCountdown(getCountdown(ipo, { date: '2027-01-13', time }))).toBe(expected);
});

it.each(['WITHDRAWN', 'POSTPONED'])('is null for a %s issue', (issueState) => {
  expect(getCountdown(buildIpo({ issueState }), { date: '2027-01-12', time: '12:00' })).toBeNull();
});
