// The colours that a cat wears when it tries on another pattern.

import type { CatLook, PatternId } from './look';
import { PATTERNS } from './patterns';

/** For each of a coat's colours, the user's pick, or null if there is none. */
type PickedColors = readonly (string | null)[];

export function pickedColorsOf({ patternId, colors }: CatLook) {
  const usual = PATTERNS[patternId].defaultColors;
  return colors.map((color, slot) => (color === usual[slot] ? null : color));
}

/** The user's picks, and the pattern's usual colours for the rest. */
export function coatColors(
  patternId: PatternId,
  picked: PickedColors
): CatLook['colors'] {
  const { defaultColors: usual, colorCount } = PATTERNS[patternId];
  const shown = picked.slice(0, colorCount);
  // A usual colour that was picked for another slot trades places with that
  // slot's, or a black cat would get black patches.
  const colorIn = (slot: 0 | 1 | 2) =>
    picked[slot] ?? usual[shown.indexOf(usual[slot])] ?? usual[slot];
  return [colorIn(0), colorIn(1), colorIn(2)];
}
