// The eye colours and plain markings that each street cat's look starts from.

import type { Markings } from '../../cats/look';
import { DEFAULT_LOOK } from '../../cats/swatches';
import { PALETTE } from '../../pixels/palette';

/** All are among Cat Studio's swatches, so a friend's look can be edited. */
export const EYES = {
  yellow: PALETTE.amber[4],
  amber: PALETTE.amber[2],
  copper: PALETTE.amber[1],
  green: PALETTE.leaf[2],
  blue: PALETTE.sky[0],
} as const;

export function plainMarkings(eyeColor: string): Markings {
  return { ...DEFAULT_LOOK.markings, leftEye: eyeColor, rightEye: eyeColor };
}
