// The time, kept to the minute while the screen is visible.

import { ambienceAt, type Ambience } from '@pawchime/shared/room/ambience';
import {
  localTime,
  MINUTE,
  type LocalTime,
} from '@pawchime/shared/time/localTime';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

export function useNow(): number {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    if (isVisible)
      return clock.after(MINUTE - (clock.now() % MINUTE), () =>
        setTicks(ticks + 1)
      );
  }, [clock, isVisible, ticks]);
  return clock.now();
}

export function useLocalTime(): LocalTime {
  return localTime(useNow(), useServices().clock.timeZone());
}

/** The same object until season, light, sunbeam or temperature changes. */
export function useAmbience(): Ambience {
  const { season, light, sunStep, temperature } = ambienceAt(
    useNow(),
    useServices().clock.timeZone()
  );
  return useMemo(
    () => ({ season, light, sunStep, temperature }),
    [season, light, sunStep, temperature]
  );
}
