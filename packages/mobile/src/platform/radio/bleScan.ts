// ble-plx has one scan, and Android allows few starts a minute, so Devices and
// Nearby share a scan that looks for both of their services.

import { COUNTER_STEPS } from '@pawchime/shared/counter/packet';
import { NEARBY_MAILBOX } from '@pawchime/shared/nearby/messages';
import type { BleManager, Device, ScanMode } from 'react-native-ble-plx';
import type { Radio, Sighting } from './types';

const SERVICES = [COUNTER_STEPS.service, NEARBY_MAILBOX.service];
// A weaker signal seldom holds a connection.
const WEAKEST_DBM = -90;

interface Seeker {
  service: string;
  onSighting(sighting: Sighting): void;
  onFailure(): void;
}

export function createSharedScan(
  manager: () => BleManager,
  scanMode: ScanMode
): Radio['scan'] {
  const seekers = new Set<Seeker>();

  function leave(seeker: Seeker): void {
    if (seekers.delete(seeker) && seekers.size === 0)
      manager()
        .stopDeviceScan()
        .catch(() => {});
  }

  function fail(): void {
    const failed = [...seekers];
    failed.forEach(leave);
    failed.forEach(seeker => seeker.onFailure());
  }

  function sight(device: Device): void {
    if ((device.rssi ?? 0) < WEAKEST_DBM) return;
    // An iPhone in a pocket moves its services to the overflow area.
    const services = [
      ...(device.serviceUUIDs ?? []),
      ...(device.overflowServiceUUIDs ?? []),
    ];
    const name = device.localName ?? device.name ?? '';
    for (const seeker of seekers) {
      if (services.includes(seeker.service))
        seeker.onSighting({ id: device.id, name });
    }
  }

  return (service, onSighting, onFailure) => {
    const seeker = { service, onSighting, onFailure };
    if (seekers.add(seeker).size === 1)
      manager()
        .startDeviceScan(
          SERVICES,
          // Without duplicates, iOS would hide from a second seeker what the first has seen.
          { scanMode, allowDuplicates: true },
          (_error, device) => (device ? sight(device) : fail())
        )
        .catch(fail);
    return () => leave(seeker);
  };
}
