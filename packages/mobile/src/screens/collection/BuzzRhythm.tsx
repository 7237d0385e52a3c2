// A haptic signature drawn along a line of time: tall for a strong beat, short
// for a light one, and as far apart as they are felt.

import {
  isSlow,
  type Beat,
} from '@pawchime/shared/encounters/streetCats/signature';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const PIXEL = 4;
const MS_PER_POINT = 20;
/** The heights of a beat's columns, in pixels. */
const PULSES = { light: [3, 5, 3], strong: [3, 7, 11, 7, 3] };

export default function BuzzRhythm({ beats }: { beats: readonly Beat[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = { height: PIXEL, backgroundColor: colors.progressTrack };
  const spoken = beats.flatMap(beat => [
    t(`street.${beat.strength}`),
    ...(isSlow(beat) ? [t('street.rest')] : []),
  ]);
  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(', ')}
      style={styles.rhythm}
    >
      <View style={[line, styles.margin]} />
      {beats.map(({ strength, gapMs }, beat) => (
        <Fragment key={beat}>
          {PULSES[strength].map((height, column) => (
            <View
              key={column}
              style={{
                width: PIXEL,
                height: height * PIXEL,
                backgroundColor: colors.progress,
              }}
            />
          ))}
          <View style={[line, { width: gapMs / MS_PER_POINT }]} />
        </Fragment>
      ))}
      <View style={[line, styles.margin]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rhythm: { flexDirection: 'row', alignItems: 'center' },
  margin: { flex: 1 },
});
