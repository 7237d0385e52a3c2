// Holds a cat's place and draws it after the first frame, so that a screen
// with many cats to draw still opens at once.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { pixelScale } from '../helpers/pixelScale';

interface Props {
  /** That of the cat inside. */
  scale: number;
  children: ReactNode;
}

export default function DeferredCat({ scale, children }: Props) {
  const isDue = useDeferredValue(true, false);
  return (
    <View style={{ height: CAT_SIZE * pixelScale(scale) }}>
      {isDue && children}
    </View>
  );
}
