// The colours of the cat's fur and of each eye.

import type { CatLook } from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { COAT_SWATCHES, EYE_SWATCHES } from '@pawchime/shared/cats/swatches';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useCatField } from './catForm';
import PartColorPicker, { type Part } from './PartColorPicker';

const SLOTS = [0, 1, 2] as const;

function FurColors() {
  const { t } = useTranslation();
  const [patternId] = useCatField('patternId');
  const [colors, setColors] = useCatField('colors');
  const [picked, setPicked] = useCatField('pickedColors');
  const parts = SLOTS.slice(0, PATTERNS[patternId].colorCount).map(
    (slot): Part => ({
      name: t(`cats.color_${slot}`),
      color: colors[slot],
      paint(color) {
        const next: CatLook['colors'] = [...colors];
        next[slot] = color;
        setColors(next);
        setPicked(picked.map((old, index) => (index === slot ? color : old)));
      },
    })
  );
  return (
    <PartColorPicker
      title={t('cats.fur')}
      parts={parts}
      swatches={COAT_SWATCHES}
    />
  );
}

function EyeColors() {
  const { t } = useTranslation();
  const [markings, setMarkings] = useCatField('markings');
  const { leftEye, rightEye } = markings;
  const parts: Part[] = [
    {
      name: t('cats.bothEyes'),
      color: leftEye === rightEye ? leftEye : null,
      paint: color =>
        setMarkings({ ...markings, leftEye: color, rightEye: color }),
    },
    {
      name: t('cats.leftEye'),
      color: leftEye,
      paint: color => setMarkings({ ...markings, leftEye: color }),
    },
    {
      name: t('cats.rightEye'),
      color: rightEye,
      paint: color => setMarkings({ ...markings, rightEye: color }),
    },
  ];
  return (
    <PartColorPicker
      title={t('cats.eyes')}
      parts={parts}
      swatches={EYE_SWATCHES}
    />
  );
}

export default function ColorsPanel() {
  const { t } = useTranslation();
  return (
    <>
      <FurColors />
      <EyeColors />
      <AppText variant="small" color="muted">
        {t('cats.sides')}
      </AppText>
    </>
  );
}
