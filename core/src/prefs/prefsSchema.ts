import { z } from 'zod';

export const MAX_RECENT_SEARCH_COUNT = 10;

export const prefsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  alertWatchlist: z.boolean(),
  alertNewIpo: z.boolean(),
  recentSearches: z.array(z.string()).max(MAX_RECENT_SEARCH_COUNT),
});

export type Prefs = z.output<typeof prefsSchema>;
export type ThemePreference = Prefs['theme'];

export const DEFAULT_PREFS: Prefs = {
  theme: 'system',
  alertWatchlist: true,
  alertNewIpo: false,
  recentSearches: [],
};
