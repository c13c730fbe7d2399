import { getIndiaDate } from '@lotbook/core';
import type { FeedSource } from '@lotbook/server';

import { createSampleIpos } from '../samples/createSampleIpos';

/** Dates the samples again when the India date changes, so that no group empties overnight. */
export function createSampleFeedSource(startMs: number): FeedSource {
  let sampleDate = getIndiaDate(startMs);
  let ipos = createSampleIpos(startMs);

  return {
    getIpos(nowMs) {
      if (getIndiaDate(nowMs) !== sampleDate) {
        sampleDate = getIndiaDate(nowMs);
        ipos = createSampleIpos(nowMs);
      }
      return ipos;
    },
    // The HTTP app calls `getIpos` on each minute boundary, which includes midnight.
    subscribe: () => () => undefined,
  };
}
