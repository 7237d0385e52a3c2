// The radio over react-native-ble-plx and the peripheral module.

import { fromByteArray, toByteArray } from 'base64-js';
import type * as blePlx from 'react-native-ble-plx';
import type { BlePeripheral } from '../../../modules/ble-peripheral';
import { createSignal } from '../../helpers/signal';
import { openLink } from './bleLink';
import { createSharedScan } from './bleScan';
import type { Radio, RadioPower } from './types';

export function createBleRadio(
  { BleManager, ScanMode, State }: typeof blePlx,
  peripheral: BlePeripheral
): Radio {
  const power = createSignal<RadioPower>('unknown');
  let manager: blePlx.BleManager | undefined;

  // Creating the manager is what makes iOS prompt, so it waits until it is needed.
  function wake(): blePlx.BleManager {
    if (manager) return manager;
    manager = new BleManager({
      restoreStateIdentifier: 'pawchime',
      // Connecting again takes over a link that iOS kept, so there is nothing to restore.
      restoreStateFunction: () => {},
    });
    manager.onStateChange(state => {
      if (state !== State.Unknown)
        power.set(state === State.PoweredOn ? 'on' : 'off');
    }, true);
    return manager;
  }

  return {
    power,
    wake,
    scan: createSharedScan(wake, ScanMode.Balanced),
    connect: (...args) => openLink(wake(), ...args),

    serve({ service, characteristic }, answer) {
      const writes = peripheral.addListener('onWrite', ({ caller, value }) => {
        answer(caller, toByteArray(value))
          .then(reply => peripheral.answer(caller, fromByteArray(reply)))
          // The caller gives up on a write that gets no answer.
          .catch(() => {});
      });
      // A phone that cannot advertise still meets others by calling them.
      peripheral.start(service, characteristic).catch(() => {});
      return () => {
        writes.remove();
        peripheral.stop().catch(() => {});
      };
    },
  };
}
