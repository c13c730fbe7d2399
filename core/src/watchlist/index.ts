export * from './watchItem';
