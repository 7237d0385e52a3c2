// Souvenir pictures, each drawn on first use.

import { createImage, stamp, type PixelImage } from '../../pixels/image';
import { spriteImage } from '../../room/furniture/painting/paletteGrid';
import { NATURE_SPRITES } from './natureSprites';
import { TRINKET_SPRITES } from './trinketSprites';

const SIZE = 16;

const artCache = new Map<string, PixelImage>();

/** 16×16, centred and resting on the bottom edge. */
export function souvenirArt(id: string): PixelImage {
  const art = artCache.get(id) ?? drawSouvenir(id);
  artCache.set(id, art);
  return art;
}

function drawSouvenir(id: string): PixelImage {
  const sprite = NATURE_SPRITES[id] ?? TRINKET_SPRITES[id];
  if (!sprite) throw new Error(`Unknown souvenir "${id}"`);
  const object = spriteImage(sprite);
  const art = createImage(SIZE, SIZE);
  stamp(
    art,
    object,
    Math.floor((SIZE - object.width) / 2),
    SIZE - object.height
  );
  return art;
}
