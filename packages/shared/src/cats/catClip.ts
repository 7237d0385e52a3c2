// The frames of any cat in any animation, remembered by how the cat looks.

import type { Clip } from '../pixels/image';
import type { AnimationId } from './animationIds';
import { drawnClip } from './drawn/drawnClip';
import { markingsSchema, type CatAppearance, type Facing } from './look';
import { riggedClip } from './rig/riggedClip';

/** About 8 MB of pixels: a full room's animations and a picker's pictures. */
export const MAX_CACHED_CLIPS = 512;

const MARKING_NAMES = markingsSchema.keyof().options;

/** In order of last use, the stalest first. */
const clips = new Map<string, Clip>();

/** Equal for cats that look alike, whatever else their objects hold. */
export function appearanceKey(appearance: CatAppearance): string {
  const { breedId, patternId, colors, markings, drawing, isAngel } = appearance;
  const shown =
    drawing ??
    [
      breedId,
      patternId,
      ...colors,
      ...MARKING_NAMES.map(name => markings[name]),
    ].join();
  return isAngel ? `${shown},angel` : shown;
}

/** Callers share the frames, so do not draw into them. */
export function catClip(
  appearance: CatAppearance,
  animation: AnimationId,
  facing: Facing = 'left'
): Clip {
  const { drawing, isAngel } = appearance;
  const key = `${animation},${facing},${appearanceKey(appearance)}`;
  const clip =
    clips.get(key) ??
    (drawing
      ? drawnClip(drawing, isAngel, animation, facing)
      : riggedClip(appearance, isAngel, animation, facing));
  clips.delete(key);
  clips.set(key, clip);
  if (clips.size > MAX_CACHED_CLIPS) {
    const stalest = clips.keys().next();
    if (!stalest.done) clips.delete(stalest.value);
  }
  return clip;
}
