// The frames of any cat in any animation, remembered by how the cat looks.

import type { Clip, PixelImage } from '../pixels/image';
import type { AnimationId } from './animationIds';
import { drawnClip } from './drawn/drawnClip';
import { markingsSchema, type CatAppearance, type Facing } from './look';
import { riggedClip } from './rig/riggedClip';

/** A full room's animations and a picker's pictures. */
export const MAX_CACHED_CLIPS = 256;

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
  facing: Facing = 'left',
  mostFrames?: number
): Clip {
  const { drawing, isAngel } = appearance;
  // A drawn cat's clip always comes whole.
  const frames = drawing ? undefined : mostFrames;
  const key = `${animation},${facing},${frames},${appearanceKey(appearance)}`;
  const clip =
    clips.get(key) ??
    (drawing
      ? drawnClip(drawing, isAngel, animation, facing)
      : riggedClip(appearance, isAngel, animation, facing, mostFrames));
  clips.delete(key);
  clips.set(key, clip);
  if (clips.size > MAX_CACHED_CLIPS) {
    const stalest = clips.keys().next();
    if (!stalest.done) clips.delete(stalest.value);
  }
  return clip;
}

/** One frame, which is several times quicker to draw than the whole clip. */
export function catStill(
  appearance: CatAppearance,
  animation: AnimationId = 'sit',
  facing?: Facing
): PixelImage {
  const [frame] = catClip(appearance, animation, facing, 1).frames;
  if (!frame) throw new Error(`The animation ${animation} has no frame`);
  return frame;
}
