// A part of the living room's scene. A new showing is drawn at once. Other
// changes render in slices, so that drawing a new clip drops no frame.

import { startTransition, useLayoutEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Scene } from '../../services/roomLife/stage';

/** Posing more than this before the first frame would hold up the opening. */
const MOST_CATS_AT_ONCE = 32;

const isUrgent = (next: Scene | null, before: Scene | null) =>
  next?.isLive &&
  next.showing !== before?.showing &&
  next.cats.length <= MOST_CATS_AT_ONCE;

/** `select` must keep its identity, and must not build a new object. */
export function useScene<Part>(
  select: (scene: Scene) => Part
): Part | undefined {
  const { scene } = useServices().roomLife;
  const [shown, setShown] = useState(() => partOf(scene.get(), select));
  useLayoutEffect(() => {
    setShown(partOf(scene.get(), select));
    return scene.subscribe((next, before) => {
      const part = partOf(next, select);
      if (isUrgent(next, before)) setShown(part);
      else if (part !== partOf(before, select))
        startTransition(() => setShown(part));
    });
  }, [scene, select]);
  return shown;
}

function partOf<Part>(scene: Scene | null, select: (scene: Scene) => Part) {
  return scene ? select(scene) : undefined;
}
