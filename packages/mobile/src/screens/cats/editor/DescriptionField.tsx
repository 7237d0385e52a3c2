// A field for writing about the cat, with phrases to start from.

import type { Description } from '@pawchime/shared/personality/readPersonality';
import {
  suggestionsFor,
  withPhrase,
} from '@pawchime/shared/personality/suggestions';
import {
  MAX_DESCRIPTION_LENGTH,
  visibleLength,
} from '@pawchime/shared/text/length';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import FormField from '../../../components/FormField';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useStore } from '../../../hooks/useStore';
import { RADIUS, SPACE } from '../../../theme/theme';
import { useCatField, type CatFields } from './catForm';

const COUNTED_FROM = 0.8 * MAX_DESCRIPTION_LENGTH;

interface Props {
  name: keyof Description;
  /** What was understood of it. */
  children: ReactNode;
}

export default function DescriptionField({ name, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useStore(state => state.settings.language);
  const { control } = useFormContext<CatFields>();
  const [text, setText] = useCatField(name);
  const length = visibleLength(text);
  const phrases = suggestionsFor(name, language, text);

  return (
    <View style={styles.field}>
      <FormField
        control={control}
        name={name}
        label={t(`personality.${name}`)}
        placeholder={t(`personality.prompt_${name}`)}
        hint={
          length >= COUNTED_FROM
            ? `${length} / ${MAX_DESCRIPTION_LENGTH}`
            : undefined
        }
        multiline
        // iOS leaves a field that scrolls by itself under the keyboard.
        scrollEnabled={false}
      />
      {phrases.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.edgeToEdge}
          contentContainerStyle={styles.phrases}
        >
          {phrases.map(phrase => (
            <Touchable
              key={phrase}
              label={phrase}
              accessibilityHint={t('personality.phraseHint')}
              onPress={() => setText(withPhrase(text, phrase))}
              style={[styles.phrase, { borderColor: colors.muted }]}
            >
              <AppText variant="small" color="muted">
                {phrase}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
  edgeToEdge: { marginHorizontal: -SPACE.l },
  phrases: { paddingHorizontal: SPACE.l, gap: SPACE.s },
  phrase: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.m,
  },
});
