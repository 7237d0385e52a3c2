// The backgrounds that a room can have, as pictures.

import {
  BACKGROUND_IDS,
  type BackgroundId,
} from '@pawchime/shared/room/geometry';
import { BACKGROUNDS } from '@pawchime/shared/room/scenery/backgrounds';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { pixelScale } from '../../../helpers/pixelScale';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import RoomPicture from '../RoomPicture';
import PictureChoice, { CHOICE_FRAME } from './PictureChoice';

const BESIDE_THE_WINDOW = { x: 76, y: 58 };

interface Props {
  label: string;
  value: BackgroundId;
  onChange(value: BackgroundId): void;
}

export default function BackgroundChoices({ label, value, onChange }: Props) {
  const language = useStore(state => state.settings.language);
  const width = Math.floor(
    (useWindowDimensions().width - 2 * SPACE.l - SPACE.s) / 2
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {BACKGROUND_IDS.map(id => (
        <PictureChoice
          key={id}
          title={BACKGROUNDS[id].names[language]}
          width={width}
          isChosen={id === value}
          onPress={() => onChange(id)}
        >
          <RoomPicture
            backgroundId={id}
            width={width - CHOICE_FRAME}
            height={112}
            scale={pixelScale(1.2)}
            focus={BESIDE_THE_WINDOW}
          />
        </PictureChoice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
