// The markings of a cat that has none, for each street cat to add its own to.

import type { Markings } from '../../cats/look';

export function plainMarkings(eyeColor: string): Markings {
  return {
    frontLeftPaw: null,
    frontRightPaw: null,
    backLeftPaw: null,
    backRightPaw: null,
    chest: null,
    muzzle: null,
    tailTip: null,
    leftEye: eyeColor,
    rightEye: eyeColor,
    notchedEar: 'none',
    tail: 'natural',
  };
}
