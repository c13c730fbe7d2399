export * from './backup';
export * from './ipo';
export * from './journal';
export * from './money';
export * from './prefs';
export * from './reminders';
export * from './time';
export * from './watchlist';
