// Colours several parts of a cat from one set of swatches: choose the part,
// then its colour.

import type { Swatch } from '@pawchime/shared/cats/swatches';
import { useCallback, useState } from 'react';
import {
  useFormContext,
  useWatch,
  type FieldPathByValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ColorSwatch from '../../../components/ColorSwatch';
import Section from '../../../components/Section';
import { useTheme } from '../../../context/ThemeContext';
import { useStore } from '../../../hooks/useStore';
import type { TextKey } from '../../../i18n/i18n';
import { SPACE } from '../../../theme/theme';
import { AS_EDIT, type CatFields } from './catForm';
import Option from './Option';

export interface Part {
  name: TextKey;
  /** Every field that takes the part's colour. */
  fields: FieldPathByValue<CatFields, string | null>[];
  /** Shares its line with its other side, and no other part. */
  isPaired?: boolean;
}

/** Null if the part has no colour, or two, as odd eyes do. */
function useColorOf({ fields }: Part): string | null {
  const { control } = useFormContext<CatFields>();
  const [first = null, ...others] = useWatch({ control, name: fields });
  return others.every(color => !color || color === first) ? first : null;
}

function PartDot({ part }: { part: Part }) {
  const { colors } = useTheme();
  const color = useColorOf(part);
  return (
    <View
      style={[
        styles.dot,
        { borderColor: colors.muted },
        color ? { backgroundColor: color } : styles.unpainted,
      ]}
    />
  );
}

interface Palette {
  swatches: readonly Swatch[];
  /** Whether a part may be left the colour of the coat. */
  isOptional?: boolean;
}

function PartSwatches({
  part,
  swatches,
  isOptional,
}: Palette & { part: Part }) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const { setValue } = useFormContext<CatFields>();
  const color = useColorOf(part);
  const handleChoose = useCallback(
    (next: string | null) =>
      part.fields.forEach(field => setValue(field, next, AS_EDIT)),
    [part, setValue]
  );

  const renderSwatch = (hex: string | null, label: string) => (
    <View key={hex} style={styles.sixth}>
      <ColorSwatch
        color={hex}
        label={label}
        isChosen={hex === color}
        onChoose={handleChoose}
      />
    </View>
  );

  return (
    <Card role="radiogroup" aria-label={t(part.name)} style={styles.swatches}>
      {swatches.map(({ hex, names }) => renderSwatch(hex, names[language]))}
      {isOptional && (
        <>
          {renderSwatch(null, t('cats.noPatch'))}
          <AppText aria-hidden variant="small" color="muted">
            {t('cats.noPatch')}
          </AppText>
        </>
      )}
    </Card>
  );
}

interface Props extends Palette {
  title: string;
  parts: Part[];
}

export default function PartColorPicker({ title, parts, ...palette }: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(parts[0]);
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.parts}>
        {parts.map(part => (
          <Option
            key={part.name}
            label={t(part.name)}
            isChosen={part === chosen}
            onPress={() => setChosen(part)}
            style={[styles.part, part.isPaired && styles.paired]}
          >
            <PartDot part={part} />
          </Option>
        ))}
      </View>
      {chosen && <PartSwatches part={chosen} {...palette} />}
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
    justifyContent: 'center',
  },
  paired: { minWidth: '48%' },
  dot: { width: 14, height: 14, borderWidth: 1, borderRadius: SPACE.xs },
  unpainted: { borderStyle: 'dashed' },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    padding: SPACE.s,
  },
  sixth: { width: '16.6%', alignItems: 'center' },
});
