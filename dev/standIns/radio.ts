// The pretend phone's Bluetooth, with a step counter and people to meet.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type {
  Radio,
  RadioPower,
  Stop,
} from '@pawchime/mobile/src/platform/radio/types';
import type { Host } from './host';
import { createAir } from './radio/air';
import { createCounterStandIn } from './radio/counter';
import { createPeersStandIn } from './radio/peers';

export function createRadioStandIn({ remember, isRunning }: Host) {
  const air = createAir();
  const isOn = remember('bluetoothOn', true);
  const power = createSignal<RadioPower>('unknown');
  const running = new Set<Stop>();
  let ownAddress = '';

  const wake = () => power.set(isOn.get() ? 'on' : 'off');

  function untilKilled(stop: Stop): Stop {
    running.add(stop);
    return () => running.delete(stop) && stop();
  }

  isOn.subscribe(() => power.get() !== 'unknown' && wake());
  isRunning.subscribe(() => {
    running.forEach(stop => stop());
    running.clear();
    power.set('unknown');
  });

  const adapter: Radio = {
    power,
    wake,
    scan: (service, onSighting, onFailure) =>
      untilKilled(
        radio.air.scan(
          service,
          sighting => sighting.id !== ownAddress && onSighting(sighting),
          onFailure
        )
      ),
    connect: (...args) => untilKilled(radio.air.connect(...args)),
    serve(...args) {
      ownAddress = radio.air.newAddress();
      return untilKilled(radio.air.serve(ownAddress, ...args));
    },
  };

  const radio = {
    adapter,
    isOn,
    /** Set it to another phone's air to put the two side by side. */
    air,
    counter: createCounterStandIn(air, remember),
    peers: createPeersStandIn(air),
  };
  return radio;
}
