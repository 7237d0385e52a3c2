// The phone's Bluetooth: react-native-ble-plx calls, and our own module answers.

import * as blePlx from 'react-native-ble-plx';
import blePeripheral from '../../../modules/ble-peripheral';
import { createBleRadio } from './bleRadio';
import type { Radio } from './types';

export function createPhoneRadio(): Radio {
  return createBleRadio(blePlx, blePeripheral);
}
