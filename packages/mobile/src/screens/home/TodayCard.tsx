// Today's steps and distance, and the fish coins to spend.

import { localTime } from '@pawchime/shared/time/localTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CoinPill from '../../components/CoinPill';
import { walkedOn } from '../../db/selectors';
import { useFormat } from '../../hooks/useFormat';
import { useClock } from '../../hooks/useNow';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import PartialDayNote from '../pocket/PartialDayNote';

const dateAt = (at: number, timeZone: string) => localTime(at, timeZone).date;

export default function TodayCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const date = useClock(dateAt);
  const { steps, cm } = useStore(state => walkedOn(state, date));
  const coins = useStore(state => state.wallet.coins);
  return (
    <Card style={styles.card}>
      <View style={[styles.line, styles.heading]}>
        <AppText role="heading" variant="label" color="muted">
          {t('home.today')}
        </AppText>
        <CoinPill coins={coins} />
      </View>
      <View accessible testID="today" style={styles.line}>
        <AppText variant="counter">{format.number(steps)}</AppText>
        <AppText color="muted" style={styles.unit}>
          {t('home.stepsUnit', { count: steps })}
        </AppText>
        <AppText variant="strong" color="progress">
          {format.distance(cm)}
        </AppText>
      </View>
      <PartialDayNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.m },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.s,
  },
  heading: { alignItems: 'center', justifyContent: 'space-between' },
  unit: { flexGrow: 1 },
});
