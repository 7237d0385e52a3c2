// Any cat, rigged or drawn: animated, or sitting still when given no animation.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { catClip, catStill } from '@pawchime/shared/cats/catClip';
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
  if (!animation)
    return <PixelArt image={catStill(cat, 'sit', facing)} scale={scale} />;
  return (
    <Sprite
      clip={catClip(cat, animation, facing)}
      scale={scale}
      speed={speed}
    />
  );
}
