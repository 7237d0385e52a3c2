// What tells one cat from another: socks and patches, a notched ear, the tail.

import { markingsSchema } from '@pawchime/shared/cats/look';
import { COAT_SWATCHES } from '@pawchime/shared/cats/swatches';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useAppearance, useCatField } from './catForm';
import PartColorPicker, { type Part } from './PartColorPicker';
import PicturePicker from './PicturePicker';

const PATCHES = [
  'chest',
  'muzzle',
  'tailTip',
  'frontLeftPaw',
  'frontRightPaw',
  'backLeftPaw',
  'backRightPaw',
] as const;

export default function MarkingsPanel() {
  const { t } = useTranslation();
  const [markings, setMarkings] = useCatField('markings');
  // Each change redraws the pictures too, which the preview should not wait for.
  const cat = useDeferredValue(useAppearance());
  const parts = PATCHES.map((patch): Part => ({
    name: t(`cats.${patch}`),
    color: markings[patch],
    isPaired: patch.endsWith('Paw'),
    paint: color => setMarkings({ ...markings, [patch]: color }),
    clear: () => setMarkings({ ...markings, [patch]: null }),
  }));

  return (
    <>
      <PartColorPicker
        title={t('cats.patches')}
        parts={parts}
        swatches={COAT_SWATCHES}
      />
      <AppText variant="small" color="muted">
        {t('cats.sides')}
      </AppText>
      <PicturePicker
        title={t('cats.notchedEar')}
        choices={markingsSchema.shape.notchedEar.options}
        nameOf={choice => t(`cats.notchedEar_${choice}`)}
        catWith={notchedEar => ({
          ...cat,
          markings: { ...cat.markings, notchedEar },
        })}
        value={markings.notchedEar}
        onChange={notchedEar => setMarkings({ ...markings, notchedEar })}
      />
      <PicturePicker
        title={t('cats.tail')}
        choices={markingsSchema.shape.tail.options}
        nameOf={choice => t(`cats.tail_${choice}`)}
        catWith={tail => ({ ...cat, markings: { ...cat.markings, tail } })}
        value={markings.tail}
        onChange={tail => setMarkings({ ...markings, tail })}
      />
    </>
  );
}
