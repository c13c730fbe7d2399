import { MS_PER_MINUTE } from '@lotbook/core';

export interface Clock {
  getNowMs: () => number;
  /** Calls `listener` on each minute boundary. Returns the function that unsubscribes. */
  subscribeToMinutes: (listener: () => void) => () => void;
}

export function createClock(getNowMs: () => number): Clock {
  return {
    getNowMs,
    subscribeToMinutes(listener) {
      let timeoutId: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timeoutId = setTimeout(
          () => {
            scheduleTick();
            listener();
          },
          MS_PER_MINUTE - (getNowMs() % MS_PER_MINUTE),
        );
      }
      scheduleTick();
      return () => clearTimeout(timeoutId);
    },
  };
}
