// An alarm that has rung: its summary, and the answers to it.

import type { Alarm } from '@pawchime/shared/alarms/alarm';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useFormat } from '../../hooks/useFormat';
import {
  answersFor,
  type AlarmAnswer,
} from '../../services/alarms/alarmService';

interface Props {
  alarm: Alarm;
  onAnswer(answer: AlarmAnswer): void;
}

export default function AlertCard({ alarm, onAnswer }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const reachedAt = alarm.reachedAt ?? alarm.armedAt;
  return (
    <Card>
      <AppText role="heading" variant="title" centered>
        {alarm.label || t('alerts.arrived')}
      </AppText>
      <AppText variant="strong" centered>
        {format.arrival(alarm)}
      </AppText>
      <AppText variant="small" color="muted" centered>
        {t('alerts.summary', {
          time: format.time(reachedAt),
          duration: format.duration(reachedAt - alarm.armedAt),
        })}
        {alarm.repeat && `\n${t('alerts.repeats')}`}
      </AppText>
      {answersFor(alarm).map(answer => (
        <Button
          key={answer}
          variant={answer === 'dismiss' ? 'primary' : 'secondary'}
          label={t(`alerts.${answer}`)}
          onPress={() => onAnswer(answer)}
        />
      ))}
    </Card>
  );
}
