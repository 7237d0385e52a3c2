// Stands a picture on a `StreetScene`'s pavement, or holds it above.

import {
  STREET_GROUND_Y,
  STREET_HEIGHT,
} from '@pawchime/shared/street/streetLayers';
import type { ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

interface Props {
  /** From 0 at the screen's left edge to 1 at its right. */
  across: number;
  /** Art pixels from there to the picture's left edge. */
  x: number;
  /** Art pixels from the pavement up to its bottom edge. */
  y?: number;
  scale: number;
  children: ReactNode;
}

export default function StreetSpot({
  across,
  x,
  y = 0,
  scale,
  children,
}: Props) {
  const { width } = useWindowDimensions();
  return (
    <View
      style={[
        styles.spot,
        {
          left: PixelRatio.roundToNearestPixel(across * width + x * scale),
          bottom: (STREET_HEIGHT - STREET_GROUND_Y + y) * scale,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spot: { position: 'absolute' } });
