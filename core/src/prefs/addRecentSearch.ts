import { MAX_RECENT_SEARCH_COUNT, type Prefs } from './prefsSchema';

/** Moves `query` to the front of `prefs.recentSearches`, ignoring case. A blank query is not added. */
export function addRecentSearch(prefs: Prefs, query: string): Prefs {
  const search = query.trim();
  if (search === '') return prefs;
  const otherSearches = prefs.recentSearches.filter(
    (recentSearch) => recentSearch.toLowerCase() !== search.toLowerCase(),
  );
  return { ...prefs, recentSearches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
}
