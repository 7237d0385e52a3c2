// The cat in the form, alive and moving, and the way to the Pixel Board.

import { BREEDS } from '@pawchime/shared/cats/breeds';
import { appearanceKey, catStill } from '@pawchime/shared/cats/catClip';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import CatSprite from '../../../components/CatSprite';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import PixelArt from '../../../components/PixelArt';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import CatStage from '../CatStage';
import { useAppearance } from './catForm';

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
  const language = useStore(state => state.settings.language);
  const scale = useWindowDimensions().height >= TALL_PHONE ? 4.5 : 3;
  const cat = useAppearance();
  const [turns, setTurns] = useState(0);
  const pose = POSES[turns % POSES.length];
  // A change shows as one frame at once, and starts moving a moment later.
  const hasJustChanged =
    useDeferredValue(appearanceKey(cat)) !== appearanceKey(cat);
  const isTyping = useSyncExternalStore(watchKeyboard, () =>
    Keyboard.isVisible()
  );

  const look = cat.drawing
    ? t('cats.yourDrawing')
    : `${BREEDS[cat.breedId].names[language]}, ${PATTERNS[cat.patternId].names[language]}`;
  return (
    // With the keyboard up there is room for the field or the cat, not both.
    <View style={isTyping && styles.hidden}>
      <CatStage scale={scale}>
        <View accessible role="img" aria-label={t('cats.preview', { look })}>
          {hasJustChanged ? (
            <PixelArt
              image={catStill(cat, pose?.animation, pose?.facing)}
              scale={scale}
            />
          ) : (
            <CatSprite cat={cat} scale={scale} {...pose} />
          )}
        </View>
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
        onPress={() => navigation.navigate('PixelBoard', { cat })}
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
