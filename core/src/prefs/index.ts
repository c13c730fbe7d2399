export * from './prefsSchema';
