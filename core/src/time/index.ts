export * from './calendarDate';
export * from './dateFormat';
export * from './dateParts';
export * from './indiaTime';
export * from './monthWeeks';
