// What needs the user's attention first: an alarm that has rung, or a
// permission without which none can.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import { useServices } from '../../context/ServicesContext';
import { alarmsIn } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useSignal, useStore } from '../../hooks/useStore';

export default function AlarmCallouts() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { permissions, sources } = useServices();
  const { motion, notifications } = useSignal(permissions);
  const hasSource = useStore(state => sources.isUsable(state));
  const ringing = useStore(state => alarmsIn(state, 'reached').length);
  const handleAsk = useAction(permissions.ask);
  return (
    <>
      {ringing > 0 && (
        <Callout
          icon="bell-ring"
          text={t('home.ringing', { count: ringing })}
          action={{
            label: t('home.seeAlerts'),
            onPress: () => navigate('Alerts'),
          }}
        />
      )}
      {!hasSource &&
        (motion === 'unavailable' ? (
          <Callout
            isProblem
            icon="warning-diamond"
            text={t('alarms.noSensorBody')}
            action={{
              label: t('alarms.pairCounter'),
              onPress: () => navigate('Devices'),
            }}
          />
        ) : (
          <Callout
            isProblem
            icon="warning-diamond"
            text={t('alarms.motionOff')}
            action={{
              label: t('alarms.enableMotion'),
              onPress: () => handleAsk('motion'),
            }}
          />
        ))}
      {notifications !== 'granted' && (
        <Callout
          isProblem
          icon="bell-off"
          text={t('alarms.notificationsOff')}
          action={{
            label: t('alarms.enableNotifications'),
            onPress: () => handleAsk('notifications'),
          }}
        />
      )}
    </>
  );
}
