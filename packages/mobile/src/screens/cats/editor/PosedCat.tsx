// The cat in the form. A change shows as one frame at once, and starts moving a
// moment later.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { BREEDS } from '@pawchime/shared/cats/breeds';
import { appearanceKey, catStill } from '@pawchime/shared/cats/catClip';
import type { Facing } from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CatSprite from '../../../components/CatSprite';
import PixelArt from '../../../components/PixelArt';
import { useStore } from '../../../hooks/useStore';
import { useAppearance } from './catForm';

interface Props {
  animation?: AnimationId;
  facing?: Facing;
  scale: number;
}

export default function PosedCat({ scale, ...pose }: Props) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const cat = useAppearance();
  const key = appearanceKey(cat);
  const hasJustChanged = useDeferredValue(key) !== key;
  const look = cat.drawing
    ? t('cats.yourDrawing')
    : `${BREEDS[cat.breedId].names[language]}, ${PATTERNS[cat.patternId].names[language]}`;
  return (
    <View accessible role="img" aria-label={t('cats.preview', { look })}>
      {hasJustChanged ? (
        <PixelArt
          image={catStill(cat, pose.animation, pose.facing)}
          scale={scale}
        />
      ) : (
        <CatSprite cat={cat} scale={scale} {...pose} />
      )}
    </View>
  );
}
