// A cat standing on a `StreetScene`'s pavement, with its shadow and its words.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { CAT_SHADOW } from '@pawchime/shared/room/scenery/effects';
import {
  STREET_GROUND_Y,
  STREET_HEIGHT,
} from '@pawchime/shared/street/streetLayers';
import type { ComponentProps } from 'react';
import {
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SPACE } from '../theme/theme';
import CatSprite from './CatSprite';
import PixelArt from './PixelArt';
import SpeechBubble from './SpeechBubble';

interface Props extends ComponentProps<typeof CatSprite> {
  /** From 0 at the screen's left edge to 1 at its right. */
  across: number;
  says?: string;
}

export default function StreetFigure({ across, says, ...sprite }: Props) {
  const { scale } = sprite;
  const { width } = useWindowDimensions();
  const size = CAT_SIZE * scale;
  const bubbleRoom = 2 * (Math.min(across, 1 - across) * width - SPACE.s);
  return (
    <View
      style={[
        styles.placed,
        {
          left: PixelRatio.roundToNearestPixel(across * width - size / 2),
          bottom: (STREET_HEIGHT - STREET_GROUND_Y) * scale,
        },
      ]}
    >
      <View
        style={[
          styles.placed,
          {
            left: ((CAT_SIZE - CAT_SHADOW.width) / 2) * scale,
            bottom: (-CAT_SHADOW.height / 2) * scale,
          },
        ]}
      >
        <PixelArt image={CAT_SHADOW} scale={scale} />
      </View>
      <View>
        <CatSprite {...sprite} />
      </View>
      {says ? (
        <View
          style={[
            styles.placed,
            styles.words,
            { bottom: size, width: bubbleRoom, left: (size - bubbleRoom) / 2 },
          ]}
        >
          <SpeechBubble text={says} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  words: { alignItems: 'center' },
});
