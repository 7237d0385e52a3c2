// The coat patterns, each tried on the cat that is being made.

import { coatColors } from '@pawchime/shared/cats/coatColors';
import { PATTERN_IDS, type PatternId } from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { useCallback } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../../hooks/useStore';
import { AS_EDIT, useAppearance, type CatFields } from './catForm';
import PicturePicker from './PicturePicker';

export default function PatternPanel() {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const { getValues, setValue } = useFormContext<CatFields>();
  const cat = useAppearance();

  const catWith = (patternId: PatternId) =>
    patternId === cat.patternId
      ? cat
      : {
          ...cat,
          patternId,
          colors: coatColors(patternId, getValues('pickedColors')),
        };

  const handleChange = useCallback(
    (patternId: PatternId) => {
      if (patternId === getValues('patternId')) return;
      setValue('colors', coatColors(patternId, getValues('pickedColors')));
      setValue('patternId', patternId, AS_EDIT);
    },
    [getValues, setValue]
  );

  return (
    <PicturePicker
      title={t('cats.pattern')}
      choices={PATTERN_IDS}
      nameOf={choice => PATTERNS[choice].names[language]}
      catWith={catWith}
      value={cat.patternId}
      onChange={handleChange}
    />
  );
}
