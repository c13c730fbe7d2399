export * from './addRecentSearch';
export * from './prefsSchema';
