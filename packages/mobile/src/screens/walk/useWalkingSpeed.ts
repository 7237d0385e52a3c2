// The user's pace as a multiple of the usual one; 0 once they have stopped.

import { stopsAt, USUAL_PACE } from '@pawchime/shared/walking/pace';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSignal } from '../../hooks/useStore';

// Coarse, so that the walk cycle does not restart at every reading.
const NOTCH = 0.25;

export function useWalkingSpeed(): number {
  const { clock, odometer } = useServices();
  const pace = useSignal(odometer.pace);
  const [, setStoppedAt] = useState(0);
  useEffect(
    () =>
      clock.after(stopsAt(pace) - clock.now(), () => setStoppedAt(clock.now())),
    [clock, pace]
  );

  if (clock.now() >= stopsAt(pace)) return 0;
  const speed =
    Math.round(pace.stepsPerMinute / USUAL_PACE.stepsPerMinute / NOTCH) * NOTCH;
  return Math.min(2, Math.max(0.5, speed));
}
