// Holds a cat's place and draws it after the first frame, so that a screen
// with many cats to draw still opens at once.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pixelScale } from '../helpers/pixelScale';
import Deferred from './Deferred';

interface Props {
  /** That of the cat inside. */
  scale: number;
  children: ReactNode;
}

export default function DeferredCat({ scale, children }: Props) {
  return (
    <View style={{ height: CAT_SIZE * pixelScale(scale) }}>
      <Deferred>{children}</Deferred>
    </View>
  );
}
