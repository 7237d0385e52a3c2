// Puts a piece of art at a point given in room pixels. Touches pass through it.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  x: number;
  y: number;
  scale: number;
  depth?: number;
  children: ReactNode;
}

export default function Placed({ x, y, scale, depth, children }: Props) {
  return (
    <View
      style={[
        styles.placed,
        { left: x * scale, top: y * scale, zIndex: depth },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', pointerEvents: 'none' },
});
