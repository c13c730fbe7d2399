export { createHttpApp } from './http/createHttpApp';
export type { FeedSource } from './http/FeedSource';
