// The paired counter's name, connection, battery and last sync.

import { COUNTER_PICTURE } from '@pawchime/shared/counter/picture';
import { useTranslation } from 'react-i18next';
import Icon, { type IconName } from '../../components/Icon';
import PixelArt from '../../components/PixelArt';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../db/schema/radio';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useSignal } from '../../hooks/useStore';

function batteryIcon(percent: number | null): IconName {
  if (percent === null) return 'battery-medium';
  if (percent <= 20) return 'battery-low';
  return percent <= 60 ? 'battery-medium' : 'battery-full';
}

export default function CounterCard({ counter }: { counter: Device }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { devices } = useServices();
  const status = useSignal(devices.status);
  const { at, count } = useSignal(devices.latest) ?? {
    at: counter.lastSyncAt,
    count: counter.lastCount,
  };
  const today = format.date(useNow());
  const when = (instant: number) =>
    format.date(instant) === today
      ? format.time(instant)
      : format.date(instant);

  return (
    <RowList>
      <Row
        leading={<PixelArt image={COUNTER_PICTURE} scale={3} />}
        title={counter.name || t('devices.unnamed')}
        subtitle={t(`devices.${status}`)}
        trailing={
          status === 'connected' && <Icon name="check" color="progress" />
        }
      />
      <Row
        icon={batteryIcon(counter.battery)}
        title={t('devices.battery')}
        value={
          counter.battery === null
            ? t('devices.noGauge')
            : t('devices.percent', { value: counter.battery })
        }
      />
      <Row
        icon="clock"
        title={t('devices.lastSync')}
        value={at === null ? t('devices.notYet') : when(at)}
      />
      <Row
        icon="paw"
        title={t('devices.lastCount')}
        value={count === null ? t('devices.notYet') : format.steps(count)}
      />
    </RowList>
  );
}
