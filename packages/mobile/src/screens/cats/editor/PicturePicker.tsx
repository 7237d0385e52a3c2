// Choices shown as pictures of the very cat that is being made.

import type { CatAppearance } from '@pawchime/shared/cats/look';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CatSprite from '../../../components/CatSprite';
import Section from '../../../components/Section';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS, SPACE } from '../../../theme/theme';

interface Props<Value> {
  title: string;
  choices: readonly Value[];
  nameOf(choice: Value): string;
  /** The cat as it would look with this choice. */
  catWith(choice: Value): CatAppearance;
  value: Value;
  onChange(value: Value): void;
}

export default function PicturePicker<Value extends string>({
  title,
  choices,
  nameOf,
  catWith,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map(choice => (
          <View key={choice} style={styles.cell}>
            <Touchable
              role="radio"
              label={nameOf(choice)}
              aria-checked={choice === value}
              onPress={() => onChange(choice)}
              style={[
                styles.tile,
                choice === value
                  ? {
                      backgroundColor: colors.progressTrack,
                      borderColor: colors.progress,
                    }
                  : { backgroundColor: colors.card, borderColor: colors.inset },
              ]}
            >
              <CatSprite cat={catWith(choice)} scale={2} />
              <AppText variant="small" centered>
                {nameOf(choice)}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.3%', padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.l,
  },
});
