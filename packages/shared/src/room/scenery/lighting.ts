// Lights furniture and cats as whole objects, since a pool's rings look like
// stains when they cross one. Cats stay brighter than furniture.

import { remembered } from '../../cache/remembered';
import { recolored, type PixelImage } from '../../pixels/image';
import type { Ambience } from '../ambience';
import { TONES, type Tone } from './tones';

const variants = new WeakMap<PixelImage, Map<Tone, PixelImage>>();

function toned(image: PixelImage, tone: Tone): PixelImage {
  const known = variants.get(image) ?? new Map<Tone, PixelImage>();
  const variant = known.get(tone) ?? recolored(image, remembered(tone));
  variants.set(image, known.set(tone, variant));
  return variant;
}

/** A lit lamp counts as near itself. */
export function litFurniture(
  image: PixelImage,
  { light }: Ambience,
  nearLamp: boolean
): PixelImage {
  if (light === 'day') return image;
  if (nearLamp) return toned(image, TONES.furnitureLit);
  return toned(image, light === 'night' ? TONES.furnitureDark : TONES[light]);
}

export function litCat(image: PixelImage, { light }: Ambience): PixelImage {
  if (light === 'day') return image;
  return toned(image, light === 'night' ? TONES.catNight : TONES.catTwilight);
}
