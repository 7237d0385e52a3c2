// How a cat is drawn in the room: its lit clip and its emote, placed from the
// middle of its feet.

import type { AnimationId } from '../../cats/animationIds';
import { catClip } from '../../cats/catClip';
import { CAT_SIZE, type CatAppearance } from '../../cats/look';
import { CLEAR, type Clip, type Point } from '../../pixels/image';
import type { Ambience, Light } from '../ambience';
import type { Segment } from '../simulation/types';
import { EFFECTS, type EffectId } from './effects';
import { litCat } from './lighting';

/** The point is the clip's top left corner. */
type PlacedClip = Point & { clip: Clip };

export interface Figure {
  body: PlacedClip;
  emote: PlacedClip | null;
  hasShadow: boolean;
  /** From the feet to the tips of the ears, or to the halo. */
  height: number;
}

/** A cat in these poses would sink out of sight behind the side of a box. */
const LOW_POSES: readonly AnimationId[] = ['curl', 'sleep', 'loaf'];
const BEDDING_HEIGHT = 5;
/** Pixels that an emote sits toward the side that the cat faces. */
const HEAD_LEAD = 6;

const litClips = new WeakMap<Clip, { light: Light; lit: Clip }>();

function litClip(clip: Clip, ambience: Ambience): Clip {
  const { light } = ambience;
  if (light === 'day') return clip;
  const known = litClips.get(clip);
  if (known?.light === light) return known.lit;
  const frames = clip.frames.map(frame => litCat(frame, ambience));
  const lit = { ...clip, frames };
  litClips.set(clip, { light, lit });
  return lit;
}

function heightOf({ frames: [first] }: Clip): number {
  const topmost = first?.pixels.findIndex(color => color !== CLEAR) ?? 0;
  return CAT_SIZE - Math.floor(topmost / CAT_SIZE);
}

function placeEmote(effect: EffectId, head: Point): PlacedClip {
  const clip = EFFECTS[effect];
  const { width = 0, height = 0 } = clip.frames[0] ?? {};
  const x = -Math.floor(width / 2);
  if (effect === 'dust' || effect === 'shiver')
    return { clip, x, y: Math.round((head.y - height) / 2) };
  return { clip, x: x + head.x, y: head.y - height };
}

export function figureOf(
  cat: CatAppearance,
  { animation, facing, place, effect }: Segment,
  ambience: Ambience,
  isStill: boolean
): Figure {
  const clip = litClip(
    catClip(cat, animation, facing, isStill ? 1 : undefined),
    ambience
  );
  const lift =
    place === 'inside' && LOW_POSES.includes(animation) ? BEDDING_HEIGHT : 0;
  const height = heightOf(clip) + lift;
  const head = { x: facing === 'left' ? -HEAD_LEAD : HEAD_LEAD, y: -height };
  return {
    body: { clip, x: -CAT_SIZE / 2, y: -CAT_SIZE - lift },
    emote: effect && !isStill ? placeEmote(effect, head) : null,
    hasShadow: place !== 'inside' && animation !== 'climb',
    height,
  };
}
