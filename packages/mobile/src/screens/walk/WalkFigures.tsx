// A walk's steps, distance, time and coins.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import type { Walk } from '../../db/schema/walking';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { SPACE } from '../../theme/theme';

export default function WalkFigures({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const figures = [
    [t('walk.distance'), format.distance(walk.cm)],
    [t('walk.time'), format.duration((walk.endAt ?? now) - walk.startAt)],
    [t('walk.coins'), `+${format.number(walk.coinsEarned)}`],
  ];
  return (
    <View testID="walk-figures">
      <View accessible style={styles.steps}>
        <AppText variant="counter">{format.number(walk.steps)}</AppText>
        <AppText color="muted">
          {t('home.stepsUnit', { count: walk.steps })}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map(([name, value]) => (
          <View key={name} accessible style={styles.figure}>
            <AppText variant="strong" color="progress">
              {value}
            </AppText>
            <AppText variant="small" color="muted">
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    marginTop: SPACE.xs,
  },
  figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
