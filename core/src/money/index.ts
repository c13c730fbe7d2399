export * from './numberFormat';
export * from './numericField';
export * from './paise';
export * from './rupeeFormat';
