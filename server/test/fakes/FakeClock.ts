import type { Clock } from '../../src/providers/Clock.ts';

/** The system time plus an adjustable offset. */
export interface FakeClock extends Clock {
  offsetMs: number;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    offsetMs: 0,
    now: () => new Date(Date.now() + clock.offsetMs),
  };

  return clock;
}
