export * from './ipo';
export * from './money';
export * from './time';
