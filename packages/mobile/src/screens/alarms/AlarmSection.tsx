// The alarms in progress, and the ways to add one.

import { ALARM_TYPES } from '@pawchime/shared/alarms/alarm';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Section from '../../components/Section';
import { usualTarget } from '../../config/presets';
import { alarmsIn } from '../../db/selectors';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import PocketNotice from '../pocket/PocketNotice';
import AlarmCard from './AlarmCard';

export default function AlarmSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const alarms = useStore(state => alarmsIn(state, 'armed', 'paused'));
  const units = useStore(state => state.settings.units);
  return (
    <Section title={t('home.alarms')}>
      {alarms.map(alarm => (
        <AlarmCard key={alarm.id} alarm={alarm} />
      ))}
      <PocketNotice place="list" />
      {alarms.length === 0 && (
        <>
          <AppText color="muted">{t('home.noAlarms')}</AppText>
          <View style={styles.shortcuts}>
            {ALARM_TYPES.map(type => (
              <Chip
                key={type}
                label={format.target({
                  type,
                  target: usualTarget(type, units),
                })}
                onPress={() => navigate('AlarmEditor', { type })}
                style={styles.shortcut}
              />
            ))}
            <Chip
              label={t('alarms.roundTrip')}
              onPress={() =>
                navigate('AlarmEditor', { type: 'distance', isRoundTrip: true })
              }
              style={styles.shortcut}
            />
          </View>
        </>
      )}
      <Button
        variant="secondary"
        icon="alarm-clock"
        label={t('home.addAlarm')}
        onPress={() => navigate('AlarmEditor')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  shortcut: { flexGrow: 1 },
});
