// The cat's personality and habits, each over the chips of what was understood.

import {
  chipsOf,
  NO_CORRECTIONS,
  personalityOf,
  type Chip,
} from '@pawchime/shared/personality/corrections';
import {
  DAY_PARTS,
  INTERESTS,
  TRAITS,
} from '@pawchime/shared/personality/types';
import { deepEqual } from 'fast-equals';
import { useDeferredValue } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useCatField, type CatFields } from './catForm';
import ChipEditor from './ChipEditor';
import DescriptionField from './DescriptionField';

export default function PersonalityPanel() {
  const { t } = useTranslation();
  const { control } = useFormContext<CatFields>();
  const [corrections, setCorrections] = useCatField('corrections');
  // The letters appear first, and the chips catch up.
  const [personality, habits] = useDeferredValue(
    useWatch({ control, name: ['personality', 'habits'] })
  );
  const read = personalityOf({ personality, habits, corrections });
  const chips = chipsOf(read);

  const unsaidTraits = TRAITS.filter(trait => !read.traits[trait]).flatMap(
    (trait): Chip[] => [
      { kind: 'trait', trait, level: 'high' },
      { kind: 'trait', trait, level: 'low' },
    ]
  );
  const said = [...read.likes, ...read.dislikes, ...read.activeAt];
  const unsaidHabits = [
    ...INTERESTS.filter(each => !said.includes(each)).map((interest): Chip => ({
      kind: 'likes',
      interest,
    })),
    ...DAY_PARTS.filter(each => !said.includes(each)).map((dayPart): Chip => ({
      kind: 'activeAt',
      dayPart,
    })),
  ];

  return (
    <>
      <AppText variant="small" color="muted">
        {t('personality.explanation')}
      </AppText>
      <DescriptionField name="personality">
        <ChipEditor
          read={read}
          shown={chips.filter(chip => chip.kind === 'trait')}
          missing={unsaidTraits}
          addLabel={t('personality.addTrait')}
        />
      </DescriptionField>
      <DescriptionField name="habits">
        <ChipEditor
          read={read}
          shown={chips.filter(chip => chip.kind !== 'trait')}
          missing={unsaidHabits}
          addLabel={t('personality.addHabit')}
        />
      </DescriptionField>
      {!deepEqual(corrections, NO_CORRECTIONS) && (
        <Button
          variant="quiet"
          label={t('personality.reset')}
          onPress={() => setCorrections(NO_CORRECTIONS)}
        />
      )}
    </>
  );
}
