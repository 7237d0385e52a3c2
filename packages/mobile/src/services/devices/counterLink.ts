// Stays connected to one step counter, and reports what it sends.

import {
  COUNTER_BATTERY,
  COUNTER_STEPS,
  decodeBattery,
  decodePacket,
  type CounterPacket,
} from '@pawchime/shared/counter/packet';
import { SECOND } from '@pawchime/shared/time/localTime';
import type { ConnectMode, Link, Stop } from '../../platform/radio/types';
import type { Core } from '../core/core';

// Within the ten seconds or so for which Bluetooth wakes a locked iPhone.
const RETRY_MS = 5 * SECOND;
// An attempt that fails sooner never reached the air, and repeating it at once would spin.
const REFUSED_WITHIN_MS = SECOND / 2;

interface CounterListener {
  /** Null for a malformed packet. */
  onPacket(packet: CounterPacket | null): void;
  /** Null when the counter has no gauge. */
  onBattery(percent: number | null): void;
  onLost(): void;
}

export function followCounter(
  { platform, clock, run }: Core,
  id: string,
  { onPacket, onBattery, onLost }: CounterListener
) {
  let hangUp: Stop | undefined;
  let cancelRetry: Stop | undefined;
  let openLink: Link | undefined;

  function stop(): void {
    openLink = undefined;
    cancelRetry?.();
    hangUp?.();
  }

  function retryLater(): void {
    cancelRetry?.();
    cancelRetry = clock.after(RETRY_MS, () => connect('now'));
  }

  function listen(link: Link): void {
    openLink = link;
    const follow: Link['watch'] = (attribute, onValue, onFailure) => {
      link.watch(attribute, onValue, onFailure);
      run(
        link.read(attribute).then(
          bytes => link === openLink && onValue(bytes),
          // The next notification brings the value, or the link closes.
          () => {}
        )
      );
    };
    follow(COUNTER_STEPS, bytes => onPacket(decodePacket(bytes)), retryLater);
    if (link.services.includes(COUNTER_BATTERY.service))
      follow(COUNTER_BATTERY, bytes => onBattery(decodeBattery(bytes)));
    else onBattery(null);
  }

  function connect(mode: ConnectMode): void {
    stop();
    const startedAt = clock.now();
    hangUp = platform.radio.connect(id, mode, listen, () => {
      onLost();
      const wasRefused =
        !openLink && clock.now() - startedAt < REFUSED_WITHIN_MS;
      // The system does the waiting, because timers stop in a locked pocket.
      if (mode === 'now' || !wasRefused) connect('whenInReach');
      else retryLater();
    });
  }

  connect('now');
  return { stop, reconnect: () => connect('now') };
}
