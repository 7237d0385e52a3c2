// Everything that a watch can be sent to show. Naming a picture is cheap; its
// pixels are drawn only when a watch says that it lacks them.

import { fromByteArray } from 'base64-js';
import type { AnimationId } from '../cats/animationIds';
import { appearanceKey, catClip, catStill } from '../cats/catClip';
import { CAT_SIZE, type CatAppearance } from '../cats/look';
import { souvenirArt } from '../encounters/souvenirs/art';
import type { Beat } from '../encounters/streetCats/signature';
import {
  colorOf,
  createImage,
  recolored,
  stamp,
  type Clip,
  type PixelImage,
} from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import { encodePng } from '../pixels/png';
import { rect } from '../pixels/shapes';
import { sideBySide } from '../pixels/strip';
import { CAT_SHADOW, EFFECTS } from '../room/scenery/effects';
import { drawPorthole, type Figure } from './porthole';
import type { WatchSprite } from './protocol';

export interface Picture {
  /** Equal for pictures that look alike. */
  id: string;
  draw(): Clip;
}

// The largest prime below 2^45, which keeps every product exact in a double.
const ID_RANGE = 2 ** 45 - 55;

function picture(recipe: unknown[], draw: () => Clip): Picture {
  let hash = 0;
  for (const letter of recipe.join())
    hash = (hash * 251 + letter.charCodeAt(0)) % ID_RANGE;
  return { id: hash.toString(36), draw };
}

function still(...frames: PixelImage[]): Clip {
  return { frames, frameMs: 1000, loops: false };
}

function shadow(): Figure {
  const shade = colorOf(PALETTE.cream[1]);
  return { frames: [recolored(CAT_SHADOW, () => shade)], x: 11, y: 35 };
}

export function catPicture(
  cat: CatAppearance,
  animation: AnimationId,
  { effect, giftId }: { effect?: 'hearts' | 'sparkle'; giftId?: string } = {}
): Picture {
  return picture([appearanceKey(cat), animation, effect, giftId], () => {
    const clip = catClip(cat, animation, 'right');
    const figures = [shadow(), { ...clip, x: giftId ? 3 : 6, y: 6 }];
    if (giftId) figures.push({ frames: [souvenirArt(giftId)], x: 24, y: 21 });
    if (effect) figures.push({ frames: EFFECTS[effect].frames, x: 4, y: 4 });
    return drawPorthole(figures, clip, ['walk', 'run'].includes(animation));
  });
}

export function souvenirPicture(id: string): Picture {
  return picture(['souvenir', id], () => {
    const find = { frames: [souvenirArt(id)], x: 14, y: 21 };
    const glint = { frames: EFFECTS.sparkle.frames, x: 13, y: 7 };
    return drawPorthole([shadow(), find, glint], EFFECTS.sparkle);
  });
}

export function portraitOf(cat: CatAppearance): Picture {
  return picture(['portrait', appearanceKey(cat)], () => still(catStill(cat)));
}

/** A rhythm as bars: tall for a strong beat, and further apart for a slow gap. */
export function rhythmPicture(beats: readonly Beat[]): Picture {
  return picture([JSON.stringify(beats)], () => {
    const bars = createImage(CAT_SIZE, CAT_SIZE);
    let x = 0;
    let width = 0;
    for (const { strength, gapMs } of beats) {
      const height = strength === 'strong' ? 16 : 6;
      rect(bars, x, (CAT_SIZE - height) / 2, 3, height, PALETTE.rose[3]);
      width = x + 3;
      x += 3 + Math.floor(gapMs / 120);
    }
    const centred = createImage(CAT_SIZE, CAT_SIZE);
    stamp(centred, bars, Math.floor((CAT_SIZE - width) / 2), 0);
    return still(centred);
  });
}

export function spriteOf({ id, draw }: Picture): WatchSprite {
  const { frames, frameMs } = draw();
  return { id, frameMs, png: fromByteArray(encodePng(sideBySide(frames))) };
}
