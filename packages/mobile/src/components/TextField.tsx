// A labelled text field with its unit, and its hint or error beneath it.

import { useEffect, useState, type Ref } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/theme';
import AppText from './AppText';

interface Props extends TextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  /** Large type, for the one number that a form is about. */
  isFigure?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  unit,
  hint,
  error,
  isFigure,
  onBlur,
  ...props
}: Props) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.link : colors.border;

  // The alert role alone makes no phone read the error out.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : restingBorder,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isFigure && styles.figure,
            props.multiline && styles.paragraph,
            { color: colors.text },
          ]}
          {...props}
        />
        {unit ? (
          <AppText color="muted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.m,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACE.m,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { fontSize: 32, fontWeight: '700' },
  paragraph: { minHeight: 104, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.l },
});
