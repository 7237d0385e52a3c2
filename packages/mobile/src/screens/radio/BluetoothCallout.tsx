// Says why the radio cannot work, and what to do about it.

import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { BluetoothProblem } from './useBluetoothProblem';

interface Props {
  problem: BluetoothProblem;
}

export default function BluetoothCallout({ problem }: Props) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const allow = {
    label: t('devices.allowBluetooth'),
    onPress: useAction(() => permissions.ask('bluetooth')),
  };
  return (
    <Callout
      isProblem
      icon="bluetooth"
      text={t(`devices.${problem}`)}
      action={problem === 'bluetoothDenied' ? allow : undefined}
    />
  );
}
