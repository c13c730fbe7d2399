import { buildIpo } from '@lotbook/core/test/buildIpo';

import { findMatches } from './findMatches';
import { IpoIndex } from './IpoIndex';

const acme = buildIpo({ id: 'acme', name: 'Acme Tools & Dies Co.Ltd.', symbol: 'ACME' });
const bharat = buildIpo({ id: 'bharat', name: 'Bharat Foods', symbol: 'BFOODS' });

function findMatchIds(identity, ipos = [acme, bharat], fileIds = []) {
  return findMatches(identity, new IpoIndex(ipos), new Set(fileIds)).map(({ id }) => id);
}

it('prefers the ID to the symbol', () => {
  expect(findMatchIds({ id: 'acme', symbol: 'BFOODS' })).toEqual(['acme']);
});

it('prefers the symbol to the name', () => {
  expect(findMatchIds({ symbol: 'acme', name: 'Bharat Foods' })).toEqual(['acme']);
});

it.each([
  'ACME TOOLS AND DIES COMPANY LIMITED',
  'Acme Tools & Dies Co',
  'Acme Tools & Dies Co. IPO',
])('matches the name %s', (name) => {
  expect(findMatchIds({ name })).toEqual(['acme']);
});

it('does not match part of a name', () => {
  expect(findMatchIds({ name: 'Acme Tools' })).toEqual([]);
});

it.each([
  ['2027-02-10', ['acme']],
  ['2027-02-11', []],
  ['2026-12-11', []],
])('with openDate %s against 2027-01-11, matches %j', (openDate, expectedIds) => {
  expect(findMatchIds({ symbol: 'ACME', name: acme.name, openDate })).toEqual(expectedIds);
});

it('matches a postponed issue by name at any gap', () => {
  const ipos = [{ ...bharat, issueState: 'POSTPONED' }];

  expect(findMatchIds({ name: 'Bharat Foods', openDate: '2028-06-01' }, ipos)).toEqual(['bharat']);
});

it('resolves a reused symbol by the name', () => {
  const ipos = [acme, { ...bharat, symbol: 'ACME' }];

  expect(findMatchIds({ symbol: 'ACME', name: 'Bharat Foods' }, ipos)).toEqual(['bharat']);
});

it('treats two IDs in one file as two issues', () => {
  const identity = { id: 'bharat-2', name: 'Bharat Foods' };

  expect(findMatchIds(identity, [bharat], ['bharat', 'bharat-2'])).toEqual([]);
});
