// Android keeps no history of steps, so without the all-day service the day's
// count can have gaps. This says so.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';

export default function PartialDayNote() {
  const { t } = useTranslation();
  const { pocket, settings, run } = useServices();
  const countsAllDay = useStore(state => state.settings.liveStatus);
  if (countsAllDay || pocket.keepAlive !== 'service') return null;
  return (
    <View style={styles.note}>
      <AppText variant="small" color="muted" style={styles.text}>
        {t('pocket.partialDay')}
      </AppText>
      <Chip
        label={t('pocket.countAllDay')}
        onPress={() => run(settings.change({ liveStatus: true }))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginTop: SPACE.xs,
  },
  text: { flex: 1 },
  action: { maxWidth: '50%' },
});
