// The cat in the form, alive and moving, and the way to the Pixel Board.

import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import { SPACE } from '../../../theme/theme';
import CatStage from '../CatStage';
import { appearanceOf, type CatFields } from './catForm';
import PosedCat from './PosedCat';

/** Between them, these show both flanks, the belly and every paw. */
const POSES = [
  { animation: 'sit', facing: 'left' },
  { animation: 'walk', facing: 'left' },
  { animation: 'walk', facing: 'right' },
  { animation: 'sprawl', facing: 'left' },
  { animation: 'sleep', facing: 'left' },
] as const;
const TALL_PHONE = 700;

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

export default function CatPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scale = useWindowDimensions().height >= TALL_PHONE ? 4.5 : 3;
  const { getValues } = useFormContext<CatFields>();
  const [turns, setTurns] = useState(0);
  const pose = POSES[turns % POSES.length];
  const isTyping = useSyncExternalStore(watchKeyboard, () =>
    Keyboard.isVisible()
  );

  return (
    // With the keyboard up there is room for the field or the cat, not both.
    <View style={isTyping && styles.hidden}>
      <CatStage scale={scale}>
        <PosedCat scale={scale} {...pose} />
      </CatStage>
      <View style={[styles.corner, styles.left]}>
        <IconButton
          icon="reload"
          label={t('cats.nextPose')}
          onPress={() => setTurns(turns + 1)}
        />
      </View>
      <Chip
        label={t('cats.draw')}
        onPress={() =>
          navigation.navigate('PixelBoard', { cat: appearanceOf(getValues()) })
        }
        style={[styles.corner, styles.right]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  corner: { position: 'absolute', bottom: SPACE.s },
  left: { left: SPACE.l },
  right: { right: SPACE.l },
});
