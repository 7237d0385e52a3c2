// What a cat is like: its keeper's words, and the chips read from them.

import {
  chipsOf,
  personalityOf,
} from '@pawchime/shared/personality/corrections';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import { useTheme } from '../../../context/ThemeContext';
import type { Cat } from '../../../db/schema/cats';
import { RADIUS, SPACE } from '../../../theme/theme';
import { chipFill, chipLabel } from '../chipLooks';

export default function CatCharacter({ cat }: { cat: Cat }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const read = personalityOf(cat);
  const chips = chipsOf(read);
  const words = [cat.personality, cat.habits].filter(Boolean).join('\n');

  if (!words && chips.length === 0) {
    return (
      <Callout
        icon="pencil"
        text={t('cats.noCharacter', { name: cat.name })}
        action={{
          label: t('cats.describe'),
          onPress: () =>
            navigation.navigate('CatEditor', {
              catId: cat.id,
              tab: 'personality',
            }),
        }}
      />
    );
  }
  return (
    <Section title={t('cats.character', { name: cat.name })}>
      <Card>
        {words ? <AppText>{words}</AppText> : null}
        {chips.length > 0 && (
          <View style={styles.chips}>
            {chips.map(chip => {
              const label = chipLabel(chip, read, t);
              return (
                <View
                  key={label}
                  style={[
                    styles.chip,
                    { backgroundColor: colors[chipFill(chip)] },
                  ]}
                >
                  <AppText variant="label">{label}</AppText>
                </View>
              );
            })}
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.l,
  },
});
