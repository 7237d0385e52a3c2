// A souvenir glinting on the pavement, and held up once it is picked up.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import PixelArt from '../../components/PixelArt';
import Sprite from '../../components/Sprite';

const LIFT = { pixels: 24, ms: 280 };
const GLINT_OVERLAP = 8;

interface Props {
  typeId: string;
  isLifted: boolean;
  scale: number;
}

export default function StreetSouvenir({ typeId, isLifted, scale }: Props) {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={{
        transform: [{ translateY: isLifted ? -LIFT.pixels * scale : 0 }],
        transitionProperty: 'transform',
        transitionDuration: isStill ? 0 : LIFT.ms,
        transitionTimingFunction: 'ease-out',
      }}
    >
      <View style={{ marginBottom: -GLINT_OVERLAP * scale }}>
        <Sprite clip={EFFECTS.sparkle} scale={scale} />
      </View>
      <PixelArt image={souvenirArt(typeId)} scale={scale} />
    </Animated.View>
  );
}
