// The external step counter: pairing it, and passing its count to the odometer.

import type { CounterPacket } from '@pawchime/shared/counter/packet';
import { MINUTE } from '@pawchime/shared/time/localTime';
import type { StepReading } from '@pawchime/shared/walking/gauge';
import type { StepSourceId } from '@pawchime/shared/walking/sources';
import type { Device } from '../../db/schema/radio';
import type { State } from '../../db/state';
import { createSignal } from '../../helpers/signal';
import type { Sighting } from '../../platform/radio/types';
import type { Core } from '../core/core';
import type { SourceService } from '../walking/sourceService';
import { followCounter } from './counterLink';
import { createCounterSearch } from './counterSearch';
import { keepRadioTask } from './radioTask';
import { stayAwakeForCounter, type Pocket } from './stayAwake';

// The odometer saves every step. The counter's own row is only for show.
const SYNC_SAVED_EVERY_MS = MINUTE;

type CounterStatus = 'connecting' | 'connected' | 'unreadable' | 'disconnected';

export function pairedCounter(state: State): Device | undefined {
  return Object.values(state.devices)[0];
}

export function createDeviceService(
  core: Core & { sources: SourceService; pocket: Pocket }
) {
  const { store, clock, permissions, platform, sources, run } = core;
  const search = createCounterSearch(core);
  const status = createSignal<CounterStatus>('disconnected');
  /** The newest packet of the present connection. */
  const latest = createSignal<StepReading | null>(null);
  let heldHeartbeat: StepReading | null = null;
  let link: ReturnType<typeof followCounter> | undefined;

  function remember(changes: Partial<Device>): void {
    run(
      store.update(
        draft => void Object.assign(pairedCounter(draft) ?? {}, changes)
      )
    );
  }

  function count(reading: StepReading): void {
    const saved = store.get().odometer.sources.counter?.gauge;
    const isHeartbeat =
      saved?.count === reading.count && saved.run === reading.run;
    if (!isHeartbeat) {
      // A glitch is judged by the time since the last heartbeat, which shares this commit.
      if (heldHeartbeat && saved)
        run(sources.takeCounterReading(heldHeartbeat));
      run(sources.takeCounterReading(reading));
    }
    heldHeartbeat = isHeartbeat ? reading : null;
  }

  function onPacket(packet: CounterPacket | null): void {
    status.set(packet ? 'connected' : 'unreadable');
    if (!packet) return;
    const at = clock.now();
    const reading = { count: packet.count, run: String(packet.run), at };
    latest.set(reading);
    count(reading);

    const saved = pairedCounter(store.get());
    const age = Math.abs(at - (saved?.lastSyncAt ?? 0));
    if (saved?.lastCount !== packet.count && age >= SYNC_SAVED_EVERY_MS)
      remember({ lastCount: packet.count, lastSyncAt: at });
  }

  function noteDisconnection(): void {
    const last = latest.get();
    if (last) remember({ lastCount: last.count, lastSyncAt: last.at });
    latest.set(null);
    status.set('disconnected');
  }

  function fallBack(): void {
    if (store.get().settings.stepSource === 'device')
      run(sources.loseCounter());
  }

  function fallBackWithoutRadio(): void {
    const isOff = platform.radio.power.get() === 'off';
    if (isOff || !permissions.isGranted('bluetooth')) fallBack();
  }

  /** A counter that is not the source is only worth a link while it can be looked at. */
  function wantedCounter(): string | null {
    const state = store.get();
    const isUseful =
      state.settings.stepSource === 'device' || platform.system.isOpen.get();
    return isUseful ? (pairedCounter(state)?.id ?? null) : null;
  }

  keepRadioTask(core, wantedCounter, id => {
    status.set('connecting');
    link = followCounter(core, id, {
      onPacket,
      onBattery: battery => remember({ battery }),
      onLost() {
        noteDisconnection();
        fallBack();
      },
    });
    return () => {
      link?.stop();
      link = undefined;
      noteDisconnection();
    };
  });
  stayAwakeForCounter(store, core.pocket);
  permissions.subscribe(fallBackWithoutRadio);
  platform.radio.power.subscribe(fallBackWithoutRadio);
  core.lifecycle.add({ start: fallBackWithoutRadio });

  async function chooseSource(source: StepSourceId): Promise<void> {
    await sources.choose(source);
    // Steps count from this moment, not from the next packet.
    const reference = latest.get();
    if (reference) count(reference);
  }

  return {
    search,
    status,
    latest,
    chooseSource,

    async pair({ id, name }: Sighting): Promise<void> {
      await store.update(draft => {
        draft.devices = {
          [id]: { id, name, lastSyncAt: null, lastCount: null, battery: null },
        };
      });
      search.stop();
      await chooseSource('device');
    },

    async forget(): Promise<void> {
      await chooseSource('phone');
      await store.update(draft => void (draft.devices = {}));
    },

    reconnect(): void {
      if (!link) return;
      status.set('connecting');
      link.reconnect();
    },
  };
}
