export { parseDatabaseUrl, parseServerConfig, type ServerConfig } from './config';
export { createDatabaseFeedSource } from './db/createDatabaseFeedSource';
export { describeError } from './describeError';
export { createHttpApp } from './http/createHttpApp';
export type { FeedSource } from './http/FeedSource';
export { startHttpServer } from './http/startHttpServer';
export { OperatorError } from './OperatorError';
