// Devices after pairing: the counter's state, and the choice of step source.

import { leadingSource, STEP_SOURCES } from '@pawchime/shared/walking/sources';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ChoiceList from '../../components/ChoiceList';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../db/schema/radio';
import { useAction } from '../../hooks/useAction';
import { useSignal, useStore } from '../../hooks/useStore';
import BluetoothCallout from './BluetoothCallout';
import CounterCard from './CounterCard';
import { useBluetoothProblem } from './useBluetoothProblem';

export default function PairedCounter({ counter }: { counter: Device }) {
  const { t } = useTranslation();
  const { devices } = useServices();
  const status = useSignal(devices.status);
  const problem = useBluetoothProblem(true);
  const chosen = useStore(state => state.settings.stepSource);
  const leading = useStore(state => leadingSource(state.odometer.sources));
  const [isForgetting, setIsForgetting] = useState(false);
  const handleSource = useAction(devices.chooseSource);
  const handleForget = useAction(() => {
    setIsForgetting(false);
    return devices.forget();
  });

  const isOutOfReach = status === 'disconnected' && !problem;
  return (
    <Screen
      title={t('settings.devices')}
      footer={
        isOutOfReach && (
          <Button label={t('devices.reconnect')} onPress={devices.reconnect} />
        )
      }
    >
      {problem && <BluetoothCallout problem={problem} />}
      {isOutOfReach && (
        <Callout icon="bluetooth" text={t('devices.disconnectedBody')} />
      )}
      {status === 'unreadable' && (
        <Callout
          isProblem
          icon="warning-diamond"
          text={t('devices.unreadableBody')}
        />
      )}
      <CounterCard counter={counter} />
      <Section title={t('devices.source')}>
        <ChoiceList
          label={t('devices.source')}
          choices={STEP_SOURCES}
          columns={2}
          nameOf={source => t(`devices.${source}`)}
          value={chosen}
          onChange={source => source !== chosen && handleSource(source)}
        />
        <AppText variant="small" color="muted">
          {t(
            chosen === leading
              ? `devices.${leading}Counts`
              : 'devices.phoneStandsIn'
          )}
        </AppText>
      </Section>
      <RowList>
        <Row
          icon="trash"
          title={t('devices.forget')}
          isDestructive
          onPress={() => setIsForgetting(true)}
        />
      </RowList>
      {isForgetting && (
        <ConfirmDialog
          title={t('devices.forgetTitle')}
          body={t('devices.forgetBody')}
          confirmLabel={t('devices.forgetConfirm')}
          onConfirm={handleForget}
          onCancel={() => setIsForgetting(false)}
        />
      )}
    </Screen>
  );
}
