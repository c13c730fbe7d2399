export * from './ipo';
export * from './journal';
export * from './money';
export * from './time';
