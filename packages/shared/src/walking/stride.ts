// The length of one step: its range, how it is typed, and taking it from a walk.

import { readTypedNumber } from '../text/typedNumber';

export const STRIDE_CM = { min: 30, max: 150, usual: 70 } as const;

const STEPS_FOR_AN_OFFER = 300;

/** Whole centimetres; null when the text is no length within the range. */
export function readStride(text: string): number | null {
  const typed = readTypedNumber(text, () => false);
  if ('problem' in typed || !/^(cm|公分|厘米|センチ)?$/.test(typed.unit))
    return null;
  const cm = Math.round(typed.value);
  return cm >= STRIDE_CM.min && cm <= STRIDE_CM.max ? cm : null;
}

/** Null when GPS measured too little of the walk. */
export function measuredStride({
  gpsSteps,
  gpsCm,
}: {
  gpsSteps: number;
  gpsCm: number;
}): number | null {
  return gpsSteps >= STEPS_FOR_AN_OFFER ? Math.round(gpsCm / gpsSteps) : null;
}
