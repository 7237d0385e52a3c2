// The coat patterns, each tried on the cat that is being made.

import { coatColors } from '@pawchime/shared/cats/coatColors';
import { PATTERN_IDS, type PatternId } from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../../hooks/useStore';
import { useAppearance, useCatField } from './catForm';
import PicturePicker from './PicturePicker';

export default function PatternPanel() {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const cat = useAppearance();
  const [patternId, setPatternId] = useCatField('patternId');
  const [colors, setColors] = useCatField('colors');
  const [pickedColors] = useCatField('pickedColors');

  const colorsIn = (choice: PatternId) =>
    choice === patternId ? colors : coatColors(choice, pickedColors);

  function handleChange(choice: PatternId) {
    setColors(colorsIn(choice));
    setPatternId(choice);
  }

  return (
    <PicturePicker
      title={t('cats.pattern')}
      choices={PATTERN_IDS}
      nameOf={choice => PATTERNS[choice].names[language]}
      catWith={choice => ({
        ...cat,
        patternId: choice,
        colors: colorsIn(choice),
      })}
      value={patternId}
      onChange={handleChange}
    />
  );
}
