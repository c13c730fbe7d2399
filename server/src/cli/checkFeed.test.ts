import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { checkFeed } from './checkFeed';

const links = { registrar: 'https://registrar.example' };

it.each([
  ['2027-01-11T19:00', '2027-01-12 11:59', false],
  ['2027-01-11T19:00', '2027-01-12 12:00', true],
  ['2027-01-11T20:30', '2027-01-12 12:00', true],
  ['2027-01-12T11:00', '2027-01-12 19:59', false],
  ['2027-01-12T12:30', '2027-01-12 20:00', true],
  ['2027-01-12T20:30', '2027-01-12 21:00', false],
])('an ongoing issue updated %s and checked %s gives isStale %s', (updated, now, isStale) => {
  const ipo = buildIpo({ updatedAt: `${updated}:00+05:30` });

  expect(checkFeed([ipo], parseIndiaTime(now)).isStale).toBe(isStale);
});

it.each([
  ['opened after the latest deadline', '2027-01-11 11:00'],
  ['has closed', '2027-01-13 17:00'],
])('is not stale when the issue %s', (_name, now) => {
  expect(checkFeed([buildIpo()], parseIndiaTime(now)).isStale).toBe(false);
});

it('names the stale issue and the deadline', () => {
  expect(checkFeed([buildIpo({ links })], parseIndiaTime('2027-01-12 13:00')).report).toBe(
    'stale    kaveri-grid-2027 (Kaveri Grid Systems): missed the update due 2027-01-12 12:00 IST\nThe feed is stale.',
  );
});

it.each([
  ['price band', { links, priceLow: null }, '2027-01-08 10:00'],
  ['registrar link', {}, '2027-01-14 10:00'],
  ['listing price', { links }, '2027-01-18 12:00'],
])('lists a missing %s without failing', (name, overrides, now) => {
  expect(checkFeed([buildIpo(overrides)], parseIndiaTime(now))).toEqual({
    isStale: false,
    report: `missing  kaveri-grid-2027 (Kaveri Grid Systems): ${name}\nThe feed is up to date.`,
  });
});

it.each([
  ['has no dates yet', buildAnnouncedIpo(), '2027-01-12 13:00'],
  ['was withdrawn', buildIpo({ issueState: 'WITHDRAWN' }), '2027-01-12 13:00'],
  ['listed 31 days ago', buildIpo(), '2027-02-18 13:00'],
])('lists nothing for an issue that %s', (_name, ipo, now) => {
  expect(checkFeed([ipo], parseIndiaTime(now)).report).toBe('The feed is up to date.');
});
