// One running or paused alarm: its ring, what is left, and pause or resume.

import {
  amountLeft,
  progressOf,
  stepsLeft,
  type Alarm,
} from '@pawchime/shared/alarms/alarm';
import { timeToWalk } from '@pawchime/shared/walking/pace';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ProgressRing from '../../components/ProgressRing';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useSignal, useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';

export default function AlarmCard({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { alarms, odometer, permissions } = useServices();
  const navigation = useNavigation();
  const format = useFormat();
  const position = useStore(state => state.odometer);
  const strideCm = useStore(state => state.settings.strideCm);
  const pace = useSignal(odometer.pace);
  const { motion } = useSignal(permissions);

  const isPaused = alarm.state === 'paused';
  const name = format.alarmName(alarm);
  const progress = progressOf(alarm, position);
  const toGo = t('alarms.toGo', {
    amount: format.amount(alarm.type, amountLeft(alarm, position)),
  });
  const handleToggle = useAction(() =>
    isPaused ? alarms.resume(alarm.id) : alarms.pause(alarm.id)
  );

  function status(): string {
    if (alarm.awaitsSource)
      return t(
        motion === 'unavailable' ? 'alarms.noSensor' : 'alarms.enableMotion'
      );
    if (isPaused) return t('alarms.paused');
    return t('alarms.about', {
      time: format.duration(
        timeToWalk(stepsLeft(alarm, position, strideCm), pace)
      ),
    });
  }
  const details = [
    status(),
    alarm.label && format.target(alarm),
    alarm.repeat && t('alarms.repeat'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        label={[name, toGo, details].join(', ')}
        onPress={() =>
          navigation.navigate('AlarmEditor', { alarmId: alarm.id })
        }
        style={styles.body}
      >
        <ProgressRing progress={progress} isMuted={isPaused}>
          <AppText variant="label" allowFontScaling={false}>
            {Math.floor(progress * 100)}%
          </AppText>
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="label" color={isPaused ? 'muted' : 'progress'}>
            {toGo}
          </AppText>
          <AppText
            variant="small"
            color={alarm.awaitsSource ? 'danger' : 'muted'}
          >
            {details}
          </AppText>
        </View>
      </Touchable>
      {!alarm.awaitsSource && (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'alarms.resume' : 'alarms.pause', { name })}
          onPress={handleToggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.m },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1 },
});
