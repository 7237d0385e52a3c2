// The part of a sheet that is out of sight at its lowest stop. There it is
// rendered in spare time, and is neither laid out nor kept up to date.

import { useBottomSheet } from '@gorhom/bottom-sheet';
import { Activity, useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export default function WhileRaised({ children }: { children: ReactNode }) {
  const { animatedIndex } = useBottomSheet();
  const [isRaised, setIsRaised] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > 0,
    (now, before) => {
      if (now !== before) scheduleOnRN(setIsRaised, now);
    }
  );
  return <Activity mode={isRaised ? 'visible' : 'hidden'}>{children}</Activity>;
}
