import type { Clock } from '@lotbook/mobile/src/services/clock';

import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Moves the clock and emits a minute tick. */
  setNowMs: (nowMs: number) => void;
}

export function createFakeClock(initialNowMs: number): FakeClock {
  const ticks = createEmitter();
  let currentNowMs = initialNowMs;
  return {
    getNowMs: () => currentNowMs,
    subscribeToMinutes: ticks.subscribe,
    setNowMs(nowMs) {
      currentNowMs = nowMs;
      ticks.emit();
    },
  };
}
