// A street cat's rarity, as stars and a word.

import { STAR_BADGE } from '@pawchime/shared/encounters/badges';
import type { Rarity } from '@pawchime/shared/encounters/streetCats/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import PixelArt from '../../components/PixelArt';
import { SPACE } from '../../theme/theme';

const STARS: Record<Rarity, number> = { common: 1, uncommon: 2, rare: 3 };

export default function RarityMark({ rarity }: { rarity: Rarity }) {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      {Array.from({ length: STARS[rarity] }, (_, star) => (
        <PixelArt key={star} image={STAR_BADGE} scale={1.5} />
      ))}
      <AppText variant="label" color="muted" style={styles.word}>
        {t(`street.${rarity}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  word: { marginLeft: SPACE.xs },
});
