export * from './numberFormat';
export * from './paise';
export * from './rupeeFormat';
