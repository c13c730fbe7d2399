/**
 * Long synchronous work that yields its progress, from 0 to 1, between short steps. The caller can
 * draw a frame at any yield, and cancels the work by not resuming it.
 */
export type IncrementalTask<Result> = Generator<number, Result, void>;
