// The alarms that have rung. Answering the last one goes back.

import type { Alarm } from '@pawchime/shared/alarms/alarm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CatSprite from '../../components/CatSprite';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SpeechBubble from '../../components/SpeechBubble';
import { MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { alarmsIn, companionOf } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import type { AlarmAnswer } from '../../services/alarms/alarmService';
import AlertCard from './AlertCard';

export default function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const { alarms, store } = useServices();
  const format = useFormat();
  const cat = useStore(companionOf) ?? MASCOT;
  const ringing = useStore(state => alarmsIn(state, 'reached'));
  const earlier = useStore(state =>
    alarmsIn(state, 'dismissed').sort(
      (a, b) => (b.reachedAt ?? 0) - (a.reachedAt ?? 0)
    )
  );

  const handleAnswer = useAction(async (alarm: Alarm, answer: AlarmAnswer) => {
    await alarms.answer(alarm, answer);
    if (alarmsIn(store.get(), 'reached').length === 0 && navigation.isFocused())
      navigation.goBack();
  });

  return (
    <Screen title={t('alerts.title')}>
      {ringing.length === 0 ? (
        <EmptyState
          picture={<CatSprite cat={cat} animation="sleep" scale={4} />}
          title={t('alerts.emptyTitle')}
          body={t('alerts.emptyBody')}
        />
      ) : (
        <View style={styles.greeting}>
          <SpeechBubble text={t('alerts.cheer')} />
          <CatSprite cat={cat} animation="meow" scale={4} />
        </View>
      )}
      {ringing.map(alarm => (
        <AlertCard
          key={alarm.id}
          alarm={alarm}
          onAnswer={answer => handleAnswer(alarm, answer)}
        />
      ))}
      {earlier.length > 0 && (
        <Section title={t('alerts.earlier')}>
          <RowList>
            {earlier.map(alarm => (
              <Row
                key={alarm.id}
                title={format.alarmName(alarm)}
                subtitle={format.dateTime(alarm.reachedAt ?? alarm.armedAt)}
                trailing={
                  <IconButton
                    icon="reload"
                    label={t('alerts.againNamed', {
                      name: format.alarmName(alarm),
                    })}
                    onPress={() => handleAnswer(alarm, 'again')}
                  />
                }
              />
            ))}
          </RowList>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { alignItems: 'center' } });
