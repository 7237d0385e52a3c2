// What keeps the radio from working, if anything.

import { useServices } from '../../context/ServicesContext';
import { useSignal } from '../../hooks/useStore';

export type BluetoothProblem =
  'noBluetooth' | 'bluetoothDenied' | 'bluetoothOff' | 'scanFailed';

/** A permission not yet asked for is a problem only once the radio `isNeeded`. */
export function useBluetoothProblem(
  isNeeded: boolean
): BluetoothProblem | null {
  const { permissions, platform } = useServices();
  const { bluetooth } = useSignal(permissions);
  const power = useSignal(platform.radio.power);
  if (bluetooth === 'unavailable') return 'noBluetooth';
  if (bluetooth === 'denied' || (bluetooth === 'askable' && isNeeded))
    return 'bluetoothDenied';
  return power === 'off' ? 'bluetoothOff' : null;
}
