// Colours several parts of a cat from one set of swatches: choose the part,
// then its colour.

import type { Swatch } from '@pawchime/shared/cats/swatches';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ColorSwatch from '../../../components/ColorSwatch';
import Section from '../../../components/Section';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useStore } from '../../../hooks/useStore';
import { RADIUS, SPACE } from '../../../theme/theme';

export interface Part {
  name: string;
  color: string | null;
  paint(color: string): void;
  /** For a part that may have no colour of its own. */
  clear?(): void;
  /** Shares its line with its other side, and no other part. */
  isPaired?: boolean;
}

interface Props {
  title: string;
  parts: Part[];
  swatches: readonly Swatch[];
}

export default function PartColorPicker({ title, parts, swatches }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useStore(state => state.settings.language);
  const [chosenIndex, setChosenIndex] = useState(0);
  const chosen = parts[chosenIndex];
  if (!chosen) return null;

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.parts}>
        {parts.map((part, index) => (
          <Touchable
            key={part.name}
            role="radio"
            label={part.name}
            aria-checked={part === chosen}
            onPress={() => setChosenIndex(index)}
            style={[
              styles.part,
              part.isPaired && styles.paired,
              part === chosen
                ? {
                    backgroundColor: colors.progressTrack,
                    borderColor: colors.progress,
                  }
                : { backgroundColor: colors.card, borderColor: colors.inset },
            ]}
          >
            <View
              style={[
                styles.dot,
                { borderColor: colors.muted },
                part.color ? { backgroundColor: part.color } : styles.unpainted,
              ]}
            />
            <AppText variant="small" style={styles.name}>
              {part.name}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Card role="radiogroup" aria-label={chosen.name} style={styles.swatches}>
        {swatches.map(({ hex, names }) => (
          <View key={hex} style={styles.sixth}>
            <ColorSwatch
              color={hex}
              label={names[language]}
              isChosen={hex === chosen.color}
              onPress={() => chosen.paint(hex)}
            />
          </View>
        ))}
        {chosen.clear && (
          <>
            <View style={styles.sixth}>
              <ColorSwatch
                color={null}
                label={t('cats.noPatch')}
                isChosen={chosen.color === null}
                onPress={chosen.clear}
              />
            </View>
            <AppText
              aria-hidden
              variant="small"
              color="muted"
              style={styles.caption}
            >
              {t('cats.noPatch')}
            </AppText>
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  part: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.m,
  },
  paired: { minWidth: '48%' },
  dot: { width: 14, height: 14, borderWidth: 1, borderRadius: SPACE.xs },
  unpainted: { borderStyle: 'dashed' },
  name: { flexShrink: 1 },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    padding: SPACE.s,
  },
  caption: { alignSelf: 'center' },
  sixth: { width: '16.6%', alignItems: 'center' },
});
