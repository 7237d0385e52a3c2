// Rhythms on the phone's own motor, through react-native-haptic-feedback.

import type Haptics from 'react-native-haptic-feedback';
import type { Wrist } from './types';

// Length differs too, as many Android motors have only one strength.
const PULSES = {
  light: { duration: 35, intensity: 0.5, sharpness: 0.6 },
  strong: { duration: 110, intensity: 1, sharpness: 0.4 },
};

export function createPhoneBuzzer(
  haptics: Pick<typeof Haptics, 'triggerPattern'>
): Wrist['buzzPhone'] {
  return beats => {
    let nextTime = 0;
    haptics.triggerPattern(
      beats.map(({ strength, gapMs }) => {
        const time = nextTime;
        nextTime += gapMs;
        return { time, type: 'continuous', ...PULSES[strength] };
      }),
      { enableVibrateFallback: true }
    );
  };
}
