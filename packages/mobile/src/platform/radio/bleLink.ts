// One connection through ble-plx, from the attempt to its end.

import { SECOND } from '@pawchime/shared/time/localTime';
import { fromByteArray, toByteArray } from 'base64-js';
import type {
  BleManager,
  Characteristic,
  ConnectionOptions,
  Device,
  Subscription,
} from 'react-native-ble-plx';
import type { ConnectMode, Link, Stop } from './types';

const OPTIONS: Record<ConnectMode, ConnectionOptions> = {
  now: { timeout: 8 * SECOND, requestMTU: 185 },
  // On iOS, any attempt without a timeout waits.
  whenInReach: { autoConnect: true },
};
const PACKET_HEADER_BYTES = 3;

const bytesOf = ({ value }: Characteristic) => toByteArray(value ?? '');

export function openLink(
  manager: BleManager,
  id: string,
  mode: ConnectMode,
  onOpen: (link: Link) => void,
  onClose: () => void
): Stop {
  const subscriptions: Subscription[] = [];
  let isOver = false;

  function hangUp(): void {
    // It rejects when the device is not connected, which is the aim.
    manager.cancelDeviceConnection(id).catch(() => {});
  }

  function stop(): void {
    if (isOver) return;
    isOver = true;
    subscriptions.forEach(subscription => subscription.remove());
    hangUp();
  }

  function lose(): void {
    if (isOver) return;
    stop();
    onClose();
  }

  function linkTo(device: Device): Link {
    return {
      services: device.serviceUUIDs ?? [],
      packetBytes: device.mtu - PACKET_HEADER_BYTES,
      read: ({ service, characteristic }) =>
        device
          .readCharacteristicForService(service, characteristic)
          .then(bytesOf),
      async write({ service, characteristic }, bytes) {
        await device.writeCharacteristicWithResponseForService(
          service,
          characteristic,
          fromByteArray(bytes)
        );
      },
      watch({ service, characteristic }, onValue, onFailure) {
        subscriptions.push(
          device.monitorCharacteristicForService(
            service,
            characteristic,
            (_error, notified) => {
              // Removing a monitor reports an error as well.
              if (isOver) return;
              if (notified) onValue(bytesOf(notified));
              else onFailure?.();
            }
          )
        );
      },
    };
  }

  async function open(): Promise<void> {
    const connected = await manager.connectToDevice(id, OPTIONS[mode]);
    // On Android the attempt starts a moment late, and misses a cancel in between.
    if (isOver) return hangUp();
    subscriptions.push(connected.onDisconnected(lose));
    // Only after discovery does iOS know the packet size.
    const device = await connected.discoverAllServicesAndCharacteristics();
    if (!isOver) onOpen(linkTo(device));
  }

  open().catch(lose);
  return stop;
}
