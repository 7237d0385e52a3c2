// Whether an armed alarm will ring with the phone locked and, if not, the one
// thing to change.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { alarmsIn } from '../../db/selectors';
import { useSignal, useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import FaultCallout from './FaultCallout';

export default function PocketNotice({ place }: { place: 'list' | 'editor' }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [fault] = useSignal(useServices().pocket.readiness.failing);
  const isArmed = useStore(state => alarmsIn(state, 'armed').length > 0);

  const hasCalloutAboveList = fault === 'steps' || fault === 'notifications';
  if (place === 'list' && (!isArmed || hasCalloutAboveList)) return null;
  if (fault) return <FaultCallout check={fault} />;
  return (
    <Touchable
      label={t('pocket.willRing')}
      accessibilityHint={t('settings.pocketCheck')}
      onPress={() => navigate('PocketCheck')}
      style={styles.line}
    >
      <Icon name="lock" color="progress" />
      <AppText variant="label" color="progress" style={styles.text}>
        {t('pocket.willRing')}
      </AppText>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
  },
  text: { flex: 1 },
});
