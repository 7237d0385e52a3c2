// The time, kept to the minute while the screen is visible. A screen renders
// again only when what it reads from the clock has changed.

import { ambienceAt, type Ambience } from '@pawchime/shared/room/ambience';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'fast-equals';
import { startTransition, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** `read` must keep its identity. */
export function useClock<T>(read: (at: number, timeZone: string) => T): T {
  const { clock, platform } = useServices();
  const { isOpen } = platform.system;
  const navigation = useNavigation();
  const [shown, setShown] = useState(() => read(clock.now(), clock.timeZone()));

  useEffect(() => {
    let cancelTick = () => {};

    function refresh(): void {
      const latest = read(clock.now(), clock.timeZone());
      setShown(known => (shallowEqual(known, latest) ? known : latest));
    }

    function tick(): void {
      cancelTick();
      if (!isOpen.get()) return;
      // A hidden screen catches up as the app opens, and so is ready when asked for.
      if (!navigation.isFocused()) return startTransition(refresh);
      refresh();
      cancelTick = clock.after(MINUTE - (clock.now() % MINUTE), tick);
    }

    tick();
    const stops = [
      navigation.addListener('focus', tick),
      navigation.addListener('blur', () => cancelTick()),
      isOpen.subscribe(tick),
      () => cancelTick(),
    ];
    return () => stops.forEach(stop => stop());
  }, [clock, isOpen, navigation, read]);

  return shown;
}

const minuteOf = (at: number) => Math.floor(at / MINUTE);

export function useNow(): number {
  useClock(minuteOf);
  return useServices().clock.now();
}

/** The same object until season, light, sunbeam or temperature changes. */
export function useAmbience(): Ambience {
  return useClock(ambienceAt);
}
