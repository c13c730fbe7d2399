import type { Ipo } from '@lotbook/core';

import { buildSampleIpo } from './ipos/buildSampleIpo';
import { CLOSED_MAINBOARD_SEEDS } from './ipos/closedMainboardSeeds';
import { CLOSED_SME_SEEDS } from './ipos/closedSmeSeeds';
import { CURRENT_SEEDS } from './ipos/currentSeeds';
import { UPCOMING_SEEDS } from './ipos/upcomingSeeds';

const SEEDS = [...CURRENT_SEEDS, ...UPCOMING_SEEDS, ...CLOSED_MAINBOARD_SEEDS, ...CLOSED_SME_SEEDS];

/**
 * Returns fictional issues as the feed would hold them at `nowMs`. For the rest of that India day,
 * each of the list's four groups contains both boards. IDs do not depend on `nowMs`.
 */
export function createSampleIpos(nowMs: number): Ipo[] {
  return SEEDS.map((seed) => buildSampleIpo(seed, nowMs));
}
