// The colours of the cat's fur and of each eye.

import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { COAT_SWATCHES, EYE_SWATCHES } from '@pawchime/shared/cats/swatches';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useCatField } from './catForm';
import PartColorPicker, { type Part } from './PartColorPicker';

const FUR = ([0, 1, 2] as const).map((slot): Part => ({
  name: `cats.color_${slot}`,
  fields: [`colors.${slot}`, `pickedColors.${slot}`],
}));

const EYES: Part[] = [
  { name: 'cats.bothEyes', fields: ['markings.leftEye', 'markings.rightEye'] },
  { name: 'cats.leftEye', fields: ['markings.leftEye'] },
  { name: 'cats.rightEye', fields: ['markings.rightEye'] },
];

export default function ColorsPanel() {
  const { t } = useTranslation();
  const [patternId] = useCatField('patternId');
  return (
    <>
      <PartColorPicker
        title={t('cats.fur')}
        parts={FUR.slice(0, PATTERNS[patternId].colorCount)}
        swatches={COAT_SWATCHES}
      />
      <PartColorPicker
        title={t('cats.eyes')}
        parts={EYES}
        swatches={EYE_SWATCHES}
      />
      <AppText variant="small" color="muted">
        {t('cats.sides')}
      </AppText>
    </>
  );
}
