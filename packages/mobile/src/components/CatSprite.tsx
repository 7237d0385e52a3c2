// Any cat, rigged or drawn: animated, or sitting still when given no animation.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { catClip } from '@pawchime/shared/cats/catClip';
import type { CatAppearance, Facing } from '@pawchime/shared/cats/look';
import PixelArt from './PixelArt';
import Sprite from './Sprite';

interface Props {
  cat: CatAppearance;
  scale: number;
  animation?: AnimationId;
  facing?: Facing;
  speed?: number;
}

export default function CatSprite({
  cat,
  scale,
  animation,
  facing,
  speed,
}: Props) {
  const clip = catClip(cat, animation ?? 'sit', facing);
  if (animation) return <Sprite clip={clip} scale={scale} speed={speed} />;
  return clip.frames[0] ? (
    <PixelArt image={clip.frames[0]} scale={scale} />
  ) : null;
}
