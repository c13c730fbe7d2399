export * from './watchItem';
export * from './watchlistEntries';
