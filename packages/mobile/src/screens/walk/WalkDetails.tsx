// The contents of the Walk screen's sheet.

import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import { useServices } from '../../context/ServicesContext';
import { openWalk } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useSignal, useStore } from '../../hooks/useStore';
import AlarmCallouts from '../alarms/AlarmCallouts';
import AlarmSection from '../alarms/AlarmSection';
import WaitingMeetingsCard from '../collection/WaitingMeetingsCard';
import CompanionRow from './CompanionRow';
import WalkFigures from './WalkFigures';

export default function WalkDetails({ isMeeting }: { isMeeting: boolean }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { location } = useSignal(permissions);
  const walk = useStore(openWalk);
  const strideCm = useStore(state => state.settings.strideCm);
  const handleAllow = useAction(() => permissions.ask('location'));
  return (
    <>
      {walk && <WalkFigures walk={walk} />}
      <AlarmCallouts />
      <AlarmSection />
      {!isMeeting && <WaitingMeetingsCard />}
      <CompanionRow />
      {location !== 'granted' && (
        <Callout
          icon="map-pin"
          text={t('walk.byStride', {
            stride: t('common.centimeters', { value: strideCm }),
          })}
          action={
            location === 'unavailable'
              ? undefined
              : { label: t('walk.enableLocation'), onPress: handleAllow }
          }
        />
      )}
    </>
  );
}
