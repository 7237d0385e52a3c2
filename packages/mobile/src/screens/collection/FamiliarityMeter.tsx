// How well a street cat knows the walker, as a bar and a figure.

import { HEART_BADGE } from '@pawchime/shared/encounters/badges';
import { FULL_FAMILIARITY } from '@pawchime/shared/encounters/friendship';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import MeterBar from '../../components/MeterBar';
import PixelArt from '../../components/PixelArt';
import { SPACE } from '../../theme/theme';

export default function FamiliarityMeter({
  familiarity,
}: {
  familiarity: number;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <PixelArt image={HEART_BADGE} scale={2} />
      <View style={styles.bar}>
        <MeterBar label={t('street.familiarity')} value={familiarity} />
      </View>
      <AppText aria-hidden variant="label" color="progress">
        {familiarity} / {FULL_FAMILIARITY}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  bar: { flex: 1 },
});
