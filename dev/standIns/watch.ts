// A pretend watch and its radio link, and the pretend phone's motor.
// A round one behaves as Wear OS does, and a square one as watchOS.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type {
  WatchListener,
  Wrist,
} from '@pawchime/mobile/src/platform/watch/types';
import type { Beat } from '@pawchime/shared/encounters/streetCats/signature';
import type { Host } from './host';
import { createWatchApp } from './watchApp';

export interface Wearing {
  shape: 'round' | 'square';
  isInReach: boolean;
  isWorn: boolean;
  isRaised: boolean;
  /** The switch on a square watch that keeps its app running during a walk. */
  buzzesWristDown: boolean;
}

export type Device = 'watch' | 'phone';

export interface Buzz {
  on: Device;
  beats: readonly Beat[];
}

export function createWatchStandIn(host: Host) {
  const isPaired = createSignal(false);
  const wearing = host.remember<Wearing>('watchWearing', {
    shape: 'round',
    isInReach: true,
    isWorn: true,
    isRaised: true,
    buzzesWristDown: false,
  });
  const buzzes = createSignal<Buzz[]>([]);
  const link = {
    /** Replace it to lose, repeat, delay or count messages. */
    carry: (_to: Device, text: string, deliver: (text: string) => void) =>
      deliver(text),
  };
  let listener: WatchListener | undefined;

  const feel = (buzz: Buzz) => buzzes.set([...buzzes.get(), buzz]);
  const isLit = () => wearing.get().isWorn && wearing.get().isRaised;

  const app = createWatchApp(host, {
    buzz: ({ beats }) => feel({ on: 'watch', beats }),
    send(text) {
      if (!wearing.get().isInReach) return false;
      link.carry('phone', text, arrived => void listener?.(arrived));
      return true;
    },
  });

  function isListening(): boolean {
    const { shape, buzzesWristDown } = wearing.get();
    const isInWorkout = buzzesWristDown && app.scene.get()?.isWalking === true;
    return shape === 'round' || isLit() || isInWorkout;
  }

  const adapter: Wrist = {
    isPresent: isPaired,
    onMessage: next => (listener = next),
    buzzPhone: beats => feel({ on: 'phone', beats }),
    async send(text) {
      if (!wearing.get().isInReach || !isListening()) return false;
      link.carry('watch', text, arrived =>
        app.receive(arrived, wearing.get().isWorn)
      );
      return true;
    },
  };

  return {
    adapter,
    app,
    link,
    wearing,
    /** Every buzz of watch and phone, oldest first. */
    buzzes,
    isLit,
    /** Until this is called, the phone has no watch. */
    pair: () => isPaired.set(true),
    change(changes: Partial<Wearing>): void {
      wearing.set({ ...wearing.get(), ...changes });
      if (isListening()) app.report();
    },
  };
}

export type WatchStandIn = ReturnType<typeof createWatchStandIn>;
