import { addRecentSearch } from './addRecentSearch';
import { DEFAULT_PREFS } from './prefsSchema';

function addSearches(queries) {
  return queries.reduce(addRecentSearch, DEFAULT_PREFS).recentSearches;
}

it('moves a repeated search to the front', () => {
  expect(addSearches(['kaveri', 'nilgiri', ' Kaveri '])).toEqual(['Kaveri', 'nilgiri']);
});

it('keeps the last 10 searches', () => {
  expect(addSearches([...'abcdefghijk']).join('')).toBe('kjihgfedcb');
});

it('ignores a blank query', () => {
  expect(addSearches([' '])).toEqual([]);
});
