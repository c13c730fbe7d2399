export * from './calendarDate';
export * from './dateFormat';
export * from './indiaTime';
export * from './monthWeeks';
