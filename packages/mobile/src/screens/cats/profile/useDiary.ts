// A cat's day so far. It takes a simulation, so it follows the first paint.

import { diaryOf, type Diary } from '@pawchime/shared/room/diary';
import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import type { Cat } from '../../../db/schema/cats';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { roomContents } from '../../../services/roomLife/roomContents';

const AFTER_FIRST_PAINT_MS = 50;

/** Undefined until it is ready, and while the cat is away. */
export function useDiary(cat: Cat): Diary | undefined {
  const { store, clock } = useServices();
  const isVisible = useIsVisible();
  const [diary, setDiary] = useState<Diary>();

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => {
      const state = store.get();
      setDiary(
        diaryOf(cat.id, {
          ...roomContents(state, cat.roomId),
          seed: state.dice.seed,
          at: clock.now(),
          timeZone: clock.timeZone(),
        })
      );
    }, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [cat, clock, isVisible, store]);

  return diary;
}
