// The walk in progress: the street and its meetings, over figures and alarms.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { useServices } from '../../context/ServicesContext';
import { finishedWalks, openWalk } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import MeetingButtons from './MeetingButtons';
import StreetScreen from './StreetScreen';
import { useMeetingStage } from './useMeetingStage';
import WalkDetails from './WalkDetails';

export default function WalkScreen({ navigation }: ScreenProps<'Walk'>) {
  const { t } = useTranslation();
  const { walks, store } = useServices();
  const isFocused = useIsFocused();
  const walkId = useStore(state => openWalk(state)?.id);
  const stage = useMeetingStage(meeting => meeting.walkId === walkId);
  const end = { label: t('walk.end'), onPress: useAction(walks.end) };

  // The watch and the two-hour limit end walks too.
  useEffect(() => {
    const [ended] = finishedWalks(store.get());
    if (isFocused && !walkId && ended)
      navigation.replace('WalkSummary', { walkId: ended.id });
  }, [isFocused, walkId, navigation, store]);

  return (
    <StreetScreen
      stage={stage}
      headerEnd={stage && <Chip {...end} />}
      footer={
        stage ? (
          <MeetingButtons stage={stage} leaveLabel={t('street.walkOn')} />
        ) : (
          <Button icon="flag" {...end} />
        )
      }
    >
      <WalkDetails isMeeting={stage !== null} />
    </StreetScreen>
  );
}
