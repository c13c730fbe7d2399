import fc from 'fast-check';

import { buildIpo } from '../../test/buildIpo';
import { searchIpos } from './ipoSearch';

function searchNames(names, query) {
  const ipos = names.map((name) => buildIpo({ name }));
  return searchIpos(ipos, query).map(({ ipo }) => ipo.name);
}

it('ranks a prefix above a later word, and a later word above the middle of a word', () => {
  const names = searchNames(['Konkan Logistics', 'Shree Kamal', 'Kaveri Grid'], 'ka');

  expect(names).toEqual(['Kaveri Grid', 'Shree Kamal', 'Konkan Logistics']);
});

it.each([
  ['  KAVERI  ', 'Kaveri Grid', 'Kaveri'],
  ['m&b', 'M & B Engineering', 'M & B'],
  ['mb eng', 'M & B Engineering', 'M & B Eng'],
  ['a one', 'A-One Steels', 'A-One'],
  ['farmers', 'The Farmer’s Co.', 'Farmer’s'],
  ['(india', 'Acme (India) Ltd.', 'India'],
  ['acme ltd.', 'Acme Ltd', 'Acme Ltd'],
  ['(', 'Acme (India) Ltd.', '('],
  ['&', 'M & B Engineering', '&'],
])('"%s" matches "%s" at "%s"', (query, name, expected) => {
  const [{ startIndex, endIndex }] = searchIpos([buildIpo({ name })], query);

  expect(name.slice(startIndex, endIndex)).toBe(expected);
});

it.each(['', '  ', '.*', 'ig'])('"%s" does not match "Kaveri Grid"', (query) => {
  expect(searchNames(['Kaveri Grid'], query)).toEqual([]);
});

it('matches the symbol', () => {
  const results = searchIpos([buildIpo({ symbol: 'KGSL' })], 'kgs');

  expect(results).toMatchObject([{ matchedField: 'symbol', startIndex: 0, endIndex: 3 }]);
});

it('finds any name by its own text', () => {
  const names = fc.string({ minLength: 1 }).filter((name) => name.trim() !== '');

  fc.assert(
    fc.property(names, (name) => {
      expect(searchNames([name], name)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
