// The phone's own step counter.

import type { StepReading } from '@pawchime/shared/walking/gauge';

export interface StepSource {
  /** A phone that keeps a history catches up from `countedUntil`, or from now. */
  start(
    onReading: (reading: StepReading) => void,
    countedUntil: number | null
  ): Promise<void>;
  stop(): Promise<void>;
  /** Resolves once the steps taken so far have been emitted. */
  flush(): Promise<void>;
}
