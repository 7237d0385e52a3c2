// A street cat's rarity, as stars and a word.

import { RARITY_BADGES } from '@pawchime/shared/encounters/badges';
import type { Rarity } from '@pawchime/shared/encounters/streetCats/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import PixelArt from '../../components/PixelArt';
import { SPACE } from '../../theme/theme';

export default function RarityMark({ rarity }: { rarity: Rarity }) {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <PixelArt image={RARITY_BADGES[rarity]} scale={1.5} />
      <AppText variant="label" color="muted">
        {t(`street.${rarity}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
