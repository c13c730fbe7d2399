export * from './importFailure';
export type { IncrementalTask } from './incrementalTask';
export { BROKERS, type Broker } from './parsing/brokerLayouts';
export * from './parsing/parseTradebook';
export * from './planning/importChoices';
export * from './planning/planImport';
export * from './planning/summarizeImport';
