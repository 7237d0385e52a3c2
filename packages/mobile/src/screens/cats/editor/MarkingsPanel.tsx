// What tells one cat from another: socks and patches, a notched ear, the tail.

import {
  markingsSchema,
  type CatAppearance,
  type Markings,
} from '@pawchime/shared/cats/look';
import { COAT_SWATCHES } from '@pawchime/shared/cats/swatches';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useAppearance, useCatField } from './catForm';
import PartColorPicker, { type Part } from './PartColorPicker';
import PicturePicker from './PicturePicker';

const PATCH_IDS = [
  'chest',
  'muzzle',
  'tailTip',
  'frontLeftPaw',
  'frontRightPaw',
  'backLeftPaw',
  'backRightPaw',
] as const;

const PATCHES = PATCH_IDS.map((id): Part => ({
  name: `cats.${id}`,
  fields: [`markings.${id}`],
  isPaired: id.endsWith('Paw'),
}));

const EarAndTailPickers = memo(function EarAndTailPickers({
  cat,
}: {
  cat: CatAppearance;
}) {
  const { t } = useTranslation();
  const [ear, setEar] = useCatField('markings.notchedEar');
  const [tail, setTail] = useCatField('markings.tail');
  const marked = (change: Partial<Markings>) => ({
    ...cat,
    markings: { ...cat.markings, ...change },
  });
  return (
    <>
      <PicturePicker
        title={t('cats.notchedEar')}
        choices={markingsSchema.shape.notchedEar.options}
        nameOf={choice => t(`cats.notchedEar_${choice}`)}
        catWith={choice => marked({ notchedEar: choice })}
        value={ear}
        onChange={setEar}
      />
      <PicturePicker
        title={t('cats.tail')}
        choices={markingsSchema.shape.tail.options}
        nameOf={choice => t(`cats.tail_${choice}`)}
        catWith={choice => marked({ tail: choice })}
        value={tail}
        onChange={setTail}
      />
    </>
  );
});

/** Each change redraws these pictures too, which the preview should not wait for. */
function EarAndTail() {
  return <EarAndTailPickers cat={useDeferredValue(useAppearance())} />;
}

export default function MarkingsPanel() {
  const { t } = useTranslation();
  return (
    <>
      <PartColorPicker
        title={t('cats.patches')}
        parts={PATCHES}
        swatches={COAT_SWATCHES}
        isOptional
      />
      <AppText variant="small" color="muted">
        {t('cats.sides')}
      </AppText>
      <EarAndTail />
    </>
  );
}
