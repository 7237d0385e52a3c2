// Plays the meetings that were left unanswered, as the walk would have.

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Section from '../../components/Section';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { waitingMeetings } from '../../services/encounters/meetings';
import MeetingButtons from '../walk/MeetingButtons';
import StreetScreen from '../walk/StreetScreen';
import { useMeetingStage } from '../walk/useMeetingStage';
import MeetingQueue from './MeetingQueue';

export default function MeetingsScreen({
  navigation,
}: ScreenProps<'Meetings'>) {
  const { t } = useTranslation();
  const stage = useMeetingStage(() => true);
  const others = useStore(waitingMeetings).filter(
    meeting => meeting.id !== stage?.meeting.id
  );
  return (
    <StreetScreen
      stage={stage}
      footer={
        stage ? (
          <MeetingButtons
            stage={{ ...stage, putOff: navigation.goBack }}
            leaveLabel={t('street.next')}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {others.length > 0 && (
        <Section title={t('street.moreWaiting', { more: others.length })}>
          <MeetingQueue meetings={others} />
        </Section>
      )}
      {!stage && others.length === 0 && (
        <EmptyState
          picture={<Icon name="paw" color="link" size={48} />}
          title={t('street.nobodyTitle')}
          body={t('street.nobodyBody')}
        />
      )}
    </StreetScreen>
  );
}
