// A cat standing on a `StreetScene`'s pavement, with its shadow and its words.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { CAT_SHADOW } from '@pawchime/shared/room/scenery/effects';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../theme/theme';
import CatSprite from './CatSprite';
import PixelArt from './PixelArt';
import SpeechBubble from './SpeechBubble';
import StreetSpot from './StreetSpot';

interface Props extends ComponentProps<typeof CatSprite> {
  /** From 0 at the screen's left edge to 1 at its right. */
  across: number;
  says?: string;
}

export default function StreetFigure({ across, says, ...sprite }: Props) {
  const { scale } = sprite;
  const { width } = useWindowDimensions();
  const bubbleRoom = 2 * (Math.min(across, 1 - across) * width - SPACE.s);
  const spot = { across, scale };
  return (
    <>
      <StreetSpot
        {...spot}
        x={-CAT_SHADOW.width / 2}
        y={-CAT_SHADOW.height / 2}
      >
        <PixelArt image={CAT_SHADOW} scale={scale} />
      </StreetSpot>
      <StreetSpot {...spot} x={-CAT_SIZE / 2}>
        <CatSprite {...sprite} />
      </StreetSpot>
      {says ? (
        <StreetSpot {...spot} x={-bubbleRoom / 2 / scale} y={CAT_SIZE}>
          <View style={[styles.words, { width: bubbleRoom }]}>
            <SpeechBubble text={says} />
          </View>
        </StreetSpot>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'center' } });
