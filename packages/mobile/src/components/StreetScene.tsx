// The back lane, by the hour and the season. It scrolls while it has a speed.

import type { Ambience } from '@pawchime/shared/room/ambience';
import {
  STREET_HEIGHT,
  streetGround,
  streetLayers,
  type StreetLayer,
} from '@pawchime/shared/street/streetLayers';
import { SECOND } from '@pawchime/shared/time/localTime';
import { memo, useEffect, type ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsVisible } from '../hooks/useIsVisible';
import { useAmbience } from '../hooks/useNow';
import Deferred from './Deferred';
import PixelArt from './PixelArt';

interface LayerProps {
  layer: StreetLayer;
  scale: number;
  /** Art pixels walked; absent in a street that never moves. */
  walked?: SharedValue<number>;
}

function Layer({ layer: { image, top, speed }, scale, walked }: LayerProps) {
  const ratio = PixelRatio.get();
  const tileWidth = image.width;
  const columns =
    Math.ceil(useWindowDimensions().width / scale) +
    (walked && speed > 0 ? tileWidth : 0);
  const scrolled = useAnimatedStyle(() => {
    const points = (((walked?.get() ?? 0) * speed) % tileWidth) * scale;
    return { transform: [{ translateX: -Math.round(points * ratio) / ratio }] };
  });
  return (
    <Animated.View style={[styles.layer, { top: top * scale }, scrolled]}>
      {Array.from({ length: Math.ceil(columns / tileWidth) }, (_, tile) => (
        <PixelArt
          key={tile}
          image={image}
          scale={scale}
          columns={Math.min(tileWidth, columns - tile * tileWidth)}
        />
      ))}
    </Animated.View>
  );
}

const Layers = memo(function Layers({
  ambience,
  ...props
}: Omit<LayerProps, 'layer'> & { ambience: Ambience }) {
  return streetLayers(ambience).map(layer => (
    <Layer key={layer.speed} layer={layer} {...props} />
  ));
});

interface Props {
  /** A sharp size, from `pixelScale`. */
  scale: number;
  /** Art pixels a second. Leave it out where the street never moves. */
  speed?: number;
  /** Points of pavement below the street, for a card or sheet to overlap. */
  apron?: number;
  /** `StreetFigure`s and `StreetSpot`s. */
  children?: ReactNode;
}

export default function StreetScene({
  scale,
  speed,
  apron = 0,
  children,
}: Props) {
  const ambience = useAmbience();
  const isVisible = useIsVisible();
  const isMoving = !useReducedMotion() && isVisible && Boolean(speed);
  const walked = useSharedValue(0);
  const scrolling = useFrameCallback(frame => {
    walked.set(
      walked.get() +
        ((frame.timeSincePreviousFrame ?? 0) / SECOND) * (speed ?? 0)
    );
  }, false);
  useEffect(() => scrolling.setActive(isMoving), [scrolling, isMoving]);

  return (
    <View
      style={[
        styles.street,
        { paddingBottom: apron, backgroundColor: streetGround(ambience) },
      ]}
    >
      <View style={{ height: STREET_HEIGHT * scale }}>
        <Deferred>
          <Layers
            ambience={ambience}
            scale={scale}
            walked={speed === undefined ? undefined : walked}
          />
        </Deferred>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  street: { overflow: 'hidden' },
  layer: { position: 'absolute', left: 0, flexDirection: 'row' },
});
