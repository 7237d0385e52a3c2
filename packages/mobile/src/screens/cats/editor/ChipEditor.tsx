// Chips of what was understood, which the user can flip, remove and add to.

import {
  addChip,
  flipChip,
  removeChip,
  type Chip as PersonalityChip,
} from '@pawchime/shared/personality/corrections';
import {
  DAY_PARTS,
  INTERESTS,
  TRAITS,
  type Personality,
} from '@pawchime/shared/personality/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS, SPACE } from '../../../theme/theme';
import { chipFill, chipLabel } from '../chipLooks';
import { useCatField } from './catForm';

const SUBJECTS = [...TRAITS, ...INTERESTS, ...DAY_PARTS];

function subjectOf(chip: PersonalityChip) {
  if (chip.kind === 'trait') return chip.trait;
  return chip.kind === 'activeAt' ? chip.dayPart : chip.interest;
}

/** A flipped chip keeps its place, under the finger that flipped it. */
function inSubjectOrder(chips: PersonalityChip[]): PersonalityChip[] {
  return SUBJECTS.flatMap(subject =>
    chips.filter(chip => subjectOf(chip) === subject)
  );
}

interface Props {
  read: Personality;
  shown: PersonalityChip[];
  /** The chips that can be added. */
  missing: PersonalityChip[];
  addLabel: string;
}

export default function ChipEditor({ read, shown, missing, addLabel }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [corrections, setCorrections] = useCatField('corrections');
  const [isAdding, setIsAdding] = useState(false);

  function renderShown(chip: PersonalityChip) {
    const label = chipLabel(chip, read, t);
    const text = <AppText variant="label">{label}</AppText>;
    return (
      <View
        key={subjectOf(chip)}
        style={[styles.chip, { backgroundColor: colors[chipFill(chip)] }]}
      >
        {chip.kind === 'activeAt' ? (
          <View style={styles.face}>{text}</View>
        ) : (
          <Touchable
            label={label}
            accessibilityHint={t('personality.flipHint')}
            onPress={() => setCorrections(flipChip(corrections, chip))}
            style={styles.face}
          >
            {text}
          </Touchable>
        )}
        <Touchable
          label={t('personality.remove', { chip: label })}
          onPress={() => setCorrections(removeChip(corrections, chip))}
          style={styles.remove}
        >
          <Icon name="close" color="muted" />
        </Touchable>
      </View>
    );
  }

  return (
    <>
      <View style={styles.chips}>
        {inSubjectOrder(shown).map(renderShown)}
        {missing.length > 0 && (
          <Touchable
            label={addLabel}
            aria-expanded={isAdding}
            onPress={() => setIsAdding(!isAdding)}
            style={styles.add}
          >
            <Icon name={isAdding ? 'chevron-up' : 'plus'} color="link" />
            <AppText variant="label" color="link">
              {addLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      {isAdding && (
        <View role="group" aria-label={addLabel} style={styles.chips}>
          {missing.map(chip => {
            const label = chipLabel(chip, read, t);
            return (
              <Chip
                key={label}
                label={label}
                onPress={() => setCorrections(addChip(corrections, chip))}
              />
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  chip: { flexDirection: 'row', maxWidth: '100%', borderRadius: RADIUS.xl },
  face: { flexShrink: 1, justifyContent: 'center', paddingLeft: SPACE.l },
  remove: { alignItems: 'center', justifyContent: 'center' },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingRight: SPACE.s,
  },
});
