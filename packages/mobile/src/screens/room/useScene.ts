// A part of the living room's scene. It renders again only when that part changes.

import { useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Scene } from '../../services/roomLife/stage';

/** `select` must not build a new object. */
export function useScene<Part>(
  select: (scene: Scene) => Part
): Part | undefined {
  const { scene } = useServices().roomLife;
  return useSyncExternalStore(scene.subscribe, () => {
    const current = scene.get();
    return current ? select(current) : undefined;
  });
}
