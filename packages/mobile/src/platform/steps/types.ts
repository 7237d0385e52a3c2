// The phone's own step counter.

import type { StepReading } from '@pawchime/shared/walking/gauge';

/** For a phone that keeps a history of steps in place of a running counter. */
export interface CatchUp {
  /** The time of the last saved reading; null to count from now. */
  countedUntil: number | null;
  /** The last instant of each local day since then. Emit a reading for each. */
  dayEnds: number[];
}

export interface StepSource {
  start(
    onReading: (reading: StepReading) => void,
    catchUp: CatchUp
  ): Promise<void>;
  stop(): Promise<void>;
  /** Resolves once the steps taken so far have been emitted. */
  flush(dayEnds: number[]): Promise<void>;
}
