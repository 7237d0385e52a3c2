// All text: the pixel font for titles, counters and speech, and the system's
// for everything that is read at length.

import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePixelFont } from '../context/PixelFontContext';
import { useTheme } from '../context/ThemeContext';
import { pixelScale } from '../helpers/pixelScale';
import type { ThemeColor } from '../theme/theme';

const PIXEL_EM = 12;
const PIXEL_VARIANTS = ['counter', 'title', 'speech'];
// These sizes start large, and would leave no room for anything else.
const PIXEL_MAX_GROWTH = 1.5;

interface Props extends TextProps {
  variant?: Exclude<keyof typeof styles, 'centered'>;
  color?: ThemeColor;
  centered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const pixelFont = usePixelFont();
  const isPixel = PIXEL_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isPixel ? PIXEL_MAX_GROWTH : undefined}
      style={[
        styles[variant],
        { color: colors[color] },
        isPixel && { fontFamily: pixelFont },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  counter: { fontSize: PIXEL_EM * pixelScale(4), lineHeight: 56 },
  title: { fontSize: PIXEL_EM * pixelScale(2), lineHeight: 32 },
  speech: { fontSize: PIXEL_EM * pixelScale(1.55), lineHeight: 22 },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  centered: { textAlign: 'center' },
});
