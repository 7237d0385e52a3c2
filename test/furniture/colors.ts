// Finds colours that the night palette swap would not know.

import { CLEAR, hexOf, type PixelImage } from '@pawchime/shared/pixels/image';
import { PALETTE } from '@pawchime/shared/pixels/palette';

const PALETTE_HEXES: readonly string[] = Object.values(PALETTE).flat();

export function colorsOffPalette(image: PixelImage): string[] {
  return [...new Set(image.pixels)]
    .filter(color => color !== CLEAR)
    .map(hexOf)
    .filter(hex => !PALETTE_HEXES.includes(hex));
}
