// An amount of fish coins.

import { FISH_COIN } from '@pawchime/shared/room/scenery/effects';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { RADIUS, SPACE } from '../theme/theme';
import AppText from './AppText';
import Card from './Card';
import PixelArt from './PixelArt';

export default function CoinPill({ coins }: { coins: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      accessible
      role="img"
      aria-label={t('common.coins', { count: coins })}
      style={styles.pill}
    >
      <PixelArt image={FISH_COIN} scale={2} />
      <AppText variant="label">{format.number(coins)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingRight: SPACE.m,
    borderRadius: RADIUS.xl,
  },
});
